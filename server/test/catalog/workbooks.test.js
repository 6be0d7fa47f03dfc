import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import {
  BAND_HEADER,
  createTestCatalog,
  SPACER_HEADER,
} from './catalogFixtures.js';

const { importFiles, listProblems, listRows } = await createTestCatalog();

const BAND_ROW = 'fork-a,120,130,lb,57.5';
const BAND_COLUMNS = BAND_HEADER.split(',');

it('gives the same band with a title above the header', async () => {
  const rows = [
    ['Air chart'],
    [null],
    BAND_COLUMNS,
    ['fork-a', 120, '130', 'lbs', 57.50000000000001],
  ];

  await importFiles({ 'edit.xlsx': await writeExcelFile(rows).toBuffer() });

  expect(await listRows('settings', 'fork-a')).toMatchObject([
    { weight_from: 120, weight_to: 130, weight_unit: 'lb', psi: 57.5 },
  ]);
});

it('reads every sheet with a header', async () => {
  const workbook = writeExcelFile([
    { sheet: 'Notes', data: [['From the manual']] },
    { sheet: 'Air', data: [BAND_COLUMNS, BAND_ROW.split(',')] },
    {
      sheet: 'Tokens',
      data: [SPACER_HEADER.split(','), ['fork-a', 150, 2, 5]],
    },
  ]);

  const { sheets } = await importFiles({
    'edit.xlsx': await workbook.toBuffer(),
  });

  expect(sheets.map(sheet => sheet.table.name)).toEqual([
    'settings',
    'spacers',
  ]);
});

it('names the sheet and row of a problem', async () => {
  const data = [[null], BAND_COLUMNS, [null], ['fork-a', 60, 70, 'kg', 'firm']];
  const bytes = await writeExcelFile([{ sheet: 'Air', data }]).toBuffer();

  expect(await listProblems({ 'edit.xlsx': bytes })).toMatchObject([
    { file: 'edit.xlsx [Air]', line: 4, column: 'psi', value: 'firm' },
  ]);
});

it('reads a cell formatted as a percentage', async () => {
  const rows = [
    ['id', 'kind', 'brand', 'model', 'sag_from_percent'],
    ['fork-a', 'fork', 'Maker', 'Fork A', { value: 0.29, format: '0%' }],
  ];

  await importFiles({ 'edit.xlsx': await writeExcelFile(rows).toBuffer() });

  expect(await listRows('charts', 'fork-a')).toMatchObject([
    { sag_from_percent: 29 },
  ]);
});

it('refuses a formula error', async () => {
  // Saved by LibreOffice Calc: the chart fork-a with =NA() as its max_psi, in E2.
  const bytes = await readFile(new URL('formulaError.xlsx', import.meta.url));

  expect(await listProblems({ 'edit.xlsx': bytes })).toMatchObject([
    { line: 2, column: 5, message: expect.stringContaining('formula') },
  ]);
});

it.each([
  [
    'a formula without a saved result',
    { type: 'Formula', value: '4+4' },
    'saved result',
  ],
  ['a cell merged across columns', { value: 8, columnSpan: 2 }, 'merged'],
])('refuses %s', async (_, cell, expectedMessage) => {
  const rows = [
    [...BAND_COLUMNS, 'rebound', 'hsr'],
    ['fork-a', 60, 70, 'kg', 70, cell, null],
  ];
  const bytes = await writeExcelFile(rows).toBuffer();

  expect(await listProblems({ 'edit.xlsx': bytes })).toMatchObject([
    { line: 2, column: 6, message: expect.stringContaining(expectedMessage) },
  ]);
});

describe('a cell merged across rows', () => {
  async function listMergeProblems(columnName) {
    const data = [
      [...BAND_COLUMNS, columnName],
      ['fork-a', 60, 70, 'kg', 70, { value: 8, rowSpan: 2 }],
      ['fork-a', 70, 80, 'kg', 80, null],
    ];
    const workbook = writeExcelFile([
      { sheet: 'Notes', data: [['From the manual']] },
      { sheet: 'Air', data },
    ]);
    return listProblems({ 'edit.xlsx': await workbook.toBuffer() });
  }

  it('is refused in an imported column', async () => {
    expect(await listMergeProblems('rebound')).toMatchObject([
      { line: 2, column: 6, message: expect.stringContaining('merged') },
    ]);
  });

  it('is ignored in a notes column', async () => {
    expect(await listMergeProblems('notes')).toEqual([]);
  });
});

it('skips the lock file of an open workbook', async () => {
  expect(
    await listProblems({
      'edit.csv': [BAND_HEADER, BAND_ROW],
      '~$edit.xlsx': 'lock',
    }),
  ).toEqual([]);
});
