import { createPublicKey } from 'node:crypto';

import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';

import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { findAppleGrant } from '../../src/repositories/appleGrants.js';
import { startIdentityProviders } from '../support/identityProviders.js';
import { startTestServer } from '../support/testServer.js';

const { providers, state, buildCredential } = await startIdentityProviders();
const server = await startTestServer({ providers });

async function signIn(provider) {
  return server.signInWithCredential(await buildCredential(provider));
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
