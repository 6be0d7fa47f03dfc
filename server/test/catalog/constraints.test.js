import { expect, it } from 'vitest';

import { runTransaction } from '../../src/database/pool.js';
import { createTestCatalog } from './catalogFixtures.js';

const { pool, listRows } = await createTestCatalog();

it.each([
  ["chart_id = 'fork-z'", 'foreign key'],
  ['weight_from = 69', 'overlaps'],
  ['weight_from = NULL', 'overlaps'],
  ['weight_to = 65', 'weight_range'],
  ['weight_unit = NULL', 'not-null'],
  ["weight_unit = 'lb'", 'weight_unit differs'],
  ['psi = 69', 'psi falls as weight rises'],
  ['psi = 121', 'psi exceeds max_psi'],
  ['psi = 401', 'factory_psi'],
  ['psi_to = 75', 'psi_range'],
  ['rebound = 11', 'rebound exceeds max_rebound'],
  ['lsc_to = 13', 'lsc exceeds max_lsc'],
  ['lsc = -1', 'outside the range of compression_origin'],
  ['secondary_psi = 90', 'requires secondary_chamber'],
])(
  'refuses a database edit of a band that sets %s',
  async (assignment, cause) => {
    await expect(
      pool.query(
        `UPDATE factory_settings SET ${assignment} WHERE weight_from = 70`,
      ),
    ).rejects.toThrow(cause);
  },
);

it.each([
  ['max_psi = 79', 'Chart fork-a, band 70-80 kg: psi exceeds max_psi'],
  ['max_rebound = 7', 'rebound exceeds max_rebound'],
  ['compression_origin = NULL', 'require compression_origin'],
  ["id = 'fork-c'", 'foreign key'],
  ["brand = ''", 'factory_text'],
  ["source_url = 'javascript:alert(1)'", 'source_url'],
])(
  'refuses a database edit of a chart that sets %s',
  async (assignment, cause) => {
    await expect(
      pool.query(`UPDATE factory_charts SET ${assignment} WHERE id = 'fork-a'`),
    ).rejects.toThrow(cause);
  },
);

it('lets one transaction raise pressures before it raises max_psi', async () => {
  await runTransaction(pool, async client => {
    await client.query('UPDATE factory_settings SET psi = psi + 50');
    await client.query('UPDATE factory_charts SET max_psi = max_psi + 50');
  });

  expect(await listRows('settings', 'fork-a')).toMatchObject([
    { psi: 120 },
    { psi: 130 },
  ]);
});
