import max from 'lodash/max';

import { getFieldConstraints } from './recordSchemas';
import {
  getFieldName,
  getFieldValue,
  getSetupField,
  getTravelMm,
  POSITIONS,
} from './setupFields';

const FALLBACK_MAX_PSI = { fork: 120, shock: 250 };

const LIMIT_PARAMETERS = {
  psi: 'maxPsi',
  sagMm: 'maxSagMm',
  tokens: 'maxTokens',
  rebound: 'maxRebound',
  hsr: 'maxHsr',
  lsc: 'maxLsc',
  hsc: 'maxHsc',
};

function getPositionLimits(bike, position, chart) {
  const travelMm = getTravelMm(bike, position);
  return {
    maxPsi: getFieldValue(bike, position, 'maxPsi') ?? chart?.maxPsi,
    maxRebound:
      getFieldValue(bike, position, 'maxRebound') ?? chart?.maxRebound,
    maxLsc: getFieldValue(bike, position, 'maxLsc') ?? chart?.maxLsc,
    maxHsr: chart?.maxHsr,
    maxHsc: chart?.maxHsc,
    maxTokens: chart?.spacers.find(spacer => spacer.travelMm === travelMm)
      ?.maxCount,
    maxSagMm: travelMm,
    chartTopPsi: max(chart?.settings.map(row => row.psiTo ?? row.psi)),
  };
}

/**
 * Returns the limits of a bike's parts, as `{forkMaxPsi, shockMaxRebound, …}`:
 * the rider's, else the chart's, else null.
 * @param {{fork?: object, shock?: object}} charts
 */
export function getSetupLimits(bike, charts = {}) {
  return Object.fromEntries(
    POSITIONS.flatMap(position =>
      Object.entries(getPositionLimits(bike, position, charts[position])).map(
        ([parameter, limit]) => [
          getFieldName(position, parameter),
          limit ?? null,
        ],
      ),
    ),
  );
}

/** Returns the part's known maximum or click total for a setup field, or null. */
export function getPartLimit(fieldName, limits) {
  const { position, parameter } = getSetupField(fieldName);
  return parameter in LIMIT_PARAMETERS
    ? getFieldValue(limits, position, LIMIT_PARAMETERS[parameter])
    : null;
}

/** Returns where a dial's clicks are counted from, or null for a field that is not a dial. */
export function getClickOrigin(fieldName, setup) {
  const { position, damping } = getSetupField(fieldName);
  if (damping === 'compression') {
    return getFieldValue(setup, position, 'compressionOrigin') ?? 'open';
  }
  return damping === 'rebound' ? 'closed' : null;
}

/** Returns the `{min, max}` that a rider can enter in a setup field. */
export function getEntryRange(fieldName, setup, limits = {}) {
  const stored = getFieldConstraints('setup', fieldName);
  if (getClickOrigin(fieldName, setup) === 'middle') {
    return { min: stored.min, max: -stored.min };
  }
  const maxSagMm =
    getSetupField(fieldName).parameter === 'sagMm'
      ? getPartLimit(fieldName, limits)
      : null;
  return { min: Math.max(stored.min, 0), max: maxSagMm ?? stored.max };
}

/** Returns the `{min, max}` that the app may propose for a setup field. */
export function getProposalRange(fieldName, setup, limits = {}) {
  const { position, parameter } = getSetupField(fieldName);
  const entryRange = getEntryRange(fieldName, setup, limits);
  const fallbackLimit =
    parameter === 'psi'
      ? (getFieldValue(limits, position, 'chartTopPsi') ??
        FALLBACK_MAX_PSI[position])
      : Infinity;
  const limit = getPartLimit(fieldName, limits) ?? fallbackLimit;

  if (getClickOrigin(fieldName, setup) === 'middle') {
    const clicksEachWay = Math.min(Math.floor(limit / 2), entryRange.max);
    return { min: -clicksEachWay, max: clicksEachWay };
  }
  return { min: entryRange.min, max: Math.min(limit, entryRange.max) };
}

/** Lists `{position, psi, maxPsi}` for each pressure in `values` above its part's known maximum. */
export function listExcessPressures(values, limits) {
  return POSITIONS.map(position => ({
    position,
    psi: getFieldValue(values, position, 'psi'),
    maxPsi: getFieldValue(limits, position, 'maxPsi'),
  })).filter(({ psi, maxPsi }) => maxPsi !== null && psi > maxPsi);
}
