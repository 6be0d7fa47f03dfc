import express from 'express';

import { listenOnLoopback } from '../listenOnLoopback.js';
import { createApiRouter } from './apiRouter.js';
import { createAthleteStore } from './athletes.js';
import { createControlRouter } from './controlRouter.js';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  SUBSCRIPTION_ID,
  WEBHOOK_SECRET,
} from './credentials.js';
import { handleFault } from './Fault.js';
import { createOAuthRouter } from './oauthRouter.js';

// A hundred times Strava's limits, so that a test run does not spend them.
const DEFAULT_READ_LIMITS = [10_000, 100_000];

/**
 * Starts an in-memory Strava on a free loopback port. `environment` holds the
 * variables that point the server at it. docs/strava.md lists its control routes.
 */
export async function startStravaStandIn({
  readLimits = DEFAULT_READ_LIMITS,
} = {}) {
  const athleteStore = createAthleteStore();
  const app = express()
    .use(express.json(), express.urlencoded())
    .use('/oauth', createOAuthRouter(athleteStore))
    .use('/api/v3', createApiRouter(athleteStore, readLimits))
    .use('/control/athletes/:name', createControlRouter(athleteStore))
    .use(handleFault);
  const { url, stop } = await listenOnLoopback(app);

  return {
    url,
    environment: {
      STRAVA_CLIENT_ID: CLIENT_ID,
      STRAVA_CLIENT_SECRET: CLIENT_SECRET,
      STRAVA_WEBHOOK_SECRET: WEBHOOK_SECRET,
      STRAVA_SUBSCRIPTION_ID: String(SUBSCRIPTION_ID),
      STRAVA_API_URL: `${url}/api/v3`,
      STRAVA_OAUTH_URL: `${url}/oauth`,
    },
    stop,
  };
}
