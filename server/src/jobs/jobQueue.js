import { PgBoss } from 'pg-boss';

/** Starts pg-boss on the server's pool, with the workers of every queue. */
export async function startJobQueue({ pool, logger }) {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
  });
  jobQueue.on('error', error =>
    logger.error({ stack: error.stack }, 'Job queue failed'),
  );
  await jobQueue.start();
  return jobQueue;
}
