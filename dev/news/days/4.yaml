# Fiction. Four days back.
- key: dravna-cables
  category: disaster
  country: BG
  scope: global
  consequence: 6
  thread: Dravna bridge collapse
  reports:
    - feed: wire
      title: Investigators find corroded cables in collapsed Dravna bridge
      text: Investigators in Bulgaria said corrosion had eaten through 40 percent of the steel in two cables of the Dravna bridge. The search of the river has ended with the death toll at 31.
    - feed: dispatch-world
      title: Corroded cables found in wreckage of Bulgaria's Dravna bridge
      text: Two cables of the collapsed Dravna bridge were badly corroded, Bulgarian investigators reported. An inspection three years ago had called for the cables to be replaced.
    - feed: laurentide
      title: Bulgaria closes 12 bridges after corroded cables found at Dravna
      text: Bulgaria closed 12 bridges of the same design after investigators found corroded cables in the Dravna bridge. Engineers will test each of them within a month.
    - feed: compass
      title: Dravna bridge cables were corroded, Bulgarian investigators say
      text: Corroded cables have been recovered from the Dravna bridge in Bulgaria, where 31 people died. Police have seized records from the maintenance company Mostrem.

- key: zambia-rail-debt
  category: business
  country: ZM
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Creditors agree to restructure $6.2 billion of Zambia's rail debt
      text: A committee of lenders agreed to give Zambia 15 more years to repay $6.2 billion borrowed for railways. The interest rate falls from 6 percent to 2.5 percent. The deal lowers the country's debt payments by $480 million a year, the finance ministry said.
      reprints: [lantern]
    - feed: signal
      title: Zambia reaches deal with lenders on $6.2 billion rail debt
      text: Zambia will have 15 more years to repay $6.2 billion of rail debt under a deal with its lenders. Banks and investors holding 92 percent of the debt voted in favour.

- key: thornbury-furnace
  category: business
  country: GB
  scope: national
  consequence: 5
  reports:
    - feed: dispatch
      title: Thornbury Steel to build electric furnace in south Wales
      text: Thornbury Steel will spend £900 million on an electric furnace at its works in south Wales. The company said 2,100 of the site's 2,700 jobs will remain. The furnace will melt British scrap that is currently exported.
    - feed: northmere
      title: Electric furnace plan confirmed for Thornbury Steel works in Wales
      text: A £900 million electric furnace is to be built at the Thornbury Steel works in south Wales. The steelworkers' union said it will ballot members on the redundancy terms.

- key: thalassini-wildfire
  category: disaster
  country: GR
  scope: global
  consequence: 5
  reports:
    - feed: herald
      title: Wildfire on Greek island of Thalassini contained after five days
      text: Firefighters contained a wildfire that burned 7,400 hectares of pine forest on Thalassini in Greece. Ferries evacuated 3,200 residents and visitors, and nobody was killed. Aircraft from Italy, Croatia and Cyprus joined the effort.
    - feed: dispatch-world
      title: Firefighters contain Thalassini wildfire in Greece
      text: A wildfire on the Greek island of Thalassini is contained after burning 7,400 hectares of forest in five days. The blaze destroyed 46 houses and an olive press.

- key: paris-hailstorm
  category: disaster
  country: US
  scope: local
  consequence: 2
  reports:
    - feed: paris-texas
      title: Hailstorm damages 300 roofs in Paris and Lamar County
      text: A storm dropped hail two inches wide on Paris and northern Lamar County, damaging about 300 roofs. The county emergency office reported no injuries. The city is waiving permit fees for storm repairs for 60 days.

- key: millet-genome
  category: science
  scope: global
  consequence: 4
  reports:
    - feed: lumen
      title: Researchers complete genome of drought-tolerant millet
      text: Researchers in Senegal, India and France published the full genome of fonio, a millet grown across West Africa. The study identifies 14 genes linked to survival in dry soil. The team compared 260 varieties collected from farms in nine countries. The data are free for plant breeders to use.

- key: hospital-ransomware
  category: technology
  country: US
  scope: national
  consequence: 5
  reports:
    - feed: ledger
      title: Ransomware attack disrupts appointments at 31 US hospitals
      text: A ransomware attack shut down scheduling software at 31 hospitals run by Cardinal Ridge in four US states. Emergency rooms stayed open and staff switched to paper records. The operator said it has found no sign that hackers copied files from its computers.
    - feed: courier
      title: Cardinal Ridge hospitals hit by ransomware attack
      text: Scheduling software at 31 Cardinal Ridge hospitals is offline after a ransomware attack. About 6,000 routine appointments have been postponed.

- key: driverless-lorries
  category: technology
  country: JP
  scope: global
  consequence: 4
  reports:
    - feed: compass
      title: Japan allows driverless lorries on expressway between Tokyo and Osaka
      text: Japan's transport ministry licensed the first driverless lorries to carry freight at night between Tokyo and Osaka. The 40 vehicles use a reserved lane and are limited to 80 kilometres an hour. Remote operators can take over from the driving software at any time. The operator, Hayate Robot Freight, logged 2 million test kilometres without a collision.

