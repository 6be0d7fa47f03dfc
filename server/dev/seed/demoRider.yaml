# The garage of the test login `demo`. Ages are in days before the seed runs.
profile: { displayName: Demo rider, riderWeightKg: 75 }
garage:
  - bike:
      name: Winter hardtail
      type: mtb
      brand: Ragley
      model: Big Al
      forkModel: MRP Ribbon
      forkTravelMm: 140
      shockSpringType: none
      frontTireWidthIn: 2.6
      rearTireWidthIn: 2.5
    setups:
      - {
          name: Mud and roots,
          source: manual,
          forkPsi: 74,
          forkSagMm: 25,
          forkRebound: 8,
          forkLsc: 2,
          frontTirePsi: 20,
          rearTirePsi: 23,
        }
    rideAges: [9, 23, 37]
    tasks:
      - {
          type: chain-wear,
          intervalKind: km,
          intervalValue: 500,
          initialUsage: 130,
          age: 60,
        }

  - bike:
      name: Big days
      type: emtb
      brand: Orbea
      model: Wild
      forkModel: RockShox ZEB A2/A3 DebonAir+
      forkChartId: rockshox-zeb-a2-a3-debonair-plus-2023-150
      forkTravelMm: 160
      shockModel: RockShox Super Deluxe Coil
      shockSpringType: coil
      shockStrokeMm: 65
    setups:
      - {
          name: Alpine,
          source: guide,
          forkPsi: 72,
          forkSagMm: 36,
          forkRebound: 9,
          forkLsc: -1,
          forkHsc: 0,
          forkCompressionOrigin: middle,
          shockSpringRate: 500,
          shockSagMm: 17,
          shockRebound: 10,
          shockLsc: 0,
          shockCompressionOrigin: middle,
          frontTirePsi: 23,
          rearTirePsi: 26,
        }
    rideAges: [5, 12, 26, 40, 54]
    tasks:
      - {
          type: brake-pads,
          intervalKind: km,
          intervalValue: 500,
          initialUsage: 420,
          age: 90,
        }
      - { type: motor-and-battery, intervalDays: 120, age: 45 }

  - bike:
      name: Trail 1
      type: mtb
      brand: Santa Cruz
      model: Hightower
      year: 2023
      forkModel: Fox 36 FLOAT GRIP2
      forkChartId: fox-36-float-grip2-2021
      forkTravelMm: 160
      shockModel: Fox FLOAT X
      shockChartId: fox-float-x-2022
      shockStrokeMm: 55
    # The first setup is the active one.
    setups:
      - &homeTrails
        name: Home trails
        source: guide
        forkPsi: 86
        forkSagMm: 28
        forkTokens: 1
        forkRebound: 6
        forkHsr: 5
        forkLsc: 10
        forkHsc: 5
        forkCompressionOrigin: closed
        shockPsi: 185
        shockSagMm: 15
        shockTokens: 1
        shockRebound: 6
        shockLsc: 7
        shockCompressionOrigin: closed
        frontTirePsi: 22
        rearTirePsi: 24
      - <<: *homeTrails
        name: Bike park
        source: copied
        forkPsi: 92
        forkSagMm: 25
        forkLsc: 7
        shockPsi: 195
        shockSagMm: 14
        frontTirePsi: 24
        rearTirePsi: 27
        notes: Firmer for jumps and berms.
    edits:
      - age: 6
        changes:
          - { field: shockPsi, oldValue: 175, newValue: 185 }
          - { field: shockRebound, oldValue: 7, newValue: 6 }
    rideAges: [2, 7, 14, 16, 21, 28, 33, 42, 49, 56, 63, 70]
    tasks:
      - {
          type: fork-lower-legs,
          intervalKind: hours,
          intervalValue: 50,
          initialUsage: 19,
          age: 117,
        }
      - {
          type: shock-full-service,
          intervalKind: hours,
          intervalValue: 125,
          intervalDays: 365,
          initialUsage: 19,
          age: 117,
        }
      - { type: tire-sealant, intervalDays: 90, age: 58 }
      - { type: chain-wear, intervalKind: km, intervalValue: 500, age: 10 }
