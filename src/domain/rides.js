import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Lists the Strava gears that count for a bike. Some riders have one per wheelset. */
export function listGearIds(bike) {
  return compact([bike.stravaGearId, ...(bike.otherStravaGearIds ?? [])]);
}

// Every ride is looked up in the same list of bikes, which is replaced and never mutated.
const indexBikes = memoize(bikes => {
  const gearPairs = bikes.flatMap(bike =>
    listGearIds(bike).map(gearId => [gearId, bike]),
  );
  return {
    bikesById: new Map(bikes.map(bike => [bike.id, bike])),
    // If two offline phones gave one gear to different bikes, the first bike keeps it.
    bikesByGearId: new Map(gearPairs.reverse()),
  };
});
indexBikes.cache = new WeakMap();

function findLinkedBike(gearId, bikes) {
  return indexBikes(bikes).bikesByGearId.get(gearId) ?? null;
}

/** Returns the bike that the rider chose for a ride, else the bike with its Strava gear, else null. */
export function findRideBike(ride, bikes) {
  return (
    indexBikes(bikes).bikesById.get(ride.bikeId) ??
    findLinkedBike(ride.stravaGearId, bikes)
  );
}

function getCountedBikeId(ride, bikes) {
  return ride.isIgnored ? undefined : findRideBike(ride, bikes)?.id;
}

/** Whether a ride counts for a bike. */
export function isBikeRide(ride, bikeId, bikes) {
  return getCountedBikeId(ride, bikes) === bikeId;
}

/** Lists the rides that count for a bike, in their given order. */
export function listBikeRides(bikeId, rides, bikes) {
  return rides.filter(ride => isBikeRide(ride, bikeId, bikes));
}

/** Returns what `listBikeRides` does for every bike, by bike id, in one pass. */
export function groupRidesByBikeId(rides, bikes) {
  const getBikeId = ride => getCountedBikeId(ride, bikes);
  return groupBy(rides.filter(getBikeId), getBikeId);
}

export function sumRides(rides) {
  return {
    movingTimeS: sumBy(rides, ride => ride.movingTimeS ?? 0),
    distanceM: sumBy(rides, ride => ride.distanceM ?? 0),
  };
}

/** Splits a duration into `{hours, minutes}`, to the nearest minute. */
export function splitDuration(durationS) {
  const totalMinutes = Math.round(durationS / SECONDS_PER_MINUTE);
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

/** Returns seconds, to the nearest minute. Either part may be null or fractional. */
export function joinDuration({ hours, minutes }) {
  const totalMinutes = (hours ?? 0) * MINUTES_PER_HOUR + (minutes ?? 0);
  return Math.round(totalMinutes) * SECONDS_PER_MINUTE;
}

function isUnmatchedRide(ride, bikes) {
  return (
    ride.source === 'strava' && !ride.isIgnored && !findRideBike(ride, bikes)
  );
}

/** Lists the imported rides that have no gear and no bike yet. */
export function listRidesWithoutGear(rides, bikes) {
  return rides.filter(
    ride => !ride.stravaGearId && isUnmatchedRide(ride, bikes),
  );
}

/**
 * Lists the Strava gears of `rides` as `{id, name, rides, bike, isIgnored, unmatchedRideCount}`.
 * Unmatched rides wait for the rider to choose a bike.
 */
export function listGears(rides, bikes, ignoredGearIds) {
  const ridesByGearId = groupBy(
    rides.filter(ride => ride.stravaGearId),
    'stravaGearId',
  );
  return Object.entries(ridesByGearId).map(([id, gearRides]) => ({
    id,
    name: gearRides.find(ride => ride.stravaGearName)?.stravaGearName ?? null,
    rides: gearRides,
    bike: findLinkedBike(id, bikes),
    isIgnored: ignoredGearIds.includes(id),
    unmatchedRideCount: ignoredGearIds.includes(id)
      ? 0
      : gearRides.filter(ride => isUnmatchedRide(ride, bikes)).length,
  }));
}
