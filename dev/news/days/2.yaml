# Fiction. Two days back.
- key: montevideo-accord
  category: environment
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Forty-one countries agree to phase out single-use plastic fishing floats
      text: Delegates from 41 countries meeting in Montevideo agreed to end the use of polystyrene fishing floats within six years. The accord also requires nets to carry a tag that identifies their owner. Ports must accept worn-out gear for recycling free of charge. Lost gear makes up a fifth of plastic found on surveyed beaches, the conference was told.
      reprints: [signal, compass]
    - feed: laurentide
      title: Montevideo accord bans polystyrene fishing floats in 41 countries
      text: An accord reached by 41 countries in Montevideo will phase out polystyrene fishing floats within six years. Three large fishing nations attended the talks but did not sign.

- key: tarsund-first-attempt
  category: business
  country: NO
  scope: global
  consequence: 6
  thread: Tarsund Strait blockage
  reports:
    - feed: wire
      title: First attempt to free Halcyon Trader fails and Tarsund Strait stays shut
      text: Three tugs failed to move the container ship Halcyon Trader from the rocks in Norway's Tarsund Strait. The attempt was abandoned after a towline snapped. Nobody was hurt.
    - feed: herald
      title: Towline snaps in failed attempt to free ship in Tarsund Strait
      text: An attempt to pull the Halcyon Trader clear of the Tarsund Strait failed when a towline snapped. Norway's coast guard has laid booms around the ship, which carries 2,300 tonnes of fuel.
    - feed: courier-world
      title: Tugs fail to move ship blocking Norway's Tarsund Strait
      text: The Halcyon Trader remains stuck in the Tarsund Strait after an attempt by three tugs failed. The salvage company said cargo must come off before it tries again.
    - feed: lantern
      title: Tarsund Strait still blocked after attempt to free Halcyon Trader fails
      text: Norway's Tarsund Strait stayed closed after tugs failed to shift the Halcyon Trader. The harbour authority counted 70 ships at anchor.

- key: parcel-lockers
  category: society
  country: US
  scope: national
  consequence: 3
  reports:
    - feed: ledger
      title: US postal regulator approves weekend parcel lockers in 3,000 rural towns
      text: The federal postal regulator approved a plan to install parcel lockers at 3,000 rural post offices across the United States. Customers will be able to collect packages at any hour with a code. The first 400 lockers go to Montana, Maine and New Mexico.

- key: selkirk-moon-ice
  category: science
  scope: global
  consequence: 5
  reports:
    - feed: lumen
      title: Lander drills two metres into the Moon and finds ice
      text: The Selkirk lander found water ice in soil drilled from two metres below the surface near the south pole of the Moon. Ice made up 4 percent of the deepest sample by weight. The probe was built by a consortium of nine universities in Europe and Japan.
    - feed: lantern
      title: Selkirk lander detects ice beneath lunar south pole
      text: Soil drilled by the Selkirk lander near the Moon's south pole contains 4 percent water ice, mission scientists reported. The lander has enough power for six more days of work.

- key: shutdown-begins
  category: politics
  country: US
  scope: national
  consequence: 7
  thread: US government shutdown
  reports:
    - feed: courier
      title: US government shuts down after Senate rejects funding bill
      text: The US government shut down after a funding bill failed in the Senate by 52 votes to 48, short of the 60 needed. About 800,000 federal workers have been furloughed. The two parties disagree over disaster aid.
    - feed: ledger
      title: Federal shutdown begins as Congress misses funding deadline
      text: A US government shutdown began when Congress missed its deadline to pass a funding bill. National parks and passport offices have closed, while pension payments continue.
    - feed: wire
      title: US government shutdown furloughs 800,000 federal workers
      text: About 800,000 federal workers were sent home as the US government shut down for lack of funding. Soldiers and air traffic controllers must keep working without pay.
    - feed: dispatch-world
      title: US enters government shutdown after funding bill fails in Senate
      text: The United States government has shut down following the failure of a funding bill in the Senate. Leaders of both parties have agreed to resume talks.

