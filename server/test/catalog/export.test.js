import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { CATALOG_DIRECTORY } from '../../dev/seed/seedCatalog.js';
import { exportCatalog } from '../../src/services/catalog/exportCatalog.js';
import { importCatalog } from '../../src/services/catalog/importCatalog.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createTestCatalog } from './catalogFixtures.js';

const { pool, listRows } = await createTestCatalog();

async function exportToNewDirectory() {
  const directory = await createTemporaryDirectory();
  await exportCatalog(pool, directory);
  return directory;
}

async function restoreFromExport() {
  const directory = await exportToNewDirectory();
  await pool.query('DELETE FROM factory_charts');
  await importCatalog(pool, [directory]);
}

async function readSortedLines(directory, name) {
  const text = await readFile(path.join(directory, name), 'utf8');
  return text.trim().split(/\r?\n/).sort();
}

it('writes files that import with no change', async () => {
  await importCatalog(pool, [CATALOG_DIRECTORY]);

  const { changes } = await importCatalog(pool, [await exportToNewDirectory()]);

  expect(changes).toEqual([]);
});

it('reproduces the lines of the shipped files', async () => {
  await pool.query('DELETE FROM factory_charts');
  await importCatalog(pool, [CATALOG_DIRECTORY]);

  const directory = await exportToNewDirectory();

  for (const name of ['charts.csv', 'settings.csv', 'spacers.csv']) {
    expect(await readSortedLines(directory, name)).toEqual(
      await readSortedLines(CATALOG_DIRECTORY, name),
    );
  }
});

it('escapes text that starts like a formula', async () => {
  await pool.query("UPDATE factory_charts SET variant = '=1+1'");

  const lines = await readSortedLines(
    await exportToNewDirectory(),
    'charts.csv',
  );

  expect(lines[0]).toContain("fork-a,fork,Maker,Fork A,'=1+1,");
});

it.each(['=1+1', '+Plus', '@home', '29", "boost"; Ö', "'24"])(
  'keeps the text %s through a round trip',
  async variant => {
    await pool.query('UPDATE factory_charts SET variant = $1', [variant]);

    await restoreFromExport();

    expect(await listRows('charts', 'fork-a')).toMatchObject([{ variant }]);
  },
);

it('keeps negative clicks through a round trip', async () => {
  await pool.query("UPDATE factory_charts SET compression_origin = 'middle'");
  await pool.query('UPDATE factory_settings SET lsc = -2');

  await restoreFromExport();

  expect(await listRows('settings', 'shock-b')).toMatchObject([{ lsc: -2 }]);
});

it('refuses to replace an existing file', async () => {
  const directory = await createTemporaryDirectory({
    'settings.csv': 'edited',
  });

  await expect(exportCatalog(pool, directory)).rejects.toThrow(
    'settings.csv exists',
  );
});
