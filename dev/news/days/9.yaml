# Fiction. Nine days back.
- key: south-atlantic-reserve
  category: environment
  scope: global
  consequence: 6
  reports:
    - feed: wire
      title: Nine countries create marine reserve in the South Atlantic
      text: Nine countries agreed to ban fishing and seabed mining across 690,000 square kilometres of the South Atlantic. The Walvis Rise reserve protects the feeding habitat of whales, turtles and albatrosses. Satellites will monitor ships in the conservation area.
      reprints: [compass]
    - feed: signal
      title: Walvis Rise marine reserve agreed in South Atlantic
      text: Fishing and seabed mining will be banned in the Walvis Rise reserve in the South Atlantic under an agreement among nine countries. Namibia and South Africa will provide two wildlife patrol ships.
    - feed: dispatch-world
      title: South Atlantic marine reserve agreed by nine countries
      text: Nine countries have agreed to create a marine reserve in the South Atlantic. A joint scientific committee will review its boundaries every five years.

- key: college-enrollment
  category: society
  country: US
  scope: national
  consequence: 3
  reports:
    - feed: courier
      title: US community college enrollment rises for a third year
      text: Community colleges in the United States enrolled 5.3 million students this term, 4 percent more than a year ago. Courses for electricians and welders grew fastest, according to the Campus Data Project. High school students taking college classes made up a fifth of the total.

- key: india-weather-satellite
  category: science
  country: IN
  scope: global
  consequence: 4
  reports:
    - feed: lantern
      title: India launches weather satellite shared with six neighbours
      text: A rocket launched from southern India placed the Varsha weather satellite in orbit. The satellite photographs the Indian Ocean from space every five minutes. Forecasters in six neighbouring countries will receive the images free.
    - feed: lumen
      title: Varsha weather satellite reaches orbit after launch from India
      text: India's Varsha weather satellite has reached orbit and will photograph the Indian Ocean every five minutes. Scientists will test its instruments for three months before regular service begins.

- key: halifax-storm-surge
  category: disaster
  country: CA
  scope: local
  consequence: 2
  reports:
    - feed: halifax
      title: Storm surge closes Halifax waterfront boardwalk
      text: A storm surge lifted 200 metres of the waterfront boardwalk in Halifax and caused flooding in six shops. The port recorded water 1.4 metres above the normal high tide. Repairs are scheduled to take five weeks.

- key: castellan-bank-fine
  category: business
  scope: global
  consequence: 5
  reports:
    - feed: wire-business
      title: Regulators fine Castellan Bank $1.2 billion over money laundering checks
      text: Regulators in Switzerland and Singapore fined Castellan Bank a total of $1.2 billion for failing to check the source of clients' money. The bank had left 40,000 alerts unread over five years. An outside monitor will oversee the company for three years. Castellan shares fell 6 percent.

- key: driving-test-backlog
  category: society
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: northmere
      title: UK driving test backlog falls to nine weeks
      text: Learner drivers in Britain now wait an average of nine weeks for a test, down from 22 weeks a year ago. The testing agency hired 450 examiners and opened on Sundays. A new law also bans the resale of test bookings, the transport minister said.

- key: kerouan-sailing-record
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: Solo sailor Maelle Kerouan sets round-the-world record
      text: Maelle Kerouan of France won the Three Capes solo regatta in 63 days and 4 hours. The time is a record for a single-hulled boat sailing round the world. The champion repaired a broken rudder at sea south of New Zealand. Nine of the 34 starters have retired from the regatta.

- key: czech-postal-voting
  category: politics
  country: CZ
  scope: global
  consequence: 4
  reports:
    - feed: dispatch-world
      title: Czech parliament approves postal voting for citizens abroad
      text: The Czech parliament passed a law that lets citizens living abroad vote by post in regional elections. About 600,000 voters are eligible. Voters previously had to travel to an embassy in person. The bill passed after 63 hours of debate.

- key: portland-food-bank
  category: society
  country: US
  scope: local
  consequence: 1
  reports:
    - feed: portland
      title: Portland food bank opens second warehouse
      text: The Bridgetown Pantry opened a 60,000-square-foot warehouse in north Portland. Cold rooms let the charity store three times as much fresh produce. The food bank serves 41,000 residents a month.

- key: vanuatu-eruption
  category: disaster
  country: VU
  scope: global
  consequence: 4
  reports:
    - feed: herald
      title: Volcano eruption in Vanuatu prompts evacuation of 2,400 people
      text: Boats evacuated 2,400 people from the island of Merelo in Vanuatu after its volcano began throwing out ash. The eruption has covered gardens and water tanks in three villages. No injuries have been reported. New Zealand has flown in tents and water filters.

