import { hash } from 'node:crypto';

import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { createGoogleProvider } from '../../src/providers/google.js';
import { startIdentityProviders } from '../support/identityProviders.js';
import { startTestServer } from '../support/testServer.js';

const REFUSAL = {
  status: 403,
  body: { error: { code: 'INVALID_IDENTITY_TOKEN' } },
};

const { url, providers, state, buildCredential } =
  await startIdentityProviders();
const server = await startTestServer({ providers });

function postCredential(credential) {
  return server.api.post('/auth/session').send(credential);
}

describe.each(['apple', 'google'])('an identity token from %s', provider => {
  it('is accepted when valid', async () => {
    const response = await postCredential(await buildCredential(provider));

    expect(response.status).toBe(200);
  });

  it.each([
    ['another issuer', { iss: 'https://issuer.invalid' }],
    ['another audience', { aud: 'another.app' }],
    ['an expiry in the past', { exp: 1_700_000_000 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('is refused with %s', async (description, claims) => {
    const response = await postCredential(
      await buildCredential(provider, claims),
    );

    expect(response).toMatchObject(REFUSAL);
  });

  it('is refused when signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    const response = await postCredential(
      await buildCredential(provider, {}, privateKey),
    );

    expect(response).toMatchObject(REFUSAL);
  });

  it('is refused without a signature', async () => {
    const credential = await buildCredential(provider);
    const identityToken = new UnsecuredJWT(
      decodeJwt(credential.identityToken),
    ).encode();

    const response = await postCredential({ ...credential, identityToken });

    expect(response).toMatchObject(REFUSAL);
  });
});

it.each([
  ['another nonce', 'another-nonce'],
  ['no nonce', undefined],
  ['the hashed nonce from its own claim', hash('sha256', 'raw-nonce')],
])('refuses an Apple token sent with %s', async (description, nonce) => {
  const response = await postCredential({
    ...(await buildCredential('apple')),
    nonce,
  });

  expect(response).toMatchObject(REFUSAL);
});

it('refuses an Apple token sent as a Google token', async () => {
  const response = await postCredential({
    ...(await buildCredential('apple')),
    provider: 'google',
  });

  expect(response).toMatchObject(REFUSAL);
});

it("accepts Google's issuer without a scheme", async () => {
  const response = await postCredential(
    await buildCredential('google', { iss: 'accounts.google.com' }),
  );

  expect(response.status).toBe(200);
});

it('reports an unavailable key set as an outage, not as an invalid token', async () => {
  state.unavailablePath = '/auth/keys';
  const uncachedProvider = createGoogleProvider({
    webClientId: 'development',
    keySetUrl: `${url}/auth/keys`,
  });

  const verification = uncachedProvider.verifyIdentity(
    await buildCredential('google'),
  );

  await expect(verification).rejects.toMatchObject({
    status: 503,
    code: 'IDENTITY_PROVIDER_UNAVAILABLE',
  });
});
