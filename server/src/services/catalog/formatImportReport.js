import { TABLES } from './tables.js';

const ACTIONS = ['added', 'changed', 'removed'];

function formatSheet({ file, table, rows }) {
  return `Read ${file} as ${table.name} (rows: ${rows.length})`;
}

function formatDifference({ column, from, to }) {
  return `${column} ${from ?? 'blank'} -> ${to ?? 'blank'}`;
}

function formatChange({ tableName, action, key, differences }) {
  const line = `${action} ${tableName} ${key}`;
  return differences
    ? `${line}: ${differences.map(formatDifference).join(', ')}`
    : line;
}

function formatTotals(table, changes) {
  const tableChanges = changes.filter(
    change => change.tableName === table.name,
  );
  const totals = ACTIONS.map(action => {
    const { length } = tableChanges.filter(change => change.action === action);
    return `${length} ${action}`;
  });
  return `${table.name}: ${totals.join(', ')}`;
}

/** Formats the result of `importCatalog`. A dry run also lists each change. */
export function formatImportReport(
  { sheets, skippedFiles, changes },
  { isDryRun },
) {
  return [
    ...sheets.map(formatSheet),
    ...skippedFiles.map(
      file => `Skipped ${file}. To import it, save it as .xlsx.`,
    ),
    ...(isDryRun ? changes.map(formatChange) : []),
    ...TABLES.map(table => formatTotals(table, changes)),
    isDryRun ? 'Dry run. Nothing was imported.' : 'Import complete.',
  ].join('\n');
}
