import { APPLE_REVOCATION_QUEUE } from '../jobs/queues.js';
import {
  findAppleGrant,
  hasOtherAppleGrant,
  upsertAppleGrant,
} from '../repositories/appleGrants.js';
import { sendOrQueueRevocation } from './revocationRetry.js';
import { decryptToken, encryptToken } from './tokenEncryption.js';

/**
 * Exchanges a sign-in's authorization code for the grant that account deletion
 * revokes. A failure is only logged, so it never blocks the sign-in.
 */
export async function storeAppleGrant(
  { pool, config, providers, logger },
  userId,
  authorizationCode,
) {
  try {
    const refreshToken =
      await providers.apple.exchangeAuthorizationCode(authorizationCode);
    await upsertAppleGrant(
      pool,
      userId,
      await encryptToken(refreshToken, config.tokenEncryptionKey),
    );
  } catch (error) {
    logger.error({ stack: error.stack }, 'Apple grant was not stored');
  }
}

/** Revokes the grant, unless the rider has signed in again: that would end the new account's authorization too. */
export async function sendAppleRevocation(
  { pool, config, providers },
  { encryptedSubject, encryptedRefreshToken },
) {
  const key = config.tokenEncryptionKey;
  const subject = await decryptToken(encryptedSubject, key);
  if (!(await hasOtherAppleGrant(pool, { subject, encryptedRefreshToken }))) {
    await providers.apple.revokeRefreshToken(
      await decryptToken(encryptedRefreshToken, key),
    );
  }
}

/** Revokes the user's grant, or queues a job to do so if Apple is down. */
export async function revokeAppleGrant(context, userId) {
  const { pool, config } = context;
  const grant = await findAppleGrant(pool, userId);
  if (!grant) {
    return;
  }
  const { subject, encryptedRefreshToken } = grant;
  await sendOrQueueRevocation(context, {
    queue: APPLE_REVOCATION_QUEUE,
    sendRevocation: sendAppleRevocation,
    revocation: {
      encryptedSubject: await encryptToken(subject, config.tokenEncryptionKey),
      encryptedRefreshToken,
    },
  });
}
