import { beforeEach, expect, it } from 'vitest';

import { findArticleIds } from '../../src/repositories/articles.js';
import { createScriptRunner } from '../support/runScript.js';
import { startTestServer } from '../support/testServer.js';
import { buildArticleText, createArticleDirectory } from './articleFiles.js';

const { database, pool } = await startTestServer();
const runScript = createScriptRunner(database);

beforeEach(async () => {
  await pool.query('DELETE FROM articles');
});

it('imports content/articles without an argument', async () => {
  runScript(await createArticleDirectory({}), 'articles:import');

  expect(await findArticleIds(pool)).toContain('set-your-sag');
});

it('resolves the directory argument from where npm was run', async () => {
  const directory = await createArticleDirectory({
    'drafts/tip/sag.md': buildArticleText(),
  });

  runScript(directory, 'articles:import -- drafts');

  expect(await findArticleIds(pool)).toEqual(['sag']);
});

it.each([
  ['an invalid file', 'drafts', 'tip/sag.md: body: Must not be empty'],
  ['a missing directory', 'missing', 'no such file or directory'],
  ['a second argument', 'drafts more', 'Usage: npm run articles:import'],
])(
  'exits with status 1 and the cause for %s',
  async (_name, scriptArguments, expectedError) => {
    const directory = await createArticleDirectory({
      'drafts/tip/sag.md': buildArticleText({ body: '' }),
    });

    const result = runScript(
      directory,
      `articles:import -- ${scriptArguments}`,
    );

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedError),
    });
  },
);
