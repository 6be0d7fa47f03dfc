import { loadFactoryChart } from '../../test/catalog';
import { buildBike, buildSetup } from '../../test/records';
import { calculateFactorySuggestion } from './factorySuggestion';
import { getSetupLimits } from './setupLimits';
import {
  buildSuggestedSetupValues,
  compareWithSuggestion,
  getSuggestedValues,
  listLinkedFields,
} from './suggestedSetup';

const CLOSED_LSC = { forkCompressionOrigin: 'closed', forkLsc: 10 };

describe('getSuggestedValues', () => {
  function getForkValues(chartId, bikeFields) {
    const chart = loadFactoryChart(chartId);
    const suggestion = calculateFactorySuggestion(chart, {
      riderWeightKg: 75,
      gearWeightKg: 5,
      bikeType: 'mtb',
      travelMm: 160,
    });
    const limits = getSetupLimits(buildBike(bikeFields), { fork: chart });
    return getSuggestedValues(suggestion, 'fork', limits);
  }

  it('gives every published value, and compression with its origin', () => {
    expect(getForkValues('fox-36-float-grip2-2021')).toEqual({
      forkPsi: 86,
      forkRebound: 6,
      forkHsr: 5,
      forkLsc: 10,
      forkHsc: 5,
      forkCompressionOrigin: 'closed',
      forkTokens: 1,
    });
  });

  it('leaves out what is not published', () => {
    expect(getForkValues('formula-selva-r')).toEqual({
      forkPsi: 80,
      forkSecondaryPsi: 100,
    });
  });

  it('stays within the limits that the rider entered', () => {
    expect(
      getForkValues('fox-36-float-grip2-2021', {
        forkMaxPsi: 79.8,
        forkMaxLsc: 8,
      }),
    ).toMatchObject({ forkPsi: 79, forkLsc: 8 });
  });
});

describe('compareWithSuggestion', () => {
  it('separates differing values from matching ones', () => {
    expect(
      compareWithSuggestion(buildSetup({ forkPsi: 80 }), {
        forkPsi: 86,
        forkRebound: 6,
      }),
    ).toEqual({
      changes: [{ field: 'forkPsi', oldValue: 80, newValue: 86 }],
      matchingFields: ['forkRebound'],
      clearedFields: [],
    });
  });

  it('names the dial that a new origin clears', () => {
    const setup = buildSetup({ forkCompressionOrigin: 'open' });

    expect(compareWithSuggestion(setup, CLOSED_LSC).clearedFields).toEqual([
      'forkHsc',
    ]);
  });
});

it.each([
  ['open', ['forkLsc', 'forkHsc']],
  ['closed', ['forkLsc']],
])(
  'links the checkboxes of dials counted from %s as %j',
  (origin, expected) => {
    const { changes } = compareWithSuggestion(
      buildSetup({ forkCompressionOrigin: origin, forkLsc: 3, forkHsc: 2 }),
      { ...CLOSED_LSC, forkHsc: 5 },
    );

    expect(listLinkedFields(changes, 'forkLsc')).toEqual(expected);
  },
);

describe('buildSuggestedSetupValues', () => {
  function buildValues(baseSetup, suggestedValues, skippedFields = []) {
    return buildSuggestedSetupValues({
      baseSetup,
      suggestedValues,
      skippedFields,
      tirePressures: { frontTirePsi: 26, rearTirePsi: 28 },
    });
  }

  it('keeps the value of a skipped field', () => {
    expect(
      buildValues(buildSetup(), { forkPsi: 90, shockPsi: 165 }, ['forkPsi']),
    ).toMatchObject({ forkPsi: 86, shockPsi: 165 });
  });

  it('clears the sag only where the pressure changes', () => {
    expect(
      buildValues(buildSetup(), { forkPsi: 86, shockPsi: 165 }),
    ).toMatchObject({
      forkSagMm: 28,
      shockSagMm: null,
    });
  });

  it('fills in only the missing tire pressures', () => {
    expect(buildValues(buildSetup({ rearTirePsi: null }), {})).toMatchObject({
      frontTirePsi: 22,
      rearTirePsi: 28,
    });
  });

  it('clears an unpublished dial when the origin changes', () => {
    expect(
      buildValues(buildSetup({ forkCompressionOrigin: 'open' }), CLOSED_LSC),
    ).toMatchObject({ ...CLOSED_LSC, forkHsc: null });
  });

  it('keeps the origin when no compression click is taken', () => {
    const compression = {
      forkCompressionOrigin: 'open',
      forkLsc: 3,
      forkHsc: 2,
    };

    expect(
      buildValues(buildSetup(compression), CLOSED_LSC, ['forkLsc']),
    ).toMatchObject(compression);
  });
});
