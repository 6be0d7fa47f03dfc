import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { parseSheet } from './parseSheet.js';
import { readSheets } from './readSheets.js';
import { TABLES } from './tables.js';

// Spreadsheets keep lock files, named "~$…" or ".~lock…", beside an open file.
const CATALOG_FILE_PATTERN = /^[^.~].*\.(csv|tsv|xlsx)$/i;
// Saved beside the exported CSV files, one of these may hold the editor's changes.
const UNSUPPORTED_FILE_PATTERN = /^[^.~].*\.(ods|xls|numbers)$/i;

async function listFiles(inputPath) {
  if (!(await stat(inputPath)).isDirectory()) {
    return { files: [inputPath], skippedFiles: [] };
  }
  const names = (await readdir(inputPath)).sort();
  const listMatches = pattern =>
    names
      .filter(name => pattern.test(name))
      .map(name => path.join(inputPath, name));
  const files = listMatches(CATALOG_FILE_PATTERN);
  if (files.length === 0) {
    throw new Error('The directory has no .csv, .tsv or .xlsx file.');
  }
  return { files, skippedFiles: listMatches(UNSUPPORTED_FILE_PATTERN) };
}

async function parseFile(file) {
  const sheets = (await readSheets(file)).map(parseSheet).filter(Boolean);
  if (sheets.length === 0) {
    const headers = TABLES.map(
      table => `${table.name} (${table.requiredColumns.join(', ')})`,
    );
    throw new Error(
      `No header found. Expected the columns of ${headers.join(' or ')}, separated by commas, semicolons or tabs.`,
    );
  }
  return sheets;
}

/** Parses files and directories. An unreadable one is a problem, and the rest are still read. */
export async function readInputs(inputPaths) {
  const fileProblems = [];

  async function collectResults(paths, operation) {
    const results = [];
    for (const file of new Set(paths)) {
      try {
        results.push(await operation(file));
      } catch (error) {
        const message =
          error.code === 'ENOENT'
            ? 'No such file or directory.'
            : error.message;
        fileProblems.push({ file, message });
      }
    }
    return results;
  }

  const inputs = await collectResults(inputPaths, listFiles);
  const files = inputs.flatMap(input => input.files);
  const sheets = (await collectResults(files, parseFile)).flat();
  return {
    sheets,
    skippedFiles: inputs.flatMap(input => input.skippedFiles),
    problems: [...fileProblems, ...sheets.flatMap(sheet => sheet.problems)],
  };
}
