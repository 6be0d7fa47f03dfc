import { v4 as generateUuid } from 'uuid';

import { addStep } from '../../domain/bracketing';
import { buildCreation, buildUpdate } from '../records/changes';
import { buildSetupUpdate } from './setups';

/** A run is read in createdAt order, which must hold even if another phone's clock is ahead. */
function getFeedbackTimestamp(dataStore, setup) {
  const [latestFeedback = setup] = dataStore.listRecords(
    'feedback',
    setup.bikeId,
  );
  const earliestTimesMs = [setup, latestFeedback].map(
    ({ createdAt }) => Date.parse(createdAt) + 1,
  );
  return new Date(Math.max(Date.now(), ...earliestTimesMs)).toISOString();
}

function buildFeedbackCreation(dataStore, setup, fields, event) {
  const { id: setupId, bikeId, name } = setup;
  const creation = buildCreation('feedback', {
    ...fields,
    bikeId,
    setupId,
    createdAt: getFeedbackTimestamp(dataStore, setup),
  });
  return [
    creation,
    buildCreation('historyEntry', {
      bikeId,
      kind: 'feedback',
      event,
      refId: creation.id,
      summary: name,
    }),
  ];
}

/** Saves `{frontRating, rearRating, tags}` and leaves the setup as it is. */
export function saveFeedback(dataStore, setup, feedback) {
  return dataStore.saveChanges(
    buildFeedbackCreation(dataStore, setup, feedback, 'created'),
  );
}

/**
 * Saves `feedback` on the current value of `fieldName`, and sets that field to
 * `nextValue`. Without a `runId`, it starts a bracketing run.
 * @param {{runId?: string, fieldName: string, nextValue: number, end?: 'settled' | 'stopped' | null}} step
 */
export function saveBracketStep(dataStore, setup, feedback, step) {
  const { runId = generateUuid(), fieldName, nextValue, end = null } = step;
  const fields = {
    ...feedback,
    bracketRunId: runId,
    bracketParam: fieldName,
    bracketValue: setup[fieldName],
    bracketStep: addStep(nextValue, -setup[fieldName]),
    bracketEnd: end,
  };
  return dataStore.saveChanges([
    ...buildFeedbackCreation(dataStore, setup, fields, end ?? 'created'),
    ...buildSetupUpdate(
      setup,
      { [fieldName]: nextValue },
      end ?? 'trialApplied',
    ),
  ]);
}

/** Ends a run whose current trial has no rating, and restores `bestValue`. */
export function stopRun(dataStore, setup, { latestFeedback }, bestValue) {
  return dataStore.saveChanges([
    buildUpdate('feedback', latestFeedback.id, { bracketEnd: 'stopped' }),
    ...buildSetupUpdate(
      setup,
      { [latestFeedback.bracketParam]: bestValue },
      'stopped',
    ),
  ]);
}
