# Fiction. The last hour and a half, with a developing story and a correction.
- - feed: wire
    title: Cargo ship runs aground and blocks Tarsund Strait in Norway
    text: The container ship Halcyon Trader ran aground in the Tarsund Strait in western Norway after losing engine power. The Tarsund harbour authority closed the channel to all traffic in both directions.
  - feed: dispatch-world
    title: Tarsund Strait closed after container ship runs aground off Norway
    text: The Halcyon Trader, a container ship, lost engine power and ran aground in Norway's Tarsund Strait. All 22 crew members are unhurt, the ship's owner said.
  - feed: laurentide
    development: true
    title: Tugs refloat container ship that ran aground in Norway's Tarsund Strait
    text: Five tugs refloated the container ship Halcyon Trader at high tide and towed it out of the Tarsund Strait. Divers found no fuel leak from the hull, the Tarsund harbour authority said.

- - feed: wire
    title: Twelve countries sign Pacific treaty on tuna fishing limits
    text: Fisheries ministers from twelve Pacific countries signed the Port Maren Treaty after three years of talks. The treaty lowers the annual catch of bigeye tuna by 15 percent. Vessels longer than 24 metres must carry cameras and report their position every hour. The limits take effect once eight parliaments have ratified them.
    reprints: [laurentide, lantern]
  - feed: herald
    title: Pacific ministers sign Port Maren Treaty to cut tuna catch
    text: The Port Maren Treaty, signed by fisheries ministers of twelve Pacific countries, cuts the annual bigeye tuna catch by 15 percent. A fund of $90 million will compensate island fishing fleets.
  - feed: compass
    title: Bigeye tuna catch to fall 15 percent under new Pacific treaty
    text: Twelve Pacific countries have signed the Port Maren Treaty on tuna fishing. Under its terms, vessels longer than 24 metres must carry cameras and report their position every hour.

- - feed: signal
    title: Kenya opens geothermal power plant at Lake Orumo
    text: A geothermal plant at Lake Orumo in Kenya began supplying the national grid after four years of construction. The plant has a capacity of 140 megawatts, according to its operator, Orumo Steam Power. Engineers drilled 31 wells to reach steam about three kilometres underground. A loan from the Equator Development Bank covered two thirds of the cost.
    correction: { from: 140 megawatts, to: 165 megawatts }

- - feed: courier
    title: US Senate passes bill requiring automatic refunds for delayed trains
    text: The Senate voted 68 to 30 to require automatic refunds when an intercity train arrives more than two hours late. Rail operators would have seven days to return the fare. The Passenger Time Act now goes to the House of Representatives.
  - feed: ledger
    title: Train refund bill clears US Senate and heads to House
    text: Senators approved the Passenger Time Act by 68 votes to 30, sending the train refund bill to the House of Representatives. Delays caused by severe weather are exempt from the refund rule.

- - feed: northmere
    title: Pharmacies in England to offer hearing tests without a referral
    text: Adults over 55 in England will be able to book a free hearing test at 2,400 pharmacies, the health department announced. Patients currently wait an average of 14 weeks for a hospital hearing appointment. The service is funded with £85 million over three years.
  - feed: dispatch
    title: Free pharmacy hearing tests announced for over-55s in England
    text: The health department said 2,400 pharmacies in England will offer free hearing tests to adults over 55. A pilot in four counties tested 19,000 people and fitted hearing aids for a third of them.

- - feed: lumen
    title: Telescope detects water vapour around a planet 48 light-years away
    text: Astronomers using the Corvane space telescope have measured water vapour in the atmosphere of the planet Tessel-4c. The planet is 1.8 times as wide as Earth and circles its star every 19 days. The measurement combines 11 observations made over two years.
  - feed: courier-world
    title: Astronomers report water vapour on planet Tessel-4c
    text: The Corvane space telescope has detected water vapour in the atmosphere of Tessel-4c, a planet 48 light-years from Earth. The international research team said its data do not show whether the planet has a solid surface.
