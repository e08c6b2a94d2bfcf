# Fiction. Eight days back.
- key: malaria-pledges
  category: health
  scope: global
  consequence: 6
  reports:
    - feed: wire
      title: Donors pledge $4.3 billion for malaria nets and vaccines
      text: Governments and foundations meeting in Kigali pledged $4.3 billion to fight malaria over the next three years. The money will buy 400 million bed nets and vaccines for 30 million children. The Malaria Compact, which runs the health fund, had asked for $5 billion.
      reprints: [herald]
    - feed: signal
      title: Kigali conference raises $4.3 billion against malaria
      text: A donor conference in Kigali raised $4.3 billion for malaria nets and vaccines over three years. African governments contributed $600 million of the total.
    - feed: courier-world
      title: Malaria nets and vaccines get $4.3 billion in donor pledges
      text: Donors have pledged $4.3 billion to pay for malaria nets and vaccines. An independent auditor will publish each year how much of the money has been paid.

- key: swift-bricks
  category: environment
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: dispatch
      title: England to require swift bricks in new homes
      text: Every new house in England must include a hollow brick in which swifts can nest, under revised building rules. The bricks cost about £30 each. Wildlife surveys show that swift numbers in Britain have fallen by 60 percent in 30 years as nesting habitat was lost.

- key: vietnam-railway
  category: business
  country: VN
  scope: global
  consequence: 4
  reports:
    - feed: compass
      title: Vietnam opens first section of high-speed railway
      text: Trains began running at 300 kilometres an hour on a 280-kilometre railway south of Hanoi in Vietnam. The journey to Vinh now takes 75 minutes instead of six hours. Sixteen trains run in each direction every day.
    - feed: lantern
      title: High-speed trains start running between Hanoi and Vinh
      text: Vietnam's first high-speed railway has opened, cutting the train journey from Hanoi to Vinh to 75 minutes. About 9,000 households were moved to make way for the line.

- key: paris-trail
  category: society
  country: US
  scope: local
  consequence: 1
  reports:
    - feed: paris-texas
      title: Paris trail gains three miles and a new trailhead
      text: A three-mile extension of the rail trail east of Paris opened to walkers and cyclists. The new trailhead has parking for 40 cars, restrooms and a water fountain. Volunteers rebuilt two wooden bridges with a $220,000 state parks grant.

- key: namibia-comet
  category: science
  scope: global
  consequence: 3
  reports:
    - feed: lumen
      title: Amateur astronomer in Namibia discovers comet
      text: A schoolteacher in Namibia discovered a comet using a telescope with a 28-centimetre mirror. Astronomers in Chile and Australia confirmed the find within two nights. The comet takes about 4,000 years to complete one orbit. Calculations put its closest approach to Earth at 70 million kilometres.

- key: evergate-nurses-deal
  category: health
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: US nurses' union reaches staffing deal with Evergate hospitals
      text: Evergate Health and the union for its 22,000 nurses agreed on a limit of four patients per nurse on general wards. The contract covers 38 hospitals in California, Nevada and Arizona. Pay will rise 13 percent over three years.

- key: mexico-freight-railway
  category: business
  country: MX
  scope: global
  consequence: 3
  reports:
    - feed: wire-business
      title: Coast-to-coast freight railway in Mexico moves 100,000th container
      text: The Istmo Freight company has carried 100,000 containers by rail between Mexico's Pacific and Gulf coasts since opening last year. The crossing takes nine hours, plus two days of handling at the ports. Car parts and grain exports make up most of the trade. The company reported its first quarterly profit.

- key: continental-basketball-cup
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: Senegal win Continental Basketball Cup in overtime
      text: Senegal beat Angola 88-84 in overtime to win the Continental Basketball Cup in Kigali. Moussa Diakhate-Lo scored 31 points and was named player of the tournament. Angola had led by 15 points at half-time. Both teams qualify for next year's world championship.

- key: leeds-chess-league
  category: sports
  country: GB
  scope: local
  consequence: 1
  reports:
    - feed: leeds
      title: Leeds school chess league grows to 90 teams
      text: Ninety primary school teams have entered this season's chess league in Leeds, up from 52 last year. Retired players coach the children in 30 libraries and community halls. The tournament final will be played in the town hall.

- key: romania-gas-explosion
  category: disaster
  country: RO
  scope: global
  consequence: 5
  reports:
    - feed: dispatch-world
      title: Gas explosion destroys apartment block in Romania
      text: A gas explosion destroyed part of a five-storey apartment block in Valea Sarata in Romania, killing three people. Rescue crews pulled 14 survivors from the rubble. About 200 residents of neighbouring buildings were evacuated to hotels. The gas supplier has shut off the street's main for inspection.

