import { Router } from 'express';

import { suggestSettings } from '../services/ai/suggestSettings.js';

export function createAiRouter(context) {
  const router = Router();

  router.post('/ai/suggest', async (request, response) => {
    response.json(
      await suggestSettings(context, request.session.userId, request.body),
    );
  });

  return router;
}
