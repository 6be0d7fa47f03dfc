# Invented setups on real bike models, in the order that Explore shows them.

- displayName: Demo rider A
  bike:
    name: Everyday bike
    type: mtb
    brand: Santa Cruz
    model: Hightower
    year: 2024
    forkModel: Fox 36
    forkChartId: fox-36-float-grip2-2021
    forkTravelMm: 160
    shockModel: Fox FLOAT X
    shockChartId: fox-float-x-2022
    shockSpringType: air
    shockStrokeMm: 55
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 82
    forkSagMm: 29
    forkTokens: 2
    forkRebound: 6
    forkHsr: 5
    forkLsc: 10
    forkHsc: 5
    forkCompressionOrigin: closed
    shockPsi: 190
    shockSagMm: 15.5
    shockTokens: 1
    shockRebound: 6
    shockLsc: 8
    shockCompressionOrigin: closed
    frontTirePsi: 21
    rearTirePsi: 24

- displayName: Demo rider B
  bike:
    name: Weekend trail
    type: mtb
    brand: Canyon
    model: Spectral
    year: 2023
    forkModel: RockShox Lyrik
    forkChartId: rockshox-lyrik-d1-d2-debonair-plus-2023-150
    forkTravelMm: 160
    shockModel: RockShox Super Deluxe
    shockChartId: rockshox-super-deluxe
    shockSpringType: air
    shockStrokeMm: 60
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 78
    forkSagMm: 30
    forkTokens: 1
    forkRebound: 9
    forkLsc: -2
    forkHsc: 0
    forkCompressionOrigin: middle
    shockPsi: 176
    shockSagMm: 17
    shockTokens: 1
    shockRebound: 8
    shockLsc: 0
    shockHsc: 0
    shockCompressionOrigin: middle
    frontTirePsi: 22
    rearTirePsi: 25

- displayName: Demo rider C
  bike:
    name: Big loops
    type: emtb
    brand: Specialized
    model: Turbo Levo
    year: 2023
    forkModel: Fox 38
    forkChartId: fox-38-float-e-bike-grip2-2022
    forkTravelMm: 160
    shockModel: Fox FLOAT X2
    shockChartId: fox-float-x2-2021
    shockSpringType: air
    shockStrokeMm: 55
    frontTireWidthIn: 2.6
    rearTireWidthIn: 2.6
  setup:
    forkPsi: 102
    forkSagMm: 31
    forkTokens: 3
    forkRebound: 6
    forkHsr: 5
    forkLsc: 10
    forkHsc: 5
    forkCompressionOrigin: closed
    shockPsi: 215
    shockSagMm: 16
    shockTokens: 1
    shockRebound: 7
    shockHsr: 4
    shockLsc: 9
    shockHsc: 5
    shockCompressionOrigin: closed
    frontTirePsi: 23
    rearTirePsi: 26

- displayName: Demo rider D
  bike:
    name: Winter hardtail
    type: mtb
    brand: Kona
    model: Honzo
    year: 2022
    forkModel: Marzocchi Bomber Z2
    forkChartId: marzocchi-bomber-z2-air-rail-2019
    forkTravelMm: 130
    shockSpringType: none
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 77
    forkSagMm: 24
    forkTokens: 2
    forkRebound: 8
    frontTirePsi: 20
    rearTirePsi: 25

- displayName: Demo rider E
  bike:
    name: Race bike
    type: mtb
    brand: Transition
    model: Spire
    year: 2023
    forkModel: RockShox ZEB
    forkChartId: rockshox-zeb-a2-a3-debonair-plus-2023-170
    forkTravelMm: 170
    shockModel: RockShox Super Deluxe Coil
    shockSpringType: coil
    shockStrokeMm: 65
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 63
    forkSagMm: 35
    forkTokens: 1
    forkRebound: 10
    forkLsc: 1
    forkHsc: -1
    forkCompressionOrigin: middle
    shockSpringRate: 450
    shockSagMm: 19.5
    shockRebound: 10
    shockLsc: 1
    shockHsc: 0
    shockCompressionOrigin: middle
    frontTirePsi: 23
    rearTirePsi: 27

- displayName: Demo rider F
  bike:
    name: Marathon bike
    type: mtb
    brand: Orbea
    model: Oiz
    year: 2024
    forkModel: RockShox SID
    forkChartId: rockshox-sid-d1-debonair-plus-2024-100
    forkTravelMm: 120
    shockModel: RockShox SIDLuxe
    shockChartId: rockshox-sidluxe
    shockSpringType: air
    shockStrokeMm: 45
    frontTireWidthIn: 2.4
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 70
    forkSagMm: 20
    forkTokens: 1
    forkRebound: 9
    shockPsi: 152
    shockSagMm: 11.5
    shockTokens: 1
    shockRebound: 7
    frontTirePsi: 18
    rearTirePsi: 20