- key: wildfire-coordinator
  category: politics
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: courier
      title: US Senate confirms first national wildfire coordinator
      text: The Senate voted 81 to 17 to confirm a former Idaho state forester as the first national wildfire coordinator. Congress created the post last year to direct aircraft and crews across five federal agencies. The law requires a report to lawmakers before each fire season.

- key: solomon-log-ban
  category: environment
  country: SB
  scope: global
  consequence: 4
  reports:
    - feed: herald
      title: Solomon Islands bans log exports from three provinces
      text: The Solomon Islands banned the export of unprocessed logs from three provinces to protect the remaining lowland forest. The ban covers 610,000 hectares of habitat. Landowners will be paid from a conservation fund financed by carbon credits. Existing logging licences expire within 18 months.

- key: halcyon-awards
  category: entertainment
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Television drama The Lighthouse Accounts wins six Halcyon awards
      text: The Danish television drama The Lighthouse Accounts won six Halcyon awards, including best series. Freja Lindqvist-Amadi was named best actress for her role as a harbour auditor. The drama has been sold to broadcasters in 70 countries. Filming of a second series starts in the spring.

- key: inuit-visa-free-travel
  category: politics
  scope: global
  consequence: 4
  reports:
    - feed: laurentide
      title: Greenland and Canada agree on visa-free travel for Inuit families
      text: The governments of Canada and Greenland agreed to let Inuit residents cross between them with a community identity card. The agreement covers 14 settlements on either side of the Nares Strait. Hunters may carry traditional food across without a permit. Both parliaments have approved the treaty.

- key: wildfire-column
  category: opinion
  country: US
  scope: national
  consequence: 0
  skip: opinion
  reports:
    - feed: courier-opinion
      title: One wildfire czar will not save our forests
      text: Washington loves nothing more than a new title on an office door. I fear that we are mistaking an appointment for a plan.

- key: olive-oil-fraud
  category: crime
  country: ES
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Court in Spain convicts 16 in olive oil labelling fraud
      text: A court in Spain convicted 16 people of fraud for selling sunflower oil coloured to pass as olive oil. The group sold 2 million litres in five countries, prosecutors said. The two organisers were sentenced to seven years in prison. Tests found that the oil posed no danger to health.

- key: wales-mobile-signal
  category: technology
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: northmere
      title: Mobile signal reaches last 300 villages without coverage in Wales
      text: Shared masts have brought smartphone coverage to the last 300 villages in Wales that had none. All four UK networks use the same 86 masts for calls and internet. Eleven of the masts run on batteries charged by the wind.

- key: uruguay-tablets
  category: society
  country: UY
  scope: global
  consequence: 3
  reports:
    - feed: courier-world
      title: Uruguay gives every pensioner a free tablet and lessons
      text: Uruguay finished handing out 350,000 tablet computers to pensioners on low incomes. Each comes with free internet access and four lessons at a local centre. Seven in ten recipients now book medical appointments online, a survey found. The digital programme cost $52 million.

- key: maldives-solar-farm
  category: environment
  country: MV
  scope: global
  consequence: 3
  reports:
    - feed: lantern
      title: Maldives opens floating solar farm serving 12 islands
      text: A floating solar farm in a lagoon in the Maldives began supplying electricity to 12 islands. The 36,000 panels replace about 7 million litres of diesel a year. The platforms are anchored in sand, away from the coral reef. Household power bills on the islands fall by a fifth.

- key: fergana-border
  category: politics
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Border commission marks last disputed stretch in Fergana valley
      text: Surveyors placed the final markers on 38 kilometres of border between Kyrgyzstan and Uzbekistan near the village of Kok-Terek. Both armies withdrew their troops five kilometres from the line. Fighting over a canal there killed 19 soldiers six years ago. Farmers from both sides will share the canal on alternate days.

- key: brikka-sales
  category: business
  scope: global
  consequence: 3
  reports:
    - feed: wire-business
      title: Toy maker Brikka reports record annual sales
      text: The Finnish toy company Brikka reported annual sales of 3.2 billion euros, a rise of 11 percent. Profit grew more slowly, at 4 percent, because of higher prices for wood. Adults buying for themselves accounted for a quarter of revenue. The company will open a factory in Vietnam next year.

- key: rwanda-ultrasound
  category: health
  country: RW
  scope: global
  consequence: 3
  reports:
    - feed: signal
      title: Rwanda trains 600 midwives to use handheld ultrasound scanners
      text: Six hundred midwives in rural Rwanda have completed training on ultrasound scanners that plug into a phone. The health ministry said 71 percent of pregnant women in their districts now have a scan, up from 19 percent. Midwives referred 4,300 patients to hospital with complications in the first year. Each scanner costs about $2,000.
