import { loadFactoryChart } from '../../test/catalog';
import {
  buildBike,
  buildSetup,
  COIL_SHOCK,
  HARDTAIL,
} from '../../test/records';
import { calculateBalance, findNextAdjustment } from './balance';

function calculateFromPercents(
  forkPercent,
  shockPercent,
  { setup, bike, ...context } = {},
) {
  return calculateBalance({
    bike: buildBike({ forkTravelMm: 100, shockStrokeMm: 50, ...bike }),
    setup: buildSetup({
      forkSagMm: forkPercent,
      shockSagMm: shockPercent / 2,
      ...setup,
    }),
    style: 'trail',
    ...context,
  });
}

function calculateFromRebound(forkRebound, shockRebound, factorySuggestions) {
  return calculateFromPercents(17.5, 27.5, {
    setup: { forkRebound, shockRebound },
    factorySuggestions,
  });
}

describe('sag', () => {
  it.each([
    ['trail', 25, 26, 'front-heavy'],
    ['trail', 18.1, 25.1, 'balanced'],
    ['trail', 18.1, 25, 'front-heavy'],
    ['trail', 16.1, 29.1, 'balanced'],
    ['trail', 16.1, 29.2, 'rear-heavy'],
    ['enduro', 22, 28.5, 'balanced'],
    ['enduro', 19, 31.6, 'rear-heavy'],
    ['downhill', 24, 30.5, 'front-heavy'],
  ])(
    'rates %s sag of %d and %d percent as %s',
    (style, forkPercent, shockPercent, expectedStatus) => {
      expect(
        calculateFromPercents(forkPercent, shockPercent, { style }).status,
      ).toBe(expectedStatus);
    },
  );

  it.each([
    ['the fork when it is further from its midpoint', 25, 26, ['fork']],
    ['the shock when it is further from its midpoint', 18, 22, ['shock']],
    ['the fork on a tie', 20, 25, ['fork']],
    [
      'both ends when they are level but out of range',
      23,
      34,
      ['shock', 'fork'],
    ],
    ['neither end when they are level and in range', 17, 28, []],
  ])(
    'has a hint for %s',
    (_description, forkPercent, shockPercent, expectedPositions) => {
      const { sagHints } = calculateFromPercents(forkPercent, shockPercent);

      expect(sagHints.map(hint => hint.position)).toEqual(expectedPositions);
    },
  );

  it('asks for no change to a level sag inside the maker’s range', () => {
    const { sagHints } = calculateFromPercents(17, 28, {
      style: 'enduro',
      charts: { fork: loadFactoryChart('fox-36-float-grip2-2021') },
    });

    expect(sagHints).toMatchObject([{ position: 'fork', needsChange: false }]);
  });

  it('names the positions whose sag is missing', () => {
    expect(
      calculateBalance({
        setup: { forkSagMm: 28 },
        bike: buildBike(),
        style: 'trail',
      }),
    ).toEqual({ status: 'unmeasured', unmeasuredPositions: ['shock'] });
  });

  it('has nothing to compare on a hardtail', () => {
    expect(calculateFromPercents(18, 0, HARDTAIL).status).toBe('hardtail');
  });
});

describe('rebound', () => {
  it.each([
    [6, 8, 'balanced'],
    [6, 9, 'front-heavy'],
    [9, 6, 'rear-heavy'],
    [null, 12, 'balanced'],
  ])(
    'rates %p and %p clicks as %s',
    (forkClicks, shockClicks, expectedStatus) => {
      expect(calculateFromRebound(forkClicks, shockClicks).status).toBe(
        expectedStatus,
      );
    },
  );

  it('is measured from the factory values when both are known', () => {
    const factorySuggestions = { fork: { rebound: 6 }, shock: { rebound: 10 } };

    expect(calculateFromRebound(6, 10, factorySuggestions).status).toBe(
      'balanced',
    );
  });

  it('ignores a factory value that only one end has', () => {
    const factorySuggestions = { fork: { rebound: 6 }, shock: null };

    expect(calculateFromRebound(6, 7, factorySuggestions).status).toBe(
      'balanced',
    );
  });

  it('does not overrule uneven sag', () => {
    expect(
      calculateFromPercents(25, 26, { setup: { forkRebound: 14 } }),
    ).toMatchObject({
      status: 'front-heavy',
      cause: 'sag',
    });
  });
});

describe('findNextAdjustment', () => {
  it('corrects the sag before the rebound', () => {
    const balance = calculateFromPercents(25, 26, {
      setup: { forkPsi: 66, forkRebound: 14 },
    });

    expect(findNextAdjustment(balance).correction).toEqual({
      field: 'forkPsi',
      oldValue: 66,
      newValue: 76,
    });
  });

  it('slows the faster end until it is within 2 clicks', () => {
    expect(findNextAdjustment(calculateFromRebound(6, 11)).correction).toEqual({
      field: 'shockRebound',
      oldValue: 11,
      newValue: 8,
    });
  });

  it('saves no spring rate for a coil, whose preload comes first', () => {
    expect(
      findNextAdjustment(calculateFromPercents(17.5, 35, COIL_SHOCK)),
    ).toEqual({
      position: 'shock',
      correction: null,
    });
  });

  it('has nothing to adjust on a fork at its maximum pressure', () => {
    const balance = calculateFromPercents(25, 26, { bike: { forkMaxPsi: 86 } });

    expect(findNextAdjustment(balance)).toBeNull();
  });
});
