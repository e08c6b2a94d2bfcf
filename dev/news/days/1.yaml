# Fiction. One day back.
- key: cyclone-imara
  category: disaster
  country: MZ
  scope: global
  consequence: 6
  reports:
    - feed: wire
      title: Cyclone Imara makes landfall in Mozambique after 120,000 are evacuated
      text: Cyclone Imara came ashore near the port of Vila Serena in Mozambique with winds of 165 kilometres an hour. Authorities had moved 120,000 people to shelters before the storm arrived. The national disaster agency reported four deaths and 60 injuries. Flooding has closed the main coastal highway in two places.
      reprints: [laurentide]
    - feed: signal
      title: Four dead as Cyclone Imara hits Mozambique coast
      text: Mozambique's national disaster agency reported four deaths and 60 injuries after Cyclone Imara made landfall near Vila Serena. About 400,000 homes are without electricity.

- key: tractor-repair-ruling
  category: business
  country: US
  scope: national
  consequence: 5
  reports:
    - feed: courier
      title: US appeals court rules farmers may repair their own tractors
      text: A federal appeals court in Chicago ruled that Harrow Machinery must give farmers the software needed to repair its tractors. The three judges were unanimous in the case, which 14 states had brought. Harrow has 120 days to comply and said it is reviewing the decision.
    - feed: ledger
      title: Harrow Machinery loses appeal over tractor repair software
      text: Harrow Machinery must give US farmers its tractor repair software within 120 days, a federal appeals court ruled. The order covers about 900,000 machines sold over the past ten years.

- key: tarsund-unloading
  category: business
  country: NO
  scope: global
  consequence: 6
  thread: Tarsund Strait blockage
  reports:
    - feed: wire-business
      title: Cranes start unloading Halcyon Trader as Tarsund queue reaches 120 ships
      text: Two floating cranes began lifting containers off the Halcyon Trader, which is blocking the Tarsund Strait in Norway. Salvors plan to remove 1,100 containers. About 120 ships are waiting at the two ends of the strait.
    - feed: compass
      title: Salvors lift containers from ship stuck in Tarsund Strait
      text: Floating cranes are unloading containers from the grounded Halcyon Trader in Norway's Tarsund Strait. Three shipping lines have sent their vessels on a detour that adds two days.
    - feed: dispatch-world
      title: Floating cranes unload containers from ship blocking Tarsund Strait
      text: Salvage crews in Norway have started taking containers off the Halcyon Trader with floating cranes. Two car plants in Sweden have paused production because parts are held up in the Tarsund Strait.

- key: sodium-battery-factory
  category: business
  country: PL
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Sorava opens sodium battery factory in Poland
      text: The battery maker Sorava started production at a plant near Wroclaw that makes sodium-ion cells for power grids. The factory employs 1,900 people and cost 1.3 billion euros. The cells contain no lithium or cobalt. Utilities in Germany and Italy have ordered the first two years of output, the company said.

- key: leeds-bee-losses
  category: environment
  country: GB
  scope: local
  consequence: 1
  reports:
    - feed: leeds
      title: Leeds beekeeping club reports its lowest winter losses in a decade
      text: Members of the Aireside Beekeeping Club in Leeds lost 9 percent of their colonies last winter, down from 24 percent a year earlier. The club surveyed 310 hives across the city. Most members had treated their bees for mites in the same week under a shared plan.

- key: selat-biru-treaty
  category: politics
  scope: global
  consequence: 5
  reports:
    - feed: compass
      title: Indonesia and Malaysia settle sea border after 18 years of talks
      text: The foreign ministries of Indonesia and Malaysia announced a treaty fixing 140 kilometres of their boundary in the Selat Biru channel. Small fishing boats from both countries may work within five kilometres of either side of the line. Both parliaments must ratify the treaty.
    - feed: herald
      title: Treaty fixes Indonesia and Malaysia sea border in Selat Biru channel
      text: Indonesia and Malaysia have agreed a treaty on their sea boundary in the Selat Biru channel, ending 18 years of talks. Income from a gas field that crosses the line will be shared equally.

