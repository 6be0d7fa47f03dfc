import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import { getMidpoint } from './ranges';

const WEIGHT_DECIMALS = 2;

/** Returns a chart's rows, lightest first. */
export function listChartRows(factoryChart) {
  return sortBy(factoryChart.settings, row => row.weightFromKg ?? -Infinity);
}

/** Returns the `{min, max}` that a row prints for a parameter, or null when it prints none. */
export function getPrintedRange(row, parameter) {
  const min = row[parameter] ?? null;
  return min === null ? null : { min, max: row[`${parameter}To`] ?? min };
}

/** Returns the weight by which a chart is read: with gear, unless the maker goes by body weight. */
export function getChartWeightKg(
  factoryChart,
  { riderWeightKg, gearWeightKg },
) {
  const addedKg = factoryChart.weightBasis === 'body' ? 0 : gearWeightKg;
  return round(riderWeightKg + addedKg, WEIGHT_DECIMALS);
}

function findRow(rows, weightKg) {
  if (weightKg > round(rows.at(-1)?.weightToKg ?? Infinity, WEIGHT_DECIMALS)) {
    return undefined;
  }
  return findLast(
    rows,
    row => round(row.weightFromKg ?? 0, WEIGHT_DECIMALS) <= weightKg,
  );
}

function isOpenEnded(row) {
  return row.weightFromKg === null || row.weightToKg === null;
}

export function isSingleWeight(row) {
  return row.weightFromKg === row.weightToKg;
}

/** Whether `weightKg` is past a single-weight row, and so between that row and the next. */
export function isBetweenRows(row, weightKg) {
  return isSingleWeight(row) && weightKg > row.weightToKg;
}

/** Returns the `{weightKg, psi}` points of a chart's pressure curve, lightest first. */
function listCurvePoints(rows, parameter) {
  return rows.flatMap((row, index) => {
    const { weightFromKg, weightToKg } = row;
    const range = getPrintedRange(row, parameter);
    const lowPoint = { weightKg: weightFromKg, psi: range.min };
    const highPoint = { weightKg: weightToKg, psi: range.max };

    if (isOpenEnded(row)) {
      return weightFromKg === null ? [highPoint] : [lowPoint];
    }
    return [
      ...(index === 0 ? [lowPoint] : []),
      { weightKg: (weightFromKg + weightToKg) / 2, psi: getMidpoint(range) },
      ...(index === rows.length - 1 ? [highPoint] : []),
    ];
  });
}

function interpolatePressure(points, weightKg) {
  const lower = findLast(points, point => point.weightKg <= weightKg);
  const upper = points.find(point => point.weightKg > weightKg);
  if (!lower || !upper) {
    return (lower ?? upper).psi;
  }
  const fraction =
    (weightKg - lower.weightKg) / (upper.weightKg - lower.weightKg);
  return lower.psi + fraction * (upper.psi - lower.psi);
}

function readPressure({ rows, row, weightKg }, parameter) {
  const range = getPrintedRange(row, parameter);
  if (range === null) {
    return null;
  }
  if (isOpenEnded(row)) {
    return getMidpoint(range);
  }
  const points = listCurvePoints(
    rows.filter(chartRow => getPrintedRange(chartRow, parameter)),
    parameter,
  );
  const psi = interpolatePressure(points, weightKg);
  return isSingleWeight(row) ? psi : clamp(psi, range.min, range.max);
}

/** Returns a row's clicks for a dial: the rounded midpoint of a range, or null. */
export function readClicks(row, parameter) {
  const range = getPrintedRange(row, parameter);
  return range && Math.round(getMidpoint(range));
}

/** Returns 'orLess' or 'orMore' for an open-ended row that prints one pressure, else null. */
export function getPressureBound(row) {
  const { min, max } = getPrintedRange(row, 'psi');
  if (!isOpenEnded(row) || min !== max) {
    return null;
  }
  return row.weightFromKg === null ? 'orLess' : 'orMore';
}

/**
 * Reads a maker's chart for one rider and bike. Returns null off the chart, or
 * `{psi, secondaryPsi, tokens, rebound, hsr, lsc, hsc, compressionOrigin}`,
 * with null for what the maker does not publish, and with:
 * - `weightKg` and `row`: the weight that was looked up, and its row
 * - `pressureBound`: 'orLess' or 'orMore' for an open-ended row's one figure
 * - `ebikeOffsetPsi`: what was added for an e-MTB, else 0
 */
export function calculateFactorySuggestion(
  factoryChart,
  { riderWeightKg, gearWeightKg, bikeType, travelMm },
) {
  const rows = listChartRows(factoryChart);
  const weightKg = getChartWeightKg(factoryChart, {
    riderWeightKg,
    gearWeightKg,
  });
  const row = findRow(rows, weightKg);
  if (!row) {
    return null;
  }

  const ebikeOffsetPsi =
    bikeType === 'emtb' ? (factoryChart.ebikeOffsetPsi ?? 0) : 0;
  const psi = readPressure({ rows, row, weightKg }, 'psi') + ebikeOffsetPsi;
  const secondaryPsi = readPressure({ rows, row, weightKg }, 'secondaryPsi');
  const spacers = factoryChart.spacers.find(
    spacer => spacer.travelMm === travelMm,
  );

  return {
    psi: Math.min(Math.round(psi), Math.floor(factoryChart.maxPsi ?? Infinity)),
    secondaryPsi: secondaryPsi && Math.round(secondaryPsi),
    tokens: spacers?.stockCount ?? null,
    rebound: readClicks(row, 'rebound'),
    hsr: readClicks(row, 'hsr'),
    lsc: readClicks(row, 'lsc'),
    hsc: readClicks(row, 'hsc'),
    compressionOrigin: factoryChart.compressionOrigin,
    weightKg,
    row,
    pressureBound: getPressureBound(row),
    ebikeOffsetPsi,
  };
}
