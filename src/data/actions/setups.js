import truncate from 'lodash/truncate';

import { findLatestFeedback, isTrialActive } from '../../domain/bracketRun';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { applySetupValues, diffSetups } from '../../domain/setupChanges';
import { getSetupValues } from '../../domain/setupFields';
import { buildCreation, buildUpdate } from '../records/changes';

const MAX_NAME_LENGTH = getFieldConstraints('setup', 'name').maxLength;
const TEXT_FIELDS = ['name', 'notes'];

export function getActiveSetup(dataStore, bikeId) {
  const { activeSetupId } = dataStore.getRecord('bike', bikeId);
  return dataStore.getRecord('setup', activeSetupId);
}

/** Describes the history entry for an `event` of a setup. */
export function buildSetupHistoryEntry(setup, fields) {
  return buildCreation('historyEntry', {
    bikeId: setup.bikeId,
    kind: 'setup',
    refId: setup.id,
    summary: setup.name,
    ...fields,
  });
}

/**
 * Describes a new active setup with `values`, and its history entry.
 * `sourceName` says where the values came from, such as "Fox 36 and Float X".
 */
export function buildActiveSetupCreation(
  dataStore,
  { bikeId, name, source, sourceName, values, notes = '', condition = 'dry' },
) {
  const oldSetup = getActiveSetup(dataStore, bikeId);
  const fields = {
    ...getSetupValues(values),
    bikeId,
    name: truncate(name, { length: MAX_NAME_LENGTH }),
    source,
    notes,
    condition,
  };
  const creation = buildCreation('setup', fields);
  return [
    creation,
    buildUpdate('bike', bikeId, { activeSetupId: creation.id }),
    buildSetupHistoryEntry(
      { ...fields, id: creation.id },
      {
        event: 'created',
        setupSource: source,
        sourceName,
        changes: diffSetups(oldSetup, fields),
      },
    ),
  ];
}

/** Saves a new setup, makes it the bike's active one and resolves to its id. */
export async function createActiveSetup(dataStore, setup) {
  const changes = buildActiveSetupCreation(dataStore, setup);
  await dataStore.saveChanges(changes);
  return changes[0].id;
}

/** Describes an edit of a setup with its history entry, or nothing when no field changes. */
export function buildSetupUpdate(setup, values, event = 'edited') {
  const newSetup = applySetupValues(setup, values);
  const textChanges = TEXT_FIELDS.filter(
    field => setup[field] !== newSetup[field],
  ).map(field => ({
    field,
    oldValue: setup[field],
    newValue: newSetup[field],
  }));
  const changes = [...diffSetups(setup, newSetup), ...textChanges];
  if (changes.length === 0) {
    return [];
  }
  const changedFields = Object.fromEntries(
    changes.map(({ field, newValue }) => [field, newValue]),
  );
  return [
    buildUpdate('setup', setup.id, changedFields),
    buildSetupHistoryEntry(newSetup, { event, changes }),
  ];
}

/** Describes the end of the setup's bracketing run, if `values` change the field that it tunes. */
function buildRunInterruption(dataStore, setup, values) {
  const feedback = findLatestFeedback(
    dataStore.listRecords('feedback', setup.bikeId),
    setup,
  );
  const isInterrupted =
    isTrialActive(feedback, setup) &&
    diffSetups(setup, applySetupValues(setup, values)).some(
      ({ field }) => field === feedback.bracketParam,
    );
  return isInterrupted
    ? [buildUpdate('feedback', feedback.id, { bracketEnd: 'edited' })]
    : [];
}

/** Sets `values` on a setup, as `applySetupValues` does, and records the changes in history. */
export function updateSetup(dataStore, setupId, values, event) {
  const setup = dataStore.getRecord('setup', setupId);
  return dataStore.saveChanges([
    ...buildSetupUpdate(setup, values, event),
    ...buildRunInterruption(dataStore, setup, values),
  ]);
}
