import { sendRevocation } from '../services/strava/grantRevocation.js';
import { requestRereads } from '../services/strava/importRequests.js';
import { runImportJob } from '../services/strava/runImportJob.js';
import {
  STRAVA_IMPORT_QUEUE,
  STRAVA_REREAD_QUEUE,
  STRAVA_REVOCATION_QUEUE,
} from './queues.js';
import { startWorker } from './startWorker.js';

const IMPORT_WORKER_OPTIONS = {
  localConcurrency: 4,
  pollingIntervalSeconds: 1,
};

// Strava sends no event for a change of gear, time or distance, and events can
// be lost. Monday's full read includes that day's recent read. Times are UTC.
const REREAD_SCHEDULES = [
  { key: 'daily', cron: '0 2 * * 0,2-6', isFullRead: false },
  { key: 'weekly', cron: '0 2 * * 1', isFullRead: true },
];

export async function startStravaWorkers(context) {
  await startWorker(
    context,
    STRAVA_IMPORT_QUEUE,
    runImportJob,
    IMPORT_WORKER_OPTIONS,
  );
  await startWorker(context, STRAVA_REREAD_QUEUE, requestRereads);
  await startWorker(context, STRAVA_REVOCATION_QUEUE, sendRevocation);
  for (const { key, cron, isFullRead } of REREAD_SCHEDULES) {
    await context.jobQueue.schedule(
      STRAVA_REREAD_QUEUE,
      cron,
      { isFullRead },
      { key, missed: 'once' },
    );
  }
}
