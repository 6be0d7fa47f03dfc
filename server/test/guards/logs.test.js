import { expect, it, onTestFinished } from 'vitest';

import { requestSuggestion, startAiTestProvider } from '../ai/aiFixtures.js';
import { buildProfileChange } from '../support/changes.js';
import { startIdentityProviders } from '../support/identityProviders.js';
import { createLogCapture } from '../support/logCapture.js';
import { startTestServer } from '../support/testServer.js';

const RIDER_WEIGHT_KG = 83.4567;

const { logger, readLog } = createLogCapture();
const { providers, state, buildCredential } = await startIdentityProviders();
const { environment, setMode } = await startAiTestProvider();
const server = await startTestServer({ environment, providers, logger });

async function signIn() {
  return server.signInWithCredential(await buildCredential('apple'));
}

it('logs a sign-in and its failed code exchange without the credential or the token', async () => {
  state.unavailablePath = '/auth/token';
  const credential = await buildCredential('apple');

  const rider = await server.signInWithCredential(credential);
  await rider.pullChanges();

  const { identityToken, nonce, authorizationCode } = credential;
  const secrets = [identityToken, nonce, authorizationCode, rider.token];
  expect(readLog()).toContain('Apple grant was not stored');
  expect(secrets.filter(secret => readLog().includes(secret))).toEqual([]);
});

it('logs a failed revocation without the refresh token', async () => {
  const rider = await signIn();
  state.unavailablePath = '/auth/revoke';

  await rider.api.delete('/account').expect(204);

  expect(readLog()).toContain('Grant was not revoked');
  expect(readLog()).not.toContain('refresh-token');
});

it.each([
  [
    '/strava/callback',
    '/strava/callback?state=private-state&code=private-code',
  ],
  ['/strava/webhook/{secret}', '/strava/webhook/private-secret'],
])('logs %s without its parameters', async (route, url) => {
  await server.api.get(url);

  expect(readLog()).toContain(route);
  expect(readLog()).not.toContain('private-');
});

it('logs a failed AI request without the weight', async () => {
  await setMode('overloaded');

  await requestSuggestion(await signIn(), { riderWeightKg: RIDER_WEIGHT_KG });

  expect(readLog()).toContain('The AI provider answered with status 503.');
  expect(readLog()).not.toContain(String(RIDER_WEIGHT_KG));
});

it('logs malformed JSON without the weight in it', async () => {
  const rider = await signIn();

  await rider.api
    .post('/sync')
    .type('json')
    .send(`[${RIDER_WEIGHT_KG},kg]`)
    .expect(400);

  expect(readLog()).not.toContain(String(RIDER_WEIGHT_KG));
});

it('logs a database error without the weight in the failing row', async () => {
  await server.pool.query(
    'ALTER TABLE records ADD CONSTRAINT injected_failure CHECK (false)',
  );
  onTestFinished(() =>
    server.pool.query('ALTER TABLE records DROP CONSTRAINT injected_failure'),
  );
  const rider = await signIn();
  const profile = buildProfileChange(rider.userId, {
    riderWeightKg: RIDER_WEIGHT_KG,
  });

  await rider.api
    .post('/sync')
    .send({ changes: [profile] })
    .expect(500);

  expect(readLog()).toContain('injected_failure');
  expect(readLog()).not.toContain(String(RIDER_WEIGHT_KG));
});
