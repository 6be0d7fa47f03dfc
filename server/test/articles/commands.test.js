import { beforeEach, expect, it } from 'vitest';

import { listArticleIds } from '../../src/repositories/articles.js';
import { createScriptRunner } from '../support/runScript.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { buildArticleText } from './articleFixtures.js';

const { environment, pool } = await createTestDatabase();
const runScript = createScriptRunner(environment);

beforeEach(async () => {
  await pool.query('DELETE FROM articles');
});

it('imports content/articles without an argument', async () => {
  runScript(await createTemporaryDirectory(), 'articles:import');

  expect(await listArticleIds(pool)).toContain('set-your-sag');
});

it('resolves the directory argument from where npm was run', async () => {
  const directory = await createTemporaryDirectory({
    'drafts/tip/sag.md': buildArticleText(),
  });

  runScript(directory, 'articles:import -- drafts');

  expect(await listArticleIds(pool)).toEqual(['sag']);
});

it.each(['articles:import -- --dry-run', 'articles:import --dry-run'])(
  'stores nothing for %s',
  async command => {
    const { stdout } = runScript(await createTemporaryDirectory(), command);

    expect(stdout).toContain('Dry run. Nothing was imported.');
    expect(await listArticleIds(pool)).toEqual([]);
  },
);

it.each([
  ['an invalid file', 'drafts', 'tip/sag.md: body: Must not be empty'],
  ['a missing directory', 'missing', 'no such file or directory'],
  ['an unknown option', '--force', 'Usage: npm run articles:import'],
  ['a second argument', 'drafts more', 'Usage: npm run articles:import'],
])(
  'exits with status 1 and the cause for %s',
  async (description, scriptArguments, expectedError) => {
    const directory = await createTemporaryDirectory({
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
