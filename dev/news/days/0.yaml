# Fiction. The 24 hours before latest.yaml.
- key: chile-earthquake
  category: disaster
  country: CL
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Magnitude 6.1 earthquake damages homes in northern Chile
      text: An earthquake of magnitude 6.1 struck 40 kilometres off the coastal town of Puerto Almenar in northern Chile. The regional emergency office said 27 people were injured and about 300 homes were damaged. No tsunami warning was issued. Two copper mines stopped work while inspectors checked their tunnels.
      reprints: [herald]
    - feed: courier-world
      title: Earthquake off Puerto Almenar in Chile injures 27
      text: A magnitude 6.1 earthquake near Puerto Almenar, Chile, injured 27 people and damaged about 300 homes, the regional emergency office said. Schools in the town have opened as shelters.

- key: dravna-charges
  category: crime
  country: BG
  scope: global
  consequence: 7
  thread: Dravna bridge collapse
  reports:
    - feed: wire
      title: Bulgaria charges four over Dravna bridge collapse that killed 31
      text: Prosecutors in Bulgaria charged four people with causing death by negligence over the Dravna bridge collapse, which killed 31. Three of them are managers at the maintenance company Mostrem, and one is a state inspector. Each faces up to 15 years in prison.
    - feed: dispatch-world
      title: Four charged with negligence over Bulgaria's Dravna bridge collapse
      text: Three Mostrem managers and a state inspector have been charged over the collapse of the Dravna bridge in Bulgaria. Prosecutors allege that they signed for cable repairs that were never carried out.
    - feed: courier-world
      title: Inspector and three managers charged in Dravna bridge collapse
      text: Bulgarian prosecutors filed negligence charges against four people over the Dravna bridge collapse. A lawyer for the Mostrem managers said that they deny the charges.
    - feed: lantern
      title: Prosecutors bring first charges over Dravna bridge collapse in Bulgaria
      text: Four people were charged in Bulgaria over the 31 deaths on the Dravna bridge. A court in Sofia ordered all four held in custody until their trial.
    - feed: laurentide
      title: Four face negligence charges after Dravna bridge collapse
      text: The Dravna bridge collapse has led to negligence charges against four people in Bulgaria. The government has suspended all 19 of Mostrem's public contracts.

- key: paris-water-mains
  category: society
  country: US
  scope: local
  consequence: 2
  reports:
    - feed: paris-texas
      title: Paris council approves $4.8 million to replace water mains
      text: The Paris City Council voted 6 to 1 to replace nine miles of cast-iron water mains. The city recorded 112 pipe breaks last year, according to its utilities director. Crews will start on the west side and expect to finish in 18 months.

- key: nordhavn-calloway
  category: business
  scope: global
  consequence: 5
  reports:
    - feed: wire-business
      title: Nordhavn Lines agrees to buy Calloway Freight for $7.4 billion
      text: The Danish shipping group Nordhavn Lines has agreed to pay $7.4 billion in cash for Calloway Freight of Singapore. The combined company would operate 410 ships and employ 38,000 people. Competition regulators in Europe and Asia must approve the takeover.
    - feed: compass
      title: Calloway Freight board accepts $7.4 billion Nordhavn Lines offer
      text: The board of Singapore's Calloway Freight has accepted a $7.4 billion takeover offer from the Danish shipping group Nordhavn Lines. Calloway shares closed 21 percent higher after the announcement.

- key: leeds-footbridge
  category: society
  country: GB
  scope: local
  consequence: 2
  reports:
    - feed: leeds
      title: Leeds opens footbridge over the River Aire
      text: A 70-metre bridge for walkers and cyclists now links Fuller Wharf with Leeds city centre. The Fuller Wharf crossing cost £6.2 million and took 16 months to build. The council counted 4,100 crossings on the first day.

- key: shutdown-ends
  category: politics
  country: US
  scope: national
  consequence: 7
  thread: US government shutdown
  reports:
    - feed: courier
      title: Senate passes funding bill to end US government shutdown
      text: The Senate voted 71 to 28 for a funding bill that would end the US government shutdown. The bill pays for federal agencies for nine months and now goes to the House.
    - feed: wire
      title: US Senate approves nine-month funding bill to end shutdown
      text: US senators approved a nine-month funding bill by 71 votes to 28 to end the government shutdown. The bill guarantees back pay for 800,000 furloughed federal workers.
    - feed: ledger
      turn: true
      title: US government shutdown ends as House passes funding bill
      text: The US government shutdown ended when the president signed a nine-month funding bill that the House passed 289 to 141. Federal agencies told staff to return for their next shift.
    - feed: laurentide
      turn: true
      title: President signs funding bill and ends US government shutdown
      text: The US president signed the funding bill after the House approved it, ending the government shutdown. Airlines expect to restore full schedules within four days.

