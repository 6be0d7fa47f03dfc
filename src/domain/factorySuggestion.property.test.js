import fc from 'fast-check';

import { loadFactoryCharts } from '../../test/catalog';
import { calculateFactorySuggestion } from './factorySuggestion';

const RUN_OPTIONS = { seed: 36, numRuns: 10 };
const MIN_WEIGHT_KG = 30;
const MAX_WEIGHT_KG = 160;

/** Generates weights to 0.01 kg, half of them at or beside an edge of the chart's rows. */
function createWeightArbitrary(chart) {
  const edgeWeights = chart.settings
    .flatMap(row => [row.weightFromKg, row.weightToKg])
    .flatMap(weightKg => [weightKg - 0.01, weightKg, weightKg + 0.01])
    .filter(weightKg => weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG);
  return fc.oneof(
    fc.constantFrom(...edgeWeights),
    fc
      .integer({ min: MIN_WEIGHT_KG * 100, max: MAX_WEIGHT_KG * 100 })
      .map(hundredths => hundredths / 100),
  );
}

function readChart(chart, riderWeightKg, bikeType) {
  return calculateFactorySuggestion(chart, {
    riderWeightKg,
    gearWeightKg: 0,
    bikeType,
    travelMm: chart.travelFromMm,
  });
}

/** Asserts `predicate(chart, suggestions)` for every chart, with suggestions in order of weight. */
function assertForEveryChart(bikeType, predicate) {
  for (const chart of loadFactoryCharts()) {
    const property = fc.property(
      fc.constant(chart.id),
      fc.array(createWeightArbitrary(chart), { minLength: 20 }),
      (_chartId, weights) => {
        const suggestions = [...weights]
          .sort((first, second) => first - second)
          .map(weightKg => readChart(chart, weightKg, bikeType));
        return predicate(chart, suggestions.filter(Boolean));
      },
    );
    fc.assert(property, RUN_OPTIONS);
  }
}

/** A single weight prints no range, so its range runs to the next row's pressure. */
function getHighestPrintedPsi(chart, row) {
  const nextRow = chart.settings[chart.settings.indexOf(row) + 1];
  const topRow = row.weightFromKg === row.weightToKg ? (nextRow ?? row) : row;
  return topRow.psiTo ?? topRow.psi;
}

describe.each(['mtb', 'emtb'])('on an %s', bikeType => {
  it('never lowers the pressure as weight rises', () => {
    assertForEveryChart(bikeType, (_chart, suggestions) =>
      suggestions
        .slice(1)
        .every(({ psi }, index) => psi >= suggestions[index].psi),
    );
  });

  it('never passes the maximum pressure', () => {
    assertForEveryChart(bikeType, (chart, suggestions) =>
      suggestions.every(({ psi }) => psi <= (chart.maxPsi ?? Infinity)),
    );
  });
});

it('stays in the printed range, rounded to 1 psi, before any offset', () => {
  assertForEveryChart('mtb', (chart, suggestions) =>
    suggestions.every(
      ({ psi, row }) =>
        psi >= Math.round(row.psi) &&
        psi <= Math.round(getHighestPrintedPsi(chart, row)),
    ),
  );
});

it('has a suggestion in every chart at 80 kg', () => {
  expect(
    loadFactoryCharts().filter(chart => !readChart(chart, 80, 'mtb')),
  ).toEqual([]);
});
