import { runTransaction } from '../../database/pool.js';
import { StravaError } from '../../providers/strava/StravaError.js';
import {
  lockConnection,
  updateConnection,
} from '../../repositories/stravaConnections.js';
import { decryptToken, encryptToken } from '../tokenEncryption.js';

const EXPIRY_MARGIN_MS = 60_000;

/** Converts Strava's tokens to the fields of a stored connection. */
export async function encryptTokens(tokens, key) {
  return {
    encryptedAccessToken: await encryptToken(tokens.accessToken, key),
    encryptedRefreshToken: await encryptToken(tokens.refreshToken, key),
    tokenExpiresAt: tokens.expiresAt,
  };
}

/**
 * Returns the athlete's access token, refreshed if it is about to expire or
 * equals `rejectedToken`. A refresh invalidates the previous refresh token, so
 * it runs under the row lock and is committed before its result is used.
 */
export function getAccessToken(
  { pool, config, providers },
  athleteId,
  rejectedToken,
) {
  const key = config.tokenEncryptionKey;

  return runTransaction(pool, async client => {
    const connection = await lockConnection(client, athleteId);
    if (connection === null) {
      throw new StravaError('grantRevoked', 'The connection has been deleted.');
    }
    const accessToken = await decryptToken(
      connection.encryptedAccessToken,
      key,
    );
    const isExpiring =
      connection.tokenExpiresAt - Date.now() < EXPIRY_MARGIN_MS;
    if (!isExpiring && accessToken !== rejectedToken) {
      return accessToken;
    }
    const tokens = await providers.strava.refreshTokens(
      await decryptToken(connection.encryptedRefreshToken, key),
    );
    await updateConnection(client, {
      ...connection,
      ...(await encryptTokens(tokens, key)),
    });
    return tokens.accessToken;
  });
}
