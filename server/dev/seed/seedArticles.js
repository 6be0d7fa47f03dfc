import { listArticleIds } from '../../src/repositories/articles.js';
import {
  DEFAULT_ARTICLE_DIRECTORY,
  importArticles,
} from '../../src/services/articles/importArticles.js';

/** Fills an empty table only, so a restart keeps edits made in the database. */
export async function seedArticles({ pool }) {
  const storedIds = await listArticleIds(pool);
  if (storedIds.length === 0) {
    await importArticles(pool, DEFAULT_ARTICLE_DIRECTORY);
  }
}
