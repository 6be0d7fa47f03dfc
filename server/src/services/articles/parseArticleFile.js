import path from 'node:path';

import YAML from 'yaml';

import { articleSchema } from './articleSchema.js';

const FILE_PATTERN = /^--- *\n(?<frontMatter>.*?)\n--- *(\n|$)(?<body>.*)$/s;

function formatIssue(issue) {
  return `${issue.path.join('.') || 'front matter'}: ${issue.message}`;
}

/**
 * Parses the `text` of the file at `relativePath`, which is `<kind>/<id>.md`.
 * Returns `{id, article, errors}`: `article` is null unless `errors` is empty,
 * and each error reads "<field>: <message>".
 */
export function parseArticleFile(relativePath, text) {
  const { dir: kind, name: id } = path.parse(relativePath);
  const createFailure = errors => ({ id, article: null, errors });

  const match = FILE_PATTERN.exec(text.replaceAll('\r\n', '\n'));
  if (!match) {
    return createFailure([
      'front matter: File must start with YAML between two "---" lines',
    ]);
  }

  // The leading newline replaces the "---" line, so line numbers match the file.
  const frontMatter = YAML.parseDocument(`\n${match.groups.frontMatter}`);
  if (frontMatter.errors.length > 0) {
    return createFailure([`front matter: ${frontMatter.errors[0].message}`]);
  }

  const result = articleSchema.safeParse({
    ...frontMatter.toJS(),
    id,
    kind,
    body: match.groups.body,
  });
  return result.success
    ? { id, article: result.data, errors: [] }
    : createFailure(result.error.issues.map(formatIssue));
}
