import { hash, randomUUID } from 'node:crypto';

import express from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, beforeEach } from 'vitest';

import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { listenOnLoopback } from '../../dev/listenOnLoopback.js';
import { parseConfig } from '../../src/config.js';
import { createAppleProvider } from '../../src/providers/apple.js';
import { createGoogleProvider } from '../../src/providers/google.js';

const KEY_ID = 'test-key';
const NONCE = 'raw-nonce';
const TOKEN_LIFETIME_S = 600;

const config = parseConfig(DEVELOPMENT_ENVIRONMENT);
const CLAIMS_BY_PROVIDER = {
  apple: {
    iss: 'https://appleid.apple.com',
    aud: config.apple.bundleId,
    nonce: hash('sha256', NONCE),
  },
  google: {
    iss: 'https://accounts.google.com',
    aud: config.google.webClientId,
  },
};

function createProviderApp(keys, state) {
  return express()
    .use(express.urlencoded())
    .use((request, response, next) => {
      state.formsByPath[request.path] = request.body;
      return state.unavailablePath === request.path
        ? response.sendStatus(503)
        : next();
    })
    .get('/auth/keys', (request, response) => response.json({ keys }))
    .post('/auth/token', (request, response) =>
      response.json({ refresh_token: `refresh-token-of-${request.body.code}` }),
    )
    .post('/auth/revoke', (request, response) => response.end());
}

/**
 * Starts a loopback key set with Apple's token endpoints for one test file, and
 * returns the real Apple and Google `providers` pointed at it. `state` holds
 * the last form posted to each path, and the `unavailablePath` that answers 503.
 */
export async function startIdentityProviders() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: KEY_ID }];
  const state = { formsByPath: {}, unavailablePath: null };
  const { url, stop } = await listenOnLoopback(createProviderApp(keys, state));
  beforeEach(() => {
    state.formsByPath = {};
    state.unavailablePath = null;
  });
  afterAll(stop);

  /** Returns a valid credential of a new subject, with `claims` replaced. */
  async function buildCredential(provider, claims, signingKey = privateKey) {
    const identityToken = await new SignJWT({
      sub: randomUUID(),
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_S,
      ...CLAIMS_BY_PROVIDER[provider],
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(signingKey);
    return provider === 'apple'
      ? {
          provider,
          identityToken,
          nonce: NONCE,
          authorizationCode: 'apple-code',
        }
      : { provider, identityToken };
  }

  const providers = {
    apple: createAppleProvider({ ...config.apple, baseUrl: url }),
    google: createGoogleProvider({
      ...config.google,
      keySetUrl: `${url}/auth/keys`,
    }),
  };
  return { url, providers, state, buildCredential };
}
