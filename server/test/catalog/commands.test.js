import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { createScriptRunner } from '../support/runScript.js';
import { BAND_HEADER, createCatalogFixture } from './support.js';

const { database, listRows, writeFiles } = await createCatalogFixture();
const runScript = createScriptRunner(database);

const SHOCK_EDIT = { 'edit.csv': [BAND_HEADER, 'shock-b,150,150,lb,155'] };

test('catalog:import resolves a path from where npm was run', async () => {
  runScript(await writeFiles(SHOCK_EDIT), 'catalog:import -- edit.csv');

  expect(await listRows('settings', 'shock-b')).toMatchObject([{ psi: 155 }]);
});

test.each([
  'catalog:import -- --dry-run edit.csv',
  'catalog:import edit.csv --dry-run',
])('%s prints the change without making it', async command => {
  const { stdout } = runScript(await writeFiles(SHOCK_EDIT), command);

  expect(stdout).toContain('changed settings shock-b 150 lb: psi 150 -> 155');
  expect(await listRows('settings', 'shock-b')).toMatchObject([{ psi: 150 }]);
});

test('catalog:import fails on bad data with its file, line, column and value', async () => {
  const directory = await writeFiles({
    'edit.csv': [BAND_HEADER, 'fork-a,60,70,kg,130'],
  });

  expect(runScript(directory, 'catalog:import -- edit.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      `edit.csv, line 2, column psi, value "130": Exceeds the chart's max_psi (120).`,
    ),
  });
});

test('catalog:import fails on a missing file with its name', async () => {
  expect(
    runScript(await writeFiles({}), 'catalog:import -- edit.csv'),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('edit.csv: No such file'),
  });
});

test('catalog:export --overwrite replaces the files where npm was run', async () => {
  const directory = await writeFiles({ 'spacers.csv': 'outdated' });

  runScript(directory, 'catalog:export -- --overwrite .');

  expect(await readFile(path.join(directory, 'spacers.csv'), 'utf8')).toContain(
    'fork-a,160,1,4',
  );
});
