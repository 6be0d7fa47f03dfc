import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { BASE_TIME, buildBikeChange } from '../support/changes.js';
import { formatDaysAgo, startStravaTestServer } from './stravaFixtures.js';

const server = await startStravaTestServer();
let athlete;
let rider;

beforeEach(async () => {
  athlete = server.createAthlete();
  rider = await server.signIn();
});

function pushTask(fields) {
  const bikeChange = buildBikeChange();
  return rider.pushChanges(bikeChange, {
    type: 'maintenanceTask',
    record: {
      id: randomUUID(),
      updatedAt: BASE_TIME,
      bikeId: bikeChange.record.id,
      type: 'Damper service',
      intervalKind: 'hours',
      intervalValue: 200,
      ...fields,
    },
  });
}

/** Adds the activities, connects the athlete and returns the imported rides. */
async function importActivities(...activities) {
  for (const fields of activities) {
    await athlete.addActivity(fields);
  }
  await rider.connectAthlete(athlete);
  return rider.listRides();
}

it('converts an activity to a ride', async () => {
  const startDate = formatDaysAgo(2);
  await athlete.saveGear({ id: 'b1', name: 'Enduro bike' });

  const rides = await importActivities({
    id_str: '123',
    start_date: startDate,
    moving_time: 5400,
    distance: 21_345.6,
    gear_id: 'b1',
    device_name: 'Garmin Edge 540',
  });

  expect(rides).toEqual([
    {
      id: expect.any(String),
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
      deletedAt: null,
      bikeId: null,
      isIgnored: false,
      source: 'strava',
      startDate,
      movingTimeS: 5400,
      distanceM: 21_345.6,
      stravaActivityId: '123',
      stravaGearId: 'b1',
      stravaGearName: 'Enduro bike',
      deviceName: 'Garmin Edge 540',
    },
  ]);
});

it('reports the finished import', async () => {
  await importActivities({}, {});

  expect(await rider.getConnection()).toMatchObject({
    importStatus: 'idle',
    importedRideCount: 2,
    lastImportAt: expect.any(String),
  });
});

it('keeps apart two ids that round to the same number', async () => {
  const rides = await importActivities(
    { id_str: '9007199254740992' },
    { id_str: '9007199254740993' },
  );

  expect(rides.map(ride => ride.stravaActivityId)).toEqual([
    '9007199254740992',
    '9007199254740993',
  ]);
});

it('counts 2 h for an hour each of e-MTB, MTB, virtual ride and run', async () => {
  const rides = await importActivities(
    { id_str: '1', sport_type: 'EMountainBikeRide' },
    { id_str: '2', sport_type: 'MountainBikeRide' },
    { id_str: '3', sport_type: 'VirtualRide' },
    { id_str: '4', sport_type: 'Run' },
  );

  expect(rides).toMatchObject([
    { stravaActivityId: '1', movingTimeS: 3600 },
    { stravaActivityId: '2', movingTimeS: 3600 },
  ]);
});

it.each(['Ride', 'EBikeRide', 'GravelRide'])(
  'imports the sport type %s',
  async sportType => {
    expect(await importActivities({ sport_type: sportType })).toHaveLength(1);
  },
);

it('skips a ride on a trainer', async () => {
  expect(await importActivities({ trainer: true })).toEqual([]);
});

it('skips an activity past the limits of a ride and imports the rest', async () => {
  const rides = await importActivities(
    { moving_time: 3_600_001 },
    { moving_time: 60 },
  );

  expect(rides).toMatchObject([{ movingTimeS: 60 }]);
});

it('cuts a gear name to 120 characters', async () => {
  await athlete.saveGear({ id: 'b1', name: 'x'.repeat(121) });

  expect(await importActivities({ gear_id: 'b1' })).toMatchObject([
    { stravaGearName: 'x'.repeat(120) },
  ]);
});

it('imports a ride whose gear cannot be read', async () => {
  expect(await importActivities({ gear_id: 'b404' })).toMatchObject([
    { stravaGearId: 'b404', stravaGearName: null },
  ]);
});

it('reads past a full page of 200 activities', async () => {
  expect(await importActivities(...Array(201).fill({}))).toHaveLength(201);
});

it('reads two pages and one gear for three rides on that gear', async () => {
  await athlete.saveGear({ id: 'b1' });

  await importActivities(...Array(3).fill({ gear_id: 'b1' }));

  expect(await athlete.getState()).toMatchObject({ readCount: 3 });
});

it('goes back 12 months', async () => {
  const startDate = formatDaysAgo(364);

  const rides = await importActivities(
    { start_date: formatDaysAgo(370) },
    { start_date: startDate },
  );

  expect(rides).toMatchObject([{ startDate }]);
});

it('goes back to the last done date of an older task', async () => {
  const startDate = formatDaysAgo(499);
  await pushTask({ lastDoneAt: formatDaysAgo(500) });

  const rides = await importActivities(
    { start_date: formatDaysAgo(501) },
    { start_date: startDate },
  );

  expect(rides).toMatchObject([{ startDate }]);
});

it('goes no further back for a task that counts only days', async () => {
  await pushTask({
    lastDoneAt: formatDaysAgo(500),
    intervalKind: null,
    intervalValue: null,
    intervalDays: 90,
  });

  expect(await importActivities({ start_date: formatDaysAgo(499) })).toEqual(
    [],
  );
});

it('goes further back when an older task is pushed later', async () => {
  await importActivities({ start_date: formatDaysAgo(499) });

  await pushTask({ lastDoneAt: formatDaysAgo(500) });
  await rider.waitForImport();

  expect(await rider.listRides()).toHaveLength(1);
});

it('imports the demo athlete with its three gears', async () => {
  await rider.connectAthlete({ name: 'demo' });

  const rides = await rider.listRides();

  expect(new Set(rides.map(ride => ride.stravaGearName))).toEqual(
    new Set(['Trail bike', 'E-bike', 'Gravel bike']),
  );
});
