# Fiction. Seven days back.
- key: thailand-malaysia-floods
  category: disaster
  scope: global
  consequence: 6
  reports:
    - feed: wire
      title: Floods displace 60,000 people in southern Thailand and Malaysia
      text: Five days of monsoon rain have forced 60,000 people from their homes on both sides of the border between Thailand and Malaysia. Officials reported 11 deaths from the flooding. Rescue teams are using 300 boats to reach cut-off villages.
      reprints: [laurentide]
    - feed: compass
      title: Monsoon floods kill 11 in Thailand and Malaysia
      text: Flooding has killed 11 people and displaced 60,000 in southern Thailand and northern Malaysia, officials said. Train services across the border are suspended.
    - feed: dispatch-world
      title: Floods force 60,000 from homes in Thailand and Malaysia
      text: About 60,000 people have left their homes because of floods in southern Thailand and Malaysia. Both countries have sent army boats to villages that are cut off.

- key: overdraft-fee-cap
  category: business
  country: US
  scope: national
  consequence: 5
  reports:
    - feed: courier
      title: US regulator caps overdraft fees at $8
      text: Banks in the United States may charge no more than $8 for an overdraft under a rule issued by the federal consumer regulator. The average fee is now $27. Banks with less than $10 billion in assets are exempt.
    - feed: ledger
      title: Overdraft fees limited to $8 at large US banks
      text: A federal rule limits overdraft fees at large US banks to $8. The Retail Lenders Association said it will challenge the rule in court.

- key: djibouti-water-pipeline
  category: society
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Ethiopia and Djibouti open 740-kilometre drinking water pipeline
      text: A pipeline from wells in eastern Ethiopia began supplying drinking water to 500,000 residents of Djibouti. The water flows downhill for most of the route and needs only two pumping stations. Villages along the line have 85 public taps. The project cost $330 million.

- key: portland-streetcar
  category: society
  country: US
  scope: local
  consequence: 2
  reports:
    - feed: portland
      title: Portland streetcar extension opens with five new stops
      text: The Portland streetcar began serving five new stops on a 1.3-mile extension in the northwest of the city. The cars run on batteries along the new stretch, which has no overhead wires. Rides are free for residents during the first month.

- key: tunisia-shipwreck
  category: science
  country: TN
  scope: global
  consequence: 3
  reports:
    - feed: lumen
      title: Shipwreck off Tunisia yields 600 sealed Roman jars
      text: Archaeologists have raised 600 sealed jars from a Roman cargo ship lying 90 metres deep off Tunisia. Laboratory tests found olive oil, fish sauce and dates inside. Tree rings in the hull date the ship to the second century. Researchers from eight countries took part in the three-year study.

- key: bowel-screening-age
  category: health
  country: GB
  scope: national
  consequence: 4
  reports:
    - feed: northmere
      title: Bowel cancer screening age lowered to 45 in Scotland
      text: People in Scotland will be sent a home test for bowel cancer from the age of 45, five years earlier than now. The health service expects the screening to find 300 more cancers a year at an early stage. Hospitals will add 12 endoscopy rooms for follow-up checks.

- key: shared-charging-network
  category: business
  scope: global
  consequence: 3
  reports:
    - feed: wire-business
      title: Carmakers Ostrava Motors and Kinzan agree to share charging network
      text: Ostrava Motors and Kinzan will merge their charging businesses into one company with 52,000 chargers in Europe and Asia. Each carmaker will own half of the new firm. Drivers of any brand will be able to pay by bank card at one price. The merger needs approval in four countries.

- key: coral-coast-open
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: Qualifier Lucia Ferrante-Oduya wins Coral Coast Open in tennis
      text: Lucia Ferrante-Oduya, ranked 143rd, won the Coral Coast Open tennis tournament in three sets. The 19-year-old Italian played ten matches in 15 days, including qualifying rounds. The new champion saved two match points in the final. The title lifts her to 38th in the rankings.

- key: paris-metro-closure
  category: society
  country: FR
  scope: local
  consequence: 2
  reports:
    - feed: paris-france
      title: Paris metro line closes for six weeks of track renewal
      text: The eastern half of a Paris metro line will close for six weeks while crews replace nine kilometres of track. Replacement buses will run every four minutes. About 210,000 passengers use the trains on that section each day.

