import { runTransaction } from '../database/pool.js';
import {
  deleteExpiredSessions,
  deleteSession,
  findSession,
  insertSession,
} from '../repositories/sessions.js';
import { upsertUser } from '../repositories/users.js';
import { storeAppleGrant } from './appleGrants.js';
import { generateSecret, hashSecret } from './secrets.js';

const SESSION_LIFETIME_DAYS = 365;

/** One transaction, so that a concurrent account deletion cannot remove the user before the insert. */
function storeSession(pool, identity, token) {
  return runTransaction(pool, async client => {
    const userId = await upsertUser(client, identity);
    await deleteExpiredSessions(client, userId);
    await insertSession(client, {
      tokenHash: hashSecret(token),
      userId,
      lifetimeDays: SESSION_LIFETIME_DAYS,
    });
    return userId;
  });
}

/** Verifies a platform credential and signs its user in, creating the user on first use. */
export async function createSession(context, credential) {
  const { provider, authorizationCode } = credential;
  const { subject } =
    await context.providers[provider].verifyIdentity(credential);
  const token = generateSecret();
  const userId = await storeSession(context.pool, { provider, subject }, token);
  if (provider === 'apple' && authorizationCode) {
    await storeAppleGrant(context, userId, authorizationCode);
  }
  return { token, userId };
}

/** Returns `{tokenHash, userId, syncVersion}`, or null for an unknown or expired token. */
export function resolveSession({ pool }, token) {
  return findSession(pool, hashSecret(token));
}

export function revokeSession({ pool }, session) {
  return deleteSession(pool, session.tokenHash);
}
