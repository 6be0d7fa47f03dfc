import { beforeEach, describe, expect, it } from 'vitest';

import { seedArticles } from '../../dev/seed/seedArticles.js';
import {
  findArticleIds,
  findArticles,
} from '../../src/repositories/articles.js';
import { importArticles } from '../../src/services/articles/importArticles.js';
import { startTestServer } from '../support/testServer.js';
import { buildArticleText, createArticleDirectory } from './articleFiles.js';

const { context, pool } = await startTestServer();

async function importFiles(contentsByPath) {
  await importArticles(context, await createArticleDirectory(contentsByPath));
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

    expect(await findArticles(pool)).toEqual([
      { id: 'sealant', kind: 'manual', ...fields },
    ]);
  });

  it('replaces a stored article with the same id', async () => {
    await importFiles({ 'tip/sag.md': buildArticleText({ title: 'Old' }) });

    await importFiles({ 'tip/sag.md': buildArticleText({ title: 'New' }) });

    expect(await findArticles(pool)).toMatchObject([{ title: 'New' }]);
  });

  it('keeps stored articles that have no file', async () => {
    await importFiles({ 'tip/sag.md': buildArticleText() });

    await importFiles({ 'tip/rebound.md': buildArticleText() });

    expect(await findArticleIds(pool)).toContain('sag');
  });

  it('accepts a link to an article that is only in the database', async () => {
    await importFiles({ 'tip/sag.md': buildArticleText() });

    await importFiles({
      'tip/rebound.md': buildArticleText({ body: 'Set [sag](article:sag).' }),
    });

    expect(await findArticleIds(pool)).toContain('rebound');
  });

  it('reads a file with a byte order mark and CRLF line endings', async () => {
    const text = buildArticleText({ body: 'Öhlins\n\nFox' });

    await importFiles({
      'tip/sag.md': `\uFEFF${text.replaceAll('\n', '\r\n')}`,
    });

    expect(await findArticles(pool)).toMatchObject([{ body: 'Öhlins\n\nFox' }]);
  });

  it('ignores files that are not Markdown', async () => {
    await importFiles({
      'tip/sag.md': buildArticleText(),
      'tip/.DS_Store': '',
    });

    expect(await findArticleIds(pool)).toEqual(['sag']);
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
  ])('names the file and field of %s', async (_name, fields, expectedError) => {
    await expect(
      importFiles({ 'tip/sag.md': buildArticleText(fields) }),
    ).rejects.toThrow(`tip/sag.md: ${expectedError}`);
  });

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
      /tip\/sag\.md: .*utf-8/,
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
    ).rejects.toThrow('No articles were imported.');

    expect(await findArticleIds(pool)).toEqual([]);
  });
});

describe('seedArticles', () => {
  it('fills an empty table', async () => {
    await seedArticles(context);

    expect(await findArticleIds(pool)).toContain('set-your-sag');
  });

  it('leaves a table with articles unchanged', async () => {
    await importFiles({ 'tip/sag.md': buildArticleText({ title: 'Edited' }) });

    await seedArticles(context);

    expect(await findArticles(pool)).toMatchObject([{ title: 'Edited' }]);
  });
});
