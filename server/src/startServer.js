import { once } from 'node:events';

import { createApp } from './app.js';
import { startJobQueue } from './jobs/jobQueue.js';

// Longer than a load balancer's usual 60 s, so that it never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_INTERVAL_MS = 50;

/** Resolves once the requests in flight are answered. */
async function drainHttpServer(httpServer) {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const timer = setInterval(
    () => httpServer.closeIdleConnections(),
    DRAIN_INTERVAL_MS,
  );
  httpServer.close();
  await once(httpServer, 'close');
  clearInterval(timer);
}

/** Starts the background jobs and the HTTP listener. `stop` drains both. */
export async function startServer(dependencies) {
  const { config, logger } = dependencies;
  const jobQueue = await startJobQueue(dependencies);
  const httpServer = createApp({ ...dependencies, jobQueue }).listen(
    config.port,
    config.host,
  );
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, 'listening');
  const { port } = httpServer.address();
  logger.info({ port }, 'Listening');

  async function stop() {
    await drainHttpServer(httpServer);
    await jobQueue.stop();
  }

  return { port, stop };
}
