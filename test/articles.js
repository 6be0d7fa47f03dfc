import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { memoize, sortBy } from 'lodash';
import YAML from 'yaml';

const CONTENT_DIRECTORY = path.join(__dirname, '../server/content/articles');

export function buildArticle(fields) {
  return {
    id: 'example',
    kind: 'tip',
    title: 'Example',
    summary: 'A summary.',
    body: 'A paragraph.',
    relatedParams: [],
    illustration: null,
    tools: [],
    durationMinutes: null,
    sortOrder: 0,
    ...fields,
  };
}

function readArticle(relativePath) {
  const { dir: kind, name: id } = path.parse(relativePath);
  const text = readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
  const [, frontMatter, body] = text.split(/^---$/m);
  return buildArticle({
    ...YAML.parse(frontMatter),
    id,
    kind,
    body: body.trim(),
  });
}

/** Returns the shipped articles as `GET /articles` does. */
export const loadArticles = memoize(() =>
  sortBy(
    readdirSync(CONTENT_DIRECTORY, { recursive: true })
      .filter(relativePath => relativePath.endsWith('.md'))
      .map(readArticle),
    ['kind', 'sortOrder', 'title'],
  ),
);
