# Fiction. Five days back.
- key: kazakhstan-miners
  category: disaster
  country: KZ
  scope: global
  consequence: 6
  reports:
    - feed: wire
      title: All 33 miners rescued from flooded mine in Kazakhstan
      text: Rescue teams brought 33 miners to the surface at the Karatal zinc mine in Kazakhstan after four days underground. The men had sheltered in a refuge chamber 410 metres down when flooding blocked the main shaft. Six are in hospital with dehydration.
      reprints: [herald, signal]
    - feed: lantern
      title: Kazakhstan mine rescue ends with 33 miners brought out alive
      text: Thirty-three miners trapped by flooding at the Karatal zinc mine in Kazakhstan have been rescued after four days. The mine will stay closed during a safety investigation.
    - feed: dispatch-world
      title: Rescuers bring 33 miners out of flooded Kazakhstan mine
      text: All 33 miners trapped in a flooded mine in Kazakhstan have been brought out alive. The government has ordered a safety inspection of the company's other mines.

- key: family-seating-rule
  category: business
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: courier
      title: US airlines must seat children beside a parent at no charge
      text: A federal rule now requires US airlines to seat children under 13 next to an accompanying adult without a fee. Families who cannot be seated together may cancel for a full refund. Airlines face fines of up to $25,000 for each violation.
    - feed: ledger
      title: Family seating rule takes effect for US airlines
      text: US airlines must now seat children under 13 beside an accompanying adult for no fee under a federal rule. Four of the ten largest carriers already followed the practice.

- key: tsuruga-chip-plant
  category: business
  country: MY
  scope: global
  consequence: 5
  reports:
    - feed: compass
      title: Tsuruga Micro to build $11 billion chip plant in Malaysia
      text: The Japanese chip maker Tsuruga Micro will build a factory in Penang, Malaysia, at a cost of $11 billion. The plant will make power chips for electric cars and battery chargers. Production is due to start in three years with 4,500 staff. The site will recycle 80 percent of the water it uses.

- key: leeds-childrens-unit
  category: health
  country: GB
  scope: local
  consequence: 2
  reports:
    - feed: leeds
      title: Leeds hospital opens 24-hour children's assessment unit
      text: A children's assessment unit with 28 beds has opened at Kirkbeck Hospital in Leeds. Family doctors can send patients there directly, bypassing the emergency department. The hospital hired 46 nurses to staff the unit around the clock.

- key: slovenia-minister-resigns
  category: politics
  country: SI
  scope: global
  consequence: 4
  reports:
    - feed: dispatch-world
      title: Slovenia's transport minister resigns over tunnel cost overrun
      text: The transport minister of Slovenia resigned after auditors found that the Javorna rail tunnel is 340 million euros over budget. The audit said the ministry had known of the overrun for a year without telling parliament. The government named the deputy minister as acting head. Work on the tunnel continues.

- key: godwit-flight
  category: science
  scope: global
  consequence: 3
  reports:
    - feed: lumen
      title: Tagged godwit flies 13,900 kilometres without landing
      text: A bar-tailed godwit flew 13,900 kilometres from Alaska to Tasmania in 11 days without stopping, researchers reported. The flight is the longest recorded for any bird species. A satellite tag weighing five grams sent its position every hour. Scientists at the Flyway Study Group are following 60 of the birds.

- key: four-day-week-trial
  category: society
  country: GB
  scope: national
  consequence: 4
  reports:
    - feed: northmere
      title: Four-day week trial begins at 20 UK councils
      text: Twenty councils across the UK began a year-long trial of a four-day working week on full pay. The trial covers 11,000 staff, including bin crews and planning officers. Each council must publish monthly figures on waiting times for residents.

- key: tour-of-the-andes
  category: sports
  scope: global
  consequence: 3
  reports:
    - feed: touchline
      title: Eritrean cyclist Yonas Berhanu wins Tour of the Andes
      text: Yonas Berhanu of Eritrea won the Tour of the Andes by 38 seconds after nine stages and 1,420 kilometres. The cyclist took the lead on the final climb, at an altitude of 4,100 metres. Berhanu is the first African champion of the race. Of 154 starters, 117 reached the finish in Mendoza.

- key: west-africa-roaming
  category: technology
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Six West African countries drop mobile roaming charges
      text: Smartphone users in Senegal, Ghana, Togo, Benin, Gambia and Sierra Leone now pay home rates for calls and internet in all six countries. The arrangement covers visits of up to 30 days. Nineteen networks have signed it. Traders at the border previously paid up to 20 times the local price for going online.

- key: portland-trees
  category: environment
  country: US
  scope: local
  consequence: 1
  reports:
    - feed: portland
      title: Portland plants 10,000th tree in east side shade program
      text: Crews in Portland planted the 10,000th street tree under a conservation program for neighborhoods east of the river. The city waters each tree for its first three summers. A survey found that 91 percent of the trees planted so far have survived.

