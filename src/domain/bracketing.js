import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import round from 'lodash/round';

import { getSetupField } from './setupFields';
import { getProposalRange } from './setupLimits';
import { getChangeEffect } from './symptoms';

const CLICK_STEPS = [2, 1];
const PRESSURE_STEP_PERCENTS = [10, 5, 2.5];
const RESOLUTIONS_PSI = { suspensionPressure: 1, tirePressure: 0.5 };
const MAX_POOR_RATING = 2;

/** Adds a step without floating-point error, so that equal values compare equal. */
export function addStep(value, step) {
  return round(value + step, 6);
}

/** Lists the step of each round, were `baselineValue` its baseline. */
function listSteps(fieldName, baselineValue) {
  const { quantity } = getSetupField(fieldName);
  if (quantity === 'clicks') {
    return CLICK_STEPS;
  }
  const resolution = RESOLUTIONS_PSI[quantity];
  return PRESSURE_STEP_PERCENTS.map(
    percent =>
      Math.round((baselineValue * percent) / 100 / resolution) * resolution,
  );
}

function getTrialRange({ remedy, setup, limits }) {
  const { min, max } = getProposalRange(remedy.fieldName, setup, limits);
  return { min: remedy.minValue ?? min, max };
}

/** Lists a round's values, the curing direction first. A direction that a limit blocks has none. */
function listTrialValues(context, baselineValue, roundIndex) {
  const { fieldName, effect, isOneWay } = context.remedy;
  const { min, max } = getTrialRange(context);
  const step = listSteps(fieldName, baselineValue)[roundIndex];
  const curingSign =
    getChangeEffect(fieldName, 1, context.setup) === effect ? 1 : -1;
  const signs = isOneWay ? [curingSign] : [curingSign, -curingSign];

  return signs.flatMap(sign => {
    const value = clamp(addStep(baselineValue, sign * step), min, max);
    return Math.sign(value - baselineValue) === sign ? [value] : [];
  });
}

/** Replays the rounds from `roundIndex`, up to the first with an unrated trial or the last. */
function findCurrentRound(context, baseline, roundIndex) {
  const { remedy, results } = context;
  const roundCount = listSteps(remedy.fieldName, baseline.value).length;
  const trials = listTrialValues(context, baseline.value, roundIndex).map(
    value =>
      results.find(result => result.value === value) ?? { value, rating: null },
  );
  const nextTrial = trials.find(({ rating }) => rating === null);
  const roundNumber = roundIndex + 1;
  if (nextTrial || roundNumber === roundCount) {
    return { roundNumber, roundCount, baseline, trials, nextTrial };
  }

  const roundResults = results.filter(
    result => result === baseline || trials.includes(result),
  );
  return findCurrentRound(
    context,
    maxBy(roundResults, 'rating'),
    roundIndex + 1,
  );
}

/**
 * Returns where a bracketing run stands. `results` are the `{value, rating}`
 * ridden so far, from the starting value on; the earliest wins a tie.
 * `nextValue` is the next trial, or the best value once `isSettled`.
 * @param {{remedy: object, setup: object, limits: object, results: object[]}} context
 */
export function planBracketing(context) {
  const { min, max } = getTrialRange(context);
  const [start, ...trialResults] = context.results;
  // The rider may have entered a lower limit since a trial was ridden.
  const results = [
    start,
    ...trialResults.filter(({ value }) => value >= min && value <= max),
  ];
  const { nextTrial, ...currentRound } = findCurrentRound(
    { ...context, results },
    start,
    0,
  );
  const best = maxBy(results, 'rating');

  return {
    ...currentRound,
    best,
    isSettled: !nextTrial,
    nextValue: (nextTrial ?? best).value,
  };
}

/** Whether even the best result of a settled run is so poor that its setting is not the cause. */
export function isRuledOut(best) {
  return best.rating <= MAX_POOR_RATING;
}
