import compression from 'compression';
import { Router } from 'express';

import { requestImportForTasks } from '../services/strava/importRequests.js';
import { hasChangesSince, pullChanges } from '../services/sync/pullChanges.js';
import { pushChanges } from '../services/sync/pushChanges.js';

/** Most pulls are empty, and skip the cost of wrapping the response. */
function createPageCompression() {
  const compressResponse = compression();
  return (request, response, next) =>
    hasChangesSince(request.session, request.query.since)
      ? compressResponse(request, response, next)
      : next();
}

export function createSyncRouter(context) {
  const router = Router();

  router.get('/sync', createPageCompression(), async (request, response) => {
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
