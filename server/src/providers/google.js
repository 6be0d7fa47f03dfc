import { createRemoteJWKSet } from 'jose';

import { verifyIdentityToken } from './identityToken.js';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';

export function createGoogleProvider({ webClientId, keySetUrl = KEY_SET_URL }) {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));

  // The app's Google sign-in library cannot send a nonce, so none is checked.
  async function verifyIdentity({ identityToken }) {
    const claims = await verifyIdentityToken(identityToken, {
      keySet,
      issuer: ISSUERS,
      audience: webClientId,
    });
    return { subject: claims.sub };
  }

  return { verifyIdentity };
}