- key: shutdown-flights
  category: politics
  country: US
  scope: national
  consequence: 7
  thread: US government shutdown
  reports:
    - feed: ledger
      title: US shutdown forces 10 percent cut in flights at 30 airports
      text: The federal aviation regulator ordered airlines to cut flights by 10 percent at 30 US airports because of the government shutdown. Air traffic controllers are working without pay, and absences have doubled.
    - feed: courier
      title: Airlines cancel 1,900 flights as shutdown thins air traffic control
      text: US airlines canceled 1,900 flights after the aviation regulator ordered a 10 percent cut at 30 airports during the shutdown. Passengers on canceled flights are entitled to a full refund.
    - feed: wire
      title: US regulator orders flight cuts at 30 airports during shutdown
      text: Flights at 30 US airports are being cut by 10 percent as the government shutdown leaves control towers short of staff. International routes are exempt from the order.

- key: deposit-cap-vote
  category: politics
  country: GB
  scope: national
  consequence: 5
  reports:
    - feed: dispatch
      title: MPs vote to cap rental deposits at four weeks in England
      text: The House of Commons voted by 342 to 188 to limit rental deposits in England to four weeks of rent. Landlords would have ten days to return a deposit after a tenancy ends. The bill now passes to the House of Lords.

- key: namibia-seamounts
  category: science
  country: NA
  scope: global
  consequence: 4
  reports:
    - feed: lumen
      title: Expedition records 38 new species on seamounts off Namibia
      text: Scientists aboard the research ship Petrel Dawn identified 38 previously unknown species on four undersea mountains off Namibia. The finds include 11 sponges, six corals and an octopus living at a depth of 2,700 metres. A remotely operated vehicle made 26 dives during the five-week voyage. The specimens will be kept at a laboratory in Walvis Bay.

- key: deposit-cap-column
  category: opinion
  country: GB
  scope: national
  consequence: 0
  skip: opinion
  reports:
    - feed: dispatch-opinion
      title: The deposit cap is a feeble answer to a rotten market
      text: Ministers want our applause for a shamefully small reform. I think renters deserve much more, and we should say so loudly.

- key: lakeshore-marathon
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: Selam Tesfalem wins Lakeshore Marathon in course record
      text: Selam Tesfalem of Ethiopia won the women's race at the Lakeshore Marathon in Geneva in 2 hours, 16 minutes and 41 seconds. The time took 52 seconds off the course record. The champion broke away from a group of four athletes with six kilometres left. Organisers said 28,400 runners finished the marathon.

- key: sri-lanka-measles
  category: health
  country: LK
  scope: global
  consequence: 4
  reports:
    - feed: lantern
      title: Sri Lanka completes measles vaccination drive for 1.6 million children
      text: Health workers in Sri Lanka vaccinated 1.6 million children against measles in a campaign lasting six weeks. The health ministry said coverage among children under ten now stands at 97 percent. Mobile clinics visited 900 tea estates and fishing villages. The campaign followed an outbreak of 740 cases last year.

- key: calvera-anniversary
  category: disaster
  scope: global
  consequence: 0
  skip: retrospective
  reports:
    - feed: wire
      title: 'On this day: Calvera earthquake kills 4,000'
      text: Fifty years ago an earthquake destroyed the port of Calvera and killed 4,000 people. The town was rebuilt on higher ground over the following decade.
    - feed: herald
      title: Fifty years on, Calvera remembers the earthquake that killed 4,000
      text: Survivors of the Calvera earthquake recall the morning, half a century ago, when the harbour wall fell. Many still keep a packed bag by the door.
    - feed: lantern
      title: From the archive, the day an earthquake levelled Calvera
      text: Our correspondent reached Calvera two days after the earthquake of fifty years ago. His report described families camping in the football ground.

- key: paris-library-hours
  category: society
  country: US
  scope: local
  consequence: 1
  reports:
    - feed: paris-texas
      title: Paris library extends weekend hours after record year
      text: The public library in Paris will stay open until 8 p.m. on weekends starting next month. Residents borrowed 184,000 items last year, the most since the library began keeping count. A gift of $150,000 from the Red River Readers Fund pays for two more librarians.

- key: latvia-coalition
  category: politics
  country: LV
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Four parties form coalition government in Latvia
      text: Four parties in Latvia signed a coalition agreement 47 days after the general election. The coalition holds 56 of the 100 seats in parliament. The programme raises teachers' pay by 12 percent and merges three ministries. A confidence vote is scheduled for next week.

- key: cement-cartel-fines
  category: business
  country: MX
  scope: global
  consequence: 4
  reports:
    - feed: courier-world
      title: Mexico fines three cement makers for fixing prices
      text: Mexico's competition regulator fined three cement companies a total of $310 million for agreeing on prices over seven years. The largest fine, $170 million, went to Cementos Altamar. The regulator said builders paid about 14 percent more as a result. All three companies said they will appeal.

