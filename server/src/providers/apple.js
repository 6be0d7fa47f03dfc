import { hash } from 'node:crypto';

import { createRemoteJWKSet, SignJWT } from 'jose';

import {
  createInvalidTokenError,
  verifyIdentityToken,
} from './identityToken.js';

const ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_LIFETIME = '5 minutes';

export function createAppleProvider({
  bundleId,
  teamId,
  keyId,
  privateKey,
  baseUrl = ISSUER,
}) {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

  function signClientSecret() {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(ISSUER)
      .setIssuedAt()
      .setExpirationTime(CLIENT_SECRET_LIFETIME)
      .sign(privateKey);
  }

  async function postForm(path, fields) {
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: bundleId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`Apple answered ${path} with status ${response.status}.`);
    }
    return response;
  }

  async function verifyIdentity({ identityToken, nonce }) {
    const claims = await verifyIdentityToken(identityToken, {
      keySet,
      issuer: ISSUER,
      audience: bundleId,
    });
    if (!nonce || claims.nonce !== hash('sha256', nonce)) {
      throw createInvalidTokenError('the "nonce" claim does not match');
    }
    return { subject: claims.sub };
  }

  /** Returns the refresh token of a single-use authorization code. */
  async function exchangeAuthorizationCode(code) {
    const response = await postForm('/auth/token', {
      grant_type: 'authorization_code',
      code,
    });
    const tokens = await response.json();
    return tokens.refresh_token;
  }

  async function revokeRefreshToken(token) {
    await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
  }

  return { verifyIdentity, exchangeAuthorizationCode, revokeRefreshToken };
}
