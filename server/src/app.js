import querystring from 'node:querystring';

import express from 'express';

import { createContractValidator } from './middleware/contractValidator.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRateLimiter } from './middleware/rateLimiter.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createSecurityHeaders } from './middleware/securityHeaders.js';
import { createSessionLoader } from './middleware/sessionLoader.js';
import { createAccountRouter } from './routes/account.js';
import { createAiRouter } from './routes/ai.js';
import { createArticleRouter } from './routes/articles.js';
import { createExploreRouter } from './routes/explore.js';
import { createFactoryRouter } from './routes/factory.js';
import { createHealthRouter } from './routes/health.js';
import { createModerationRouter } from './routes/moderation.js';
import { createPhotoRouter } from './routes/photos.js';
import { createSessionRouter } from './routes/sessions.js';
import { createSharingRouter } from './routes/sharing.js';
import { createStravaRouter } from './routes/strava.js';
import { createSyncRouter } from './routes/sync.js';
import { createCatalogCache } from './services/catalog/catalogCache.js';

const MAX_JSON_BODY_SIZE = '5mb';

const ROUTER_FACTORIES = [
  createSyncRouter,
  createHealthRouter,
  createSessionRouter,
  createAccountRouter,
  createFactoryRouter,
  createArticleRouter,
  createAiRouter,
  createStravaRouter,
  createPhotoRouter,
  createSharingRouter,
  createExploreRouter,
  createModerationRouter,
];

/** An empty parameter, as in `/sync?since=`, counts as omitted. */
function parseQuery(queryString) {
  const entries = Object.entries(querystring.parse(queryString));
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

/** Builds the Express application. Every router and service receives the same `context`. */
export function createApp({
  pool,
  config,
  providers,
  jobQueue,
  logger,
  validateResponses = false,
}) {
  const catalogCache = createCatalogCache(pool);
  const context = { pool, config, providers, jobQueue, logger, catalogCache };
  const app = express();

  app.disable('x-powered-by');
  app.set('query parser', parseQuery);
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLogger(logger));
  app.use(createSecurityHeaders());
  app.use(createSessionLoader(context));
  app.use(createRateLimiter(config.requestsPerMinute));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createContractValidator({ validateResponses }));
  app.use(ROUTER_FACTORIES.map(createRouter => createRouter(context)));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
