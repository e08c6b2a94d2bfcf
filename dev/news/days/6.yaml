# Fiction. Six days back.
- key: dravna-collapse
  category: disaster
  country: BG
  scope: global
  consequence: 7
  thread: Dravna bridge collapse
  reports:
    - feed: wire
      title: Motorway bridge collapses at Dravna in Bulgaria, killing at least 12
      text: At least 12 people were killed when a motorway bridge collapsed at Dravna in northern Bulgaria. A span of 180 metres fell into the river during the morning rush hour.
    - feed: dispatch-world
      title: At least 12 dead in Dravna bridge collapse in Bulgaria
      text: The Dravna motorway bridge in Bulgaria collapsed with a bus and 14 cars on it, killing at least 12 people. The bridge opened in 1974.
    - feed: courier-world
      title: Divers search river after Dravna bridge collapses in Bulgaria
      text: Divers are searching the river below the collapsed Dravna bridge in Bulgaria. Hospitals have admitted 26 injured people.
    - feed: lantern
      turn: true
      title: Death toll in Bulgaria's Dravna bridge collapse rises to 31
      text: The death toll in the Dravna bridge collapse rose to 31 after divers reached the bus, Bulgaria's interior ministry said. The government declared a day of national mourning.
    - feed: herald
      turn: true
      title: Dravna bridge collapse toll reaches 31 as divers find bus
      text: Bulgarian officials have confirmed 31 deaths in the collapse of the Dravna bridge. Romania has sent 40 rescuers and two sonar boats.

- key: satellite-disposal-rules
  category: science
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Thirty countries adopt rules for clearing old satellites from orbit
      text: Thirty countries signed an accord in Vienna that requires satellites to leave low orbit within five years of ending their missions. Operators must lodge a deposit before launch and lose it if they fail. The signatories license about 85 percent of the satellites now in space.
      reprints: [compass]
    - feed: lumen
      title: Vienna accord sets five-year limit for old satellites in orbit
      text: Satellites must leave low orbit within five years of ending their missions under an accord signed by thirty countries in Vienna. Scientists currently track 36,000 pieces of space debris.

- key: lead-pipes
  category: health
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: US lead pipe replacement passes one million homes
      text: Water utilities have replaced lead service lines at one million American homes, the Safe Tap Coalition reported. Wisconsin and New Jersey have finished the largest share of their pipes. Health departments estimate that 8 million lines remain, and doctors advise filters for those homes.

- key: lesotho-elections
  category: politics
  country: LS
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Opposition wins majority in Lesotho's local elections
      text: The opposition Mountain Alliance party won 41 of 76 councils in local elections in Lesotho. The electoral commission put turnout at 58 percent of registered voters. The governing party accepted the result. Women won 44 percent of the seats, up from 33 percent at the last election.

- key: paris-trailer-jobs
  category: business
  country: US
  scope: local
  consequence: 2
  reports:
    - feed: paris-texas
      title: Trailer maker to add 140 jobs at Paris plant
      text: Blackland Trailer Company will add a second production line and 140 jobs at its factory in Paris. Starting pay for welders will be $24 an hour. Lamar County granted the company a five-year tax abatement worth $610,000.

- key: maison-orrin-bankruptcy
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Fashion retailer Maison Orrin files for bankruptcy protection
      text: The clothing retailer Maison Orrin filed for bankruptcy protection in France with debts of 1.9 billion euros. The company runs 740 shops in 28 countries and employs 16,000 people. Shops will stay open while administrators look for a buyer.
    - feed: dispatch-world
      title: Maison Orrin seeks bankruptcy protection with 1.9 billion euros of debt
      text: Maison Orrin, the French clothing retailer, has filed for bankruptcy protection owing 1.9 billion euros. Gift cards will be honoured for 60 days.

- key: bereavement-leave
  category: politics
  country: GB
  scope: national
  consequence: 4
  reports:
    - feed: dispatch
      title: Lords approve bill giving UK workers paid bereavement leave
      text: The House of Lords approved a bill that gives employees in the UK two weeks of paid leave after the death of a close relative. The right applies from the first day in a job. The government estimates that 900,000 people a year will qualify under the law.

- key: batam-ferry-collision
  category: disaster
  country: ID
  scope: global
  consequence: 4
  reports:
    - feed: compass
      title: Ferry collision near Batam injures 19 passengers
      text: A passenger ferry and a sand barge collided in fog off Batam in Indonesia, injuring 19 people. Rescue boats from Indonesia and Singapore evacuated all 212 passengers within an hour. The ferry was towed to port with a hole above the waterline. Crash investigators have taken the data recorders from both vessels.

- key: harbour-sevens
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: Fiji win Harbour Sevens rugby title in Vancouver
      text: Fiji beat Argentina 26-21 in the final of the Harbour Sevens rugby tournament in Vancouver. Isoa Ravuvale scored the winning try after the final hooter. The result puts Fiji four points clear at the top of the league. Canada won the women's tournament for the first time.