- key: virginia-wind-farm
  category: environment
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: Offshore wind farm begins supplying power to Virginia
      text: The first 40 turbines of the Cape Merrow wind farm began sending renewable power to Virginia. The finished project will have 120 turbines and supply 450,000 American homes. Construction pauses each winter to protect migrating whales.

- key: marchetti-engagement
  category: celebrity
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Influencer Tavi Marchetti announces engagement to sprinter Noor Halabi-Quist
      text: The travel influencer Tavi Marchetti and Noor Halabi-Quist announced their engagement in a video from Lisbon. The celebrity couple met at a charity race three years ago. The wedding is planned for next summer.

- key: chip-engineering-school
  category: technology
  scope: global
  consequence: 3
  reports:
    - feed: compass
      title: Taiwan and the Netherlands open joint school for chip engineers
      text: A school for computer chip engineers run by universities in Taiwan and the Netherlands admitted its first 400 students. Students spend one year in each country. Eight chip makers pay the fees and provide design software. More than 5,000 people applied.

- key: dialect-recordings
  category: society
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: dispatch
      title: Archive puts 200,000 British dialect recordings online
      text: A digital archive of 200,000 recordings of British dialects is now free to hear online. The oldest was made on a wax cylinder in Northumberland in 1906. Volunteers across the UK checked transcripts produced by software.

- key: hearing-gene-therapy
  category: health
  scope: global
  consequence: 5
  reports:
    - feed: laurentide
      title: Gene therapy restores hearing in 10 of 12 children in trial
      text: Ten of 12 children born deaf could hear speech a year after a single gene therapy treatment, doctors in Canada and Spain reported. All the patients have a rare fault in one gene. The surgery takes about two hours. The hospitals will follow the children's health for ten years.

- key: paris-data-centre-pool
  category: society
  country: FR
  scope: local
  consequence: 2
  reports:
    - feed: paris-france
      title: Paris opens swimming pool heated by a data centre
      text: A public swimming pool in northern Paris is now heated by waste warmth from a data centre next door. The arrangement saves the city council 190,000 euros a year on gas. Entry costs residents 3.50 euros.

- key: peru-land-titles
  category: politics
  country: PE
  scope: global
  consequence: 4
  reports:
    - feed: courier-world
      title: Peru grants land titles to 52 Amazon communities
      text: The government of Peru granted land titles covering 380,000 hectares to 52 Indigenous communities in the Amazon. Some of the claims were filed 30 years ago. The law bars the sale of the land to outsiders. The agriculture minister said 600 claims are still waiting.

- key: dar-selim-convoy
  category: conflict
  country: SD
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Aid convoy reaches besieged town of Dar Selim in Sudan
      text: A convoy of 48 lorries reached Dar Selim in western Sudan during a three-day truce, the first delivery in five months. The lorries carried food for 90,000 people for one month. The army and a local militia both agreed to hold their fire along the road. Aid workers took 130 people wounded in the fighting out on the return trip.

- key: stolen-cars-recovered
  category: crime
  scope: global
  consequence: 3
  reports:
    - feed: signal
      title: Kenyan and Ugandan police recover 210 stolen cars
      text: Police in Kenya and Uganda recovered 210 cars stolen in Britain and Japan and shipped in containers marked as furniture. Officers arrested 17 suspects, including two customs clerks. Hidden trackers in three of the cars led police to a warehouse in Mombasa. Insurers will auction the vehicles locally.

- key: rice-export-limits
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Rice exporters lift limits as Asian stocks recover
      text: Three of Asia's largest rice exporters lifted limits on sales abroad after a strong harvest. The benchmark export price fell 8 percent to $470 a tonne, according to the Grain Trade Monitor. Stocks in the region are at their highest in four years. West African countries import about 40 percent of their rice.

- key: antarctic-ice-core
  category: science
  scope: global
  consequence: 4
  reports:
    - feed: lumen
      title: Antarctic ice core reaches layers 1.4 million years old
      text: Scientists from 12 countries drilled 2,950 metres into the Antarctic ice sheet and recovered ice 1.4 million years old. Bubbles in the core hold samples of ancient air. The drilling at Dome Lisse took four summers. The ice is travelling by ship to a laboratory in Germany in containers kept at minus 50 degrees.

- key: lisbon-maritime-archive
  category: society
  country: PT
  scope: global
  consequence: 3
  reports:
    - feed: dispatch-world
      title: Maritime archive in Lisbon reopens after two years of repairs
      text: The Ribeira archive in Lisbon, Portugal, reopened to the public two years after a burst pipe soaked its basement. Library staff freeze-dried 180,000 documents and saved all but 400. The collection includes ships' logs from the 16th century. Students from a nearby university photographed every page during the work.
