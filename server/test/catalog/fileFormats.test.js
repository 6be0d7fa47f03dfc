import { describe, expect, it } from 'vitest';

import { formatImportReport } from '../../src/services/catalog/formatImportReport.js';
import { BAND_HEADER, createTestCatalog } from './catalogFixtures.js';

const { importFiles, listProblems, listRows } = await createTestCatalog();

const BAND_ROW = 'fork-a,120,130,lb,57.5';
const CLEAN_CSV = `${BAND_HEADER}\n${BAND_ROW}\n`;
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';').replace('.', ',');
const EXPECTED_BANDS = [
  { weight_from: 120, weight_to: 130, weight_unit: 'lb', psi: 57.5 },
];

describe('CSV', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['semicolons and decimal commas', SEMICOLON_CSV],
    ['a quoted decimal comma', CLEAN_CSV.replace('57.5', '"57,5"')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    [
      'tabs around a blank cell',
      'chart_id\thsr\tweight_from\tweight_to\tweight_unit\tpsi\nfork-a\t\t120\t130\tlb\t57.5',
    ],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    [
      'header case and spaces',
      ` Chart ID ,Weight From,WEIGHT_TO,Weight unit,PSI\n${BAND_ROW}`,
    ],
    [
      'another column order',
      'psi,weight_unit,weight_to,weight_from,chart_id\n57.5,lb,130,120,fork-a',
    ],
    ['blank rows', `\n${BAND_HEADER}\n,,,,\n\n${BAND_ROW}\n,,,,\n`],
    ['blank columns', `,${BAND_HEADER},,\n,${BAND_ROW},,`],
    ['a title above the header', `Forks, shocks, and psi\n\n${SEMICOLON_CSV}`],
    ['every cell quoted', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
    ['a notes column', `${BAND_HEADER},Notes\n${BAND_ROW},page 12`],
    ['scientific notation', CLEAN_CSV.replace('57.5', '5.75E+01')],
    ['"lbs"', CLEAN_CSV.replace('lb', 'Lbs')],
    ['a unit after the weight', CLEAN_CSV.replace('120', '120 lbs')],
    ['a unit after the number', CLEAN_CSV.replace('57.5', '57.5\u00A0PSI')],
  ])('gives the same band with %s', async (description, text) => {
    await importFiles({ 'edit.csv': text });

    expect(await listRows('settings', 'fork-a')).toMatchObject(EXPECTED_BANDS);
  });

  it.each(['latin1', 'utf16le'])('refuses %s text by name', async encoding => {
    const bytes = Buffer.from(
      'id,kind,brand,model\nrxf,fork,Öhlins,RXF',
      encoding,
    );

    expect(await listProblems({ 'edit.csv': bytes })).toEqual([
      {
        file: 'edit.csv',
        message: expect.stringContaining('not valid UTF-8'),
      },
    ]);
  });

  it('counts the title and blank rows in line numbers', async () => {
    const text = `Title\r\n\r\n${BAND_HEADER}\r\n\r\nfork-a,60,70,kg,firm\r\n`;

    expect(await listProblems({ 'edit.csv': text })).toMatchObject([
      { line: 5 },
    ]);
  });

  it('does not read an unquoted decimal comma as the next column', async () => {
    const lines = [`${BAND_HEADER},rebound`, 'fork-a,60,70,kg,57,5,'];

    expect(await listProblems({ 'edit.csv': lines })).toMatchObject([
      { line: 2, message: expect.stringContaining('Quote a value') },
    ]);
  });

  it('refuses a misspelled column', async () => {
    const lines = [`${BAND_HEADER},rebund`, `${BAND_ROW},5`];

    expect(await listProblems({ 'edit.csv': lines })).toMatchObject([
      { line: 1, column: 6, value: 'rebund' },
    ]);
  });

  it('reports a missing required column once, not per row', async () => {
    const lines = [
      'chart_id,weight_from,weight_to,psi',
      'fork-a,60,70,70',
      'fork-a,70,80,80',
    ];

    expect(await listProblems({ 'edit.csv': lines })).toMatchObject([
      { line: 1, column: 'weight_unit' },
    ]);
  });
});

it('reports an .ods file in a directory as skipped', async () => {
  const result = await importFiles({ 'edit.csv': CLEAN_CSV, 'edit.ods': '' });

  expect(formatImportReport(result, { isDryRun: false })).toMatch(
    /^Skipped .*edit\.ods/m,
  );
});

it.each([
  [
    'a file over 20 MB',
    { 'edit.csv': Buffer.alloc(20_000_001) },
    'limit of 20 MB',
  ],
  ['an empty file', { 'edit.csv': '' }, 'No header found'],
  [
    'an unclosed quote',
    { 'edit.csv': `${BAND_HEADER}\n"${BAND_ROW}` },
    'Quote Not Closed',
  ],
  [
    'a duplicate column',
    { 'edit.csv': `${BAND_HEADER},PSI` },
    'Duplicate of column psi',
  ],
  [
    'a value under a blank header',
    { 'edit.csv': `${BAND_HEADER},\n${BAND_ROW},5` },
    'no header',
  ],
  ['a damaged workbook', { 'edit.xlsx': CLEAN_CSV }, 'not a readable .xlsx'],
  ['a directory with no table', { 'notes.md': 'Notes' }, 'no .csv'],
])('refuses %s with its cause', async (description, files, cause) => {
  expect(await listProblems(files)).toMatchObject([
    { message: expect.stringContaining(cause) },
  ]);
});
