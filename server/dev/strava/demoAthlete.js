import { hash } from 'node:crypto';

import { buildActivity } from './activities.js';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const DAY_COUNT = 365;
const SKIPPED_FRACTION = 0.3;

export const DEMO_GEAR = [
  { id: 'b1001', name: 'Trail bike' },
  { id: 'b1002', name: 'E-bike' },
  { id: 'b1003', name: 'Gravel bike' },
];

// Keyed by the day of the week, from Sunday.
const WEEKLY_ROUTINE = {
  0: {
    sport_type: 'EMountainBikeRide',
    gear_id: 'b1002',
    startHour: 10,
    hours: 1.8,
    speedKmh: 17,
  },
  1: {
    sport_type: 'Run',
    gear_id: null,
    startHour: 6,
    hours: 0.6,
    speedKmh: 10,
  },
  3: {
    sport_type: 'MountainBikeRide',
    gear_id: 'b1001',
    startHour: 17,
    hours: 1.2,
    speedKmh: 13,
  },
  4: {
    sport_type: 'GravelRide',
    gear_id: 'b1003',
    startHour: 16,
    hours: 1.4,
    speedKmh: 23,
  },
  6: {
    sport_type: 'MountainBikeRide',
    gear_id: 'b1001',
    startHour: 9,
    hours: 2.4,
    speedKmh: 11,
  },
};

/** Returns a repeatable number from 0 to 1, so a restart leaves the imported rides unchanged. */
function deriveFraction(seed) {
  return hash('sha256', seed, 'buffer').readUInt16BE() / 0xffff;
}

function buildDayActivities(epochDay) {
  const routine = WEEKLY_ROUTINE[new Date(epochDay * DAY_MS).getUTCDay()];
  if (!routine || deriveFraction(`skip ${epochDay}`) < SKIPPED_FRACTION) {
    return [];
  }
  const { startHour, hours, speedKmh, ...fields } = routine;
  const movingHours = hours * (0.7 + 0.6 * deriveFraction(`time ${epochDay}`));
  const meanSpeedKmh =
    speedKmh * (0.9 + 0.2 * deriveFraction(`speed ${epochDay}`));
  return [
    buildActivity({
      ...fields,
      id_str: `170000${epochDay}`,
      start_date: new Date(
        epochDay * DAY_MS + startHour * HOUR_MS,
      ).toISOString(),
      moving_time: Math.round(movingHours * 3600),
      distance: Math.round(movingHours * meanSpeedKmh * 1000),
      device_name: 'Garmin Edge 540',
    }),
  ];
}

/** Builds a year of activities that ends yesterday. */
export function buildDemoActivities() {
  const firstDay = Math.floor(Date.now() / DAY_MS) - DAY_COUNT;
  return Array.from(
    { length: DAY_COUNT },
    (value, index) => firstDay + index,
  ).flatMap(buildDayActivities);
}
