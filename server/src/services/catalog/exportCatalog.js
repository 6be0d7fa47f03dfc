import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { findCatalog } from '../../repositories/catalog.js';
import { TABLES } from './tables.js';

function formatCsv(table, rows) {
  return stringify(rows, {
    // Without a byte-order mark, Excel does not read the file as UTF-8.
    bom: true,
    columns: table.columnNames,
    escape_formulas: true,
    header: true,
  });
}

/** Writes one CSV file per table into `outputDirectory` and returns their paths. */
export async function exportCatalog(
  pool,
  outputDirectory,
  { shouldOverwrite = false } = {},
) {
  const getFile = table => path.join(outputDirectory, `${table.name}.csv`);
  const files = TABLES.map(getFile);
  // An existing file may hold edits that have not been imported yet.
  const existingFile = files.find(existsSync);
  if (existingFile && !shouldOverwrite) {
    throw new Error(
      `${existingFile} exists. Choose another directory, or pass --overwrite.`,
    );
  }

  const catalog = await findCatalog(pool);
  await mkdir(outputDirectory, { recursive: true });
  for (const table of TABLES) {
    await writeFile(getFile(table), formatCsv(table, catalog[table.name]));
  }
  return files;
}
