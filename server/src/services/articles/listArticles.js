import { hash } from 'node:crypto';

import { listStoredArticles } from '../../repositories/articles.js';

/** Reads the table on every call, so an edit in the database needs no cache invalidation. */
export async function listArticles({ pool }, kind) {
  const articles = await listStoredArticles(pool, kind);
  const contentHash = hash('sha256', JSON.stringify(articles), 'base64url');
  return { articles, contentHash };
}
