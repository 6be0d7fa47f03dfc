import { isUtf8 } from 'node:buffer';
import path from 'node:path';

import YAML from 'yaml';

import { articleSchema } from './articleSchema.js';

const FILE_PATTERN = /^--- *\n(?<frontMatter>.*?)\n--- *(\n|$)(?<body>.*)$/s;

function formatIssue(issue) {
  return `${issue.path.join('.') || 'front matter'}: ${issue.message}`;
}

/**
 * Parses the `bytes` of the file at `filePath`, which ends in `<kind>/<id>.md`.
 * Returns `{id, article, errors}`: `article` is null unless `errors` is empty,
 * and each error reads "<field>: <message>".
 */
export function parseArticleFile(filePath, bytes) {
  const id = path.parse(filePath).name;
  const kind = path.basename(path.dirname(filePath));
  const createFailure = errors => ({ id, article: null, errors });

  if (!isUtf8(bytes)) {
    return createFailure(['encoding: File must be saved as UTF-8']);
  }
  const text = new TextDecoder().decode(bytes).replaceAll('\r\n', '\n');
  const match = FILE_PATTERN.exec(text);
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
