import { HttpError } from '../../HttpError.js';
import { notifyWorkers, STRAVA_IMPORT_QUEUE } from '../../jobs/queues.js';
import {
  addPendingWork,
  findUncoveredTaskStart,
  incrementRefreshCount,
  listImportStates,
} from '../../repositories/stravaImports.js';

const DAY_MS = 24 * 3_600_000;
const INITIAL_DAY_COUNT = 366;
const RECENT_DAY_COUNT = 30;
const REFRESH_WINDOW_MINUTES = 15;
const MAX_REFRESHES_PER_WINDOW = 10;

function calculatePastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS);
}

/** Queues the job that does the user's pending work, unless one is already queued. */
export async function queueImportJob({ jobQueue }, userId, startAfter) {
  await jobQueue.send(
    STRAVA_IMPORT_QUEUE,
    { userId },
    { singletonKey: userId, startAfter },
  );
  notifyWorkers(jobQueue, STRAVA_IMPORT_QUEUE);
}

async function requestImport(context, userId, work) {
  const isConnected = await addPendingWork(context.pool, userId, work);
  if (isConnected) {
    await queueImportJob(context, userId);
  }
}

export function requestActivityImport(context, userId, activityId) {
  return requestImport(context, userId, { activityIds: [activityId] });
}

export function requestRecentImport(context, userId) {
  return requestImport(context, userId, {
    since: calculatePastDate(RECENT_DAY_COUNT),
  });
}

/** Requests the last 12 months, or more if a task was last done before that. */
export async function requestInitialImport(context, userId) {
  const yearStart = calculatePastDate(INITIAL_DAY_COUNT);
  const taskStart = await findUncoveredTaskStart(context.pool, userId);
  const since =
    taskStart !== null && taskStart < yearStart ? taskStart : yearStart;
  await requestImport(context, userId, { since });
}

/** Requests older rides if a push leaves a task last done before the imported history starts. */
export async function requestImportForTasks(context, userId, pushResults) {
  if (!pushResults.some(result => result.type === 'maintenanceTask')) {
    return;
  }
  const since = await findUncoveredTaskStart(context.pool, userId);
  if (since !== null) {
    await requestImport(context, userId, { since });
  }
}

/** Handles pull-to-refresh. It is limited, so that one user cannot spend the shared rate budget. */
export async function requestManualImport(context, userId) {
  const refreshCount = await incrementRefreshCount(
    context.pool,
    userId,
    REFRESH_WINDOW_MINUTES,
  );
  if (!context.providers.strava || refreshCount === null) {
    throw new HttpError(
      409,
      'STRAVA_NOT_CONNECTED',
      'The user has no Strava connection.',
    );
  }
  if (refreshCount > MAX_REFRESHES_PER_WINDOW) {
    throw new HttpError(
      429,
      'RATE_LIMITED',
      `The limit is ${MAX_REFRESHES_PER_WINDOW} imports per ${REFRESH_WINDOW_MINUTES} minutes.`,
    );
  }
  await requestRecentImport(context, userId);
}

/** Requests an import for every connected user, of the whole history or of the recent days. */
export async function requestRereads(context, { isFullRead }) {
  for (const { userId, historyStart } of await listImportStates(context.pool)) {
    const since = isFullRead
      ? historyStart
      : calculatePastDate(RECENT_DAY_COUNT);
    await requestImport(context, userId, { since });
  }
}
