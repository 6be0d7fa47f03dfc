import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { listArticleIds, upsertArticles } from '../../repositories/articles.js';
import { parseArticleFile } from './parseArticleFile.js';

export const DEFAULT_ARTICLE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../content/articles',
);

const ARTICLE_LINK_PATTERN = /\]\(article:(?<id>[^)]*)\)/g;

async function readArticleFile(directory, relativePath) {
  const filePath = path.join(directory, relativePath);
  return {
    relativePath,
    ...parseArticleFile(filePath, await readFile(filePath)),
  };
}

async function readArticleFiles(directory) {
  const entries = await readdir(directory, { recursive: true });
  const relativePaths = entries.filter(entry => /\.md$/i.test(entry)).sort();
  if (relativePaths.length === 0) {
    throw new Error(`No <kind>/<id>.md files in ${directory}`);
  }
  return Promise.all(
    relativePaths.map(relativePath => readArticleFile(directory, relativePath)),
  );
}

function findDuplicateIdErrors(file, files) {
  return files
    .filter(other => other !== file && other.id === file.id)
    .map(other => `id: "${file.id}" is also used by ${other.relativePath}`);
}

function findLinkErrors({ article }, knownIds) {
  const links = article ? [...article.body.matchAll(ARTICLE_LINK_PATTERN)] : [];
  return links
    .map(link => link.groups.id)
    .filter(id => !knownIds.has(id))
    .map(id => `body: Link to unknown article "${id}"`);
}

function collectErrors(files, storedIds) {
  const knownIds = new Set([...storedIds, ...files.map(file => file.id)]);
  return files.flatMap(file =>
    [
      ...file.errors,
      ...findDuplicateIdErrors(file, files),
      ...findLinkErrors(file, knownIds),
    ].map(error => `${file.relativePath}: ${error}`),
  );
}

/**
 * Upserts every `<kind>/<id>.md` under `directory` and returns
 * `{addedCount, replacedCount}`. If any file is invalid, it writes nothing and
 * throws with every error.
 */
export async function importArticles(
  pool,
  directory,
  { isDryRun = false } = {},
) {
  const files = await readArticleFiles(directory);
  const storedIds = await listArticleIds(pool);
  const errors = collectErrors(files, storedIds);
  if (errors.length > 0) {
    throw new Error([...errors, 'Nothing was imported.'].join('\n'));
  }
  const articles = files.map(file => file.article);
  if (!isDryRun) {
    await upsertArticles(pool, articles);
  }
  const replacedCount = articles.filter(({ id }) =>
    storedIds.includes(id),
  ).length;
  return { addedCount: articles.length - replacedCount, replacedCount };
}
