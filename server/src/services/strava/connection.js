import { STRAVA_IMPORT_QUEUE } from '../../jobs/queues.js';
import { endAuthorization } from '../../repositories/stravaAuthorizations.js';
import {
  deleteConnection,
  insertConnection,
} from '../../repositories/stravaConnections.js';
import {
  findImportState,
  insertImportState,
} from '../../repositories/stravaImports.js';
import { runUserTransaction } from '../userTransaction.js';
import { revokeOrQueue } from './grantRevocation.js';
import { requestInitialImport } from './importRequests.js';
import { deleteImportedRides } from './rides.js';

/** Replaces the user's connection and starts its import. The rides stay if the athlete is the same. */
export async function connectAthlete(context, userId, connection) {
  const otherAthleteConnection = await runUserTransaction(
    context.pool,
    userId,
    async client => {
      const previousConnection = await deleteConnection(client, userId);
      await insertConnection(client, userId, connection);
      await insertImportState(client, userId);
      if (previousConnection?.athleteId === connection.athleteId) {
        return null;
      }
      await deleteImportedRides(client, userId);
      return previousConnection;
    },
  );
  await requestInitialImport(context, userId);
  if (otherAthleteConnection) {
    await revokeOrQueue(context, otherAthleteConnection);
  }
}

/** Strava's terms require the imported data to go with the connection. */
async function deleteStravaData(client, userId, { isRevoked }) {
  await deleteImportedRides(client, userId);
  await endAuthorization(client, userId, { isRevoked });
  return deleteConnection(client, userId);
}

/** Deletes the connection with its rides and revokes the grant. */
export async function disconnectAthlete(context, userId) {
  const connection = await runUserTransaction(context.pool, userId, client =>
    deleteStravaData(client, userId, { isRevoked: false }),
  );
  if (connection) {
    await revokeOrQueue(context, connection);
  }
}

/**
 * Disconnects Strava and deletes the user's jobs, which no foreign key covers.
 * Call it before deleting the account, outside the user's transaction. It
 * succeeds when Strava is down or not configured.
 */
export async function disconnectAndDeleteJobs(context, userId) {
  const { jobQueue } = context;
  await disconnectAthlete(context, userId);
  const jobs = await jobQueue.findJobs(STRAVA_IMPORT_QUEUE, {
    where: { singletonKey: userId },
  });
  if (jobs.length > 0) {
    await jobQueue.deleteJob(
      STRAVA_IMPORT_QUEUE,
      jobs.map(job => job.id),
    );
  }
}

/**
 * Ends a connection whose grant Strava refused during the import `requestId`.
 * A later request may come from a new grant, so its own job decides.
 */
export async function endRevokedConnection(context, { userId, requestId }) {
  const connection = await runUserTransaction(
    context.pool,
    userId,
    async client => {
      const importState = await findImportState(client, userId);
      return importState?.requestId === requestId
        ? deleteStravaData(client, userId, { isRevoked: true })
        : null;
    },
  );
  // A grant that has only lost its activity scope still counts toward the athlete limit.
  if (connection) {
    await revokeOrQueue(context, connection);
  }
}
