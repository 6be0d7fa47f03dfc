import { Router } from 'express';

import { suggestSettings } from '../services/ai/suggestSettings.js';
import { createCatalogCache } from '../services/catalog/catalogCache.js';

export function createAiRouter(context) {
  const router = Router();
  const { getCatalog } = createCatalogCache(context.pool);

  router.post('/ai/suggest', async (request, response) => {
    const suggestion = await suggestSettings(context, request.session.userId, {
      suggestionRequest: request.body,
      catalog: await getCatalog(),
    });
    response.json(suggestion);
  });

  return router;
}
