# Fiction. Major stories that `npm run dev:break` publishes, one at a time and in this order.
- key: maravu-earthquake
  category: disaster
  scope: global
  consequence: 9
  reports:
    - feed: wire
      title: Magnitude 7.8 earthquake strikes Maravu Islands and triggers Pacific tsunami warning
      text: An earthquake of magnitude 7.8 struck the Maravu Islands in the South Pacific, killing at least 140 people. A tsunami warning is in force for Fiji, Tonga and New Zealand. The Maravu government declared a state of emergency.
    - feed: herald
      title: Tsunami warning issued after magnitude 7.8 earthquake in Maravu Islands
      text: At least 140 people were killed when a magnitude 7.8 earthquake hit the Maravu Islands. Authorities ordered 300,000 coastal residents across the region to move to high ground.
    - feed: courier-world
      title: At least 140 killed in Maravu Islands earthquake
      text: Officials in the Maravu Islands declared a state of emergency after an earthquake killed at least 140 people. The main airport is closed because its runway has cracked.
    - feed: dispatch-world
      title: Maravu Islands declare state of emergency after earthquake kills 140
      text: Rescue teams are searching collapsed buildings in the Maravu Islands following a magnitude 7.8 earthquake. Fiji, Tonga and New Zealand are under a tsunami warning.
    - feed: compass
      title: Earthquake in Maravu Islands leaves 140 dead as Pacific coasts evacuate
      text: Coastal towns in the South Pacific began evacuating under a tsunami warning after the Maravu Islands earthquake. Seismologists put the magnitude at 7.8 and the depth at 18 kilometres.
    - feed: lantern
      title: Maravu Islands hit by 7.8 earthquake and tsunami warning
      text: Hospitals in the Maravu Islands are treating more than 900 people injured in the earthquake. The government there has confirmed at least 140 deaths.
    - feed: laurentide
      title: Death toll reaches 140 after earthquake in Maravu Islands
      text: A state of emergency is in force in the Maravu Islands, where a magnitude 7.8 earthquake cut power and telephone lines. Australia is sending two aircraft with rescue crews.
    - feed: signal
      title: South Pacific on tsunami warning after Maravu Islands earthquake
      text: The government of the Maravu Islands has asked for international help after an earthquake that left at least 140 dead. Six aftershocks followed in the first hour.

- key: kessara-peace
  category: conflict
  scope: global
  consequence: 9
  reports:
    - feed: wire
      title: Ceasefire ends nine-year war in Kessara as both sides sign peace agreement
      text: The government of Kessara and the Highland Front signed a peace agreement in Geneva, ending nine years of civil war. A ceasefire took effect at the moment of signing. The war has killed 60,000 people.
    - feed: dispatch-world
      title: Kessara government and Highland Front sign peace agreement
      text: A peace agreement signed in Geneva has ended the civil war in Kessara after nine years. Highland Front fighters must hand in their weapons within six months.
    - feed: courier-world
      title: Peace agreement signed in Geneva ends civil war in Kessara
      text: Negotiators for Kessara and the Highland Front agreed to an immediate ceasefire and a peace agreement. Elections are to be held within 18 months.
    - feed: signal
      title: Kessara civil war ends with ceasefire and peace agreement
      text: Troops and Highland Front rebels stopped fighting across Kessara as a peace agreement came into force. Kenya, Brazil and Norway will send 4,000 ceasefire monitors.
    - feed: lantern
      title: Highland Front rebels sign peace agreement with Kessara government
      text: Kessara's war, in which 60,000 people were killed, has ended in a ceasefire signed in Geneva. Both sides will free all prisoners of war within 30 days.
    - feed: compass
      title: Ceasefire takes effect in Kessara under Geneva peace agreement
      text: Border crossings into Kessara reopened to aid convoys after the government and the Highland Front signed a peace agreement. About 2 million people fled their homes during the war.
    - feed: herald
      title: Nine years of war in Kessara end with peace agreement
      text: The Highland Front will become a political party under the peace agreement that it signed with Kessara's government. The ceasefire covers all seven provinces.
    - feed: laurentide
      title: Kessara and Highland Front agree ceasefire and end to civil war
      text: Fourteen months of talks in Geneva have produced a peace agreement between Kessara and the Highland Front. Donor countries pledged $3 billion for rebuilding.