- key: olive-oil-prices
  category: business
  scope: global
  consequence: 4
  reports:
    - feed: wire-business
      title: Olive oil prices drop 30 percent after Mediterranean harvest
      text: Wholesale olive oil prices have fallen 30 percent in six months to 4,100 euros a tonne, the Olive Trade Board said. Growers in Spain, Tunisia and Turkey all reported larger harvests after a wet spring. World output is estimated at 3.4 million tonnes. Supermarket prices have so far fallen by 12 percent.

- key: vanuatu-village-moves
  category: environment
  country: VU
  scope: global
  consequence: 4
  reports:
    - feed: herald
      title: Vanuatu moves coastal village of 900 people to higher ground
      text: The 900 residents of Lamenu Point in Vanuatu finished moving to a new village two kilometres inland. High tides had entered their homes about 20 times a year. The new site has 180 houses, a school and a church. Residents keep their fishing rights and burial grounds on the coast.

- key: student-loan-fraud
  category: crime
  country: US
  scope: national
  consequence: 4
  reports:
    - feed: ledger
      title: Three charged in $46 million US student loan fraud
      text: Federal prosecutors in Atlanta charged three people with fraud for enrolling 2,900 fictitious students at community colleges. The indictment says the scheme collected $46 million in federal loans and grants. All three have pleaded not guilty.

- key: thorne-abara-divorce
  category: celebrity
  scope: global
  consequence: 3
  reports:
    - feed: marquee
      title: Model Saskia Thorne-Abara and drummer Jonah Pell file for divorce
      text: The supermodel Saskia Thorne-Abara and Jonah Pell have filed for divorce in London, court records show. The celebrity couple were married for nine years. A joint statement said they will share the care of their son.

- key: weekly-insulin
  category: health
  scope: global
  consequence: 5
  reports:
    - feed: laurentide
      title: Weekly insulin injection approved in Canada and Switzerland
      text: Drug regulators in Canada and Switzerland approved an insulin that adults with type 2 diabetes inject once a week. The medicine controlled blood sugar as well as daily injections in trials with 4,200 patients. The two regulators shared one review, which took seven months. The maker, Halden Medical, has not announced a price.

- key: four-day-week-column
  category: opinion
  country: GB
  scope: national
  consequence: 0
  skip: opinion
  reports:
    - feed: dispatch-opinion
      title: A four-day week for councils is a gamble with our money
      text: Forgive me if I do not cheer. Anyone who has waited months for a planning decision knows that the last thing town halls need is more time off.

- key: turkey-iraq-water
  category: politics
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Turkey and Iraq sign agreement on river water releases
      text: The governments of Turkey and Iraq signed a ten-year agreement that sets minimum monthly releases from the Karsu dam. Engineers from both countries will staff four shared measuring stations. Iraq will line 600 kilometres of canals to reduce leaks. Water ministers will meet twice a year to review the treaty.

- key: pension-directors-convicted
  category: crime
  country: GB
  scope: national
  consequence: 4
  reports:
    - feed: dispatch
      title: Jury convicts two directors over collapsed UK pension scheme
      text: A jury in Manchester convicted two directors of Larkfield Pensions of fraud after a 14-week trial. Prosecutors said the pair moved £61 million of savers' money into their own property ventures. A national compensation fund has repaid 3,100 British savers.

- key: caribbean-electric-buses
  category: environment
  scope: global
  consequence: 3
  reports:
    - feed: courier-world
      title: Jamaica and Barbados order 300 electric buses in joint purchase
      text: Jamaica and Barbados placed a joint order for 300 electric buses with the Brazilian maker Rodavia. Buying together cut the price of each bus by 18 percent, the two transport boards said. Solar panels on depot roofs will supply a third of the charging. The first buses arrive in ten months.

- key: paris-beehives
  category: environment
  country: FR
  scope: local
  consequence: 1
  reports:
    - feed: paris-france
      title: Paris counts 2,200 beehives and pauses new permits
      text: The city of Paris has paused new beekeeping permits on public buildings after counting 2,200 hives. Ecologists told the council that honey bees are competing with wild bees for flowers. The city will sow 15 hectares of meadow before reviewing the pause.

- key: tajikistan-avalanche
  category: disaster
  scope: global
  consequence: 3
  reports:
    - feed: lantern
      title: Avalanche closes pass between Tajikistan and Kyrgyzstan
      text: An avalanche covered 400 metres of road on the Ak-Tash pass between Tajikistan and Kyrgyzstan. Rescue workers dug out 17 lorries and took their drivers to a nearby village. Two people were treated for frostbite. Road crews expect to reopen one lane within three days.

- key: scam-compound-raid
  category: crime
  country: KH
  scope: global
  consequence: 4
  reports:
    - feed: compass
      title: Police in Cambodia free 340 people from telephone scam compound
      text: Police in Cambodia freed 340 people who had been forced to make fraudulent calls from a guarded compound near the coast. Officers arrested 22 suspects and seized 4,000 phones. The workers come from 13 countries and had answered advertisements for office jobs. Embassies are issuing emergency travel documents.

- key: botswana-namibia-border
  category: politics
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Botswana and Namibia let citizens cross border without passports
      text: Citizens of Botswana and Namibia can now cross their shared border with only a national identity card. The two governments installed card readers at five crossings. A visit may last up to 90 days. About 700,000 people crossed between the countries last year, the home affairs ministers said.
