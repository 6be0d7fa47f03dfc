import compression from 'compression';
import { Router } from 'express';

import { createCatalogCache } from '../services/catalog/catalogCache.js';
import { searchSettings } from '../services/catalog/searchSettings.js';

/** Answers 304 before `body` is serialised, which Express's own ETag cannot do. */
function sendUnlessCached(request, response, contentHash, body) {
  response.set({ ETag: `W/"${contentHash}"`, 'Cache-Control': 'no-cache' });
  // Not `request.fresh`: it is false under "Cache-Control: no-cache", which
  // fetch adds to a request that sets If-None-Match.
  if (request.get('If-None-Match')?.includes(`"${contentHash}"`)) {
    response.status(304).end();
  } else {
    response.json(body);
  }
}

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