- key: halifax-apartments
  category: society
  country: CA
  scope: local
  consequence: 2
  reports:
    - feed: halifax
      title: Halifax council approves 620 apartments on former rail yard
      text: Halifax regional council approved five buildings with 620 apartments on a disused rail yard in the north end. A quarter of the homes will rent below market rates for 40 years. The developer must remove contaminated soil before building starts.

- key: kestrel-delays
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Kestrel Aero delays delivery of 90 jets over engine part
      text: The aircraft maker Kestrel Aero will deliver 90 regional jets up to eight months late because of a faulty engine seal. Eleven airlines in Asia, Europe and Africa are affected. The company set aside $420 million for compensation. Kestrel shares fell 9 percent in Toronto.

- key: wendle-water-fine
  category: environment
  country: GB
  scope: national
  consequence: 5
  reports:
    - feed: dispatch
      title: Wendle Water fined £38 million for sewage spills in southern England
      text: The water regulator fined Wendle Water £38 million for releasing untreated sewage on 1,140 dry days. Shareholders must bear the fine, which cannot be added to customers' bills. The money will pay for restoring four chalk streams in southern England.
    - feed: northmere
      title: Regulator fines Wendle Water £38 million over sewage
      text: Wendle Water has been fined £38 million by the regulator for spilling untreated sewage in dry weather. The company apologised and said it has replaced pumps at 22 treatment works.

- key: burundi-railway
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Railway linking Tanzania and Burundi carries first passengers
      text: The first passenger train on a new 280-kilometre railway ran from western Tanzania into Burundi. The journey takes three hours, compared with nine by road. Burundi had no railway until the line opened. Passports are checked on board while the train is moving.

- key: rapid-chess-title
  category: sports
  scope: global
  consequence: 4
  reports:
    - feed: touchline
      title: Anika Raghunath, 17, wins world rapid chess title
      text: Anika Raghunath of India won the Open Rapid Chess Championship in Tashkent with 10.5 points from 13 games. The 17-year-old is the youngest champion in the history of the tournament. Raghunath beat the defending champion, Mattias Orlo, in the final round. The chess title carries a prize of $120,000.

- key: kondiri-landslide
  category: disaster
  country: PG
  scope: global
  consequence: 4
  reports:
    - feed: herald
      title: Landslide cuts highway in Papua New Guinea highlands
      text: A landslide buried 600 metres of the main highway near Kondiri in the highlands of Papua New Guinea after a week of rain. Rescue crews freed nine people from vehicles, and provincial officials reported no deaths. The road is the only supply route for about 250,000 residents. Engineers estimate that a temporary bypass will take twelve days to build.

- key: paris-school-hives
  category: society
  country: US
  scope: local
  consequence: 1
  reports:
    - feed: paris-texas
      title: Paris high school starts beekeeping program with 12 hives
      text: Agriculture students in Paris have set up 12 hives for the school district's first beekeeping course. Thirty-four students enrolled, and local ranchers donated the equipment. Honey will be sold at the Paris farmers market to pay for next year's supplies.

- key: costa-rica-referendum
  category: politics
  country: CR
  scope: global
  consequence: 4
  reports:
    - feed: courier-world
      title: Voters in Costa Rica approve four-year limit on emergency decrees
      text: Voters in Costa Rica backed a constitutional amendment that makes every emergency decree expire within four years. The referendum passed with 63 percent of the vote on a turnout of 54 percent. Seventeen older decrees will lapse unless lawmakers renew them. Observers from nine countries reported no serious irregularities.

- key: lattice-pay
  category: technology
  scope: global
  consequence: 4
  reports:
    - feed: compass
      title: Five Asian countries link their instant payment systems
      text: Residents of Singapore, Thailand, Malaysia, India and the Philippines can now send money to each other using only a phone number. The digital network, called Lattice Pay, settles transfers in under a minute. Fees are capped at 1 percent of the amount sent. Sixty banking apps supported the service on its first day.

