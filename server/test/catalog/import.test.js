import { expect, onTestFinished, test } from 'vitest';

import { seedCatalog } from '../../dev/seed/seedCatalog.js';
import {
  findCatalog,
  findCatalogRevision,
} from '../../src/repositories/catalog.js';
import {
  BAND_HEADER,
  createCatalogFixture,
  INITIAL_FILES,
  SPACER_HEADER,
} from './support.js';

const { pool, importFiles, listRows } = await createCatalogFixture();

const NEW_FORK_SETTINGS = {
  'edit.csv': [
    `${BAND_HEADER},rebound,lsc`,
    'fork-a,70,80,kg,82,7,6',
    'fork-a,80,90,kg,90,6,6',
  ],
};
const NEW_CHART = ['id,kind,brand,model', 'fork-c,fork,Maker,Fork C'];

test('an import replaces the bands of a chart that it names', async () => {
  await importFiles(NEW_FORK_SETTINGS);

  expect(await listRows('settings', 'fork-a')).toMatchObject([
    { weight_from: 70, psi: 82 },
    { weight_from: 80, psi: 90 },
  ]);
});

test('an import keeps the bands of other charts', async () => {
  await importFiles(NEW_FORK_SETTINGS);

  expect(await listRows('settings', 'shock-b')).toMatchObject([{ psi: 150 }]);
});

test("a settings file keeps the chart's spacers", async () => {
  await importFiles(NEW_FORK_SETTINGS);

  expect(await listRows('spacers', 'fork-a')).toHaveLength(1);
});

test("a charts file keeps the chart's bands", async () => {
  await importFiles({
    'edit.csv': ['id,kind,brand,model', 'fork-a,fork,Maker,Renamed'],
  });

  expect(await listRows('settings', 'fork-a')).toHaveLength(2);
});

test('a column that a charts file omits keeps its stored value', async () => {
  await importFiles({
    'edit.csv': ['id,kind,brand,model', 'fork-a,fork,Maker,Renamed'],
  });

  expect(await listRows('charts', 'fork-a')).toMatchObject([
    { model: 'Renamed', max_psi: 120 },
  ]);
});

test('a blank cell clears the stored value', async () => {
  await importFiles({
    'edit.csv': ['id,kind,brand,model,max_psi', 'fork-a,fork,Maker,Fork A,'],
  });

  expect(await listRows('charts', 'fork-a')).toMatchObject([{ max_psi: null }]);
});

test('tables are identified by header, whatever the names and order of the files', async () => {
  await importFiles({
    'a.csv': [BAND_HEADER, 'fork-c,60,70,kg,65'],
    'b.csv': NEW_CHART,
  });

  expect(await listRows('settings', 'fork-c')).toMatchObject([{ psi: 65 }]);
});

test('a repeated import writes nothing', async () => {
  const revision = await findCatalogRevision(pool);

  await importFiles(INITIAL_FILES);

  expect(await findCatalogRevision(pool)).toBe(revision);
});

test('concurrent imports of one chart do not duplicate its bands', async () => {
  await Promise.all([
    importFiles(NEW_FORK_SETTINGS),
    importFiles(NEW_FORK_SETTINGS),
  ]);

  expect(await listRows('settings', 'fork-a')).toHaveLength(2);
});

test('a dry run lists what would be changed, added and removed', async () => {
  const { changes } = await importFiles(NEW_FORK_SETTINGS, { isDryRun: true });

  expect(changes).toMatchObject([
    {
      action: 'changed',
      key: 'fork-a 70-80 kg',
      differences: [{ column: 'psi', from: 80, to: 82 }],
    },
    { action: 'added', key: 'fork-a 80-90 kg' },
    { action: 'removed', key: 'fork-a 60-70 kg' },
  ]);
});

test('a bad row keeps the valid file beside it from being imported', async () => {
  const files = {
    'a.csv': NEW_CHART,
    'b.csv': [BAND_HEADER, 'fork-a,60,70,kg,firm'],
  };

  await expect(importFiles(files)).rejects.toThrow('Nothing was imported');

  expect(await listRows('charts', 'fork-c')).toEqual([]);
});

test('a database error in the last table rolls back the first', async () => {
  await pool.query(
    'ALTER TABLE factory_spacers ADD CONSTRAINT failure CHECK (false) NOT VALID',
  );
  onTestFinished(() =>
    pool.query('ALTER TABLE factory_spacers DROP CONSTRAINT failure'),
  );
  const files = {
    'a.csv': NEW_CHART,
    'b.csv': [SPACER_HEADER, 'fork-c,160,1,4'],
  };

  await expect(importFiles(files)).rejects.toThrow('failure');

  expect(await listRows('charts', 'fork-c')).toEqual([]);
});

test('the seed fills an empty catalogue with the shipped files', async () => {
  await pool.query('DELETE FROM factory_charts');

  await seedCatalog({ pool });

  const { charts, settings, spacers } = await findCatalog(pool);
  expect([charts.length, settings.length, spacers.length]).toEqual([
    207, 2004, 352,
  ]);
});

test('the seed leaves a catalogue that has charts as it is', async () => {
  const expectedCatalog = await findCatalog(pool);

  await seedCatalog({ pool });

  expect(await findCatalog(pool)).toEqual(expectedCatalog);
});
