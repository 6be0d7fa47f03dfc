import findIndex from 'lodash/findIndex';

import { addStep, planBracketing } from './bracketing';
import { getSetupField } from './setupFields';
import { listRemedies, RATING_FIELDS } from './symptoms';

/** Returns a setup's newest feedback, or null. `feedbackList` is the bike's, newest first. */
export function findLatestFeedback(feedbackList, setup) {
  const setupCreatedAtMs = Date.parse(setup.createdAt);
  // The search stops at feedback that is older than the setup.
  const feedback = feedbackList.find(
    ({ setupId, createdAt }) =>
      setupId === setup.id || Date.parse(createdAt) < setupCreatedAtMs,
  );
  return feedback?.setupId === setup.id ? feedback : null;
}

/** Whether `setup` still has the trial that `feedback` applied, which is its bracketValue + bracketStep. */
export function isTrialActive(feedback, setup) {
  return (
    Boolean(feedback?.bracketRunId) &&
    feedback.bracketEnd === null &&
    setup[feedback.bracketParam] ===
      addStep(feedback.bracketValue, feedback.bracketStep)
  );
}

/** Lists a run's feedback, oldest first. Only the first one has tags. */
function listRunFeedback(feedbackList, latestFeedback) {
  const isInRun = ({ bracketRunId }) =>
    bracketRunId === latestFeedback.bracketRunId;
  const latestIndex = feedbackList.indexOf(latestFeedback);
  const firstIndex = findIndex(
    feedbackList,
    feedback => isInRun(feedback) && feedback.tags.length > 0,
    latestIndex,
  );
  return feedbackList
    .slice(latestIndex, firstIndex + 1)
    .filter(isInRun)
    .reverse();
}

/**
 * Derives a setup's unfinished bracketing run from the bike's feedback.
 * Returns `{remedy, results, latestFeedback}` (see `planBracketing`), or null.
 */
export function findActiveRun(feedbackList, bike, setup) {
  const latestFeedback = findLatestFeedback(feedbackList, setup);
  if (!isTrialActive(latestFeedback, setup)) {
    return null;
  }

  const { name, position } = getSetupField(latestFeedback.bracketParam);
  const runFeedback = listRunFeedback(feedbackList, latestFeedback);
  // The run's first feedback is missing while a pull is still in progress.
  const tags = runFeedback[0]?.tags ?? [];
  const remedy = listRemedies(bike, position).find(
    ({ fieldName, tag }) => fieldName === name && tags.includes(tag),
  );
  const results = runFeedback.map(feedback => ({
    value: feedback.bracketValue,
    rating: feedback[RATING_FIELDS[position]],
  }));
  return remedy ? { remedy, results, latestFeedback } : null;
}

/**
 * Returns the plan of an active run, with its `results`. `rating` is that of
 * the trial in `setup`. While it is null, that trial is the plan's `nextValue`.
 */
export function planActiveRun(run, { setup, limits, rating = null }) {
  const { remedy } = run;
  const trial = { value: setup[remedy.fieldName], rating };
  const results = rating === null ? run.results : [...run.results, trial];
  const plan = {
    ...planBracketing({ remedy, setup, limits, results }),
    results,
  };
  if (rating !== null || plan.nextValue === trial.value) {
    return plan;
  }
  // The limits have changed since the trial was applied, and it is still the one to rate.
  return { ...plan, trials: [trial], nextValue: trial.value, isSettled: false };
}