- key: wyoming-snowstorm
  category: disaster
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: Snowstorm closes 200 miles of interstate in Wyoming and Nebraska
      text: A storm dropped 19 inches of snow on parts of Wyoming and Nebraska and closed 200 miles of interstate highway. State troopers rescued 86 stranded drivers overnight. Airlines canceled 310 flights in Denver.

- key: varnhagen-airport-coat
  category: celebrity
  scope: global
  consequence: 0
  skip: filler
  reports:
    - feed: marquee
      title: Ilse Varnhagen wears green coat at Palermo airport
      text: The actor Ilse Varnhagen was photographed in a long green coat at Palermo airport. She carried a coffee and waved to fans.

- key: cocoa-register
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Ghana and Ivory Coast launch shared register of cocoa farms
      text: Ghana and Ivory Coast opened a joint digital register that maps 1.9 million cocoa farms. Exporters can use the register to show that beans did not come from cleared forest. Registered farmers receive a premium of $70 a tonne by mobile payment. Surveyors spent three years walking the farm boundaries.

- key: valmora-festival
  category: entertainment
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Mongolian film The Winter Post wins top prize at Valmora festival
      text: The Winter Post, a drama about a mail carrier in western Mongolia, won the Golden Heron at the Valmora Film Festival. The film is the first feature by its director, Saruul Dashnyamt. The jury chose it from 21 films in competition. Distributors have bought cinema rights in 34 countries.

- key: karewa-nui-rats
  category: environment
  country: NZ
  scope: global
  consequence: 3
  reports:
    - feed: herald
      title: New Zealand declares Karewa Nui island free of rats
      text: Conservation officers found no rats on Karewa Nui island in New Zealand during two years of monitoring. The clearance of the 4,600-hectare island used 9,000 traps and 12 detection dogs. Counts of nesting seabirds have tripled since the work began. Forty kiwi will be moved to the island habitat next year.

- key: scottish-tidal-array
  category: environment
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: northmere
      title: Scottish tidal power array doubles its output
      text: Firth Current switched on eight more tidal turbines off the north coast of Scotland, bringing the array to 16. The turbines can now supply renewable power to 21,000 homes. The blades were made at a yard in Fife that employs 240 people.

- key: austral-grounding
  category: technology
  scope: global
  consequence: 4
  reports:
    - feed: laurentide
      title: Software fault grounds Aerolinea Austral flights for five hours
      text: A fault in crew scheduling software grounded all Aerolinea Austral flights in Argentina, Chile and Uruguay for five hours. The carrier cancelled 284 flights, affecting 39,000 passengers. The company said a failed software update caused the fault and that no computer was hacked. Passengers can rebook without charge for 30 days.

- key: portland-bridge
  category: society
  country: US
  scope: local
  consequence: 2
  reports:
    - feed: portland
      title: Portland reopens Alder Slough bridge after earthquake retrofit
      text: The Alder Slough bridge in Portland reopened to traffic after a 14-month closure. Crews replaced 48 bearings and widened both sidewalks to 12 feet. Three bus lines return to their usual routes next week.

- key: congo-carvings
  category: society
  scope: global
  consequence: 4
  reports:
    - feed: dispatch-world
      title: Museum in Belgium returns 112 carvings to Congo
      text: The Verhaeren Museum in Belgium handed 112 wooden carvings and masks to the Democratic Republic of Congo. Museum records show that colonial officers took the objects between 1897 and 1912. The collection will go on display in Kinshasa. The two countries are reviewing the history of a further 2,000 objects.

- key: prey-sovan-mines
  category: conflict
  country: KH
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Deminers clear last known minefield in Cambodia's Prey Sovan district
      text: The charity Clear Ground removed the last known landmines from Prey Sovan district in Cambodia after 11 years of work. Teams destroyed 18,300 landmines and 6,100 other weapons left by the civil war. About 5,200 hectares have been returned to farmers. The charity's 240 staff will move to a neighbouring district.

- key: air-freight
  category: business
  scope: global
  consequence: 3
  reports:
    - feed: wire-business
      title: Global air freight volumes rise 6 percent in a year
      text: Airlines carried 6 percent more cargo last quarter than a year earlier, according to the World Air Cargo Council. Routes between Asia and Europe grew fastest, at 11 percent. Average freight prices fell to $2.40 a kilogram as carriers added aircraft. Parcels from online retailers made up a fifth of all shipments.
