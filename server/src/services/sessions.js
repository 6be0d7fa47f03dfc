import { hash, randomBytes } from 'node:crypto';

import {
  deleteSession,
  findSession,
  insertSession,
} from '../repositories/sessions.js';
import { upsertUser } from '../repositories/users.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 365;

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

/** Verifies a platform credential and signs its user in, creating the user on first use. */
export async function createSession({ pool, providers }, credential) {
  const { subject } =
    await providers[credential.provider].verifyIdentity(credential);
  const userId = await upsertUser(pool, {
    provider: credential.provider,
    subject,
  });
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(pool, {
    tokenHash: hashToken(token),
    userId,
    lifetimeDays: SESSION_LIFETIME_DAYS,
  });
  return { token, userId };
}

/** Returns `{tokenHash, userId, syncVersion}`, or null for an unknown or expired token. */
export function resolveSession({ pool }, token) {
  return findSession(pool, hashToken(token));
}

export function revokeSession({ pool }, session) {
  return deleteSession(pool, session.tokenHash);
}