- key: iceland-fishing-quotas
  category: politics
  country: IS
  scope: global
  consequence: 4
  reports:
    - feed: dispatch-world
      title: Iceland's parliament votes to put fishing quotas up for auction
      text: The parliament of Iceland voted 35 to 27 to auction a tenth of the country's fishing quotas each year. Quotas have until now been allotted according to past catches. The law reserves a fifth of the proceeds for coastal towns. The largest opposition party voted against the bill.

- key: brick-kiln-pollution
  category: environment
  scope: global
  consequence: 4
  reports:
    - feed: lantern
      title: Air pollution falls 17 percent in South Asian cities that closed brick kilns
      text: Fine particle pollution fell by 17 percent in 22 cities in India, Nepal and Bangladesh that replaced traditional brick kilns. The Clean Plains Initiative compared three years of readings with those of similar cities. The newer kilns burn a third less coal and have lower carbon emissions. Levels in all 22 cities remain above international guidelines.

- key: alabama-tornado
  category: disaster
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: Tornado damages 120 homes in central Alabama
      text: A tornado with winds of 130 miles per hour damaged 120 homes in central Alabama, state emergency officials said. Nine people were injured in the storm. Sirens sounded 21 minutes before the tornado reached the first houses.

- key: northern-static-tour
  category: entertainment
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Band Northern Static reunites for 40-city concert tour
      text: The Swedish band Northern Static will play 40 concerts on four continents, its first tour in 16 years. All five original members are taking part. Tickets will carry the buyer's name and can be resold only at face value. An album of new songs is due before the first concert.

- key: timor-work-visas
  category: politics
  scope: global
  consequence: 4
  reports:
    - feed: herald
      title: Australia and Timor-Leste agree on 8,000 seasonal work visas
      text: The governments of Australia and Timor-Leste agreed to raise the number of seasonal work visas to 8,000 a year. Workers will be free to change employer without losing their visa. Employers must pay for flights and guarantee 30 hours of work a week. Labour ministers signed the agreement in Dili.

- key: village-cashback
  category: business
  country: GB
  scope: national
  consequence: 3
  reports:
    - feed: dispatch
      title: Cashback without purchase extended to 9,000 UK village shops
      text: Customers can now withdraw up to £100 at 9,000 village shops in the UK without buying anything. Banks will pay retailers 40 pence for each withdrawal. Britain has lost a third of its free cash machines in six years.

- key: brazil-gold-network
  category: crime
  country: BR
  scope: global
  consequence: 4
  reports:
    - feed: courier-world
      title: Brazilian police break up illegal gold mining network
      text: Federal police in Brazil arrested 29 people accused of selling gold dug illegally on Indigenous land. Officers seized 12 aircraft and 140 kilograms of gold. Prosecutors say the suspects used forged permits from closed mines. Chemical analysis traced the metal to two river basins in Roraima.

- key: indigenous-translation
  category: technology
  scope: global
  consequence: 3
  reports:
    - feed: laurentide
      title: Translation app adds 60 Indigenous languages of the Americas
      text: The nonprofit group Open Tongue added 60 Indigenous languages to its free translation app. Speakers from Canada to Chile recorded 11,000 hours of speech for the software. Each community keeps ownership of its recordings and can withdraw them. The app works on a smartphone without an internet connection.

- key: philippines-weapons-handover
  category: conflict
  country: PH
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Rebel group in the Philippines hands over 1,400 weapons
      text: Former fighters of the Sulawan Front handed 1,400 weapons to independent monitors in the southern Philippines. The handover is the second of three required by a ceasefire agreement. Each former rebel receives a cash grant and a year of job training. The army has closed six checkpoints in the area.

- key: farm-antibiotics
  category: health
  scope: global
  consequence: 4
  reports:
    - feed: wire
      title: Antibiotic use on European farms falls by half in ten years
      text: Sales of antibiotics for farm animals in 29 European countries have fallen by 52 percent in a decade, the Veterinary Medicine Monitor reported. Drug-resistant infections in pigs and poultry fell in 21 of the countries. The largest reductions were in Italy and Spain. Health agencies supplied the figures under a common reporting standard.

- key: nile-delta-share-sale
  category: business
  country: EG
  scope: global
  consequence: 3
  reports:
    - feed: wire-business
      title: Egypt's Nile Delta Textiles raises $640 million in share sale
      text: Nile Delta Textiles raised $640 million in the largest stock market listing in Egypt for five years. Investors ordered nine times as many shares as were on offer. The company will use the money to build two spinning mills. The share price rose 14 percent on the first day of trading.
