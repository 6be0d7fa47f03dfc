import { clearPositionValues, getOutdatedSag } from '../../domain/bikeParts';
import { buildCreation, buildDeletion, buildUpdate } from '../records/changes';
import {
  buildActiveSetupCreation,
  buildSetupUpdate,
  getActiveSetup,
} from './setups';

/** Saves a new bike and resolves to its id. */
export async function createBike(dataStore, fields) {
  const creation = buildCreation('bike', fields);
  await dataStore.saveChanges([creation]);
  return creation.id;
}

function getActiveDrySetup(dataStore, bikeId) {
  const activeSetup = getActiveSetup(dataStore, bikeId);
  return dataStore.getRecord('setup', activeSetup?.baseSetupId) ?? activeSetup;
}

/**
 * Sets `fields` on a bike. A change of travel clears that position's sag in
 * every setup. A `replacement` (`{positions, setupName}`) starts a new active
 * setup with those positions empty.
 */
export function updateBike(dataStore, bikeId, fields, replacement = null) {
  const bike = dataStore.getRecord('bike', bikeId);
  const outdatedSag = getOutdatedSag(bike, { ...bike, ...fields });
  const drySetup = getActiveDrySetup(dataStore, bikeId);
  const setupUpdates = dataStore
    .listRecords('setup', bikeId)
    .flatMap(setup => buildSetupUpdate(setup, outdatedSag));
  const setupCreation =
    replacement && drySetup
      ? buildActiveSetupCreation(dataStore, {
          bikeId,
          name: replacement.setupName,
          source: 'manual',
          values: {
            ...clearPositionValues(drySetup, replacement.positions),
            ...outdatedSag,
          },
        })
      : [];

  return dataStore.saveChanges([
    buildUpdate('bike', bikeId, fields),
    ...setupUpdates,
    ...setupCreation,
  ]);
}

/** Writes one tombstone. The server deletes the bike's records, and the next pull removes them here. */
export function deleteBike(dataStore, bikeId) {
  return dataStore.saveChanges([buildDeletion('bike', bikeId)]);
}
