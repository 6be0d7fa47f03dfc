import { PgBoss } from 'pg-boss';

import { createQueues } from './queues.js';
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
  if (providers.strava) {
    await startStravaWorkers({ pool, config, providers, logger, jobQueue });
  }
  return jobQueue;
}
