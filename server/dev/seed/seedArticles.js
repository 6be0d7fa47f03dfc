import { findArticleIds } from '../../src/repositories/articles.js';
import {
  DEFAULT_ARTICLE_DIRECTORY,
  importArticles,
} from '../../src/services/articles/importArticles.js';

/** Fills an empty table only, so a restart keeps edits made in the database. */
export async function seedArticles(context) {
  const storedIds = await findArticleIds(context.pool);
  if (storedIds.length === 0) {
    await importArticles(context, DEFAULT_ARTICLE_DIRECTORY);
  }
}