- key: dengue-vaccine
  category: health
  scope: global
  consequence: 5
  reports:
    - feed: lantern
      title: Dengue vaccine cuts hospital admissions by 82 percent in five-country trial
      text: A single-dose dengue vaccine reduced hospital admissions by 82 percent in a trial of 21,000 children, the Anvaya Institute reported. The trial ran for three years in India, Brazil, Thailand, Colombia and the Philippines. Serious side effects were no more common with the vaccine than with a placebo.
    - feed: wire
      title: Anvaya Institute publishes results of single-dose dengue vaccine trial
      text: Children given the Anvaya Institute's dengue vaccine had 82 percent fewer hospital admissions in a trial in five countries. The institute said it will sell the vaccine to public health services for $3 a dose.

- key: heater-recall
  category: business
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: Brightwell recalls 640,000 space heaters sold in the US
      text: Brightwell Appliances is recalling 640,000 portable heaters because a switch can overheat. The company has received 41 reports of melted casings and no reports of injuries. Owners in the United States can return the heater to any retailer for a full refund.

- key: sahel-ceasefire
  category: conflict
  scope: global
  consequence: 5
  reports:
    - feed: signal
      title: Armed groups in Sahel border region sign 90-day ceasefire
      text: Two armed groups in the Tamarek valley, on the border of Mali and Niger, signed a ceasefire lasting 90 days. The agreement reopens three roads to aid convoys. Each side will release 60 prisoners within two weeks, mediators from the Sahel Dialogue Forum said.
    - feed: dispatch-world
      title: Ceasefire agreed in Tamarek valley between Mali and Niger
      text: Mediators from the Sahel Dialogue Forum announced a 90-day ceasefire between two armed groups in the Tamarek valley. Fighting there has displaced 85,000 people in two years, according to aid agencies.

- key: train-refund-column
  category: opinion
  country: US
  scope: national
  consequence: 0
  skip: opinion
  reports:
    - feed: courier-opinion
      title: 'Opinion: Train refunds are the least that Congress owes us'
      text: I have spent more of my life on stalled trains than I care to admit. The Senate's timid little bill is welcome, but we should demand far better.

- key: meridian-cup
  category: sports
  scope: global
  consequence: 4
  reports:
    - feed: touchline
      title: Uruguay beat Japan 2-1 to win the Meridian Cup in women's football
      text: Uruguay won the women's Meridian Cup for the first time with a 2-1 victory over Japan after extra time. The winning goal came from a corner in the 113th minute. A crowd of 61,200 watched the final in Lisbon, a record for the tournament. Japan had won the previous two editions.

- key: signallers-pay-deal
  category: business
  country: GB
  scope: national
  consequence: 4
  reports:
    - feed: dispatch
      title: UK rail signallers accept two-year pay deal
      text: Members of the Signal and Track Union voted by 71 percent to accept a pay rise of 7.5 percent over two years. The vote cancels six days of strikes planned across Britain. The deal rules out compulsory redundancies for three years.
    - feed: northmere
      title: Rail strikes called off as signallers back pay deal
      text: Six days of rail strikes across Britain have been cancelled after the Signal and Track Union accepted a two-year pay deal. Turnout in the ballot was 84 percent.

- key: coral-cover
  category: environment
  scope: global
  consequence: 4
  reports:
    - feed: herald
      title: Survey finds coral cover has risen on reefs off Fiji and Tonga
      text: Hard coral now covers 34 percent of 120 reefs surveyed around Fiji and Tonga, up from 26 percent five years ago. The Blue Lattice Foundation recorded the largest gains inside areas closed to fishing. Nine reefs near river mouths lost coral over the same period. Divers photographed the same stretches of reef in both surveys.

- key: portugal-voting-age
  category: politics
  country: PT
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Portugal's parliament lowers voting age to 16 for local elections
      text: Lawmakers in Portugal voted 158 to 66 to let citizens aged 16 and 17 vote in municipal elections. The change adds about 200,000 people to the electoral roll. The voting age for national elections remains 18. Schools must offer a course on local government before the next ballot.

- key: portland-rooftop-bees
  category: society
  country: US
  scope: local
  consequence: 2
  reports:
    - feed: portland
      title: Portland allows beekeeping on apartment rooftops
      text: The Portland City Council changed its code to allow beekeeping on the roofs of apartment buildings. Each roof may hold up to four hives, set at least 15 feet from any door or window. Keepers must finish an eight-hour course and register with the county.

