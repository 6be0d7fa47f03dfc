import { checkHeader, findHeader } from './header.js';
import { createProblem } from './problems.js';

function parseCell(table, column, text = '') {
  const { schema, defaultValue = null } = table.columns[column];
  if (text !== '') {
    return schema.safeParse(text).data;
  }
  return table.requiredColumns.includes(column) ? undefined : defaultValue;
}

function parseRecord(file, { table, columns }, record) {
  const cells = {};
  const values = {};
  for (const column of table.columnNames) {
    if (columns.includes(column)) {
      cells[column] = record.cells[columns.indexOf(column)] ?? '';
    }
    values[column] = parseCell(table, column, cells[column]);
  }
  return { values, source: { file, line: record.line, cells } };
}

function listInvalidCells(table, row) {
  return Object.keys(row.source.cells)
    .filter(column => row.values[column] === undefined)
    .map(column =>
      createProblem(
        row,
        column,
        `Expected ${table.columns[column].expectation}.`,
      ),
    );
}

function listUnnamedCells(file, header, { line, cells }) {
  const message =
    'The column has no header. Quote a value that contains the delimiter.';
  return cells.flatMap((value, index) =>
    value !== '' && !header.cells[index]
      ? [{ file, line, column: index + 1, value, message }]
      : [],
  );
}

/**
 * Returns `{file, table, rows, problems}`, or null for a sheet with no header.
 * A row is `{values, source: {file, line, cells}}`. In `values` a blank cell is
 * null and an invalid one undefined, so the row's other cells are still checked.
 */
export function parseSheet({ file, records }) {
  const header = findHeader(records);
  if (header === undefined) {
    return null;
  }
  const dataRecords = records.filter(
    ({ line, cells }) => line > header.line && cells.some(Boolean),
  );
  const rows = dataRecords.map(record => parseRecord(file, header, record));
  const problems = [
    ...checkHeader(file, header),
    ...rows.flatMap(row => listInvalidCells(header.table, row)),
    ...dataRecords.flatMap(record => listUnnamedCells(file, header, record)),
  ];
  return { file, table: header.table, rows, problems };
}
