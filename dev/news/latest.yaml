# Fiction. The last hour and a half, with a developing story and a correction.
- key: tarsund-reopens
  category: business
  country: NO
  scope: global
  consequence: 7
  thread: Tarsund Strait blockage
  reports:
    - feed: wire
      title: Tugs begin pulling grounded ship in Norway's Tarsund Strait
      text: Five tugs began pulling the container ship Halcyon Trader off the rocks in the Tarsund Strait in western Norway. Salvage crews had removed 1,100 containers to lighten the ship.
    - feed: dispatch-world
      title: Salvage tugs start new attempt to free ship blocking Tarsund Strait
      text: A new attempt to free the Halcyon Trader is under way in Norway's Tarsund Strait, with five tugs pulling on the container ship. The harbour authority said 140 vessels are waiting to pass.
    - feed: laurentide
      development: true
      turn: true
      title: Tarsund Strait reopens after tugs refloat grounded container ship
      text: Five tugs refloated the container ship Halcyon Trader at high tide and towed it out of the Tarsund Strait in Norway. Divers found no fuel leak from the hull, the Tarsund harbour authority said.
    - feed: compass
      development: true
      turn: true
      title: Norway reopens Tarsund Strait as tugs refloat Halcyon Trader
      text: Ships are moving through the Tarsund Strait again after tugs refloated the container ship Halcyon Trader. Pilots expect to clear the queue of 140 vessels within three days.
    - feed: herald
      development: true
      turn: true
      title: Halcyon Trader refloated by tugs and Tarsund Strait open again
      text: Norway has reopened the Tarsund Strait after tugs refloated the Halcyon Trader. The container ship will be held in port until investigators have examined its engine.

- key: tuna-treaty
  category: environment
  scope: global
  consequence: 5
  reports:
    - feed: wire
      title: Twelve countries sign Pacific treaty on tuna fishing limits
      text: Fisheries ministers from twelve Pacific countries signed the Port Maren Treaty after three years of talks. The treaty lowers the annual catch of bigeye tuna by 15 percent. Vessels longer than 24 metres must carry cameras and report their position every hour. The limits take effect once eight parliaments have ratified them.
      reprints: [laurentide, lantern]
    - feed: herald
      title: Pacific ministers sign Port Maren Treaty to cut tuna catch
      text: The Port Maren Treaty, signed by fisheries ministers of twelve Pacific countries, cuts the annual bigeye tuna catch by 15 percent. A fund of $90 million will compensate island fishing fleets.
    - feed: compass
      title: Bigeye tuna catch to fall 15 percent under new Pacific treaty
      text: Twelve Pacific countries have signed the Port Maren Treaty on tuna fishing. Under its terms, vessels longer than 24 metres must carry cameras and report their position every hour.

- key: orumo-plant
  category: business
  country: KE
  scope: global
  consequence: 4
  reports:
    - feed: signal
      title: Kenya opens geothermal power plant at Lake Orumo
      text: A geothermal plant at Lake Orumo in Kenya began supplying the national grid after four years of construction. The plant has a capacity of 140 megawatts, according to its operator, Orumo Steam Power. Engineers drilled 31 wells to reach steam about three kilometres underground. A loan from the Equator Development Bank covered two thirds of the cost.
      correction: { from: 140 megawatts, to: 165 megawatts }

- key: train-refund-bill
  category: politics
  country: US
  scope: national
  consequence: 5
  reports:
    - feed: courier
      title: US Senate passes bill requiring automatic refunds for delayed trains
      text: The Senate voted 68 to 30 to require automatic refunds when an intercity train arrives more than two hours late. Rail operators would have seven days to return the fare. The Passenger Time Act now goes to the House of Representatives.
    - feed: ledger
      title: Train refund bill clears US Senate and heads to House
      text: Senators approved the Passenger Time Act by 68 votes to 30, sending the train refund bill to the House of Representatives. Delays caused by severe weather are exempt from the refund rule.

- key: pharmacy-hearing-tests
  category: health
  country: GB
  scope: national
  consequence: 5
  reports:
    - feed: northmere
      title: Pharmacies in England to offer hearing tests without a referral
      text: Adults over 55 in England will be able to book a free hearing test at 2,400 pharmacies, the health department announced. Patients currently wait an average of 14 weeks for a hospital hearing appointment. The service is funded with £85 million over three years.
    - feed: dispatch
      title: Free pharmacy hearing tests announced for over-55s in England
      text: The health department said 2,400 pharmacies in England will offer free hearing tests to adults over 55. A pilot in four counties tested 19,000 people and fitted hearing aids for a third of them.

- key: tessel-water-vapour
  category: science
  scope: global
  consequence: 4
  reports:
    - feed: lumen
      title: Telescope detects water vapour around a planet 48 light-years away
      text: Astronomers using the Corvane space telescope have measured water vapour in the atmosphere of the planet Tessel-4c. The planet is 1.8 times as wide as Earth and circles its star every 19 days. The measurement combines 11 observations made over two years.
    - feed: courier-world
      title: Astronomers report water vapour on planet Tessel-4c
      text: The Corvane space telescope has detected water vapour in the atmosphere of Tessel-4c, a planet 48 light-years from Earth. The international research team said its data do not show whether the planet has a solid surface.
