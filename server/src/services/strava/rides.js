import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  listImportedRideIds,
  listRidesByActivityIds,
} from '../../repositories/importedRides.js';
import { upsertRecords } from '../../repositories/records.js';
import { createTombstone } from '../sync/tombstones.js';
import { validateChange } from '../sync/validateChange.js';

const RIDE_SPORT_TYPES = new Set([
  'MountainBikeRide',
  'EMountainBikeRide',
  'Ride',
  'EBikeRide',
  'GravelRide',
]);

export function isOutdoorRide(activity) {
  return RIDE_SPORT_TYPES.has(activity.sportType) && !activity.isOnTrainer;
}

function createRide() {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    source: 'strava',
  };
}

/** Sets only Strava's fields: bikeId, isIgnored and updatedAt belong to the rider's pushes. */
function applyActivity(ride, activity) {
  return {
    ...ride,
    stravaActivityId: activity.id,
    startDate: activity.startDate.toISOString(),
    movingTimeS: activity.movingTimeS,
    distanceM: activity.distanceM,
    stravaGearId: activity.gearId,
    stravaGearName: activity.gearName,
    // An entry of the activity list can lack the device that the full activity has.
    deviceName: activity.deviceName ?? ride.deviceName ?? null,
  };
}

/**
 * Writes a ride for each new or changed activity that fits the Ride schema.
 * The caller holds the user's row lock.
 */
export async function upsertRides(client, userId, activities) {
  const activitiesById = new Map(
    activities.map(activity => [activity.id, activity]),
  );
  const storedRides = await listRidesByActivityIds(client, userId, [
    ...activitiesById.keys(),
  ]);
  const ridesByActivityId = new Map(
    storedRides.map(ride => [ride.stravaActivityId, ride]),
  );

  const changes = [...activitiesById.values()].flatMap(activity => {
    const storedRide = ridesByActivityId.get(activity.id);
    const record = applyActivity(storedRide ?? createRide(), activity);
    const change = { type: 'ride', record };
    const isValid = validateChange(change) === null;
    return isValid && !isDeepStrictEqual(record, storedRide) ? [change] : [];
  });
  await upsertRecords(client, userId, changes);
}

function deleteRides(client, userId, rideIds) {
  const changes = rideIds.map(id => ({
    type: 'ride',
    record: createTombstone(id),
  }));
  return upsertRecords(client, userId, changes);
}

/** The caller holds the user's row lock. */
export async function deleteActivityRide(client, userId, activityId) {
  const rides = await listRidesByActivityIds(client, userId, [activityId]);
  await deleteRides(
    client,
    userId,
    rides.map(ride => ride.id),
  );
}

/** The caller holds the user's row lock. */
export async function deleteImportedRides(client, userId) {
  await deleteRides(client, userId, await listImportedRideIds(client, userId));
}
