import { createProblem } from '../problems.js';
import { formatBand } from '../tables.js';

const getStart = band => band.values.weight_from ?? -Infinity;
const getEnd = band => band.values.weight_to ?? Infinity;
const getHighPsiColumn = band =>
  band.values.psi_to === null ? 'psi' : 'psi_to';

function hasValidWeights(band) {
  const { weight_from: from, weight_to: to, weight_unit: unit } = band.values;
  return (
    ![from, to, unit].includes(undefined) &&
    (from !== null || to !== null) &&
    getStart(band) <= getEnd(band)
  );
}

function describeBand({ values, source }) {
  return `the band ${formatBand(values)} (${source.file}, line ${source.line})`;
}

function* checkOverlaps(sortedBands) {
  // One wide band can overlap several later ones, not only its neighbor.
  let [lastEndingBand] = sortedBands;
  for (const band of sortedBands.slice(1)) {
    if (
      getStart(band) < getEnd(lastEndingBand) ||
      getStart(band) === getStart(lastEndingBand)
    ) {
      yield createProblem(
        band,
        'weight_from',
        `Overlaps ${describeBand(lastEndingBand)}.`,
      );
    }
    if (getEnd(band) >= getEnd(lastEndingBand)) {
      lastEndingBand = band;
    }
  }
}

/** Makers print pressure ranges that overlap, so each end is compared with the same end. */
function* checkPressureOrder(previousBand, band) {
  const columnPairs = [
    ['psi', 'psi'],
    [getHighPsiColumn(previousBand), getHighPsiColumn(band)],
  ];
  for (const [previousColumn, column] of columnPairs) {
    const previousPsi = previousBand.values[previousColumn];
    if (band.values[column] < previousPsi) {
      yield createProblem(
        band,
        column,
        `Pressure falls as weight rises: ${previousColumn} is ${previousPsi} in ${describeBand(previousBand)}.`,
      );
      return;
    }
  }
}

/** Checks the imported settings rows of one chart against each other. */
export function* checkBands(rows) {
  const bands = rows.filter(hasValidWeights);
  const unit = bands[0]?.values.weight_unit;
  for (const band of bands.filter(row => row.values.weight_unit !== unit)) {
    yield createProblem(
      band,
      'weight_unit',
      `Expected ${unit}, the unit of the chart's first band.`,
    );
  }

  const sortedBands = bands
    .filter(band => band.values.weight_unit === unit)
    .sort((first, second) => getStart(first) - getStart(second));
  yield* checkOverlaps(sortedBands);
  for (let index = 1; index < sortedBands.length; index += 1) {
    yield* checkPressureOrder(sortedBands[index - 1], sortedBands[index]);
  }
}
