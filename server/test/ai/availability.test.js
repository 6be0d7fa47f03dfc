import { beforeEach, describe, expect, it } from 'vitest';

import { createRider, startTestServer } from '../support/testServer.js';
import { requestSuggestion, startAiTestProvider } from './aiFixtures.js';

const provider = await startAiTestProvider();
const server = await startTestServer({
  environment: { ...provider.environment, AI_DAILY_QUOTA: '2' },
});
let rider;

beforeEach(async () => {
  rider = await server.signIn();
});

/** Returns the sorted statuses. */
async function sendConcurrentRequests(requestCount) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => requestSuggestion(rider)),
  );
  return responses.map(response => response.status).sort();
}

describe('a daily quota of 2', () => {
  it('admits 2 of 4 concurrent requests', async () => {
    expect(await sendConcurrentRequests(4)).toEqual([200, 200, 429, 429]);
  });

  it('is named in the refusal', async () => {
    await sendConcurrentRequests(2);

    const { body } = await requestSuggestion(rider);

    expect(body.error).toEqual({
      code: 'AI_QUOTA_EXCEEDED',
      message: 'The limit is 2 AI requests per UTC day.',
    });
  });

  it('is counted per rider', async () => {
    await sendConcurrentRequests(2);

    const response = await requestSuggestion(await server.signIn());

    expect(response.status).toBe(200);
  });

  it('starts again on the next day', async () => {
    await sendConcurrentRequests(2);
    await server.pool.query('UPDATE ai_usage SET usage_date = usage_date - 1');

    expect(await sendConcurrentRequests(3)).toEqual([200, 200, 429]);
  });
});

it('reports a server without an AI provider', async () => {
  const instance = await server.startSecondInstance({ environment: {} });

  const { status, body } = await requestSuggestion(
    createRider(instance.url, rider),
  );

  expect([status, body.error.code]).toEqual([409, 'AI_NOT_CONFIGURED']);
});