- displayName: Demo rider G
  bike:
    name: After work
    type: mtb
    brand: Trek
    model: Fuel EX
    year: 2025
    forkModel: Fox 34
    forkChartId: fox-34-float-grip-x-2025
    forkTravelMm: 140
    shockModel: Fox FLOAT
    shockChartId: fox-float-2024
    shockSpringType: air
    shockStrokeMm: 55
    frontTireWidthIn: 2.4
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 74
    forkSagMm: 25
    forkTokens: 2
    forkRebound: 9
    forkLsc: 4
    forkHsc: 3
    forkCompressionOrigin: open
    shockPsi: 148
    shockSagMm: 15
    shockTokens: 1
    shockRebound: 8
    frontTirePsi: 19
    rearTirePsi: 22

- displayName: Demo rider H
  bike:
    name: Park bike
    type: mtb
    brand: Commencal
    model: Supreme DH
    year: 2024
    forkModel: Fox 40
    forkChartId: fox-40-float-grip2-2021
    forkTravelMm: 203
    shockModel: Fox DHX2
    shockSpringType: coil
    shockStrokeMm: 75
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.5
  setup:
    forkPsi: 74
    forkSagMm: 44
    forkTokens: 4
    forkRebound: 7
    forkHsr: 7
    forkLsc: 9
    forkHsc: 5
    forkCompressionOrigin: closed
    shockSpringRate: 475
    shockSagMm: 24
    shockRebound: 8
    shockHsr: 5
    shockLsc: 11
    shockHsc: 6
    shockCompressionOrigin: closed
    frontTirePsi: 24
    rearTirePsi: 28

- displayName: Demo rider I
  bike:
    name: Self shuttle
    type: emtb
    brand: Trek
    model: Rail
    year: 2023
    forkModel: RockShox ZEB
    forkChartId: rockshox-zeb-a2-a3-debonair-plus-2023-150
    forkTravelMm: 160
    shockModel: RockShox Super Deluxe
    shockChartId: rockshox-super-deluxe
    shockSpringType: air
    shockStrokeMm: 57.5
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.5
  setup:
    forkPsi: 88
    forkSagMm: 32
    forkTokens: 2
    forkRebound: 7
    forkLsc: 2
    forkHsc: 0
    forkCompressionOrigin: middle
    shockPsi: 220
    shockSagMm: 17
    shockTokens: 2
    shockRebound: 6
    shockLsc: 1
    shockCompressionOrigin: middle
    frontTirePsi: 25
    rearTirePsi: 29

- displayName: Demo rider J
  bike:
    name: Alpine trips
    type: mtb
    brand: Yeti
    model: SB160
    year: 2025
    forkModel: Fox 38
    forkChartId: fox-38-float-grip-x2-2025
    forkTravelMm: 170
    shockModel: Fox FLOAT X2
    shockChartId: fox-float-x2-2021
    shockSpringType: air
    shockStrokeMm: 65
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 93
    forkSagMm: 34
    forkTokens: 2
    forkRebound: 7
    forkHsr: 5
    forkLsc: 10
    forkHsc: 5
    forkCompressionOrigin: closed
    shockPsi: 185
    shockSagMm: 19.5
    shockTokens: 1
    shockRebound: 8
    shockHsr: 4
    shockLsc: 11
    shockHsc: 5
    shockCompressionOrigin: closed
    frontTirePsi: 23
    rearTirePsi: 26

- displayName: Demo rider K
  bike:
    name: Steep stuff
    type: mtb
    brand: YT
    model: Capra
    year: 2024
    forkModel: Öhlins RXF38
    forkChartId: ohlins-rxf38-m-2-air-ttx18
    forkTravelMm: 170
    shockModel: RockShox Vivid
    shockChartId: rockshox-vivid
    shockSpringType: air
    shockStrokeMm: 65
    frontTireWidthIn: 2.5
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 96
    forkSecondaryPsi: 185
    forkSagMm: 32
    forkRebound: 9
    forkLsc: 8
    forkHsc: 2
    forkCompressionOrigin: closed
    shockPsi: 172
    shockSagMm: 19
    shockTokens: 2
    shockRebound: 10
    shockLsc: 0
    shockHsc: -1
    shockCompressionOrigin: middle
    frontTirePsi: 22
    rearTirePsi: 26

- displayName: Demo rider L
  bike:
    name: Light assist
    type: emtb
    brand: Orbea
    model: Rise
    year: 2024
    forkModel: RockShox Pike
    forkChartId: rockshox-pike-c1-debonair-plus-2023-130
    forkTravelMm: 140
    shockModel: Fox FLOAT X
    shockChartId: fox-float-x-2022
    shockSpringType: air
    shockStrokeMm: 55
    frontTireWidthIn: 2.4
    rearTireWidthIn: 2.4
  setup:
    forkPsi: 68
    forkSagMm: 26
    forkTokens: 1
    forkRebound: 10
    forkLsc: -1
    forkHsc: 0
    forkCompressionOrigin: middle
    shockPsi: 155
    shockSagMm: 15.5
    shockTokens: 1
    shockRebound: 8
    shockLsc: 9
    shockCompressionOrigin: closed
    frontTirePsi: 20
    rearTirePsi: 23
