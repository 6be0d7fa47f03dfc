import compression from 'compression';
import { Router } from 'express';

import { searchSettings } from '../services/catalog/searchSettings.js';
import { sendUnlessCached } from './sendUnlessCached.js';

export function createFactoryRouter({ catalogCache }) {
  const router = Router();

  router.use('/factory', compression());

  router.get('/factory', async (request, response) => {
    const { contentHash, searchIndex } = await catalogCache.getCatalog();
    const settings = searchSettings(searchIndex, request.query);
    sendUnlessCached(request, response, contentHash, settings);
  });

  router.get('/factory/charts', async (request, response) => {
    const { contentHash, charts } = await catalogCache.getCatalog();
    sendUnlessCached(request, response, contentHash, charts);
  });

  return router;
}
