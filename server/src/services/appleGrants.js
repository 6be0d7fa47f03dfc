import {
  findAppleGrant,
  upsertAppleGrant,
} from '../repositories/appleGrants.js';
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

export async function revokeAppleGrant({ pool, config, providers }, userId) {
  const grant = await findAppleGrant(pool, userId);
  if (grant) {
    await providers.apple.revokeRefreshToken(
      await decryptToken(
        grant.encryptedRefreshToken,
        config.tokenEncryptionKey,
      ),
    );
  }
}
