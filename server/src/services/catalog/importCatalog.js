import { runTransaction } from '../../database/pool.js';
import {
  findCatalog,
  lockCatalog,
  replaceRows,
  upsertRows,
} from '../../repositories/catalog.js';
import { buildChartImports } from './chartImports.js';
import { listChanges } from './listChanges.js';
import { CatalogImportError } from './problems.js';
import { readInputs } from './readInputs.js';
import { CHARTS_TABLE, TABLES } from './tables.js';
import { checkImport } from './validation/checkImport.js';

/** Unchanged charts are not written, so a repeated import keeps row ids and the ETag. */
function planTableUpdate(table, chartImports) {
  const chartUpdates = chartImports
    .map(chartImport => ({
      changes: listChanges(table, chartImport),
      rows: chartImport.imported[table.name].map(row => row.values),
    }))
    .filter(update => update.changes.length > 0);
  return {
    table,
    changes: chartUpdates.flatMap(update => update.changes),
    rows: chartUpdates.flatMap(update => update.rows),
  };
}

async function applyTableUpdates(client, tableUpdates) {
  for (const { table, rows } of tableUpdates) {
    if (rows.length > 0) {
      const writeRows = table === CHARTS_TABLE ? upsertRows : replaceRows;
      await writeRows(client, table, rows);
    }
  }
}

/**
 * Imports catalog files and directories in one transaction, and returns the
 * `sheets` read, the `skippedFiles` and the `changes` made. Bad data throws a
 * CatalogImportError.
 */
export async function importCatalog(
  pool,
  inputPaths,
  { isDryRun = false } = {},
) {
  const {
    sheets,
    skippedFiles,
    problems: inputProblems,
  } = await readInputs(inputPaths);

  return runTransaction(pool, async client => {
    await lockCatalog(client);
    const chartImports = buildChartImports(sheets, await findCatalog(client));
    const problems = [...inputProblems, ...checkImport(chartImports)];
    if (problems.length > 0) {
      throw new CatalogImportError(problems);
    }

    const updates = TABLES.map(table => planTableUpdate(table, chartImports));
    if (!isDryRun) {
      await applyTableUpdates(client, updates);
    }
    return {
      sheets,
      skippedFiles,
      changes: updates.flatMap(update => update.changes),
    };
  });
}
