# Fiction. Three days back.
- key: paraguay-blackout
  category: disaster
  country: PY
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Power restored after blackout in Paraguay and northern Argentina
      text: Electricity returned to 9 million people in Paraguay and northern Argentina after a blackout that lasted seven hours. The grid operator traced the failure to a fire in a transformer at the Ybyra substation. Hospitals ran on generators and reported no harm to patients.
    - feed: courier-world
      title: Substation fire causes seven-hour blackout in Paraguay and Argentina
      text: A transformer fire at the Ybyra substation cut electricity to 9 million people in Paraguay and northern Argentina. Firefighters rescued 140 people from stalled lifts during the blackout.

- key: tarsund-aground
  category: business
  country: NO
  scope: global
  consequence: 7
  thread: Tarsund Strait blockage
  reports:
    - feed: wire
      title: Cargo ship runs aground and blocks Tarsund Strait in Norway
      text: The container ship Halcyon Trader ran aground in the Tarsund Strait in western Norway after losing engine power. The Tarsund harbour authority closed the channel to all traffic in both directions.
    - feed: dispatch-world
      title: Tarsund Strait closed after container ship runs aground off Norway
      text: The Halcyon Trader, a container ship, lost engine power and ran aground in Norway's Tarsund Strait. All 22 crew members are unhurt, the ship's owner said.
    - feed: compass
      title: Grounded container ship shuts Norway's Tarsund Strait
      text: Norway closed the Tarsund Strait after the container ship Halcyon Trader ran aground across it. The ship is 366 metres long and was carrying 11,000 containers.
    - feed: courier-world
      title: Norway closes Tarsund Strait after Halcyon Trader runs aground
      text: The Tarsund Strait is closed to shipping because the Halcyon Trader has run aground there. About 45 ships use the strait each day.
    - feed: signal
      title: Container ship aground in Tarsund Strait halts shipping
      text: Shipping through Norway's Tarsund Strait stopped when the container ship Halcyon Trader ran aground. The owner has hired a Dutch salvage company.

- key: hearing-aid-bill
  category: politics
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: courier
      title: US House passes bill to make hearing aids tax deductible
      text: The House of Representatives voted 371 to 52 to let Americans deduct up to $3,000 for hearing aids. The congressional budget office put the cost at $1.1 billion a year. The Senate has not scheduled a vote on the bill.

- key: pixelgate-ruling
  category: technology
  country: KR
  scope: global
  consequence: 5
  reports:
    - feed: compass
      title: Court in South Korea orders Pixelgate to allow rival app stores
      text: A court in Seoul ordered the smartphone maker Pixelgate to let users in South Korea install other app stores. The judges found that a 30 percent commission on app sales broke competition law. Pixelgate has six months to change its software.
    - feed: wire-business
      title: Pixelgate loses app store case in South Korea
      text: Pixelgate must allow rival app stores on its smartphones in South Korea within six months, a Seoul court ruled. The case was brought by a group of 160 software developers.

- key: paris-cycle-lanes
  category: society
  country: FR
  scope: local
  consequence: 2
  reports:
    - feed: paris-france
      title: Paris opens 12 kilometres of protected cycle lanes
      text: A protected cycle route now crosses Paris from the eastern ring road to the western edge of the city. The 12-kilometre route cost 31 million euros and replaced 900 parking spaces. Counters recorded 26,000 trips on the first day.

- key: black-rhinos
  category: environment
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Black rhino numbers in East Africa pass 1,500
      text: A census in Kenya, Tanzania and Rwanda counted 1,530 black rhinos, up from 1,240 four years ago. The Savanna Wildlife Alliance identified each animal by ear notches and photographs. Poachers killed seven rhinos in the three countries last year. Two sanctuaries are now full, and 40 animals will be moved to new habitat.

- key: england-flood-warnings
  category: disaster
  country: GB
  scope: national
  consequence: 5
  reports:
    - feed: northmere
      title: Flood warnings cover 46 towns as rivers rise in northern England
      text: A month's rain fell in 36 hours on parts of northern England, and flood warnings were issued for 46 towns. Fire crews evacuated 380 homes overnight. The main rail line to Scotland is closed while engineers inspect a bridge.
    - feed: dispatch
      title: Homes evacuated as flooding hits northern England
      text: Fire crews evacuated 380 homes in northern England after a month's rain fell in 36 hours. New flood barriers held in three towns that were flooded five years ago.

- key: bolivia-footprints
  category: science
  country: BO
  scope: global
  consequence: 3
  reports:
    - feed: lumen
      title: Fossil footprints in Bolivia show dinosaurs moving in a herd
      text: Scientists in Bolivia have mapped 1,200 fossil footprints left by long-necked dinosaurs about 70 million years ago. The tracks of 23 animals run in the same direction, with the smallest in the middle of the group. Quarry workers uncovered the rock face near Sucre last year. The quarry's owner has agreed to leave the site untouched.

- key: southern-shield
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: New Zealand beat South Africa by three wickets to take Southern Shield
      text: New Zealand chased down 287 with four balls to spare to win the Southern Shield cricket final in Durban. Tama Whitlock scored 112 from 98 balls in the winning innings. South Africa's Dewald Moyane took five wickets for 44 runs. New Zealand last won the tournament eleven years ago.

- key: portland-school-start
  category: society
  country: US
  scope: local
  consequence: 2
  reports:
    - feed: portland
      title: Portland schools move high school start time to 9 a.m.
      text: The Portland school board voted 5 to 2 to start high school classes at 9 a.m. next fall. The change affects 13,000 students at nine schools. The transit agency will add 14 morning bus trips.

