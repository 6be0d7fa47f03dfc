import { diffSetups } from '../../domain/setupChanges';
import { getSetupValues } from '../../domain/setupFields';
import { appendNameSuffix } from '../../domain/setupNames';
import { findReplacementSetup, findWetCopy } from '../../domain/setupVersions';
import { calculateWetSetup } from '../../domain/wetAdjustment';
import { t } from '../../i18n';
import { buildCreation, buildDeletion, buildUpdate } from '../records/changes';
import { buildSetupHistoryEntry, getActiveSetup } from './setups';

function buildCopy(setup, nameSuffix, fields) {
  return buildCreation('setup', {
    ...getSetupValues(setup),
    bikeId: setup.bikeId,
    name: appendNameSuffix(setup.name, nameSuffix),
    source: 'copied',
    condition: setup.condition,
    notes: setup.notes,
    ...fields,
  });
}

function buildActivation(oldSetup, newSetup, event = 'activated') {
  return [
    buildUpdate('bike', newSetup.bikeId, { activeSetupId: newSetup.id }),
    buildSetupHistoryEntry(newSetup, {
      event,
      changes: diffSetups(oldSetup, newSetup),
    }),
  ];
}

/** Makes a setup its bike's active one, and records in history what changes on the bike. */
export async function activateSetup(dataStore, setupId) {
  const setup = dataStore.getRecord('setup', setupId);
  const activeSetup = getActiveSetup(dataStore, setup.bikeId);
  if (setup !== activeSetup) {
    await dataStore.saveChanges(buildActivation(activeSetup, setup));
  }
}

/** Calculates a dry setup's wet values, stores them in its one wet copy and activates that. */
export function saveWetCopy(dataStore, drySetupId, limits) {
  const drySetup = dataStore.getRecord('setup', drySetupId);
  const { bikeId } = drySetup;
  const activeSetup = getActiveSetup(dataStore, bikeId);
  const oldCopy = findWetCopy(
    drySetup,
    dataStore.listRecords('setup', bikeId),
    activeSetup?.id,
  );
  const values = {
    ...getSetupValues(calculateWetSetup(drySetup, limits)),
    baseValues: getSetupValues(drySetup),
  };
  const change = oldCopy
    ? buildUpdate('setup', oldCopy.id, values)
    : buildCopy(drySetup, t('setups.wetSuffix'), {
        ...values,
        condition: 'wet',
        baseSetupId: drySetupId,
      });
  const wetCopy = { ...oldCopy, ...change.fields, id: change.id };

  return dataStore.saveChanges([
    change,
    ...buildActivation(activeSetup, wetCopy, 'wetCopySaved'),
  ]);
}

/**
 * Saves an inactive copy of a setup and resolves to its id. The copy of a wet
 * setup stays wet but has no base, since a dry setup has at most one wet copy.
 */
export async function copySetup(dataStore, setupId) {
  const setup = dataStore.getRecord('setup', setupId);
  const creation = buildCopy(setup, t('setups.copySuffix'));
  await dataStore.saveChanges([
    creation,
    buildSetupHistoryEntry(
      { ...creation.fields, id: creation.id },
      { event: 'created', setupSource: 'copied', sourceName: setup.name },
    ),
  ]);
  return creation.id;
}

/** Deletes a setup. If it is the active one, the result of `findReplacementSetup` becomes active. */
export function deleteSetup(dataStore, setupId) {
  const setup = dataStore.getRecord('setup', setupId);
  const { bikeId } = setup;
  const changes = [
    buildDeletion('setup', setupId),
    buildSetupHistoryEntry(setup, { event: 'deleted' }),
  ];
  if (setup === getActiveSetup(dataStore, bikeId)) {
    const replacement = findReplacementSetup(
      setup,
      dataStore.listRecords('setup', bikeId),
    );
    changes.push(
      ...(replacement
        ? buildActivation(setup, replacement)
        : [buildUpdate('bike', bikeId, { activeSetupId: null })]),
    );
  }
  return dataStore.saveChanges(changes);
}
