import { beforeEach, expect, it } from 'vitest';

import { startStravaTestServer } from './stravaFixtures.js';

const NO_CONNECTION = { state: 'disconnected', lastOutcome: null };

const server = await startStravaTestServer();
let athlete;
let rider;
let confirmation;

beforeEach(async () => {
  athlete = server.createAthlete();
  rider = await server.signIn();
  confirmation = await rider.requestConfirmation(athlete);
});

it('connects the rider who started the attempt', async () => {
  expect(await rider.sendConfirmation(confirmation)).toMatchObject({
    state: 'connected',
    lastOutcome: 'connected',
    hasPartialScopes: false,
  });
});

it('connects nobody after an unconfirmed callback', async () => {
  expect(await rider.getConnection()).toMatchObject(NO_CONNECTION);
  expect(await athlete.getState()).toMatchObject({ grant: null });
});

it('connects nobody with another rider’s confirmation', async () => {
  const otherRider = await server.signIn();
  await otherRider.api.post('/strava/authorization').expect(200);

  await otherRider.sendConfirmation(confirmation);

  expect(await otherRider.getConnection()).toMatchObject(NO_CONNECTION);
  expect(await rider.getConnection()).toMatchObject(NO_CONNECTION);
});

it('ignores an unknown confirmation from the rider who started the attempt', async () => {
  expect(await rider.sendConfirmation('unknown')).toMatchObject(NO_CONNECTION);
});

it('accepts a confirmation once', async () => {
  await rider.sendConfirmation(confirmation);
  await rider.api.delete('/strava/connection').expect(204);

  const connection = await rider.sendConfirmation(confirmation);

  expect(connection).toMatchObject(NO_CONNECTION);
});

it('ignores the confirmation of an earlier attempt', async () => {
  await rider.api.post('/strava/authorization').expect(200);

  const connection = await rider.sendConfirmation(confirmation);

  expect(connection).toMatchObject(NO_CONNECTION);
});

it('refuses a confirmation 10 minutes after the attempt started', async () => {
  await server.pool.query(
    `UPDATE strava_authorizations SET expires_at = expires_at - interval '10 minutes'`,
  );

  expect(await rider.sendConfirmation(confirmation)).toMatchObject({
    state: 'disconnected',
    lastOutcome: 'expired',
  });
});