- key: halifax-tool-library
  category: society
  country: CA
  scope: local
  consequence: 1
  reports:
    - feed: halifax
      title: Halifax library starts lending power tools
      text: Card holders can now borrow drills, saws and sanders from three library branches in Halifax. The collection holds 450 tools, most of them donated by residents. Loans last one week and are free.

- key: snow-leopard-survey
  category: environment
  scope: global
  consequence: 3
  reports:
    - feed: lantern
      title: Snow leopard survey counts 1,020 animals across four countries
      text: Camera traps recorded 1,020 individual snow leopards in India, Nepal, Bhutan and Pakistan in the first joint survey of the species. Wildlife rangers placed 3,400 cameras across the mountain habitat. Seven in ten of the animals live outside protected areas. The High Ranges Conservation Trust plans to repeat the count every four years.

- key: maine-daylight-time
  category: politics
  country: US
  scope: national
  consequence: 3
  reports:
    - feed: courier
      title: Maine voters to decide on year-round daylight time
      text: Election officials in Maine certified 81,000 signatures for a referendum on keeping daylight time all year. The change would take effect only with the approval of Congress. Nineteen other US states have passed similar laws.

- key: antarctic-station-power
  category: environment
  scope: global
  consequence: 3
  reports:
    - feed: herald
      title: Antarctic station runs for a full month on wind and solar power
      text: The Mawer Inlet research station in Antarctica ran for 31 days without burning diesel. Three wind turbines and 600 solar panels supplied its 70 staff. The station previously used 500,000 litres of fuel a year, all brought by ship. Australia and Italy share the base and paid for the renewable equipment.

- key: paper-foxes
  category: entertainment
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Animated film Paper Foxes passes $1 billion in ticket sales
      text: Paper Foxes has taken $1 billion at cinemas worldwide, its studio, Little Kiln, announced. The film was made in Ireland and South Korea for $48 million. Animators cut and photographed 90,000 paper figures for the movie. The film reached the total in its eleventh week.

- key: aurelle-breach
  category: technology
  scope: global
  consequence: 5
  reports:
    - feed: laurentide
      title: Hotel group Aurelle says hackers copied 14 million guest records
      text: Hackers copied the names, addresses and booking dates of 14 million guests from the computers of Aurelle Hotels. Payment cards and passport numbers were stored separately and were not taken, the group said. The cyberattack began with a password stolen from a contractor. Privacy regulators in Canada and Germany have opened inquiries.

- key: cardiff-sleeper
  category: business
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: northmere
      title: Sleeper train between Cardiff and Edinburgh gets approval
      text: The UK rail regulator approved a night train between Cardiff and Edinburgh, to be run by Western Star Trains. The service will run six nights a week and call at Bristol and Birmingham. The operator is refitting 24 carriages and plans to start next year.

- key: river-blindness
  category: health
  country: GT
  scope: global
  consequence: 4
  reports:
    - feed: courier-world
      title: Guatemala eliminates river blindness in its last affected district
      text: Health inspectors confirmed that river blindness no longer spreads in Santa Ilda, the last district of Guatemala where it was found. Blood tests on 9,000 children showed no infection for a third year. Volunteers handed out medicine twice a year for two decades. Clinics will keep testing for the disease for five more years.

- key: leeds-mill-fire
  category: disaster
  country: GB
  scope: local
  consequence: 2
  reports:
    - feed: leeds
      title: Fire damages disused mill in east Leeds
      text: Sixty firefighters put out a fire at the empty Garnet Mill in east Leeds overnight. Twenty nearby homes were evacuated for six hours, and nobody was hurt. The fire service has not established the cause of the blaze.

- key: tanker-crew-freed
  category: crime
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Naval patrol frees 21 sailors held on tanker in Gulf of Guinea
      text: A military patrol from Nigeria and Benin freed 21 sailors held hostage for six days on the tanker Marlin Grace. Troops boarded the ship 90 nautical miles offshore and detained seven armed men. No shots were fired, the joint command said. The hostages come from India, Ukraine and the Philippines.

- key: optical-clocks
  category: science
  scope: global
  consequence: 3
  reports:
    - feed: lumen
      title: Optical clocks in Germany and Japan agree to 18 decimal places
      text: Physicists compared atomic clocks in Germany and Japan and found that they agree to 18 decimal places. The laboratories exchanged laser signals through a satellite for 40 days. The study is the most precise comparison yet made between continents. Such comparisons are required before the second can be redefined.

- key: vienna-timber-district
  category: society
  country: AT
  scope: global
  consequence: 3
  reports:
    - feed: dispatch-world
      title: Vienna completes 3,000-home district built from timber
      text: The last residents moved into Lindenau, a district of 3,000 timber-framed flats in Vienna, Austria. Two thirds of the homes are social housing with capped rents. The district has two schools and a library, and its streets are closed to cars. Construction took five years.

- key: chile-india-trade
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Chile and India sign trade deal covering lithium and medicines
      text: Chile and India signed a trade agreement that removes tariffs on 90 percent of goods over seven years. Indian companies gain the right to bid for lithium supply contracts. Chile will import Indian generic drugs under a faster approval process. Trade between the two countries was worth $4 billion last year.
