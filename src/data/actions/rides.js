import xor from 'lodash/xor';

import { listGearIds } from '../../domain/rides';
import { buildCreation, buildDeletion, buildUpdate } from '../records/changes';

export function createRide(dataStore, fields) {
  return dataStore.saveChanges([buildCreation('ride', fields)]);
}

/** Of an imported ride, only `bikeId` and `isIgnored` can change. */
export function updateRides(dataStore, rides, fields) {
  return dataStore.saveChanges(
    rides.map(ride => buildUpdate('ride', ride.id, fields)),
  );
}

export function deleteRide(dataStore, rideId) {
  return dataStore.saveChanges([buildDeletion('ride', rideId)]);
}

function buildGearLinkUpdates(bike, gearId, isLinked) {
  const gearIds = listGearIds(bike);
  if (gearIds.includes(gearId) === isLinked) {
    return [];
  }
  const [stravaGearId = null, ...otherStravaGearIds] = xor(gearIds, [gearId]);
  return [buildUpdate('bike', bike.id, { stravaGearId, otherStravaGearIds })];
}

function buildIgnoredGearUpdates(profile, gearId, isIgnored) {
  if (profile.ignoredGearIds.includes(gearId) === isIgnored) {
    return [];
  }
  const ignoredGearIds = xor(profile.ignoredGearIds, [gearId]);
  return [buildUpdate('profile', profile.id, { ignoredGearIds })];
}

/** Links a Strava gear to one bike. A null `bikeId` marks the gear as not in the garage. */
export function matchGear(dataStore, gearId, bikeId) {
  const [profile] = dataStore.listRecords('profile');
  return dataStore.saveChanges([
    ...dataStore
      .listRecords('bike')
      .flatMap(bike => buildGearLinkUpdates(bike, gearId, bike.id === bikeId)),
    ...buildIgnoredGearUpdates(profile, gearId, bikeId === null),
  ]);
}
