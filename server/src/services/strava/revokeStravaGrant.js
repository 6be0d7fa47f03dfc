import { STRAVA_IMPORT_QUEUE } from '../../jobs/queues.js';
import { disconnectAthlete } from './connection.js';

/**
 * Disconnects Strava and deletes the user's jobs, which no foreign key covers.
 * Call it before deleting the account, outside the user's transaction. It
 * succeeds when Strava is down or not configured.
 */
export async function revokeStravaGrant(context, userId) {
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
