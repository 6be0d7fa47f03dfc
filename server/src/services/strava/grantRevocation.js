import { STRAVA_REVOCATION_QUEUE } from '../../jobs/queues.js';
import { findUserIdByAthlete } from '../../repositories/stravaConnections.js';
import { sendOrQueueRevocation } from '../revocationRetry.js';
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
  const { config, providers } = context;
  if (!providers.strava) {
    return;
  }
  await sendOrQueueRevocation(context, {
    queue: STRAVA_REVOCATION_QUEUE,
    sendRevocation,
    revocation: {
      encryptedAthleteId: await encryptToken(
        athleteId,
        config.tokenEncryptionKey,
      ),
      encryptedRefreshToken,
    },
  });
}
