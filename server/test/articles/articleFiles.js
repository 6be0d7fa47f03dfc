import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';
import YAML from 'yaml';

/** Returns the text of a valid article file, with the given fields replaced. */
export function buildArticleText({ body = 'Measure it.', ...fields } = {}) {
  const frontMatter = { title: 'Sag', summary: 'How far it sinks.', ...fields };
  return `---\n${YAML.stringify(frontMatter)}---\n\n${body}\n`;
}

/** Writes `{relativePath: content}` to a directory that is removed after the test. */
export async function createArticleDirectory(contentsByPath) {
  const directory = await mkdtemp(path.join(tmpdir(), 'stanchion-articles-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return directory;
}
