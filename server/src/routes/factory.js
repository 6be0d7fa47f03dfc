import compression from 'compression';
import { Router } from 'express';

import { createCatalogCache } from '../services/catalog/catalogCache.js';
import { searchSettings } from '../services/catalog/searchSettings.js';
import { sendUnlessCached } from './sendUnlessCached.js';

export function createFactoryRouter({ pool }) {
  const router = Router();
  const { getCatalog } = createCatalogCache(pool);

  router.use('/factory', compression());

  router.get('/factory', async (request, response) => {
    const { contentHash, searchIndex } = await getCatalog();
    const settings = searchSettings(searchIndex, request.query);
    sendUnlessCached(request, response, contentHash, settings);
  });

  router.get('/factory/charts', async (request, response) => {
    const { contentHash, charts } = await getCatalog();
    sendUnlessCached(request, response, contentHash, charts);
  });

  return router;
}
