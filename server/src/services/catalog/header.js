import { TABLES } from './tables.js';

export const MAX_HEADER_LINE = 50;
// A title may contain a column name or two, such as "Brand" and "Model".
const MIN_KNOWN_COLUMN_COUNT = 3;
const NOTES_COLUMN_PATTERN = /^(note|comment|remark)/i;

function normalizeName(name) {
  return name.toLowerCase().replace(/[^\p{Letter}\d]/gu, '');
}

function matchColumns(table, cells) {
  const columnsByName = new Map(
    table.columnNames.map(column => [normalizeName(column), column]),
  );
  return cells.map(cell => columnsByName.get(normalizeName(cell)));
}

/**
 * Finds the header among `{line, cells}` records and adds its `table` and the
 * `columns` that its cells name. Returns undefined if there is none.
 */
export function findHeader(records) {
  return records
    .slice(0, MAX_HEADER_LINE)
    .flatMap(record =>
      TABLES.map(table => ({
        ...record,
        table,
        columns: matchColumns(table, record.cells),
      })),
    )
    .find(
      ({ columns }) => columns.filter(Boolean).length >= MIN_KNOWN_COLUMN_COUNT,
    );
}

/**
 * An unknown column, other than the editor's notes, is a problem: ignoring a
 * misspelled one would lose its values.
 */
export function* checkHeader(file, { table, line, cells, columns }) {
  for (const [index, value] of cells.entries()) {
    const location = { file, line, column: index + 1, value };
    const column = columns[index];
    if (
      column === undefined &&
      value !== '' &&
      !NOTES_COLUMN_PATTERN.test(value)
    ) {
      yield {
        ...location,
        message: `Unknown column. The ${table.name} table has: ${table.columnNames.join(', ')}.`,
      };
    } else if (column !== undefined && columns.indexOf(column) < index) {
      yield { ...location, message: `Duplicate of column ${column}.` };
    }
  }
  for (const column of table.requiredColumns) {
    if (!columns.includes(column)) {
      yield { file, line, column, message: 'Required column is missing.' };
    }
  }
}
