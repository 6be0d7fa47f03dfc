import { findArticles } from '../../repositories/articles.js';

export function listArticles({ pool }, kind) {
  return findArticles(pool, kind);
}
