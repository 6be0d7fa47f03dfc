import { expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

it('answers the HEAD request of the app’s connectivity probe', async () => {
  const { status } = await server.api.head('/health');

  expect(status).toBe(200);
});

it('answers 503 while database queries fail', async () => {
  const query = vi
    .spyOn(server.pool, 'query')
    .mockRejectedValue(new Error('Connection terminated'));
  onTestFinished(() => query.mockRestore());

  const { status, body } = await server.api.get('/health');

  expect([status, body.error.code]).toEqual([503, 'DATABASE_UNAVAILABLE']);
});
