import { buildGarage, buildRecord, getTimestampDaysAgo } from './records';

/** A lower leg service every 50 hours, last done 30 days ago. */
export function buildTask(fields) {
  return buildRecord('maintenanceTask', {
    type: 'fork-lower-legs',
    intervalKind: 'hours',
    intervalValue: 50,
    lastDoneAt: getTimestampDaysAgo(30),
    ...fields,
  });
}

/** Overrides for `buildTask`. */
export const SEALANT_TASK = {
  type: 'tire-sealant',
  intervalKind: null,
  intervalValue: null,
  intervalDays: 90,
};

/** Yesterday's ride of 2 hours and 20 km, logged by hand. */
export function buildRide(fields) {
  return buildRecord('ride', {
    startDate: getTimestampDaysAgo(1),
    movingTimeS: 7200,
    distanceM: 20_000,
    ...fields,
  });
}

/** Overrides for `buildRide`. */
export const IMPORTED_RIDE = {
  bikeId: null,
  source: 'strava',
  stravaActivityId: '9007199254740993',
  stravaGearId: 'b1',
  stravaGearName: 'Hightower',
};

/** Like `buildGarage`, with `tasks` and `rides` as lists of overrides for its bike. */
export function buildMaintainedGarage({
  tasks = [],
  rides = [],
  ...garageFields
} = {}) {
  const garage = buildGarage(garageFields);
  const bikeId = garage.bike[0].id;
  return {
    ...garage,
    maintenanceTask: tasks.map(fields => buildTask({ bikeId, ...fields })),
    ride: rides.map(fields => buildRide({ bikeId, ...fields })),
  };
}
