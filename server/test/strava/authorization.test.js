import { beforeEach, describe, expect, it } from 'vitest';

import { startStravaTestServer } from './stravaFixtures.js';

const server = await startStravaTestServer();
let athlete;
let rider;

beforeEach(async () => {
  athlete = server.createAthlete();
  rider = await server.signIn();
});

it('starts disconnected', async () => {
  expect(await rider.getConnection()).toEqual({
    state: 'disconnected',
    hasPartialScopes: false,
    lastOutcome: null,
    importStatus: 'idle',
    importResumesAt: null,
    importedRideCount: 0,
    lastImportAt: null,
  });
});

it('has Strava redirect to the callback under PUBLIC_URL', async () => {
  const { body } = await rider.api.post('/strava/authorization');

  expect(new URL(body.url).searchParams.get('redirect_uri')).toBe(
    'http://127.0.0.1:3000/strava/callback',
  );
});

it.each([
  ['declined', { decision: 'cancel' }],
  ['missingScope', { scopes: ['read', 'profile:read_all'] }],
])('returns to the app with the outcome %s', async (outcome, consent) => {
  const callbackPath = await rider.submitConsent(athlete, consent);

  const { headers } = await server.api.get(callbackPath);

  expect(headers.location).toBe(`stanchion://strava?outcome=${outcome}`);
  expect(await rider.getConnection()).toMatchObject({
    state: 'disconnected',
    lastOutcome: outcome,
    hasPartialScopes: false,
  });
});

it('returns to the app with only a confirmation after a consent', async () => {
  const callbackPath = await rider.submitConsent(athlete);

  const { headers } = await server.api.get(callbackPath);

  expect(headers.location).toMatch(
    /^stanchion:\/\/strava\?confirmation=[\w-]{43}$/,
  );
});

it('reports a failed code exchange', async () => {
  await athlete.startFailure();

  await rider.connectAthlete(athlete);

  expect(await rider.getConnection()).toMatchObject({
    state: 'disconnected',
    lastOutcome: 'unreachable',
  });
});

it('clears the last outcome when a new attempt starts', async () => {
  await rider.connectAthlete(athlete, { decision: 'cancel' });

  await rider.api.post('/strava/authorization');

  expect(await rider.getConnection()).toMatchObject({ lastOutcome: null });
});

describe('the OAuth state', () => {
  const EXPIRED_URL = 'stanchion://strava?outcome=expired';

  it('works once', async () => {
    const callbackPath = await rider.submitConsent(athlete);
    await server.api.get(callbackPath);

    const { headers } = await server.api.get(callbackPath);

    expect(headers.location).toBe(EXPIRED_URL);
    expect(await rider.getConnection()).toMatchObject({ lastOutcome: null });
  });

  it('expires after 10 minutes', async () => {
    const callbackPath = await rider.submitConsent(athlete);
    await server.pool.query(
      `UPDATE strava_authorizations SET expires_at = expires_at - interval '10 minutes'`,
    );

    await server.api.get(callbackPath);

    expect(await rider.getConnection()).toMatchObject({
      state: 'disconnected',
      lastOutcome: 'expired',
    });
  });

  it.each([
    '',
    'state=&scope=',
    'state=unknown&code=1&scope=read,activity:read&extra=1',
  ])('is refused in the query "%s"', async query => {
    const { headers } = await server.api.get(`/strava/callback?${query}`);

    expect(headers.location).toBe(EXPIRED_URL);
  });
});

describe('with private activities unticked', () => {
  beforeEach(async () => {
    await athlete.addActivity();
    await athlete.addActivity({ private: true });
    await rider.connectAthlete(athlete, { scopes: ['read', 'activity:read'] });
  });

  it('imports the visible rides and reports partial scopes', async () => {
    expect(await rider.getConnection()).toMatchObject({
      state: 'connected',
      hasPartialScopes: true,
      importedRideCount: 1,
    });
  });

  it('adds the private ride to the stored one after a full consent', async () => {
    const [visibleRide] = await rider.listRides();

    await rider.connectAthlete(athlete);

    expect(await rider.listRides()).toEqual([visibleRide, expect.any(Object)]);
  });

  it('stays connected after a declined attempt', async () => {
    await rider.connectAthlete(athlete, { decision: 'cancel' });

    expect(await rider.getConnection()).toMatchObject({
      state: 'connected',
      lastOutcome: 'declined',
    });
  });
});

describe('with a connected athlete', () => {
  beforeEach(async () => {
    await athlete.addActivity({ distance: 1000 });
    await rider.connectAthlete(athlete);
  });

  it('refuses the athlete for a second account', async () => {
    const otherRider = await server.signIn();

    await otherRider.connectAthlete(athlete);

    expect(await otherRider.getConnection()).toMatchObject({
      state: 'disconnected',
      lastOutcome: 'athleteLinked',
    });
  });

  it('keeps importing after a second account tried the athlete', async () => {
    const otherRider = await server.signIn();
    await otherRider.connectAthlete(athlete);
    await athlete.addActivity();

    await rider.refreshRides();

    expect(await rider.listRides()).toHaveLength(2);
  });

  it('replaces the rides when the rider connects another athlete', async () => {
    const otherAthlete = server.createAthlete();
    await otherAthlete.addActivity({ distance: 2000 });

    await rider.connectAthlete(otherAthlete);

    expect(await rider.listRides()).toMatchObject([{ distanceM: 2000 }]);
  });

  it('revokes the grant when the rider connects another athlete', async () => {
    await rider.connectAthlete(server.createAthlete());

    expect(await athlete.getState()).toMatchObject({ grant: null });
  });

  it('shows the rides to no other rider', async () => {
    const otherRider = await server.signIn();

    expect(await otherRider.listRides()).toEqual([]);
  });
});
