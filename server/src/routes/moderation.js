import { Router } from 'express';

import {
  blockOwner,
  listBlocks,
  removeBlock,
  reportListing,
} from '../services/explore/moderation.js';

export function createModerationRouter(context) {
  const router = Router();

  router.post('/explore/:bikeId/reports', async (request, response) => {
    const report = { ...request.body, bikeId: request.params.bikeId };
    await reportListing(context, request.session.userId, report);
    response.status(204).end();
  });

  router.get('/blocks', async (request, response) => {
    response.json(await listBlocks(context, request.session.userId));
  });

  router.post('/blocks', async (request, response) => {
    const block = await blockOwner(
      context,
      request.session.userId,
      request.body.bikeId,
    );
    response.status(201).json(block);
  });

  router.delete('/blocks/:id', async (request, response) => {
    await removeBlock(context, request.session.userId, request.params.id);
    response.status(204).end();
  });

  return router;
}
