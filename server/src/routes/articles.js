import compression from 'compression';
import { Router } from 'express';

import { listArticles } from '../services/articles/listArticles.js';
import { sendUnlessCached } from './sendUnlessCached.js';

export function createArticleRouter(context) {
  const router = Router();

  router.get('/articles', compression(), async (request, response) => {
    const { articles, contentHash } = await listArticles(
      context,
      request.query.kind,
    );
    sendUnlessCached(request, response, contentHash, articles);
  });

  return router;
}
