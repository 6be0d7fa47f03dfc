import { expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

it('reports the connection as unavailable', async () => {
  const rider = await server.signIn();

  const { body } = await rider.api.get('/strava/connection');

  expect(body.state).toBe('unavailable');
});

it.each([
  ['post', '/strava/authorization', 409],
  ['post', '/strava/imports', 409],
  ['delete', '/strava/connection', 204],
  [
    'get',
    '/strava/webhook/secret?hub.mode=subscribe&hub.challenge=1&hub.verify_token=secret',
    404,
  ],
])('answers %s %s with %i', async (method, path, expectedStatus) => {
  const rider = await server.signIn();

  const { status } = await rider.api[method](path);

  expect(status).toBe(expectedStatus);
});