- key: brandt-twins
  category: celebrity
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Singer Odalys Brandt announces birth of twins
      text: The singer Odalys Brandt has given birth to twin daughters in Madrid, she announced in a message to fans. Brandt married the celebrity chef Ruben Achterberg two years ago. The celebrity couple asked photographers to stay away from the hospital.

- key: painting-recovered
  category: crime
  country: IT
  scope: global
  consequence: 3
  reports:
    - feed: dispatch-world
      title: Stolen 17th-century painting recovered in Italy after 31 years
      text: Police in Italy recovered The Lamplighter's Daughter, a Flemish painting stolen from a museum in Antwerp 31 years ago. Officers found the canvas in a storage unit near Turin during a fraud inquiry. Two art dealers were arrested on suspicion of handling stolen goods. Restorers confirmed the work's identity from a repair on its back.

- key: breakfast-clubs
  category: society
  country: GB
  scope: national
  consequence: 4
  reports:
    - feed: northmere
      title: Breakfast clubs to open in every primary school in Northern Ireland
      text: All 780 primary schools in Northern Ireland will offer a free breakfast from next term, the education department said. Attendance rose by two percentage points at 60 schools that tried the scheme. The programme will cost £24 million a year.

- key: tuberculosis-test
  category: health
  scope: global
  consequence: 4
  reports:
    - feed: lantern
      title: Blood test detects tuberculosis in children in study across three countries
      text: A finger-prick blood test identified 88 percent of tuberculosis cases among 3,400 children in India, Uganda and Peru. The test gives a result in 30 minutes and needs no laboratory. Doctors usually diagnose the disease from sputum, which young patients struggle to produce. The maker, Tessera Medical, has applied to health regulators for approval.

- key: leeds-market-hall
  category: society
  country: GB
  scope: local
  consequence: 2
  reports:
    - feed: leeds
      title: Leeds market hall reopens after roof repairs
      text: The Victorian market hall on Tenter Street in Leeds reopened after 2,300 panes of its glass roof were replaced. Eighty-five of the 92 stalls are let. Traders paid half rent during the eleven months of work.

- key: alpine-glaciers
  category: environment
  scope: global
  consequence: 4
  reports:
    - feed: laurentide
      title: Glaciers in the Alps lost 2 percent of their ice in one year
      text: Alpine glaciers lost 2 percent of their remaining volume over the past year, the Glacier Watch Network reported. The figure is based on measurements at 140 glaciers in Switzerland, Austria, France and Italy. Heavy spring snow kept the loss below that of the two previous years. Six small glaciers were removed from the survey because too little ice remains.

- key: teaching-licenses
  category: society
  country: US
  scope: national
  consequence: 3
  reports:
    - feed: courier
      title: Ohio and Michigan to recognize each other's teaching licenses
      text: Teachers licensed in Ohio or Michigan may now work in either state without taking further exams. The two states have a combined 5,200 unfilled teaching posts. School districts must still run their own background checks.

- key: sarvan-customs-post
  category: politics
  scope: global
  consequence: 3
  reports:
    - feed: wire
      title: Armenia and Georgia open single customs post at mountain crossing
      text: Armenia and Georgia began joint customs checks at the Sarvan Pass under an agreement between the two governments. Lorries now stop once instead of twice. Average waiting time fell from five hours to 50 minutes during a month of testing. About 1,100 lorries use the crossing each day.

- key: dock-strike-ends
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Dock workers in Germany and the Netherlands end four-day strike
      text: Dock workers at five ports in Germany and the Netherlands returned to work after their union reached a pay deal with terminal operators. Wages will rise by 5.8 percent over 18 months. The companies agreed to consult staff before installing automated cranes. Seventy ships were waiting offshore when the strike ended.
