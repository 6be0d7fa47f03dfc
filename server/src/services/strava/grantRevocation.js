import { STRAVA_REVOCATION_QUEUE } from '../../jobs/queues.js';
import { findUserIdByAthlete } from '../../repositories/stravaConnections.js';
import { decryptToken, encryptToken } from '../tokenEncryption.js';

/** Revokes the grant, unless the athlete has connected again: Strava keeps one grant per athlete. */
export async function sendRevocation(
  { pool, config, providers },
  { encryptedAthleteId, encryptedRefreshToken },
) {
  const key = config.tokenEncryptionKey;
  const athleteId = await decryptToken(encryptedAthleteId, key);
  if ((await findUserIdByAthlete(pool, athleteId)) === null) {
    await providers.strava.revokeToken(
      await decryptToken(encryptedRefreshToken, key),
    );
  }
}

/** Revokes the grant of a deleted connection, or queues a job to do so if Strava is down. */
export async function revokeOrQueue(
  context,
  { athleteId, encryptedRefreshToken },
) {
  const { config, providers, jobQueue, logger } = context;
  if (!providers.strava) {
    return;
  }
  // The job can outlive the account, so it holds no readable id.
  const revocation = {
    encryptedAthleteId: await encryptToken(
      athleteId,
      config.tokenEncryptionKey,
    ),
    encryptedRefreshToken,
  };
  try {
    await sendRevocation(context, revocation);
  } catch (error) {
    logger.warn({ stack: error.stack }, 'Strava revocation failed');
    await jobQueue.send(STRAVA_REVOCATION_QUEUE, revocation);
  }
}
