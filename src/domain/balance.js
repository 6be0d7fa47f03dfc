import clamp from 'lodash/clamp';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import { getMidpoint } from './ranges';
import { assessSag, needsCorrection } from './sagAssessment';
import {
  getFieldName,
  getFieldValue,
  getSpringType,
  POSITIONS,
} from './setupFields';
import { getProposalRange, getSetupLimits } from './setupLimits';

const SAG_TOLERANCE_PERCENT = 3;
const REBOUND_TOLERANCE_CLICKS = 2;
const HEAVY_STATUSES = { fork: 'front-heavy', shock: 'rear-heavy' };

function getMidpointOffset({ sagPercent, band }) {
  return round(sagPercent - getMidpoint(band), 1);
}

/** Returns the position that sits too deep compared with the other, or null. */
function findDeeperPosition([fork, shock]) {
  const offset = round(getMidpointOffset(shock) - getMidpointOffset(fork), 1);
  if (Math.abs(offset) <= SAG_TOLERANCE_PERCENT) {
    return null;
  }
  return offset < 0 ? 'fork' : 'shock';
}

function listSagHints(assessments, isUneven) {
  // The sort is stable, so the fork wins a tie.
  return sortBy(assessments, sag => -Math.abs(getMidpointOffset(sag)))
    .map((sag, index) => ({
      ...sag,
      needsChange: needsCorrection(sag) || (isUneven && index === 0),
    }))
    .filter(hint => hint.needsChange || hint.status !== 'inRange');
}

function buildSlowerRebound({ setup, bike, charts }, position, clickCount) {
  const field = getFieldName(position, 'rebound');
  const limits = getSetupLimits(bike, charts);
  const { min, max } = getProposalRange(field, setup, limits);
  const oldValue = setup[field];
  const newValue = clamp(oldValue - clickCount, min, max);
  return newValue === oldValue ? null : { field, oldValue, newValue };
}

function compareRebound(context) {
  const { setup, factorySuggestions } = context;
  const [forkClicks, shockClicks] = POSITIONS.map(position =>
    getFieldValue(setup, position, 'rebound'),
  );
  if (forkClicks === null || shockClicks === null) {
    return null;
  }
  const [forkFactoryClicks, shockFactoryClicks] = POSITIONS.map(
    position => factorySuggestions?.[position]?.rebound ?? null,
  );
  const usesFactoryValues =
    forkFactoryClicks !== null && shockFactoryClicks !== null;
  const expectedDifference = usesFactoryValues
    ? forkFactoryClicks - shockFactoryClicks
    : 0;
  const difference = forkClicks - shockClicks - expectedDifference;
  const excessClicks = Math.abs(difference) - REBOUND_TOLERANCE_CLICKS;
  if (excessClicks <= 0) {
    return { usesFactoryValues, fasterPosition: null, correction: null };
  }
  const fasterPosition = difference > 0 ? 'fork' : 'shock';
  const correction = buildSlowerRebound(context, fasterPosition, excessClicks);
  return { usesFactoryValues, fasterPosition, correction };
}

function getVerdict(deeperPosition, rebound) {
  if (deeperPosition) {
    return { status: HEAVY_STATUSES[deeperPosition], cause: 'sag' };
  }
  if (rebound?.fasterPosition) {
    const slowerPosition = rebound.fasterPosition === 'fork' ? 'shock' : 'fork';
    return { status: HEAVY_STATUSES[slowerPosition], cause: 'rebound' };
  }
  return { status: 'balanced', cause: null };
}

/**
 * Compares a setup's front and rear. `status` is 'hardtail', 'unmeasured'
 * (with `unmeasuredPositions`), or 'balanced', 'front-heavy' or 'rear-heavy' with:
 * - `cause`: 'sag', 'rebound' or null
 * - `assessments`: the fork's and the shock's, from `assessSag`
 * - `sagHints`: the assessments to act on or explain, furthest from its band's
 *   midpoint first, each with `needsChange`
 * - `rebound`: `{usesFactoryValues, fasterPosition, correction}`, or null with a value missing
 * @param {{setup, bike, style, factorySuggestions?, charts?}} context The last two are `{fork, shock}`.
 */
export function calculateBalance(context) {
  if (getSpringType(context.bike, 'shock') === 'none') {
    return { status: 'hardtail' };
  }
  const assessments = POSITIONS.map(position => assessSag(context, position));
  const unmeasuredPositions = POSITIONS.filter(
    (_position, index) => assessments[index] === null,
  );
  if (unmeasuredPositions.length > 0) {
    return { status: 'unmeasured', unmeasuredPositions };
  }

  const deeperPosition = findDeeperPosition(assessments);
  const rebound = compareRebound(context);
  return {
    ...getVerdict(deeperPosition, rebound),
    assessments,
    sagHints: listSagHints(assessments, deeperPosition !== null),
    rebound,
  };
}

/**
 * Returns the `{position, correction}` of the first hint that the rider can act
 * on, or null. `correction` is null where there is no value to save before
 * measuring again: a coil's preload, or an unknown pressure.
 */
export function findNextAdjustment({ sagHints, rebound }) {
  const sagHint = sagHints.find(
    ({ needsChange, correction, reachedMaxPsi }) =>
      needsChange && (correction !== null || reachedMaxPsi === null),
  );
  if (sagHint) {
    const { position, isCoil, correction } = sagHint;
    return { position, correction: isCoil ? null : correction };
  }
  return rebound?.correction
    ? { position: rebound.fasterPosition, correction: rebound.correction }
    : null;
}
