# Fiction. One day back.
- - feed: wire
    title: Cyclone Imara makes landfall in Mozambique after 120,000 are evacuated
    text: Cyclone Imara came ashore near the port of Vila Serena in Mozambique with winds of 165 kilometres an hour. Authorities had moved 120,000 people to shelters before the storm arrived. The national disaster agency reported four deaths and 60 injuries. Flooding has closed the main coastal highway in two places.
    reprints: [laurentide]
  - feed: signal
    title: Four dead as Cyclone Imara hits Mozambique coast
    text: Mozambique's national disaster agency reported four deaths and 60 injuries after Cyclone Imara made landfall near Vila Serena. About 400,000 homes are without electricity.

- - feed: courier
    title: US appeals court rules farmers may repair their own tractors
    text: A federal appeals court in Chicago ruled that Harrow Machinery must give farmers the software needed to repair its tractors. The three judges were unanimous in the case, which 14 states had brought. Harrow has 120 days to comply and said it is reviewing the decision.
  - feed: ledger
    title: Harrow Machinery loses appeal over tractor repair software
    text: Harrow Machinery must give US farmers its tractor repair software within 120 days, a federal appeals court ruled. The order covers about 900,000 machines sold over the past ten years.

- - feed: wire-business
    title: Sorava opens sodium battery factory in Poland
    text: The battery maker Sorava started production at a plant near Wroclaw that makes sodium-ion cells for power grids. The factory employs 1,900 people and cost 1.3 billion euros. The cells contain no lithium or cobalt. Utilities in Germany and Italy have ordered the first two years of output, the company said.

- - feed: leeds
    title: Leeds beekeeping club reports its lowest winter losses in a decade
    text: Members of the Aireside Beekeeping Club in Leeds lost 9 percent of their colonies last winter, down from 24 percent a year earlier. The club surveyed 310 hives across the city. Most members had treated their bees for mites in the same week under a shared plan.

- - feed: compass
    title: Indonesia and Malaysia settle sea border after 18 years of talks
    text: The foreign ministries of Indonesia and Malaysia announced a treaty fixing 140 kilometres of their boundary in the Selat Biru channel. Small fishing boats from both countries may work within five kilometres of either side of the line. Both parliaments must ratify the treaty.
  - feed: herald
    title: Treaty fixes Indonesia and Malaysia sea border in Selat Biru channel
    text: Indonesia and Malaysia have agreed a treaty on their sea boundary in the Selat Biru channel, ending 18 years of talks. Income from a gas field that crosses the line will be shared equally.

- - feed: dispatch
    title: MPs vote to cap rental deposits at four weeks in England
    text: The House of Commons voted by 342 to 188 to limit rental deposits in England to four weeks of rent. Landlords would have ten days to return a deposit after a tenancy ends. The bill now passes to the House of Lords.

- - feed: lumen
    title: Expedition records 38 new species on seamounts off Namibia
    text: Scientists aboard the research ship Petrel Dawn identified 38 previously unknown species on four undersea mountains off Namibia. The finds include 11 sponges, six corals and an octopus living at a depth of 2,700 metres. A remotely operated vehicle made 26 dives during the five-week voyage. The specimens will be kept at a laboratory in Walvis Bay.

- - feed: dispatch-opinion
    title: The deposit cap is a feeble answer to a rotten market
    text: Ministers want our applause for a shamefully small reform. I think renters deserve much more, and we should say so loudly.

- - feed: touchline
    title: Selam Tesfalem wins Lakeshore Marathon in course record
    text: Selam Tesfalem of Ethiopia won the women's race at the Lakeshore Marathon in Geneva in 2 hours, 16 minutes and 41 seconds. The time took 52 seconds off the course record. The champion broke away from a group of four athletes with six kilometres left. Organisers said 28,400 runners finished the marathon.

- - feed: lantern
    title: Sri Lanka completes measles vaccination drive for 1.6 million children
    text: Health workers in Sri Lanka vaccinated 1.6 million children against measles in a campaign lasting six weeks. The health ministry said coverage among children under ten now stands at 97 percent. Mobile clinics visited 900 tea estates and fishing villages. The campaign followed an outbreak of 740 cases last year.

