import { getClickEffect } from './clicks';
import { getFieldName, getSetupField, getSpringType } from './setupFields';
import { getClickOrigin } from './setupLimits';
import { MIN_TIRE_PSI } from './tirePressure';

const MORE_AIR_ONLY = { effect: 'more', isOneWay: true };
const LESS_TIRE_AIR = {
  parameter: 'tirePsi',
  effect: 'less',
  minValue: MIN_TIRE_PSI,
};

// In order of priority. `effect` is the direction of the first trial.
const SUSPENSION_REMEDIES = [
  { tag: 'bottomsOut', parameter: 'psi', ...MORE_AIR_ONLY },
  { tag: 'rimStrikes', parameter: 'tirePsi', ...MORE_AIR_ONLY },
  { tag: 'unusedTravel', parameter: 'psi', effect: 'less' },
  { tag: 'bouncy', parameter: 'rebound', effect: 'slower' },
  { tag: 'packsDown', parameter: 'rebound', effect: 'faster' },
  { tag: 'harsh', parameter: 'lsc', effect: 'softer' },
  { tag: 'harsh', parameter: 'psi', effect: 'less' },
  { tag: 'dives', parameter: 'lsc', effect: 'firmer' },
  { tag: 'dives', parameter: 'psi', effect: 'more' },
  { tag: 'lowGrip', ...LESS_TIRE_AIR },
];
const HARDTAIL_REMEDIES = [
  { tag: 'rimStrikes', parameter: 'tirePsi', ...MORE_AIR_ONLY },
  { tag: 'harsh', articleId: 'set-up-a-hardtail', ...LESS_TIRE_AIR },
  { tag: 'lowGrip', ...LESS_TIRE_AIR },
];

const SHARED_ARTICLE_IDS = {
  bottomsOut: 'bottoming-out',
  rimStrikes: 'rim-strikes',
  unusedTravel: 'not-using-full-travel',
  bouncy: 'bike-feels-bouncy',
  packsDown: 'suspension-packs-down',
  lowGrip: 'low-grip',
};
const ARTICLE_IDS = {
  fork: {
    ...SHARED_ARTICLE_IDS,
    harsh: 'fork-feels-harsh',
    dives: 'fork-dives',
  },
  shock: {
    ...SHARED_ARTICLE_IDS,
    harsh: 'rear-feels-harsh',
    dives: 'rear-wallows',
  },
};

export const RATING_FIELDS = { fork: 'frontRating', shock: 'rearRating' };
export const MAX_RATING = 5;

/** Returns the lower-rated position (the fork on a tie), or null when both have the top rating. */
export function choosePositionToTune({ frontRating, rearRating }) {
  if (Math.min(frontRating, rearRating) === MAX_RATING) {
    return null;
  }
  return rearRating < frontRating ? 'shock' : 'fork';
}

/**
 * Lists what can be tuned at a position, by priority, as
 * `{tag, parameter, fieldName, effect, articleId, isOneWay?, minValue?}`.
 */
export function listRemedies(bike, position) {
  const remedies =
    getSpringType(bike, position) === 'none'
      ? HARDTAIL_REMEDIES
      : SUSPENSION_REMEDIES;
  return remedies.map(remedy => ({
    fieldName: getFieldName(position, remedy.parameter),
    articleId: ARTICLE_IDS[position][remedy.tag],
    ...remedy,
  }));
}

/** @returns {'more' | 'less' | 'faster' | 'slower' | 'softer' | 'firmer'} The effect of adding `delta` to a field. */
export function getChangeEffect(fieldName, delta, setup) {
  const { damping } = getSetupField(fieldName);
  if (damping) {
    return getClickEffect(damping, delta, getClickOrigin(fieldName, setup));
  }
  return delta > 0 ? 'more' : 'less';
}
