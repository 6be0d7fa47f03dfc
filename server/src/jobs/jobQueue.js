import { PgBoss } from 'pg-boss';

import { sendAppleRevocation } from '../services/appleGrants.js';
import { APPLE_REVOCATION_QUEUE, createQueues } from './queues.js';
import { startWorker } from './startWorker.js';
import { startStravaWorkers } from './stravaWorkers.js';

/** Starts pg-boss on the server's pool, with the workers of every configured provider. */
export async function startJobQueue({ pool, config, providers, logger }) {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
  });
  jobQueue.on('error', error =>
    logger.error({ stack: error.stack }, 'Job queue failed'),
  );
  await jobQueue.start();
  await createQueues(jobQueue);
  const context = { pool, config, providers, logger, jobQueue };
  await startWorker(context, APPLE_REVOCATION_QUEUE, sendAppleRevocation);
  if (providers.strava) {
    await startStravaWorkers(context);
  }
  return jobQueue;
}
