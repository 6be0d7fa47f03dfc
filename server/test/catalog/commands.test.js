import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, it } from 'vitest';

import { createScriptRunner } from '../support/runScript.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { BAND_HEADER, createTestCatalog } from './catalogFixtures.js';

const { environment, listRows } = await createTestCatalog();
const runScript = createScriptRunner(environment);

const SHOCK_EDIT = { 'edit.csv': [BAND_HEADER, 'shock-b,150,150,lb,155'] };

it('resolves an input path from where npm was run', async () => {
  runScript(
    await createTemporaryDirectory(SHOCK_EDIT),
    'catalog:import -- edit.csv',
  );

  expect(await listRows('settings', 'shock-b')).toMatchObject([{ psi: 155 }]);
});

it.each([
  'catalog:import -- --dry-run edit.csv',
  'catalog:import edit.csv --dry-run',
])('prints the change without making it for %s', async command => {
  const { stdout } = runScript(
    await createTemporaryDirectory(SHOCK_EDIT),
    command,
  );

  expect(stdout).toContain('changed settings shock-b 150 lb: psi 150 -> 155');
  expect(await listRows('settings', 'shock-b')).toMatchObject([{ psi: 150 }]);
});

it('fails on bad data with its file, line, column and value', async () => {
  const directory = await createTemporaryDirectory({
    'edit.csv': [BAND_HEADER, 'fork-a,60,70,kg,130'],
  });

  expect(runScript(directory, 'catalog:import -- edit.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      `edit.csv, line 2, column psi, value "130": Exceeds the chart's max_psi (120).`,
    ),
  });
});

it('fails on a missing file with its name', async () => {
  expect(
    runScript(await createTemporaryDirectory(), 'catalog:import -- edit.csv'),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('edit.csv: No such file'),
  });
});

it('replaces existing files on an export with --overwrite', async () => {
  const directory = await createTemporaryDirectory({
    'spacers.csv': 'outdated',
  });

  runScript(directory, 'catalog:export -- --overwrite .');

  expect(await readFile(path.join(directory, 'spacers.csv'), 'utf8')).toContain(
    'fork-a,160,1,4',
  );
});
