import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/**
 * Writes `{relativePath: content}` to a directory that is removed after the
 * test. A content is text, bytes or an array of lines.
 */
export async function createTemporaryDirectory(contentsByPath = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'stanchion-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(
      filePath,
      Array.isArray(content) ? content.join('\n') : content,
    );
  }
  return directory;
}
