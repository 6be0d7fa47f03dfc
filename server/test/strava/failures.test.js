import { beforeEach, expect, it, vi } from 'vitest';

import { STRAVA_IMPORT_QUEUE } from '../../src/jobs/queues.js';
import { createStravaProvider } from '../../src/providers/strava/stravaProvider.js';
import { POLL_OPTIONS } from '../support/pollOptions.js';
import { startStravaTestServer } from './stravaFixtures.js';

const server = await startStravaTestServer();
const { config, providers } = server.context;
let activity;
let athlete;
let rider;

beforeEach(async () => {
  vi.restoreAllMocks();
  athlete = server.createAthlete();
  rider = await server.signIn();
  activity = await athlete.addActivity();
  await rider.connectAthlete(athlete);
});

it.each([401, 403, 404, 500, 503])(
  'keeps the connection and its rides when Strava answers %i',
  async status => {
    await athlete.startFailure({ status });

    await rider.refreshRides();

    expect(await rider.getConnection()).toMatchObject({
      state: 'connected',
      importStatus: 'unreachable',
      importedRideCount: 1,
    });
  },
);

it('keeps the connection when the client secret is wrong', async () => {
  const { refreshTokens } = createStravaProvider({
    ...config.strava,
    clientSecret: 'wrong',
  });
  vi.spyOn(providers.strava, 'refreshTokens').mockImplementation(refreshTokens);
  await athlete.expireAccessToken();

  await rider.refreshRides();

  expect(await rider.getConnection()).toMatchObject({
    state: 'connected',
    importStatus: 'unreachable',
  });
});

it('saves the pages of a partial read and deletes nothing', async () => {
  await athlete.deleteActivity(activity);
  const newActivity = await athlete.addActivity();
  await athlete.startFailure({ fromPage: 2 });

  await rider.refreshRides();

  expect(await rider.listRides()).toMatchObject([
    { stravaActivityId: activity.id_str },
    { stravaActivityId: newActivity.id_str },
  ]);
});

async function failImportOfNewActivity() {
  await athlete.addActivity();
  await athlete.startFailure();
  await rider.refreshRides();
  await athlete.endFailure();
}

it('recovers on the next pull-to-refresh', async () => {
  await failImportOfNewActivity();

  await rider.refreshRides();

  expect(await rider.getConnection()).toMatchObject({
    importStatus: 'idle',
    importedRideCount: 2,
  });
});

it('schedules a retry of a failed import', async () => {
  const jobQueue = await server.openJobQueue();
  const where = { singletonKey: rider.userId, state: 'retry' };

  await failImportOfNewActivity();

  await expect
    .poll(() => jobQueue.findJobs(STRAVA_IMPORT_QUEUE, { where }), POLL_OPTIONS)
    .toHaveLength(1);
});

it('waits out a 429 and then imports', async () => {
  await athlete.addActivity();
  await athlete.startRateLimit(2);

  await rider.refreshRides();

  await expect
    .poll(() => rider.getConnection(), POLL_OPTIONS)
    .toMatchObject({ importStatus: 'idle', importedRideCount: 2 });
});

it('limits pull-to-refresh for one rider', async () => {
  // 21 requests pass the limit of 10 even if a new quarter hour starts among them.
  const responses = await Promise.all(
    Array.from({ length: 21 }, () => rider.api.post('/strava/imports')),
  );

  expect(
    responses.find(response => response.status === 429).body.error,
  ).toEqual({
    code: 'RATE_LIMITED',
    message: 'The limit is 10 imports per 15 minutes.',
  });
});
