import { describe, expect, it } from 'vitest';

import {
  buildBikeChange,
  buildDeletion,
  buildEdit,
} from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({
  environment: { MAX_RECORDS_PER_USER: '2' },
});

function startLimitedInstance(environment) {
  return server.startSecondInstance({ environment });
}

it('refuses a body over 5 MiB', async () => {
  const rider = await server.signIn();
  const changes = [buildBikeChange({ name: 'x'.repeat(5 * 1024 * 1024) })];

  const response = await rider.api.post('/sync').send({ changes }).expect(413);

  expect(response.body.error).toEqual({
    code: 'BODY_TOO_LARGE',
    message: 'The request body exceeds 5242880 bytes.',
  });
});

it('refuses a push of 501 records', async () => {
  const rider = await server.signIn();
  const changes = Array.from({ length: 501 }, () => buildBikeChange());

  const response = await rider.api.post('/sync').send({ changes }).expect(400);

  expect(response.body.error.message).toContain('more than 500 items');
});

describe('a limit of 2 records per rider', () => {
  it('rejects the third record of a push', async () => {
    const rider = await server.signIn();

    const results = await rider.pushChanges(
      buildBikeChange(),
      buildBikeChange(),
      buildBikeChange(),
    );

    expect(results.map(result => result.status)).toEqual([
      'applied',
      'applied',
      'rejected',
    ]);
  });

  it('counts the records of earlier pushes', async () => {
    const rider = await server.signIn();
    await rider.pushChanges(buildBikeChange(), buildBikeChange());

    const [result] = await rider.pushChanges(buildBikeChange());

    expect(result.error.code).toBe('RECORD_LIMIT_REACHED');
  });

  it.each([
    ['an edit', buildEdit],
    ['a deletion', buildDeletion],
  ])('applies %s at the limit', async (description, buildChange) => {
    const rider = await server.signIn();
    const bike = buildBikeChange();
    await rider.pushChanges(bike, buildBikeChange());

    const [result] = await rider.pushChanges(buildChange(bike));

    expect(result.status).toBe('applied');
  });
});

describe('a limit of 2 requests per minute', () => {
  async function exhaustRateLimit() {
    const instance = await startLimitedInstance({ REQUESTS_PER_MINUTE: '2' });
    const rider = await instance.signIn();
    await rider.pullChanges();
    await rider.pullChanges();
    return { instance, rider };
  }

  it('answers the third request with 429 and the time to wait', async () => {
    const { rider } = await exhaustRateLimit();

    const response = await rider.api.get('/sync');

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: {
        error: {
          code: 'RATE_LIMITED',
          message: 'The limit is 2 requests per minute.',
        },
      },
    });
  });

  it('does not limit another rider at the same IP address', async () => {
    const { instance } = await exhaustRateLimit();
    const otherRider = await instance.signIn();

    const response = await otherRider.api.get('/sync');

    expect(response.status).toBe(200);
  });
});

describe('a limit of 1 sign-in per minute', () => {
  const credential = { provider: 'apple', identityToken: 'dev:second' };

  it('answers the second sign-in with 429', async () => {
    const instance = await startLimitedInstance({ SIGN_INS_PER_MINUTE: '1' });
    await instance.signIn();

    const response = await instance.api.post('/auth/session').send(credential);

    expect(response.status).toBe(429);
  });

  it('counts by IP address even when the request has a session', async () => {
    const instance = await startLimitedInstance({ SIGN_INS_PER_MINUTE: '1' });
    const rider = await instance.signIn();

    const response = await rider.api.post('/auth/session').send(credential);

    expect(response.status).toBe(429);
  });
});
