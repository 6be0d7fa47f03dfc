import compression from 'compression';
import { Router } from 'express';

import { requestImportForTasks } from '../services/strava/importRequests.js';
import { pullChanges } from '../services/sync/pullChanges.js';
import { pushChanges } from '../services/sync/pushChanges.js';

export function createSyncRouter(context) {
  const router = Router();

  router.get('/sync', compression(), async (request, response) => {
    const page = await pullChanges(
      context,
      request.session,
      request.query.since,
    );
    // A phone's HTTP cache would keep the records after sign-out.
    response.set('Cache-Control', 'no-store').json(page);
  });

  router.post('/sync', async (request, response) => {
    const results = await pushChanges(
      context,
      request.session.userId,
      request.body.changes,
    );
    await requestImportForTasks(context, request.session.userId, results);
    response.json({ results });
  });

  return router;
}
