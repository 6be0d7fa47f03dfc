import { createPublicKey, randomUUID } from 'node:crypto';

import { jwtVerify } from 'jose';
import { beforeEach, describe, expect, it } from 'vitest';

import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { APPLE_REVOCATION_QUEUE } from '../../src/jobs/queues.js';
import { findAppleGrant } from '../../src/repositories/appleGrants.js';
import { startIdentityProviders } from '../support/identityProviders.js';
import { POLL_OPTIONS } from '../support/pollOptions.js';
import { startTestServer } from '../support/testServer.js';

const { providers, state, buildCredential } = await startIdentityProviders();
const server = await startTestServer({ providers });

async function signIn(provider, claims) {
  return server.signInWithCredential(await buildCredential(provider, claims));
}

describe('sign-in', () => {
  it('exchanges the authorization code', async () => {
    await signIn('apple');

    expect(state.formsByPath['/auth/token']).toMatchObject({
      client_id: 'app.stanchion',
      grant_type: 'authorization_code',
      code: 'apple-code',
    });
  });

  it('signs the client secret with the configured key', async () => {
    await signIn('apple');

    const clientSecret = await jwtVerify(
      state.formsByPath['/auth/token'].client_secret,
      createPublicKey(DEVELOPMENT_ENVIRONMENT.APPLE_PRIVATE_KEY),
    );

    expect(clientSecret).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'development-key' },
      payload: {
        iss: 'development-team',
        sub: 'app.stanchion',
        aud: 'https://appleid.apple.com',
      },
    });
  });

  it('stores the refresh token encrypted', async () => {
    const { userId } = await signIn('apple');

    const grant = await findAppleGrant(server.pool, userId);

    expect(grant.encryptedRefreshToken).not.toContain('refresh-token');
  });

  it('succeeds when the exchange fails', async () => {
    state.unavailablePath = '/auth/token';

    const rider = await signIn('apple');

    expect((await rider.api.get('/sync')).status).toBe(200);
  });
});

describe('account deletion', () => {
  it('revokes the refresh token', async () => {
    const rider = await signIn('apple');

    await rider.api.delete('/account').expect(204);

    expect(state.formsByPath['/auth/revoke']).toMatchObject({
      client_id: 'app.stanchion',
      token: 'refresh-token-of-apple-code',
    });
  });

  it('succeeds when the revocation fails', async () => {
    const rider = await signIn('apple');
    state.unavailablePath = '/auth/revoke';

    await rider.api.delete('/account').expect(204);

    expect((await rider.api.get('/sync')).status).toBe(401);
  });

  it('sends Apple nothing for a Google account', async () => {
    const rider = await signIn('google');

    await rider.api.delete('/account').expect(204);

    expect(state.formsByPath['/auth/revoke']).toBeUndefined();
  });
});

describe('account deletion while Apple is down', () => {
  let jobQueue, subject, rider;

  beforeEach(async () => {
    jobQueue = await server.openJobQueue();
    await jobQueue.deleteAllJobs(APPLE_REVOCATION_QUEUE);
    await jobQueue.pauseQueue(APPLE_REVOCATION_QUEUE);
    subject = randomUUID();
    rider = await signIn('apple', { sub: subject });
    state.unavailablePath = '/auth/revoke';
    await rider.api.delete('/account').expect(204);
    state.unavailablePath = null;
    state.formsByPath = {};
  });

  /** Returns the job after its first attempt. */
  async function runRevocationJob() {
    const findJob = async () =>
      (await jobQueue.findJobs(APPLE_REVOCATION_QUEUE))[0];
    await jobQueue.resumeQueue(APPLE_REVOCATION_QUEUE);
    await expect.poll(findJob, POLL_OPTIONS).toMatchObject({
      state: expect.stringMatching(/completed|retry|failed/),
    });
    return findJob();
  }

  it('revokes the refresh token later', async () => {
    await runRevocationJob();

    expect(state.formsByPath['/auth/revoke']).toMatchObject({
      token: 'refresh-token-of-apple-code',
    });
  });

  it('keeps retrying while Apple stays down', async () => {
    state.unavailablePath = '/auth/revoke';

    expect(await runRevocationJob()).toMatchObject({ state: 'retry' });
  });

  it('keeps the grant of a rider who has signed in again', async () => {
    await signIn('apple', { sub: subject });

    await runRevocationJob();

    expect(state.formsByPath['/auth/revoke']).toBeUndefined();
  });

  it('queues no readable token or id', async () => {
    const [job] = await jobQueue.findJobs(APPLE_REVOCATION_QUEUE);

    expect(JSON.stringify(job)).not.toMatch(
      new RegExp(`refresh-token|${subject}|${rider.userId}`),
    );
  });
});