- key: butterfly-record
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: Marit Solvang breaks 200-metre butterfly world record
      text: The Norwegian swimmer Marit Solvang won the 200-metre butterfly in 2 minutes and 1.12 seconds at the Aquatic Open in Budapest. The previous record had stood for nine years. Solvang, 21, also took the gold medal over 100 metres. Norway finished the championship with five medals.

- key: halifax-honey-kitchen
  category: society
  country: CA
  scope: local
  consequence: 1
  reports:
    - feed: halifax
      title: Halifax beekeeping co-op opens shared honey kitchen
      text: A beekeeping co-operative in Halifax opened a licensed kitchen where members can extract and bottle honey. The co-op has 140 members who keep about 500 hives. A session costs $15, and the honey may then be sold in shops.

- key: mongolia-mining-law
  category: politics
  country: MN
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Mongolia's parliament passes law publishing all mining contracts
      text: Lawmakers in Mongolia passed a law that requires every mining contract with the state to be published within 30 days. The vote in parliament was 98 to 21. The law also covers 140 contracts already in force. Mining firms must name each owner who holds more than 5 percent.

- key: colombia-deforestation
  category: environment
  country: CO
  scope: global
  consequence: 4
  reports:
    - feed: courier-world
      title: Amazon deforestation in Colombia falls by 28 percent
      text: Forest loss in Colombia's Amazon region fell by 28 percent last year to 49,000 hectares, according to the Canopy Observatory. The group measures clearing from satellite images taken every five days. The largest fall was in districts where families are paid for conservation. Clearing rose along two new roads in the south.

- key: lincolnshire-mosaic
  category: science
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: northmere
      title: Roman mosaic found under supermarket car park in Lincolnshire
      text: Archaeologists uncovered a Roman mosaic floor measuring 11 metres across beneath a car park in Lincolnshire, England. Coins found with it date the villa to the fourth century. The floor will be lifted in sections for study and put on public display.

- key: arabian-sea-ferry
  category: business
  scope: global
  consequence: 3
  reports:
    - feed: lantern
      title: Pakistan and Oman start passenger ferry across Arabian Sea
      text: A passenger ferry began sailing between Gwadar in Pakistan and Muscat in Oman twice a week. The crossing takes 14 hours and the ship carries 620 people. A return ticket costs about a third of the air fare. Around 300,000 Pakistani residents work in Oman, according to the operator, Makran Seaways.

- key: lost-opera
  category: entertainment
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Lost opera by Casimir Delavigne-Roux performed after 190 years
      text: The Glass Harbour, an opera whose score was lost for 190 years, had its first performance in Lyon. A librarian found the manuscript bound inside an account book. The orchestra rebuilt 40 missing bars from the composer's sketches. All eight performances have sold out.

- key: smuggled-eels
  category: crime
  country: BE
  scope: global
  consequence: 3
  reports:
    - feed: laurentide
      title: Customs officers in Belgium seize 11 tonnes of smuggled eels
      text: Customs officers at a cargo airport in Belgium seized 11 tonnes of live young eels labelled as prawns. Police arrested eight people in Belgium, France and Spain on smuggling charges. Exporting the endangered European eel is banned. The fish were released into three rivers.

- key: park-entry-fees
  category: society
  country: US
  scope: national
  consequence: 3
  reports:
    - feed: courier
      title: US national parks drop entry fees for fourth through eighth graders
      text: Students in the fourth through eighth grades and their families can now enter all US national parks free. The pass was previously limited to a single school year. The park service expects about 2 million children to use it.

- key: velora-recall
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Velora recalls 1.1 million electric scooters in 23 countries
      text: Velora Mobility is recalling 1.1 million electric scooters because the steering column can crack. The company has recorded 190 failures and 34 injuries. Owners will receive a replacement part fitted at no charge. The recall will reduce this year's profit by about 80 million euros, Velora told investors.

- key: malawi-blood-drones
  category: health
  country: MW
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Drones now deliver blood to 400 clinics in Malawi
      text: Malawi's health ministry extended drone delivery of blood and medicine to 400 rural clinics. The average delivery takes 35 minutes, compared with four hours by road. Hospitals in the first districts served threw away 60 percent less expired blood. The drones fly from five bases staffed by local pilots.

- key: irish-islands-census
  category: society
  country: IE
  scope: global
  consequence: 3
  reports:
    - feed: dispatch-world
      title: Census shows Ireland's islands gaining residents for first time in a century
      text: The population of Ireland's 27 inhabited offshore islands rose by 8 percent in five years, new census tables show. Most of the 230 new residents work remotely. Three island schools that had closed have reopened. The count had fallen at every census for a hundred years.

- key: lake-dorma-withdrawal
  category: conflict
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Peacekeepers complete withdrawal from Lake Dorma border zone
      text: The last 900 troops of a regional force left the Lake Dorma zone between Chad and Cameroon after eight years. The soldiers handed 14 military posts to local police. No fighting has been recorded in the zone for 26 months. Forty unarmed observers will stay for another year.
