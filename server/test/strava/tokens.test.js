import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { startStravaStandIn } from '../../dev/strava/startStravaStandIn.js';
import { createStravaProvider } from '../../src/providers/strava/stravaProvider.js';
import { getAccessToken } from '../../src/services/strava/tokens.js';
import { startStravaTestServer } from './stravaFixtures.js';

const server = await startStravaTestServer();
let athlete;
let rider;

beforeEach(async () => {
  athlete = server.createAthlete();
  rider = await server.signIn();
  await rider.connectAthlete(athlete);
});

it.each(['accessToken', 'refreshToken'])(
  'stores no readable %s',
  async tokenType => {
    const { grant } = await athlete.getState();

    const { rows } = await server.pool.query(
      'SELECT strava_connections::text AS "rowText" FROM strava_connections WHERE user_id = $1',
      [rider.userId],
    );

    expect(rows[0].rowText).not.toContain(grant[tokenType]);
  },
);

it('reuses a valid access token', async () => {
  await rider.refreshRides();

  expect(await athlete.getState()).toMatchObject({ refreshCount: 0 });
});

it('keeps importing through two rotations of the refresh token', async () => {
  await athlete.expireAccessToken();
  await rider.refreshRides();
  await athlete.expireAccessToken();
  await athlete.addActivity();

  await rider.refreshRides();

  expect(await rider.listRides()).toHaveLength(1);
  expect(await athlete.getState()).toMatchObject({ refreshCount: 2 });
});

it('refreshes once when five callers find the token expired', async () => {
  const { id: athleteId } = await athlete.getState();
  await athlete.expireAccessToken();
  await server.pool.query(
    'UPDATE strava_connections SET token_expires_at = now()',
  );

  const accessTokens = await Promise.all(
    Array.from({ length: 5 }, () => getAccessToken(server.context, athleteId)),
  );

  const { grant, refreshCount } = await athlete.getState();
  expect(refreshCount).toBe(1);
  expect(accessTokens).toEqual(Array(5).fill(grant.accessToken));
});

it('refreshes against a stand-in that has restarted', async () => {
  const { grant } = await athlete.getState();
  const standIn = await startStravaStandIn();
  onTestFinished(standIn.stop);
  const provider = createStravaProvider({
    ...server.context.config.strava,
    oauthUrl: standIn.environment.STRAVA_OAUTH_URL,
  });

  expect(await provider.refreshTokens(grant.refreshToken)).toMatchObject({
    accessToken: expect.any(String),
  });
});