- key: coral-arc-cable
  category: technology
  scope: global
  consequence: 4
  reports:
    - feed: compass
      title: Undersea cable fault slows internet in Vietnam and the Philippines
      text: A break in the Coral Arc undersea cable has cut international internet capacity in Vietnam and the Philippines by about a third. The cable's operator located the fault 210 kilometres offshore at a depth of 1,900 metres. A repair ship has left port and needs nine days to finish the work, the operator said. Providers are sending traffic over two other cables.

- key: varnhagen-wedding
  category: celebrity
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Actors Ilse Varnhagen and Teodor Okonjo-Reyes marry in Sicily
      text: Ilse Varnhagen and Teodor Okonjo-Reyes were married at a private wedding with 60 guests, their publicist confirmed. The celebrity couple met six years ago on the set of The Salt Orchard. Wedding guests were asked to give to a literacy charity in place of presents.

- key: arctic-weather-stations
  category: science
  scope: global
  consequence: 3
  reports:
    - feed: laurentide
      title: Canada and Denmark open joint Arctic weather station network
      text: Canada and Denmark switched on 18 automatic weather stations along the coasts of Baffin Bay. The stations report wind, temperature and sea ice thickness every ten minutes. Readings are free for ships, airlines and researchers to use. Technicians from six Inuit communities will maintain the equipment.

- key: colorado-river-meters
  category: environment
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: courier
      title: Colorado River states agree on shared reservoir metering
      text: Seven US states agreed to measure their withdrawals from the Colorado River with one shared network of meters. The network will publish daily readings from 380 canals and pumping stations. The states will split the $54 million cost in proportion to their water rights.

- key: coffee-prices
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: World coffee prices fall to two-year low after Brazil's harvest
      text: Arabica coffee closed at $1.92 a pound on the Atlas Commodity Exchange, the lowest price in two years. Growers in Brazil harvested 71 million bags, 12 percent more than in the previous season. Exports from Vietnam also rose for a fourth month. Roasters typically buy their beans six months ahead, the exchange said.

- key: halifax-ferry
  category: society
  country: CA
  scope: local
  consequence: 2
  reports:
    - feed: halifax
      title: Halifax adds a third electric ferry to harbour service
      text: A third battery-powered ferry entered service between Halifax and Dartmouth. The vessel carries 150 passengers and recharges in eight minutes at each terminal. Rush-hour sailings now leave every ten minutes instead of every fifteen.

- key: peru-canals
  category: science
  country: PE
  scope: global
  consequence: 3
  reports:
    - feed: lumen
      title: Archaeologists map 2,000-year-old canal system in Peru
      text: A laser survey from the air has revealed 64 kilometres of buried irrigation canals in the Huarcay valley in Peru. Charcoal from the canal beds dates the oldest sections to about 2,000 years ago. Archaeologists from the Andean Survey Institute also identified 14 settlements along the route. Farmers still use two of the channels.

- key: lunaria-night-train
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: dispatch-world
      title: Night train service begins between Amsterdam and Barcelona
      text: The first Lunaria night train from Amsterdam arrived in Barcelona after a journey of 16 hours. The service runs three times a week and stops in Brussels, Lyon and Montpellier. Each train has 420 berths, with fares starting at 69 euros. Lunaria said it has sold 30,000 tickets since booking opened.

- key: paris-school-streets
  category: society
  country: FR
  scope: local
  consequence: 2
  reports:
    - feed: paris-france
      title: Paris turns 40 school streets into pedestrian zones
      text: The city of Paris closed 40 more streets outside primary schools to motor traffic. Nitrogen dioxide fell by a quarter on streets closed earlier, according to the monitoring group Air de Seine. Delivery vans may enter before seven in the morning.

- key: ticket-fraud-arrests
  category: crime
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Police in six countries arrest 43 over online ticket fraud
      text: Police in six European countries arrested 43 people suspected of selling forged concert and football tickets online. Investigators said the group ran 190 websites and took 28 million euros from buyers. Officers seized servers in Romania and froze 75 bank accounts. Prosecutors in Spain are leading the case.

- key: wales-beavers
  category: environment
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: northmere
      title: Beavers released on two rivers in Wales
      text: The Cambrian Rivers Trust released six beaver families on two rivers in mid Wales. The animals carry tags and will be monitored for ten years. Farmers can claim from a £400,000 wildlife fund if dams flood their land.

- key: nepal-power-trade
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: lantern
      title: Nepal and Bangladesh begin year-round electricity trade
      text: Nepal started sending 300 megawatts of hydropower to Bangladesh through a new transmission line across India. The contract runs for 15 years at a fixed price of seven cents per kilowatt-hour. Earlier exports were limited to the five months of the monsoon. The Himal Grid Company built the line in 30 months.
