import { hash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

/** Returns a random URL-safe secret, such as a session token or an OAuth state. */
export function generateSecret() {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** Secrets are stored and compared only as hashes. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'buffer');
}
