# Fiction. Four days back.
- - feed: wire
    title: Creditors agree to restructure $6.2 billion of Zambia's rail debt
    text: A committee of lenders agreed to give Zambia 15 more years to repay $6.2 billion borrowed for railways. The interest rate falls from 6 percent to 2.5 percent. The deal lowers the country's debt payments by $480 million a year, the finance ministry said.
    reprints: [lantern]
  - feed: signal
    title: Zambia reaches deal with lenders on $6.2 billion rail debt
    text: Zambia will have 15 more years to repay $6.2 billion of rail debt under a deal with its lenders. Banks and investors holding 92 percent of the debt voted in favour.

- - feed: dispatch
    title: Thornbury Steel to build electric furnace in south Wales
    text: Thornbury Steel will spend £900 million on an electric furnace at its works in south Wales. The company said 2,100 of the site's 2,700 jobs will remain. The furnace will melt British scrap that is currently exported.
  - feed: northmere
    title: Electric furnace plan confirmed for Thornbury Steel works in Wales
    text: A £900 million electric furnace is to be built at the Thornbury Steel works in south Wales. The steelworkers' union said it will ballot members on the redundancy terms.

- - feed: herald
    title: Wildfire on Greek island of Thalassini contained after five days
    text: Firefighters contained a wildfire that burned 7,400 hectares of pine forest on Thalassini in Greece. Ferries evacuated 3,200 residents and visitors, and nobody was killed. Aircraft from Italy, Croatia and Cyprus joined the effort.
  - feed: dispatch-world
    title: Firefighters contain Thalassini wildfire in Greece
    text: A wildfire on the Greek island of Thalassini is contained after burning 7,400 hectares of forest in five days. The blaze destroyed 46 houses and an olive press.

- - feed: paris-texas
    title: Hailstorm damages 300 roofs in Paris and Lamar County
    text: A storm dropped hail two inches wide on Paris and northern Lamar County, damaging about 300 roofs. The county emergency office reported no injuries. The city is waiving permit fees for storm repairs for 60 days.

- - feed: lumen
    title: Researchers complete genome of drought-tolerant millet
    text: Researchers in Senegal, India and France published the full genome of fonio, a millet grown across West Africa. The study identifies 14 genes linked to survival in dry soil. The team compared 260 varieties collected from farms in nine countries. The data are free for plant breeders to use.

- - feed: ledger
    title: Ransomware attack disrupts appointments at 31 US hospitals
    text: A ransomware attack shut down scheduling software at 31 hospitals run by Cardinal Ridge in four US states. Emergency rooms stayed open and staff switched to paper records. The operator said it has found no sign that hackers copied files from its computers.
  - feed: courier
    title: Cardinal Ridge hospitals hit by ransomware attack
    text: Scheduling software at 31 Cardinal Ridge hospitals is offline after a ransomware attack. About 6,000 routine appointments have been postponed.

- - feed: compass
    title: Japan allows driverless lorries on expressway between Tokyo and Osaka
    text: Japan's transport ministry licensed the first driverless lorries to carry freight at night between Tokyo and Osaka. The 40 vehicles use a reserved lane and are limited to 80 kilometres an hour. Remote operators can take over from the driving software at any time. The operator, Hayate Robot Freight, logged 2 million test kilometres without a collision.

- - feed: touchline
    title: Marit Solvang breaks 200-metre butterfly world record
    text: The Norwegian swimmer Marit Solvang won the 200-metre butterfly in 2 minutes and 1.12 seconds at the Aquatic Open in Budapest. The previous record had stood for nine years. Solvang, 21, also took the gold medal over 100 metres. Norway finished the championship with five medals.

- - feed: halifax
    title: Halifax beekeeping co-op opens shared honey kitchen
    text: A beekeeping co-operative in Halifax opened a licensed kitchen where members can extract and bottle honey. The co-op has 140 members who keep about 500 hives. A session costs $15, and the honey may then be sold in shops.

- - feed: wire
    title: Mongolia's parliament passes law publishing all mining contracts
    text: Lawmakers in Mongolia passed a law that requires every mining contract with the state to be published within 30 days. The vote in parliament was 98 to 21. The law also covers 140 contracts already in force. Mining firms must name each owner who holds more than 5 percent.

- - feed: courier-world
    title: Amazon deforestation in Colombia falls by 28 percent
    text: Forest loss in Colombia's Amazon region fell by 28 percent last year to 49,000 hectares, according to the Canopy Observatory. The group measures clearing from satellite images taken every five days. The largest fall was in districts where families are paid for conservation. Clearing rose along two new roads in the south.

- - feed: northmere
    title: Roman mosaic found under supermarket car park in Lincolnshire
    text: Archaeologists uncovered a Roman mosaic floor measuring 11 metres across beneath a car park in Lincolnshire, England. Coins found with it date the villa to the fourth century. The floor will be lifted in sections for study and put on public display.

- - feed: lantern
    title: Pakistan and Oman start passenger ferry across Arabian Sea
    text: A passenger ferry began sailing between Gwadar in Pakistan and Muscat in Oman twice a week. The crossing takes 14 hours and the ship carries 620 people. A return ticket costs about a third of the air fare. Around 300,000 Pakistani residents work in Oman, according to the operator, Makran Seaways.

- - feed: marquee
    title: Lost opera by Casimir Delavigne-Roux performed after 190 years
    text: The Glass Harbour, an opera whose score was lost for 190 years, had its first performance in Lyon. A librarian found the manuscript bound inside an account book. The orchestra rebuilt 40 missing bars from the composer's sketches. All eight performances have sold out.

- - feed: laurentide
    title: Customs officers in Belgium seize 11 tonnes of smuggled eels
    text: Customs officers at a cargo airport in Belgium seized 11 tonnes of live young eels labelled as prawns. Police arrested eight people in Belgium, France and Spain on smuggling charges. Exporting the endangered European eel is banned. The fish were released into three rivers.

- - feed: courier
    title: US national parks drop entry fees for fourth through eighth graders
    text: Students in the fourth through eighth grades and their families can now enter all US national parks free. The pass was previously limited to a single school year. The park service expects about 2 million children to use it.

- - feed: wire-business
    title: Velora recalls 1.1 million electric scooters in 23 countries
    text: Velora Mobility is recalling 1.1 million electric scooters because the steering column can crack. The company has recorded 190 failures and 34 injuries. Owners will receive a replacement part fitted at no charge. The recall will reduce this year's profit by about 80 million euros, Velora told investors.

- - feed: signal
    title: Drones now deliver blood to 400 clinics in Malawi
    text: Malawi's health ministry extended drone delivery of blood and medicine to 400 rural clinics. The average delivery takes 35 minutes, compared with four hours by road. Hospitals in the first districts served threw away 60 percent less expired blood. The drones fly from five bases staffed by local pilots.

- - feed: dispatch-world
    title: Census shows Ireland's islands gaining residents for first time in a century
    text: The population of Ireland's 27 inhabited offshore islands rose by 8 percent in five years, new census tables show. Most of the 230 new residents work remotely. Three island schools that had closed have reopened. The count had fallen at every census for a hundred years.

- - feed: wire
    title: Peacekeepers complete withdrawal from Lake Dorma border zone
    text: The last 900 troops of a regional force left the Lake Dorma zone between Chad and Cameroon after eight years. The soldiers handed 14 military posts to local police. No fighting has been recorded in the zone for 26 months. Forty unarmed observers will stay for another year.
