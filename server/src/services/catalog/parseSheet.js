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

function describeExpectedValue(table, column) {
  const { expectation } = table.columns[column];
  return table.requiredColumns.includes(column)
    ? `Expected ${expectation}.`
    : `Expected ${expectation}, or a blank cell.`;
}

function listInvalidCells(table, row) {
  return Object.keys(row.source.cells)
    .filter(column => row.values[column] === undefined)
    .map(column =>
      createProblem(row, column, describeExpectedValue(table, column)),
    );
}

function* checkCellLayout(file, header, { line, cells }) {
  // Even a blank extra cell can mean that the row's values have shifted.
  if (cells.length > header.cells.length) {
    yield {
      file,
      line,
      message: `The row has ${cells.length} cells and the header ${header.cells.length}. Quote a value that contains the delimiter, or remove the extra cells.`,
    };
  }
  for (const [index, value] of cells.entries()) {
    if (value !== '' && header.cells[index] === '') {
      const message = 'The column has no header.';
      yield { file, line, column: index + 1, value, message };
    }
  }
}

function isImportedCell(header, { line, column }) {
  return line > header.line && header.columns[column - 1] !== undefined;
}

/**
 * Returns `{file, table, rows, problems}`, or null for a sheet with no header.
 * A row is `{values, source: {file, line, cells}}`. In `values` a blank cell is
 * null and an invalid one undefined, so the row's other cells are still checked.
 */
export function parseSheet({ file, records, unreadableCells = [] }) {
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
    ...dataRecords.flatMap(record => [
      ...checkCellLayout(file, header, record),
    ]),
    ...unreadableCells
      .filter(cell => isImportedCell(header, cell))
      .map(cell => ({ file, ...cell })),
  ];
  return { file, table: header.table, rows, problems };
}
