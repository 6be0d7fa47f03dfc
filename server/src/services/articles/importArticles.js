import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { findArticleIds, upsertArticles } from '../../repositories/articles.js';
import { parseArticleFile } from './parseArticleFile.js';

export const DEFAULT_ARTICLE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../../content/articles',
);

const ARTICLE_LINK_PATTERN = /\]\(article:(?<id>[^)]*)\)/g;

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

async function readArticleFile(directory, relativePath) {
  try {
    const bytes = await readFile(path.join(directory, relativePath));
    const text = utf8Decoder.decode(bytes);
    return { relativePath, ...parseArticleFile(relativePath, text) };
  } catch (error) {
    throw new Error(`${relativePath}: ${error.message}`, { cause: error });
  }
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
 * Upserts every `<kind>/<id>.md` under `directory` and returns their count.
 * If any file is invalid, it writes nothing and throws with every error.
 */
export async function importArticles({ pool }, directory) {
  const files = await readArticleFiles(directory);
  const errors = collectErrors(files, await findArticleIds(pool));
  if (errors.length > 0) {
    throw new Error(['No articles were imported.', ...errors].join('\n'));
  }
  const articles = files.map(file => file.article);
  await upsertArticles(pool, articles);
  return articles.length;
}
