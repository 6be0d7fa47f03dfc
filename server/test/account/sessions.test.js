import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function expireSessions({ userId }) {
  return server.pool.query(
    'UPDATE sessions SET expires_at = now() WHERE user_id = $1',
    [userId],
  );
}

describe('sign-in', () => {
  it('returns the same user for the same identity', async () => {
    const firstPhone = await server.signIn('returning');
    const secondPhone = await server.signIn('returning');

    expect(secondPhone.userId).toBe(firstPhone.userId);
  });

  it('creates one user for concurrent first sign-ins', async () => {
    const phones = await Promise.all(
      Array.from({ length: 5 }, () => server.signIn('concurrent')),
    );

    expect(new Set(phones.map(phone => phone.userId)).size).toBe(1);
  });

  it('keeps equal subjects of Apple and Google apart', async () => {
    const appleRider = await server.signIn('shared');
    const googleRider = await server.signInWithCredential({
      provider: 'google',
      identityToken: 'dev:shared',
    });

    expect(googleRider.userId).not.toBe(appleRider.userId);
  });

  it('refuses a provider other than Apple and Google', async () => {
    const response = await server.api
      .post('/auth/session')
      .send({ provider: 'strava', identityToken: 'dev:rider' });

    expect(response.status).toBe(400);
  });

  it("stores the token's SHA-256 hash", async () => {
    const { token, userId } = await server.signIn();

    const { rows } = await server.pool.query(
      'SELECT user_id FROM sessions WHERE token_hash = sha256($1)',
      [token],
    );

    expect(rows).toEqual([{ user_id: userId }]);
  });

  it("deletes the rider's expired sessions", async () => {
    await expireSessions(await server.signIn('expired'));

    const { userId } = await server.signIn('expired');

    const { rowCount } = await server.pool.query(
      'SELECT FROM sessions WHERE user_id = $1',
      [userId],
    );
    expect(rowCount).toBe(1);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const rider = await server.signIn();

    await rider.api.delete('/auth/session').expect(204);

    expect((await rider.api.get('/sync')).status).toBe(401);
  });

  it("keeps the rider's other phone signed in", async () => {
    const firstPhone = await server.signIn('two-phones');
    const secondPhone = await server.signIn('two-phones');

    await firstPhone.api.delete('/auth/session').expect(204);

    expect((await secondPhone.api.get('/sync')).status).toBe(200);
  });
});

it('answers an expired token with 401', async () => {
  const rider = await server.signIn();
  await expireSessions(rider);

  const response = await rider.api.get('/sync');

  expect([response.status, response.body.error.code]).toEqual([
    401,
    'UNAUTHORIZED',
  ]);
});
