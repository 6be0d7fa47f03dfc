import { groupBy } from './groupBy.js';
import { TABLES } from './tables.js';

/** Returns a function from a chart id to that chart's `{charts, settings, spacers}`. */
function indexByChartId(getTableRows) {
  const indexes = TABLES.map(table => [
    table.name,
    groupBy(getTableRows(table), row => row.values[table.chartIdColumn]),
  ]);
  return chartId =>
    Object.fromEntries(
      indexes.map(([name, index]) => [name, index.get(chartId) ?? []]),
    );
}

/** A charts file without, say, a max_psi column must not erase the stored limit. */
function fillOmittedColumns(row, storedRow) {
  if (storedRow === undefined) {
    return row;
  }
  const values = { ...storedRow.values };
  for (const column of Object.keys(row.source.cells)) {
    values[column] = row.values[column];
  }
  return { ...row, values };
}

/**
 * Returns `{chartId, imported, stored}` for each chart that the sheets name.
 * `imported` and `stored` hold that chart's rows by table name.
 */
export function buildChartImports(sheets, storedCatalog) {
  const getImportedRows = indexByChartId(table =>
    sheets.filter(sheet => sheet.table === table).flatMap(sheet => sheet.rows),
  );
  const getStoredRows = indexByChartId(table =>
    storedCatalog[table.name].map(values => ({ values })),
  );
  const chartIds = sheets.flatMap(({ table, rows }) =>
    rows.map(row => row.values[table.chartIdColumn]),
  );

  return [...new Set(chartIds)].map(chartId => {
    const imported = getImportedRows(chartId);
    const stored = getStoredRows(chartId);
    const charts = imported.charts.map(row =>
      fillOmittedColumns(row, stored.charts[0]),
    );
    return { chartId, imported: { ...imported, charts }, stored };
  });
}