- key: wadi-zarem-exchange
  category: conflict
  country: LY
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Rival forces in Libya's Wadi Zarem region exchange 214 prisoners
      text: Two rival militias in the Wadi Zarem region of southern Libya exchanged 214 prisoners at a desert airstrip. Tribal elders negotiated the exchange over five months. Doctors from the Neutral Aid Committee examined the fighters before they were flown home. A truce between the two militias has held since last spring.

- key: shipbreaking-wage
  category: business
  country: BD
  scope: global
  consequence: 4
  reports:
    - feed: lantern
      title: Bangladesh raises minimum wage for shipbreaking workers by 40 percent
      text: The wage board in Bangladesh raised the minimum monthly pay in shipbreaking yards by 40 percent. The increase covers about 30,000 jobs along the coast near Chattogram. Companies must also provide accident insurance. The workers' union had asked for a rise of 65 percent.

- key: hearing-aid-column
  category: opinion
  country: US
  scope: national
  consequence: 0
  skip: opinion
  reports:
    - feed: courier-opinion
      title: Why I am not celebrating the hearing aid deduction
      text: A tax break is a lazy way to do health policy, and it does nothing for the poorest among us. We can surely be more ambitious than this.

- key: samoa-cable
  category: technology
  scope: global
  consequence: 3
  reports:
    - feed: herald
      title: Samoa and Tuvalu connect to second undersea internet cable
      text: The Moana Link cable began carrying internet traffic to Samoa and Tuvalu, giving each country a second connection. The cable runs 3,100 kilometres from Fiji. Providers in Tuvalu cut the price of home broadband by half. A break in the older cable left Samoa offline for nine days two years ago.

- key: harlans-closures
  category: business
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: Grocery chain Harlan's to close 85 stores in 12 US states
      text: Harlan's Markets will close 85 of its 610 American supermarkets by the end of the summer. The retailer said 4,700 employees will be offered jobs at other stores. Sales at the company have fallen for six straight quarters.

- key: corvus-prize
  category: entertainment
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Nigerian novelist Adaeze Folarin-Hart wins Corvus Prize
      text: Adaeze Folarin-Hart won the Corvus Prize for fiction for her novel A Map of Small Rivers. The novel follows three generations of ferry pilots on the Niger. The judges chose it from 164 entries in 19 languages. The prize of 100,000 euros is shared with the book's translators.

- key: baltic-hydrogen
  category: business
  scope: global
  consequence: 3
  reports:
    - feed: dispatch-world
      title: Finland and Estonia approve study for Baltic hydrogen pipeline
      text: The governments of Finland and Estonia approved a seabed survey for a hydrogen pipeline across the Gulf of Finland. The survey will cost 22 million euros and take 14 months. Energy ministers from both countries signed the agreement in Tallinn. No decision on construction has been made.

- key: belle-anse-cholera
  category: health
  country: HT
  scope: global
  consequence: 4
  reports:
    - feed: laurentide
      title: Cholera outbreak in Haiti's Belle-Anse area is declared over
      text: Health officials in Haiti declared the end of a cholera outbreak on the south coast after 42 days without a new infection. The outbreak made 3,800 people ill and killed 51. Nurses gave an oral vaccine to 410,000 residents. Aid groups repaired 70 wells and water points.

- key: passport-renewals
  category: society
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: dispatch
      title: UK passport renewals now take six days on average
      text: British passport renewals were completed in an average of six working days last quarter, government figures show. The wait was 19 days two years ago. Nine in ten applications are now made online, the minister responsible told Parliament.

- key: morocco-solar-exports
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Morocco starts exporting solar power to Portugal
      text: A solar complex in southern Morocco began sending electricity to Portugal through a 220-kilometre undersea cable. The link can carry 700 megawatts of renewable power. Molten salt tanks let the solar plant keep generating for seven hours after sunset. The operator, Sahara Lumiere, has a supply contract for 20 years.

- key: leeds-bus-fares
  category: society
  country: GB
  scope: local
  consequence: 2
  reports:
    - feed: leeds
      title: Leeds bus fares capped at £1 for under-19s
      text: Passengers under 19 in Leeds will pay no more than £1 for a single bus journey. The cap applies to all four operators in the city. The council has set aside £3.4 million for the first year.

- key: panama-port-bribes
  category: crime
  country: PA
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Former port director in Panama jailed for 12 years over bribes
      text: A court in Panama sentenced a former director of the Bahia Clara container port to 12 years in prison for bribery. Prosecutors showed that he took $9 million from three dredging contractors. The trial heard 58 witnesses over seven months. Defence lawyers said they will appeal.

- key: quito-cable-car
  category: society
  country: EC
  scope: global
  consequence: 3
  reports:
    - feed: courier-world
      title: Cable car line opens between hillside districts in Quito
      text: A cable car line began carrying commuters from four hillside districts to a metro station in Quito, Ecuador. The ride takes 14 minutes, compared with about an hour by bus. Each of the 160 cabins holds ten passengers and has room for a wheelchair. Residents pay the same fare as on city buses.

- key: thai-mangroves
  category: environment
  country: TH
  scope: global
  consequence: 3
  reports:
    - feed: compass
      title: Thailand replants 9,000 hectares of mangrove on abandoned shrimp ponds
      text: Coastal villages in Thailand have restored mangrove forest on 9,000 hectares of abandoned shrimp ponds in eight years. Workers broke the pond walls to let the tide bring in seeds. The Tidal Roots Foundation counted 61 kinds of fish in the restored habitat, up from 14. Crab catches in nearby villages have doubled.
