import { beforeEach, describe, expect, it } from 'vitest';

import { notifyWorkers, STRAVA_REREAD_QUEUE } from '../../src/jobs/queues.js';
import { buildBikeChange } from '../support/changes.js';
import { POLL_OPTIONS } from '../support/pollOptions.js';
import { formatDaysAgo, startStravaTestServer } from './stravaFixtures.js';

const server = await startStravaTestServer();
let athlete;
let rider;

beforeEach(async () => {
  // A scheduled read covers every connection, so those of earlier tests are removed.
  await server.pool.query('DELETE FROM strava_connections');
  athlete = server.createAthlete();
  rider = await server.signIn();
  await athlete.saveGear({ id: 'bA', name: 'Bike A' });
  await athlete.saveGear({ id: 'bB', name: 'Bike B' });
});

function addTwoHourRide(dayCount) {
  return athlete.addActivity({
    start_date: formatDaysAgo(dayCount),
    moving_time: 7200,
    gear_id: 'bA',
  });
}

describe('pull-to-refresh', () => {
  let activity;
  let ride;

  beforeEach(async () => {
    activity = await addTwoHourRide(1);
    await rider.connectAthlete(athlete);
    [ride] = await rider.listRides();
  });

  it('writes nothing for an unchanged ride', async () => {
    const { cursor } = await rider.pullChanges();

    await rider.refreshRides();

    expect(await rider.pullChanges(cursor)).toMatchObject({
      changes: [],
      cursor,
    });
  });

  it('leaves 2 h when one of two copies of a 2 h ride is deleted', async () => {
    const copy = await addTwoHourRide(1);
    await rider.refreshRides();
    await athlete.deleteActivity(copy);

    await rider.refreshRides();

    expect(await rider.listRides()).toMatchObject([
      { id: ride.id, movingTimeS: 7200 },
    ]);
  });

  it('moves a ride to the gear that it was given on Strava', async () => {
    await athlete.editActivity(activity, { gear_id: 'bB' });

    await rider.refreshRides();

    expect(await rider.listRides()).toEqual([
      { ...ride, stravaGearId: 'bB', stravaGearName: 'Bike B' },
    ]);
  });

  it('imports an earlier ride that was uploaded later, and each ride once', async () => {
    const earlierActivity = await addTwoHourRide(4);

    await rider.refreshRides();

    expect(await rider.listRides()).toMatchObject([
      { stravaActivityId: earlierActivity.id_str },
      ride,
    ]);
  });

  it("keeps the rider's bikeId, isIgnored and updatedAt when a ride is cropped", async () => {
    const bikeChange = buildBikeChange();
    const editedRide = {
      ...ride,
      bikeId: bikeChange.record.id,
      isIgnored: true,
      updatedAt: '2099-01-01T00:00:00.000Z',
    };
    await rider.pushChanges(bikeChange, { type: 'ride', record: editedRide });
    await athlete.editActivity(activity, { moving_time: 5400 });

    await rider.refreshRides();

    expect(await rider.listRides()).toEqual([
      { ...editedRide, movingTimeS: 5400 },
    ]);
  });

  it('leaves a tombstone for a ride that became a run', async () => {
    await athlete.editActivity(activity, { sport_type: 'Run' });

    await rider.refreshRides();

    expect(await rider.pullRecord(ride.id)).toEqual({
      id: ride.id,
      updatedAt: expect.any(String),
      deletedAt: expect.any(String),
    });
  });

  it('keeps a ride that is missing from the list but still exists', async () => {
    const startDate = formatDaysAgo(60);
    await athlete.editActivity(activity, { start_date: startDate });

    await rider.refreshRides();

    expect(await rider.listRides()).toEqual([{ ...ride, startDate }]);
  });
});

describe('the schedules', () => {
  async function runSchedule(key) {
    const jobQueue = await server.openJobQueue();
    const schedules = await jobQueue.getSchedules();
    const { data } = schedules.find(schedule => schedule.key === key);
    const id = await jobQueue.send(STRAVA_REREAD_QUEUE, data);
    notifyWorkers(jobQueue, STRAVA_REREAD_QUEUE);
    await expect
      .poll(
        () => jobQueue.findJobs(STRAVA_REREAD_QUEUE, { where: { id } }),
        POLL_OPTIONS,
      )
      .toMatchObject([{ state: 'completed' }]);
    await rider.waitForImport();
  }

  it.each([
    ['daily', 'the last 30 days', [7200, 60]],
    ['weekly', 'every stored ride', [60, 60]],
  ])('%s: rereads %s', async (key, description, expectedTimesS) => {
    const activities = [await addTwoHourRide(31), await addTwoHourRide(29)];
    await rider.connectAthlete(athlete);
    for (const activity of activities) {
      await athlete.editActivity(activity, { moving_time: 60 });
    }

    await runSchedule(key);

    const rides = await rider.listRides();
    expect(rides.map(ride => ride.movingTimeS)).toEqual(expectedTimesS);
  });

  it('weekly: finds a renamed gear', async () => {
    await addTwoHourRide(100);
    await rider.connectAthlete(athlete);
    await athlete.saveGear({ id: 'bA', name: 'Park bike' });

    await runSchedule('weekly');

    expect(await rider.listRides()).toMatchObject([
      { stravaGearName: 'Park bike' },
    ]);
  });
});
