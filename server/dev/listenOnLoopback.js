import { once } from 'node:events';

/** Serves an Express app on a free loopback port. `stop` also ends open connections. */
export async function listenOnLoopback(app) {
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  async function stop() {
    httpServer.close();
    httpServer.closeAllConnections();
    await once(httpServer, 'close');
  }

  return { url: `http://127.0.0.1:${httpServer.address().port}`, stop };
}
