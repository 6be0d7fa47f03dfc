import { Router } from 'express';

import { pullChanges } from '../services/sync/pullChanges.js';
import { pushChanges } from '../services/sync/pushChanges.js';

export function createSyncRouter(context) {
  const router = Router();

  router.get('/sync', async (request, response) => {
    response.json(
      await pullChanges(context, request.session, request.query.since),
    );
  });

  router.post('/sync', async (request, response) => {
    const results = await pushChanges(
      context,
      request.session.userId,
      request.body.changes,
    );
    response.json({ results });
  });

  return router;
}
