import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';

import { findHeader, MAX_HEADER_LINE } from './header.js';
import { listUnreadableCells } from './unreadableCells.js';

const MAX_FILE_SIZE_MB = 20;
const BYTES_PER_MB = 1_000_000;
const DELIMITERS = [',', ';', '\t'];
const SPREADSHEET_PRECISION = 15;

/** Removes invisible characters and collapses whitespace, no-break spaces included. */
function normalizeCell(text) {
  return text
    .replace(/\p{Format}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The header decides, because a title or decimal commas would mislead a count. */
function findDelimiter(text) {
  const lines = text.split('\n', MAX_HEADER_LINE);
  return DELIMITERS.find(delimiter =>
    findHeader(lines.map(line => ({ cells: line.split(delimiter) }))),
  );
}

function parseCsv(bytes) {
  if (!isUtf8(bytes)) {
    throw new Error(
      'The file is not valid UTF-8 text or an .xlsx workbook. Save it as "CSV UTF-8" or as .xlsx.',
    );
  }
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  if (delimiter === undefined) {
    return [];
  }
  return parse(text, {
    delimiter,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    on_record: (cells, { lines }) => ({
      line: lines,
      cells: cells.map(normalizeCell),
    }),
  });
}

function formatWorkbookCell(cell) {
  // A formula that a spreadsheet shows as 66 may be stored as 66.00000000000001.
  return typeof cell === 'number'
    ? String(Number(cell.toPrecision(SPREADSHEET_PRECISION)))
    : normalizeCell(String(cell ?? ''));
}

async function parseWorkbook(file, bytes) {
  const sheets = await readExcelFile(bytes).catch(cause => {
    throw new Error('The file is not a readable .xlsx workbook.', { cause });
  });
  return sheets.map(({ sheet, data }, sheetIndex) => ({
    file: `${file} [${sheet}]`,
    records: data.map((cells, index) => ({
      line: index + 1,
      cells: cells.map(formatWorkbookCell),
    })),
    unreadableCells: listUnreadableCells(bytes, sheetIndex),
  }));
}

/**
 * Reads a CSV file as one sheet, or all sheets of an xlsx workbook.
 * A sheet is `{file, records: [{line, cells}], unreadableCells?}`, and every cell is text.
 */
export async function readSheets(file) {
  const { size } = await stat(file);
  if (size > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    throw new Error(
      `The file has ${size} bytes, which exceeds the limit of ${MAX_FILE_SIZE_MB} MB.`,
    );
  }
  const bytes = await readFile(file);
  return path.extname(file).toLowerCase() === '.xlsx'
    ? parseWorkbook(file, bytes)
    : [{ file, records: parseCsv(bytes) }];
}
