import { once } from 'node:events';

import { createApp } from './app.js';
import { startJobQueue } from './jobs/jobQueue.js';

/** Starts the background jobs and the HTTP listener. `stop` drains both. */
export async function startServer(dependencies) {
  const { config, logger } = dependencies;
  const jobQueue = await startJobQueue(dependencies);
  const httpServer = createApp({ ...dependencies, jobQueue }).listen(
    config.port,
    config.host,
  );
  await once(httpServer, 'listening');
  const { port } = httpServer.address();
  logger.info({ port }, 'Listening');

  async function stop() {
    httpServer.close();
    await once(httpServer, 'close');
    await jobQueue.stop();
  }

  return { port, stop };
}