- - feed: paris-texas
    title: Paris library extends weekend hours after record year
    text: The public library in Paris will stay open until 8 p.m. on weekends starting next month. Residents borrowed 184,000 items last year, the most since the library began keeping count. A gift of $150,000 from the Red River Readers Fund pays for two more librarians.

- - feed: wire
    title: Four parties form coalition government in Latvia
    text: Four parties in Latvia signed a coalition agreement 47 days after the general election. The coalition holds 56 of the 100 seats in parliament. The programme raises teachers' pay by 12 percent and merges three ministries. A confidence vote is scheduled for next week.

- - feed: courier-world
    title: Mexico fines three cement makers for fixing prices
    text: Mexico's competition regulator fined three cement companies a total of $310 million for agreeing on prices over seven years. The largest fine, $170 million, went to Cementos Altamar. The regulator said builders paid about 14 percent more as a result. All three companies said they will appeal.

- - feed: ledger
    title: Snowstorm closes 200 miles of interstate in Wyoming and Nebraska
    text: A storm dropped 19 inches of snow on parts of Wyoming and Nebraska and closed 200 miles of interstate highway. State troopers rescued 86 stranded drivers overnight. Airlines canceled 310 flights in Denver.

- - feed: signal
    title: Ghana and Ivory Coast launch shared register of cocoa farms
    text: Ghana and Ivory Coast opened a joint digital register that maps 1.9 million cocoa farms. Exporters can use the register to show that beans did not come from cleared forest. Registered farmers receive a premium of $70 a tonne by mobile payment. Surveyors spent three years walking the farm boundaries.

- - feed: marquee
    title: Mongolian film The Winter Post wins top prize at Valmora festival
    text: The Winter Post, a drama about a mail carrier in western Mongolia, won the Golden Heron at the Valmora Film Festival. The film is the first feature by its director, Saruul Dashnyamt. The jury chose it from 21 films in competition. Distributors have bought cinema rights in 34 countries.

- - feed: herald
    title: New Zealand declares Karewa Nui island free of rats
    text: Conservation officers found no rats on Karewa Nui island in New Zealand during two years of monitoring. The clearance of the 4,600-hectare island used 9,000 traps and 12 detection dogs. Counts of nesting seabirds have tripled since the work began. Forty kiwi will be moved to the island habitat next year.

- - feed: northmere
    title: Scottish tidal power array doubles its output
    text: Firth Current switched on eight more tidal turbines off the north coast of Scotland, bringing the array to 16. The turbines can now supply renewable power to 21,000 homes. The blades were made at a yard in Fife that employs 240 people.

- - feed: laurentide
    title: Software fault grounds Aerolinea Austral flights for five hours
    text: A fault in crew scheduling software grounded all Aerolinea Austral flights in Argentina, Chile and Uruguay for five hours. The carrier cancelled 284 flights, affecting 39,000 passengers. The company said a failed software update caused the fault and that no computer was hacked. Passengers can rebook without charge for 30 days.

- - feed: portland
    title: Portland reopens Alder Slough bridge after earthquake retrofit
    text: The Alder Slough bridge in Portland reopened to traffic after a 14-month closure. Crews replaced 48 bearings and widened both sidewalks to 12 feet. Three bus lines return to their usual routes next week.

- - feed: dispatch-world
    title: Museum in Belgium returns 112 carvings to Congo
    text: The Verhaeren Museum in Belgium handed 112 wooden carvings and masks to the Democratic Republic of Congo. Museum records show that colonial officers took the objects between 1897 and 1912. The collection will go on display in Kinshasa. The two countries are reviewing the history of a further 2,000 objects.

- - feed: wire
    title: Deminers clear last known minefield in Cambodia's Prey Sovan district
    text: The charity Clear Ground removed the last known landmines from Prey Sovan district in Cambodia after 11 years of work. Teams destroyed 18,300 landmines and 6,100 other weapons left by the civil war. About 5,200 hectares have been returned to farmers. The charity's 240 staff will move to a neighbouring district.

- - feed: wire-business
    title: Global air freight volumes rise 6 percent in a year
    text: Airlines carried 6 percent more cargo last quarter than a year earlier, according to the World Air Cargo Council. Routes between Asia and Europe grew fastest, at 11 percent. Average freight prices fell to $2.40 a kilogram as carriers added aircraft. Parcels from online retailers made up a fifth of all shipments.
