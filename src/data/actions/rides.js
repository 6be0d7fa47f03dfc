import union from 'lodash/union';
import without from 'lodash/without';

import { findRideBike } from '../../domain/rides';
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

function buildIgnoredGearUpdates(profile, gearId, isIgnored) {
  if (profile.ignoredGearIds.includes(gearId) === isIgnored) {
    return [];
  }
  const ignoredGearIds = isIgnored
    ? union(profile.ignoredGearIds, [gearId])
    : without(profile.ignoredGearIds, gearId);
  return [buildUpdate('profile', profile.id, { ignoredGearIds })];
}

/**
 * Matches a gear from `listGears` to `bike`, or with null marks it as not in
 * the garage. A bike links to one gear, so a second gear's rides get the bike's
 * id instead. Rides that the rider has moved to another bike stay there.
 */
export function matchGear(dataStore, gear, bike) {
  const bikes = dataStore.listRecords('bike');
  const [profile] = dataStore.listRecords('profile');
  const canLink = bike !== null && (bike.stravaGearId ?? gear.id) === gear.id;
  const rideBikeId = bike && !canLink ? bike.id : null;

  const unlinkUpdates = bikes
    .filter(({ stravaGearId }) => stravaGearId === gear.id)
    .map(({ id }) => buildUpdate('bike', id, { stravaGearId: null }));
  const linkUpdates = canLink
    ? [buildUpdate('bike', bike.id, { stravaGearId: gear.id })]
    : [];
  const rideUpdates = gear.rides
    .filter(ride => ride.bikeId !== rideBikeId)
    .filter(ride => [null, gear.bike].includes(findRideBike(ride, bikes)))
    .map(ride => buildUpdate('ride', ride.id, { bikeId: rideBikeId }));

  return dataStore.saveChanges([
    ...unlinkUpdates,
    ...linkUpdates,
    ...rideUpdates,
    ...buildIgnoredGearUpdates(profile, gear.id, bike === null),
  ]);
}
