import { hash } from 'node:crypto';

import { createRemoteJWKSet } from 'jose';

import {
  createInvalidTokenError,
  verifyIdentityToken,
} from './identityToken.js';

const ISSUER = 'https://appleid.apple.com';

export function createAppleProvider({ bundleId, baseUrl = ISSUER }) {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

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

  return { verifyIdentity };
}
