import pino from 'pino';
import pretty from 'pino-pretty';

import { parseConfig } from '../src/config.js';
import { createPool } from '../src/database/pool.js';
import { startServer } from '../src/startServer.js';
import { startAiStandIn } from './ai/startAiStandIn.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { createDevelopmentProviders } from './providers.js';
import { seedArticles } from './seed/seedArticles.js';
import { seedCatalog } from './seed/seedCatalog.js';
import { seedDemoRider } from './seed/seedDemoRider.js';
import { seedPublicBikes } from './seed/seedPublicBikes.js';
import { startStravaStandIn } from './strava/startStravaStandIn.js';

/** Starts the server with stand-in providers, after filling its empty tables. */
export async function startDevelopmentServer(connection, environment) {
  const stravaStandIn = await startStravaStandIn();
  const aiStandIn = await startAiStandIn();
  const port = environment.PORT ?? DEVELOPMENT_ENVIRONMENT.PORT;
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    ...stravaStandIn.environment,
    ...aiStandIn.environment,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    ...environment,
  });
  const logger = pino(
    { level: config.logLevel },
    pretty({ singleLine: true, sync: true }),
  );
  const pool = createPool(connection, logger);
  const context = {
    pool,
    config,
    logger,
    providers: createDevelopmentProviders(config),
  };

  await seedCatalog(context);
  await seedArticles(context);
  await seedDemoRider(context);
  await seedPublicBikes(context);
  const server = await startServer(context);

  async function stop() {
    await server.stop();
    await Promise.all([pool.end(), stravaStandIn.stop(), aiStandIn.stop()]);
  }

  return {
    urls: {
      api: `http://127.0.0.1:${server.port}`,
      strava: stravaStandIn.url,
      ai: aiStandIn.url,
    },
    stop,
  };
}
