import path from 'node:path';

import { importCatalog } from '../../src/services/catalog/importCatalog.js';

export const CATALOG_DIRECTORY = path.join(
  import.meta.dirname,
  '../../content/catalog',
);

/** Imports the shipped catalog, unless the database already has a chart. */
export async function seedCatalog({ pool }) {
  const { rowCount } = await pool.query('SELECT FROM factory_charts LIMIT 1');
  if (rowCount === 0) {
    await importCatalog(pool, [CATALOG_DIRECTORY]);
  }
}
