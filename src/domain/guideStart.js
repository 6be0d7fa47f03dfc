import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';

import {
  calculateFactorySuggestion,
  getChartWeightKg,
  getPrintedRange,
  listChartRows,
  readClicks,
} from './factorySuggestion';
import { getSpringType, getTravelMm, listPositions } from './setupFields';
import { getSuggestedValues } from './suggestedSetup';

function getFactorySource({ bike, profile, charts, limits }, position) {
  const chart = charts[position];
  if (!chart?.settings.length || getSpringType(bike, position) !== 'air') {
    return null;
  }
  const rows = listChartRows(chart);
  const weightKg = getChartWeightKg(chart, profile);
  const coveredWeightKg = clamp(
    weightKg,
    rows[0].weightFromKg ?? 0,
    rows.at(-1).weightToKg ?? Infinity,
  );
  const suggestion = calculateFactorySuggestion(chart, {
    riderWeightKg: coveredWeightKg,
    gearWeightKg: 0,
    bikeType: bike.type,
    travelMm: getTravelMm(bike, position),
  });
  return {
    source: coveredWeightKg === weightKg ? 'factory' : 'nearestRow',
    values: getSuggestedValues(suggestion, position, limits),
  };
}

/**
 * Lists the `{source, values}` that the guide can start from, in order of
 * preference. `source` is 'ai', 'factory', 'nearestRow' (off the chart) or 'current'.
 * @param {{bike, profile, charts, limits, baseSetup, aiValues}} context
 */
export function listStartSources(context) {
  return [
    { source: 'ai', values: context.aiValues },
    ...listPositions(context.bike).map(position =>
      getFactorySource(context, position),
    ),
    { source: 'current', values: context.baseSetup },
  ].filter(entry => entry?.values);
}

/** Lists `{source, value}` for each of `sources` that has the field. */
export function listStartOptions(sources, fieldName) {
  return sources
    .map(({ source, values }) => ({ source, value: values[fieldName] ?? null }))
    .filter(option => option.value !== null);
}

/** Returns the `{rebound, hsr}` of the chart row nearest to `psi`, or null if no row prints a rebound. */
export function findChartRebound(chart, psi) {
  if (!chart || !Number.isFinite(psi)) {
    return null;
  }
  const rows = listChartRows(chart).filter(row =>
    getPrintedRange(row, 'rebound'),
  );
  // Heaviest first, so a pressure that two rows share gets the one that starts with it.
  const nearestRow = minBy(rows.reverse(), row => {
    const { min, max } = getPrintedRange(row, 'psi');
    return Math.abs(psi - clamp(psi, min, max));
  });
  if (!nearestRow) {
    return null;
  }
  return {
    rebound: readClicks(nearestRow, 'rebound'),
    hsr: readClicks(nearestRow, 'hsr'),
  };
}
