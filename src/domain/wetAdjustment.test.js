import { loadFactoryChart } from '../../test/catalog';
import {
  buildBike,
  buildSetup,
  COIL_SHOCK,
  HARDTAIL,
} from '../../test/records';
import { diffSetups } from './setupChanges';
import { getSetupLimits } from './setupLimits';
import { calculateWetSetup, listLimitedValues } from './wetAdjustment';

function listChangedFields(setup) {
  return diffSetups(setup, calculateWetSetup(setup)).map(({ field }) => field);
}

describe('calculateWetSetup', () => {
  it.each([
    [22, 20.5],
    [16.5, 15],
    [16, 15],
    [15, 15],
    [13, 13],
    [17.4048, 15.9048],
  ])('takes a tire from %d to %d psi', (dryPsi, expectedPsi) => {
    expect(
      calculateWetSetup({ frontTirePsi: dryPsi, rearTirePsi: dryPsi }),
    ).toMatchObject({ frontTirePsi: expectedPsi, rearTirePsi: expectedPsi });
  });

  it.each(['open', 'middle', 'closed'])(
    'takes rebound from 8 to 9 with compression origin %s',
    origin => {
      expect(
        calculateWetSetup({ forkRebound: 8, forkCompressionOrigin: origin })
          .forkRebound,
      ).toBe(9);
    },
  );

  it.each([
    [10, undefined, 9],
    [10, 'open', 9],
    [0, 'open', 0],
    [0, 'middle', -1],
    [-15, 'middle', -15],
    [10, 'closed', 11],
    [30, 'closed', 30],
  ])(
    'takes compression %d with origin %s to %d',
    (dryClicks, origin, expectedClicks) => {
      expect(
        calculateWetSetup({
          shockLsc: dryClicks,
          shockCompressionOrigin: origin,
        }).shockLsc,
      ).toBe(expectedClicks);
    },
  );

  it('follows each position’s own origin', () => {
    const setup = buildSetup({
      forkLsc: 10,
      forkCompressionOrigin: 'closed',
      shockLsc: 10,
      shockCompressionOrigin: 'open',
    });

    expect(calculateWetSetup(setup)).toMatchObject({
      forkLsc: 11,
      shockLsc: 9,
    });
  });

  it.each([
    [{ forkRebound: 12 }, { forkMaxRebound: 12 }],
    [{ forkRebound: 14 }, { forkMaxRebound: 12 }],
    [{ forkLsc: 14, forkCompressionOrigin: 'closed' }, { forkMaxLsc: 14 }],
    [{ forkLsc: -7, forkCompressionOrigin: 'middle' }, { forkMaxLsc: 14 }],
    [{ forkLsc: 20, forkCompressionOrigin: 'open' }, { forkMaxLsc: 14 }],
  ])('leaves the dial %j unchanged with the limit %j', (values, limits) => {
    expect(calculateWetSetup(values, limits)).toMatchObject(values);
  });

  it('softens compression that is at its firmest click', () => {
    expect(calculateWetSetup({ forkLsc: 14 }, { forkMaxLsc: 14 }).forkLsc).toBe(
      13,
    );
  });

  it('stops at the click total of the linked chart', () => {
    const limits = getSetupLimits(buildBike(), {
      shock: loadFactoryChart('fox-float-x-2022'),
    });

    expect(
      calculateWetSetup(buildSetup({ shockLsc: 11 }), limits).shockLsc,
    ).toBe(11);
  });

  it('leaves air, sag, spacers and high-speed dials unchanged', () => {
    expect(listChangedFields(buildSetup())).toEqual([
      'forkRebound',
      'forkLsc',
      'frontTirePsi',
      'shockRebound',
      'shockLsc',
      'rearTirePsi',
    ]);
  });

  it('changes only the fork and tires of a hardtail', () => {
    expect(listChangedFields(buildSetup(HARDTAIL.setup))).toEqual([
      'forkRebound',
      'forkLsc',
      'frontTirePsi',
      'rearTirePsi',
    ]);
  });

  it('adjusts a coil shock’s dials and keeps its spring', () => {
    expect(calculateWetSetup(buildSetup(COIL_SHOCK.setup))).toMatchObject({
      shockPsi: null,
      shockSpringRate: 500,
      shockRebound: 7,
      shockLsc: 8,
    });
  });

  it('keeps null values null and adds no missing field', () => {
    expect(calculateWetSetup({ forkRebound: null })).toStrictEqual({
      forkRebound: null,
      condition: 'wet',
    });
  });

  it('leaves a wet setup unchanged', () => {
    expect(listChangedFields(buildSetup({ condition: 'wet' }))).toEqual([]);
  });

  it('does not modify its argument', () => {
    const setup = { rearTirePsi: 22 };

    calculateWetSetup(setup);

    expect(setup).toEqual({ rearTirePsi: 22 });
  });
});

describe('listLimitedValues', () => {
  it.each([
    [{ rearTirePsi: 15 }, 'atMinimum'],
    [{ rearTirePsi: 13 }, 'belowMinimum'],
    [{ rearTirePsi: 16 }, 'clampedToMinimum'],
    [{ forkLsc: 0 }, 'fullyOpen'],
    [{ forkRebound: 12 }, 'fullyOpen'],
    [{ forkRebound: 13 }, 'outOfRange'],
  ])('explains %j as %s', (values, expectedReason) => {
    expect(listLimitedValues(values, { forkMaxRebound: 12 })).toMatchObject([
      { reason: expectedReason },
    ]);
  });

  it('is empty when every value gets its full adjustment', () => {
    expect(listLimitedValues(buildSetup({ rearTirePsi: 16.5 }))).toEqual([]);
  });
});
