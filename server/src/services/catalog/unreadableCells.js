// read-excel-file returns a formula without a result and the covered cells of a merge
// as blank, with no option to report them. Imported, they would clear stored values.
import { unzipSync } from 'fflate';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// Each pattern captures a cell's column letters and row number.
const RULES = [
  {
    pattern: /<c r="([A-Z]+)(\d+)"[^<>]* t="e"/g,
    message: 'The formula has an error, such as #N/A.',
  },
  {
    // Only spreadsheet applications calculate. Scripts leave the <v> after <f> out or empty.
    pattern:
      /<c r="([A-Z]+)(\d+)"(?![^<>]* t="str")[^<>]*><f[^<>]*>[^<>]*<\/f>(?!<v>[^<])/g,
    message:
      'The formula has no saved result. Open the workbook and save it again.',
  },
  {
    pattern: /<mergeCell ref="([A-Z]+)(\d+):/g,
    message: 'The cell is merged. Unmerge it and fill each cell.',
  },
];

/** Converts column letters to a 1-based number: A is 1 and AA is 27. */
function parseColumnLetters(letters) {
  return [...letters].reduce(
    (number, letter) => number * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}

/** Lists those cells of one sheet as `{line, column, message}`. */
export function listUnreadableCells(workbookBytes, sheetIndex) {
  // Spreadsheet applications number the sheets' entries in tab order.
  const entryName = `xl/worksheets/sheet${sheetIndex + 1}.xml`;
  const entries = unzipSync(workbookBytes, {
    filter: entry => entry.name === entryName,
  });
  const xml = new TextDecoder().decode(entries[entryName]);

  return RULES.flatMap(({ pattern, message }) =>
    Array.from(xml.matchAll(pattern), ([, letters, rowNumber]) => ({
      line: Number(rowNumber),
      column: parseColumnLetters(letters),
      message,
    })),
  );
}
