import clamp from 'lodash/clamp';

import { getMidpoint } from './ranges';
import { calculateSagPercent, getSagBand, getSagStatus } from './sag';
import { getSpringField, getSpringType } from './setupFields';
import { getProposalRange, getSetupLimits } from './setupLimits';

const MAX_PRESSURE_STEP = 0.15;
const SPRING_RATE_INCREMENTS = { fork: 5, shock: 25 };

/**
 * @typedef {object} SagAssessment
 * @property {'fork' | 'shock'} position
 * @property {boolean} isCoil
 * @property {number} sagPercent
 * @property {{min, max}} band The riding style's target.
 * @property {{min, max} | null} makerBand
 * @property {'low' | 'inRange' | 'inMakerRange' | 'high'} status
 * @property {'firmer' | 'softer'} direction The way to the band's midpoint.
 * @property {{field, oldValue, newValue} | null} correction The next pressure
 *   or spring rate. Null when the current one is unknown or cannot move.
 * @property {number | null} reachedMaxPsi The limit that cut the correction short.
 */

function getMakerBand(chart) {
  return chart?.sagFromPercent
    ? { min: chart.sagFromPercent, max: chart.sagToPercent }
    : null;
}

/** Like `getSagStatus`, but 'inMakerRange' outside `band` and inside the range of `chart`, which may be null. */
export function rateSag(sagPercent, band, chart) {
  const makerBand = getMakerBand(chart);
  const status = getSagStatus(sagPercent, band);
  const isInMakerRange =
    makerBand !== null && getSagStatus(sagPercent, makerBand) === 'inRange';
  return status !== 'inRange' && isInMakerRange ? 'inMakerRange' : status;
}

function scaleSpringValue({ parameter, position }, value, ratio) {
  if (parameter === 'psi') {
    return Math.round(
      value * clamp(ratio, 1 - MAX_PRESSURE_STEP, 1 + MAX_PRESSURE_STEP),
    );
  }
  // A coil is linear and has to be bought, so it takes the whole ratio at once.
  const increment = SPRING_RATE_INCREMENTS[position];
  return Math.round((value * ratio) / increment) * increment;
}

function calculateCorrection(field, ratio, setup, limits) {
  const oldValue = setup[field.name] ?? null;
  if (oldValue === null) {
    return { correction: null, reachedMaxPsi: null };
  }
  const { min, max } = getProposalRange(field.name, setup, limits);
  const scaledValue = scaleSpringValue(field, oldValue, ratio);
  const newValue = clamp(scaledValue, min, Math.floor(max));
  const isCapped = newValue < scaledValue;
  const canMove = isCapped ? newValue > oldValue : newValue !== oldValue;

  return {
    correction: canMove ? { field: field.name, oldValue, newValue } : null,
    reachedMaxPsi: isCapped && field.parameter === 'psi' ? max : null,
  };
}

/**
 * Rates a position's sag and works out the spring change toward the middle of its band.
 * @returns {SagAssessment | null} Null when the sag has not been measured.
 */
export function assessSag({ setup, bike, style, charts = {} }, position) {
  const sagPercent = calculateSagPercent(setup, bike, position);
  if (sagPercent === null) {
    return null;
  }
  const band = getSagBand(style, position);
  const ratio = sagPercent / getMidpoint(band);

  return {
    position,
    isCoil: getSpringType(bike, position) === 'coil',
    sagPercent,
    band,
    makerBand: getMakerBand(charts[position]),
    status: rateSag(sagPercent, band, charts[position]),
    direction: ratio > 1 ? 'firmer' : 'softer',
    ...calculateCorrection(
      getSpringField(bike, position),
      ratio,
      setup,
      getSetupLimits(bike, charts),
    ),
  };
}

/** Whether the sag is outside both the style's band and the maker's. */
export function needsCorrection({ status }) {
  return status === 'low' || status === 'high';
}
