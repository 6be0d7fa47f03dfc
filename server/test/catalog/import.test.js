import { expect, it, onTestFinished } from 'vitest';

import { findCatalogRevision } from '../../src/repositories/catalog.js';
import {
  BAND_HEADER,
  createTestCatalog,
  INITIAL_FILES,
  SPACER_HEADER,
} from './catalogFixtures.js';

const { pool, importFiles, listRows } = await createTestCatalog();

const NEW_FORK_SETTINGS = {
  'edit.csv': [
    `${BAND_HEADER},rebound,lsc`,
    'fork-a,70,80,kg,82,7,6',
    'fork-a,80,90,kg,90,6,6',
  ],
};
const NEW_CHART = ['id,kind,brand,model', 'fork-c,fork,Maker,Fork C'];

it('replaces the bands of a chart that it names', async () => {
  await importFiles(NEW_FORK_SETTINGS);

  expect(await listRows('settings', 'fork-a')).toMatchObject([
    { weight_from: 70, psi: 82 },
    { weight_from: 80, psi: 90 },
  ]);
});

it('keeps the bands of other charts', async () => {
  await importFiles(NEW_FORK_SETTINGS);

  expect(await listRows('settings', 'shock-b')).toMatchObject([{ psi: 150 }]);
});

it("keeps a chart's spacers when it imports only settings", async () => {
  await importFiles(NEW_FORK_SETTINGS);

  expect(await listRows('spacers', 'fork-a')).toHaveLength(1);
});

it("keeps a chart's bands when it imports only charts", async () => {
  await importFiles({
    'edit.csv': ['id,kind,brand,model', 'fork-a,fork,Maker,Renamed'],
  });

  expect(await listRows('settings', 'fork-a')).toHaveLength(2);
});

it('keeps the stored value of a column that a charts file omits', async () => {
  await importFiles({
    'edit.csv': ['id,kind,brand,model', 'fork-a,fork,Maker,Renamed'],
  });

  expect(await listRows('charts', 'fork-a')).toMatchObject([
    { model: 'Renamed', max_psi: 120 },
  ]);
});

it('clears the stored value of a blank cell', async () => {
  await importFiles({
    'edit.csv': ['id,kind,brand,model,max_psi', 'fork-a,fork,Maker,Fork A,'],
  });

  expect(await listRows('charts', 'fork-a')).toMatchObject([{ max_psi: null }]);
});

it('identifies tables by header, whatever the names and order of the files', async () => {
  await importFiles({
    'a.csv': [BAND_HEADER, 'fork-c,60,70,kg,65'],
    'b.csv': NEW_CHART,
  });

  expect(await listRows('settings', 'fork-c')).toMatchObject([{ psi: 65 }]);
});

it('writes nothing when repeated', async () => {
  const revision = await findCatalogRevision(pool);

  await importFiles(INITIAL_FILES);

  expect(await findCatalogRevision(pool)).toBe(revision);
});

it('does not duplicate bands under concurrent imports', async () => {
  await Promise.all([
    importFiles(NEW_FORK_SETTINGS),
    importFiles(NEW_FORK_SETTINGS),
  ]);

  expect(await listRows('settings', 'fork-a')).toHaveLength(2);
});

it('lists the changed, added and removed rows of a dry run', async () => {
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

it('imports no file when another has a bad row', async () => {
  const files = {
    'a.csv': NEW_CHART,
    'b.csv': [BAND_HEADER, 'fork-a,60,70,kg,firm'],
  };

  await expect(importFiles(files)).rejects.toThrow('Nothing was imported');

  expect(await listRows('charts', 'fork-c')).toEqual([]);
});

it('rolls back the first table after a database error in the last', async () => {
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
