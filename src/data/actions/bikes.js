import { clearPositionValues } from '../../domain/bikeParts';
import { getFieldName, getTravelMm, POSITIONS } from '../../domain/setupFields';
import { buildCreation, buildDeletion, buildUpdate } from '../records/changes';
import { buildActiveSetupCreation, buildSetupUpdate } from './setups';

/** Saves a new bike and resolves to its id. */
export async function createBike(dataStore, fields) {
  const creation = buildCreation('bike', fields);
  await dataStore.saveChanges([creation]);
  return creation.id;
}

// Sag is stored as a length, so on another travel it would read as a percentage that was never measured.
function buildSagUpdates(dataStore, oldBike, newBike) {
  const changedPositions = POSITIONS.filter(position => {
    const oldTravelMm = getTravelMm(oldBike, position);
    return (
      oldTravelMm !== null && oldTravelMm !== getTravelMm(newBike, position)
    );
  });
  const emptySag = Object.fromEntries(
    changedPositions.map(position => [getFieldName(position, 'sagMm'), null]),
  );
  return dataStore
    .listRecords('setup', oldBike.id)
    .flatMap(setup => buildSetupUpdate(setup, emptySag));
}

function buildReplacementSetup(dataStore, bike, { positions, setupName }) {
  const activeSetup = dataStore.getRecord('setup', bike.activeSetupId);
  if (!activeSetup) {
    return [];
  }
  const drySetup =
    dataStore.getRecord('setup', activeSetup.baseSetupId) ?? activeSetup;
  return buildActiveSetupCreation(dataStore, {
    bikeId: bike.id,
    name: setupName,
    source: 'manual',
    values: clearPositionValues(drySetup, positions),
  });
}

/**
 * Sets `fields` on a bike. A change of travel clears that position's sag in
 * every setup. A `replacement` (`{positions, setupName}`) starts a new active
 * setup with those positions empty.
 */
export function updateBike(dataStore, bikeId, fields, replacement = null) {
  const bike = dataStore.getRecord('bike', bikeId);
  return dataStore.saveChanges([
    buildUpdate('bike', bikeId, fields),
    ...buildSagUpdates(dataStore, bike, { ...bike, ...fields }),
    ...(replacement ? buildReplacementSetup(dataStore, bike, replacement) : []),
  ]);
}

/** Writes one tombstone. The server deletes the bike's records, and the next pull removes them here. */
export function deleteBike(dataStore, bikeId) {
  return dataStore.saveChanges([buildDeletion('bike', bikeId)]);
}
