import { errors, jwtVerify } from 'jose';

import { HttpError } from '../HttpError.js';

// jose reports a key set that it cannot download or parse with these codes.
const KEY_SET_ERROR_CODES = [
  'ERR_JOSE_GENERIC',
  'ERR_JWKS_TIMEOUT',
  'ERR_JWKS_INVALID',
];

export function createInvalidTokenError(reason) {
  return new HttpError(
    403,
    'INVALID_IDENTITY_TOKEN',
    `The identity token is invalid: ${reason}`,
  );
}

/** Verifies signature, issuer, audience and expiry, and returns the token's claims. */
export async function verifyIdentityToken(
  identityToken,
  { keySet, issuer, audience },
) {
  try {
    const { payload } = await jwtVerify(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['sub', 'exp'],
    });
    return payload;
  } catch (error) {
    if (
      error instanceof errors.JOSEError &&
      !KEY_SET_ERROR_CODES.includes(error.code)
    ) {
      throw createInvalidTokenError(error.message);
    }
    throw new HttpError(
      503,
      'IDENTITY_PROVIDER_UNAVAILABLE',
      "The provider's signing keys are not reachable.",
      { cause: error },
    );
  }
}
