export const APPLE_REVOCATION_QUEUE = 'apple-revocation';
export const STRAVA_IMPORT_QUEUE = 'strava-import';
export const STRAVA_REREAD_QUEUE = 'strava-reread';
export const STRAVA_REVOCATION_QUEUE = 'strava-revocation';

const QUEUE_OPTIONS = {
  // Delays that double from 10 s to 1 h spread 30 retries over about a day.
  retryLimit: 30,
  retryDelay: 10,
  retryDelayMax: 3600,
  retryBackoff: true,
  // Another instance takes over the job of one that has crashed.
  heartbeatSeconds: 60,
  deleteAfterSeconds: 3600,
};

export async function createQueues(jobQueue) {
  // With the user's id as singletonKey, a user has one running import and one queued.
  await jobQueue.createQueue(STRAVA_IMPORT_QUEUE, {
    ...QUEUE_OPTIONS,
    policy: 'stately',
  });
  await jobQueue.createQueue(STRAVA_REREAD_QUEUE, QUEUE_OPTIONS);
  await jobQueue.createQueue(STRAVA_REVOCATION_QUEUE, QUEUE_OPTIONS);
  await jobQueue.createQueue(APPLE_REVOCATION_QUEUE, QUEUE_OPTIONS);
}

/** Makes this instance's workers fetch from `queue` now, not at their next poll. */
export function notifyWorkers(jobQueue, queue) {
  jobQueue
    .getWipData()
    .filter(worker => worker.name === queue)
    .forEach(worker => jobQueue.notifyWorker(worker.id));
}
