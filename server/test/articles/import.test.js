import { beforeEach, describe, expect, it } from 'vitest';

import {
  listArticleIds,
  listStoredArticles,
} from '../../src/repositories/articles.js';
import { importArticles } from '../../src/services/articles/importArticles.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { buildArticleText } from './articleFixtures.js';

const { pool } = await createTestDatabase();

async function importFiles(contentsByPath) {
  return importArticles(pool, await createTemporaryDirectory(contentsByPath));
}

beforeEach(async () => {
  await pool.query('DELETE FROM articles');
});

describe('valid files', () => {
  it('stores the front matter and body under the id and kind of the path', async () => {
    const fields = {
      title: 'Sealant',
      summary: 'Top it up.',
      body: '## Safety first\n\n> Let the air out.',
      relatedParams: ['frontTirePsi', 'rearTirePsi'],
      illustration: 'tire',
      tools: ['Pump, with a 2" gauge', "The maker's sealant"],
      durationMinutes: 15,
      sortOrder: 20,
    };

    await importFiles({ 'manual/sealant.md': buildArticleText(fields) });

    expect(await listStoredArticles(pool)).toEqual([
      { id: 'sealant', kind: 'manual', ...fields },
    ]);
  });

  it('replaces a stored article with the same id', async () => {
    await importFiles({ 'tip/sag.md': buildArticleText({ title: 'Old' }) });

    await importFiles({ 'tip/sag.md': buildArticleText({ title: 'New' }) });

    expect(await listStoredArticles(pool)).toMatchObject([{ title: 'New' }]);
  });

  it('counts added and replaced articles', async () => {
    const text = buildArticleText();
    await importFiles({ 'tip/a.md': text });

    const counts = await importFiles({
      'tip/a.md': text,
      'tip/b.md': text,
      'tip/c.md': text,
    });

    expect(counts).toEqual({ addedCount: 2, replacedCount: 1 });
  });

  it('imports the directory of one kind', async () => {
    const directory = await createTemporaryDirectory({
      'tip/sag.md': buildArticleText(),
    });

    await importArticles(pool, `${directory}/tip`);

    expect(await listStoredArticles(pool)).toMatchObject([{ kind: 'tip' }]);
  });

  it('keeps stored articles that have no file', async () => {
    await importFiles({ 'tip/sag.md': buildArticleText() });

    await importFiles({ 'tip/rebound.md': buildArticleText() });

    expect(await listArticleIds(pool)).toContain('sag');
  });

  it('accepts a link to an article that is only in the database', async () => {
    await importFiles({ 'tip/sag.md': buildArticleText() });

    await importFiles({
      'tip/rebound.md': buildArticleText({ body: 'Set [sag](article:sag).' }),
    });

    expect(await listArticleIds(pool)).toContain('rebound');
  });

  it('reads a file with a byte order mark and CRLF line endings', async () => {
    const text = buildArticleText({ body: 'Öhlins\n\nFox' });

    await importFiles({
      'tip/sag.md': `\uFEFF${text.replaceAll('\n', '\r\n')}`,
    });

    expect(await listStoredArticles(pool)).toMatchObject([
      { body: 'Öhlins\n\nFox' },
    ]);
  });

  it('ignores files that are not Markdown', async () => {
    await importFiles({
      'tip/sag.md': buildArticleText(),
      'tip/.DS_Store': '',
    });

    expect(await listArticleIds(pool)).toEqual(['sag']);
  });
});

describe('invalid files', () => {
  it.each([
    ['a missing title', { title: undefined }, 'title: Invalid input'],
    ['an empty body', { body: '' }, 'body: Must not be empty'],
    [
      'a misspelled field',
      { sortorder: 1 },
      'front matter: Unrecognized key: "sortorder"',
    ],
    [
      'an unknown setup field',
      { relatedParams: ['forkLSC'] },
      'relatedParams.0: Unknown setup field "forkLSC"',
    ],
    [
      'a setup field that is not a setting',
      { relatedParams: ['bikeId'] },
      'relatedParams.0: Unknown setup field "bikeId"',
    ],
    [
      'an unknown illustration',
      { illustration: 'photo' },
      'illustration: Invalid option',
    ],
    [
      'tools outside a manual',
      { tools: ['Pump'] },
      'tools: Allowed only when kind is manual',
    ],
    [
      'a broken link',
      { body: '[Rebound](article:rebond)' },
      'body: Link to unknown article "rebond"',
    ],
  ])(
    'names the file and field of %s',
    async (description, fields, expectedError) => {
      await expect(
        importFiles({ 'tip/sag.md': buildArticleText(fields) }),
      ).rejects.toThrow(`tip/sag.md: ${expectedError}`);
    },
  );

  it.each([
    [
      'tips/sag.md',
      'kind: Parent directory must be tip, glossary, problem or manual',
    ],
    [
      'tip/Set Sag.md',
      'id: File name must be lower-case words joined by hyphens',
    ],
    ['manual/sag.md', 'tools: Invalid input'],
    ['manual/sag.md', 'durationMinutes: Invalid input'],
  ])(
    'rejects a tip saved as %s with "%s"',
    async (relativePath, expectedError) => {
      await expect(
        importFiles({ [relativePath]: buildArticleText() }),
      ).rejects.toThrow(`${relativePath}: ${expectedError}`);
    },
  );

  it('rejects a file without front matter', async () => {
    await expect(importFiles({ 'tip/sag.md': 'Measure it.' })).rejects.toThrow(
      'tip/sag.md: front matter: File must start with YAML',
    );
  });

  it('names the line of a YAML syntax error', async () => {
    const text = '---\ntitle: Sag\nsummary: Sag: the basics\n---\nMeasure it.';

    await expect(importFiles({ 'tip/sag.md': text })).rejects.toThrow(
      /tip\/sag\.md: front matter: .* at line 3/,
    );
  });

  it('rejects a file that is not UTF-8', async () => {
    const bytes = Buffer.from(buildArticleText({ body: 'Öhlins' }), 'latin1');

    await expect(importFiles({ 'tip/sag.md': bytes })).rejects.toThrow(
      'tip/sag.md: encoding: File must be saved as UTF-8',
    );
  });

  it('rejects an id that two kinds share', async () => {
    await expect(
      importFiles({
        'glossary/sag.md': buildArticleText(),
        'tip/sag.md': buildArticleText(),
      }),
    ).rejects.toThrow('tip/sag.md: id: "sag" is also used by glossary/sag.md');
  });

  it('rejects a directory without article files', async () => {
    await expect(importFiles({})).rejects.toThrow('No <kind>/<id>.md files in');
  });

  it('reports the errors of every file', async () => {
    await expect(
      importFiles({ 'tip/a.md': '', 'tip/b.md': '' }),
    ).rejects.toThrow(/tip\/a\.md: .*\ntip\/b\.md: /);
  });

  it('stores nothing when one file is invalid', async () => {
    await expect(
      importFiles({ 'tip/a.md': buildArticleText(), 'tip/b.md': '' }),
    ).rejects.toThrow('Nothing was imported.');

    expect(await listArticleIds(pool)).toEqual([]);
  });
});
