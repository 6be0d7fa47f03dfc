import compression from 'compression';
import { Router } from 'express';

import { listArticles } from '../services/articles/listArticles.js';

export function createArticleRouter(context) {
  const router = Router();

  // Express derives the ETag from the body and answers 304 on a match, so an
  // editor's change in the database needs no cache invalidation.
  router.get('/articles', compression(), async (request, response) => {
    const articles = await listArticles(context, request.query.kind);
    response.set('Cache-Control', 'public, no-cache').json(articles);
  });

  return router;
}