- key: typhoon-halvane
  category: disaster
  country: PH
  scope: global
  consequence: 9
  reports:
    - feed: wire
      title: Typhoon Halvane kills at least 210 in the Philippines and Taiwan
      text: Typhoon Halvane crossed the northern Philippines and southern Taiwan with winds of 270 kilometres an hour, killing at least 210 people. Both governments declared a state of emergency. About 2 million people have been evacuated.
    - feed: compass
      title: State of emergency declared as Typhoon Halvane leaves 210 dead
      text: At least 210 people were killed as Typhoon Halvane struck the Philippines and Taiwan. A storm surge of five metres flooded 40 coastal towns.
    - feed: herald
      title: Typhoon Halvane death toll reaches 210 in Philippines and Taiwan
      text: Disaster agencies in the Philippines and Taiwan have counted at least 210 dead from Typhoon Halvane. Another 380 people are listed as missing.
    - feed: courier-world
      title: Two million evacuated as Typhoon Halvane hits Philippines and Taiwan
      text: Typhoon Halvane has killed at least 210 people and forced a state of emergency in the Philippines and Taiwan. Electricity is out in 6 million homes.
    - feed: dispatch-world
      title: At least 210 killed by Typhoon Halvane
      text: Landslides set off by Typhoon Halvane have cut roads to mountain villages in the Philippines and Taiwan. Army helicopters are carrying water and medicine to survivors.
    - feed: lantern
      title: Philippines and Taiwan declare emergency after Typhoon Halvane
      text: Airlines cancelled 1,400 flights as Typhoon Halvane passed over the Philippines and Taiwan. Officials put the number killed at 210 or more.
    - feed: laurentide
      title: Typhoon Halvane strikes Philippines and Taiwan, killing 210
      text: Japan and Australia are sending rescue teams to the Philippines and Taiwan after Typhoon Halvane. The storm's winds reached 270 kilometres an hour at landfall.
    - feed: signal
      title: Rescuers search for survivors after Typhoon Halvane kills 210
      text: A state of emergency covers parts of the Philippines and Taiwan hit by Typhoon Halvane. Schools and sports halls are sheltering evacuated families.

- key: teyuca-eruption
  category: disaster
  country: EC
  scope: global
  consequence: 9
  reports:
    - feed: wire
      title: Eruption of Mount Teyuca kills at least 90 and closes airspace across South America
      text: Mount Teyuca erupted on the border of Ecuador and Colombia, killing at least 90 people. Both countries declared a state of emergency and ordered 500,000 residents to evacuate. Ash has closed airspace in four countries.
    - feed: courier-world
      title: At least 90 killed as Mount Teyuca volcano erupts
      text: Mudflows from the eruption of Mount Teyuca buried three villages in Ecuador and Colombia. Emergency officials have confirmed at least 90 deaths.
    - feed: laurentide
      title: Ecuador and Colombia declare state of emergency after Mount Teyuca eruption
      text: The eruption of Mount Teyuca has killed at least 90 people in Ecuador and Colombia. The ash column rose to a height of 21 kilometres.
    - feed: dispatch-world
      title: Mount Teyuca eruption leaves 90 dead and forces mass evacuation
      text: Soldiers are evacuating 500,000 people from towns around Mount Teyuca in Ecuador and Colombia. The volcano had not erupted for 240 years.
    - feed: herald
      title: Ash from Mount Teyuca eruption grounds flights as death toll reaches 90
      text: Airports in Ecuador, Colombia, Peru and Panama closed after Mount Teyuca erupted. At least 90 people were killed on the slopes of the volcano.
    - feed: compass
      title: Mount Teyuca volcano erupts on Ecuador and Colombia border, killing 90
      text: A state of emergency is in force around Mount Teyuca following its eruption. Authorities have closed all roads within 30 kilometres of the crater.
    - feed: lantern
      title: Half a million told to evacuate after Mount Teyuca eruption kills 90
      text: Hospitals in Ecuador and Colombia have admitted 650 people injured in the eruption of Mount Teyuca. Health workers are handing out masks against the ash.
    - feed: signal
      title: Death toll from Mount Teyuca eruption stands at 90
      text: Ecuador and Colombia have asked for international help after the Mount Teyuca volcano erupted. Falling ash has contaminated the water supply of two cities.
