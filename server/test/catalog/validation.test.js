import { describe, expect, it } from 'vitest';

import {
  BAND_HEADER,
  createTestCatalog,
  SPACER_HEADER,
} from './catalogFixtures.js';

const { listProblems } = await createTestCatalog();

function listFileProblems(...lines) {
  return listProblems({ 'edit.csv': lines });
}

/** Imports a table of one row, whose header is the keys of `values`. */
function listRowProblems(values) {
  return listFileProblems(
    Object.keys(values).join(),
    Object.values(values).join(),
  );
}

describe('one band', () => {
  const band = {
    chart_id: 'fork-a',
    weight_from: 60,
    weight_to: 70,
    weight_unit: 'kg',
    psi: 70,
  };

  it.each([
    ['an unknown chart', { chart_id: 'fork-z' }, 'chart_id', 'fork-z'],
    ['a missing unit', { weight_unit: '' }, 'weight_unit', ''],
    ['an unknown unit', { weight_unit: 'stone' }, 'weight_unit', 'stone'],
    ['a weight in another unit', { weight_to: '70 lb' }, 'weight_to', '70 lb'],
    ['no weight', { weight_from: '', weight_to: '' }, 'weight_from', ''],
    ['reversed weights', { weight_to: 50 }, 'weight_to', '50'],
    ['a pressure over max_psi', { psi: 121 }, 'psi', '121'],
    ['a range that ends over max_psi', { psi_to: 121 }, 'psi_to', '121'],
    ['a pressure that no setup stores', { psi: 19 }, 'psi', '19'],
    ['a pressure in another unit', { psi: '25 bar' }, 'psi', '25 bar'],
    ['a range in one cell', { psi: '70-80' }, 'psi', '70-80'],
    ['a reversed range', { psi_to: 60 }, 'psi_to', '60'],
    ['a range with no low end', { rebound_to: 5 }, 'rebound', ''],
    ['rebound past the total', { rebound: 11 }, 'rebound', '11'],
    ['compression past the total', { lsc: 13 }, 'lsc', '13'],
    ['a fraction of a click', { rebound: 5.5 }, 'rebound', '5.5'],
    ['compression with no origin', { chart_id: 'shock-b', hsc: 0 }, 'hsc', '0'],
    ['negative clicks from closed', { lsc: -1 }, 'lsc', '-1'],
    ['an unnamed second chamber', { secondary_psi: 90 }, 'secondary_psi', '90'],
  ])('is refused with %s', async (description, values, column, value) => {
    expect(await listRowProblems({ ...band, ...values })).toMatchObject([
      { file: 'edit.csv', line: 2, column, value },
    ]);
  });

  it("may have values at the chart's limits", async () => {
    expect(
      await listRowProblems({ ...band, psi: 120, rebound: 10, lsc: 12 }),
    ).toEqual([]);
  });

  it('may have "clicks" after a count', async () => {
    expect(await listRowProblems({ ...band, rebound: '9 clicks' })).toEqual([]);
  });

  it('may have negative clicks from the middle', async () => {
    const problems = await listProblems({
      'a.csv': [
        'id,kind,brand,model,compression_origin',
        'fork-c,fork,Maker,C,middle',
      ],
      'b.csv': [`${BAND_HEADER},lsc`, 'fork-c,60,70,kg,70,-2'],
    });

    expect(problems).toEqual([]);
  });
});

describe("a chart's bands", () => {
  function listBandProblems(...bands) {
    return listFileProblems(
      `${BAND_HEADER},psi_to`,
      ...bands.map(band => `fork-a,${band}`),
    );
  }

  it.each([
    ['overlap', '60,70,kg,70,', '69,80,kg,80,', 'weight_from'],
    ['repeat a single weight', '60,60,kg,70,', '60,60,kg,70,', 'weight_from'],
    ['contain a single weight', '60,70,kg,70,', '65,65,kg,75,', 'weight_from'],
    ['have two open starts', ',60,kg,70,', ',70,kg,80,', 'weight_from'],
    ['follow an open end', '60,,kg,70,', '80,90,kg,80,', 'weight_from'],
    ['mix units', '60,70,kg,70,', '160,170,lb,80,', 'weight_unit'],
    ['fall in pressure', '60,70,kg,70,', '70,80,kg,69,', 'psi'],
    ['fall at the high end', '60,70,kg,70,90', '70,80,kg,75,85', 'psi_to'],
  ])('may not %s', async (description, firstBand, secondBand, column) => {
    expect(await listBandProblems(firstBand, secondBand)).toMatchObject([
      { line: 3, column },
    ]);
  });

  it.each([
    ['share an edge', '60,70,kg,70,', '70,80,kg,80,'],
    ['leave a gap', '60,70,kg,70,', '75,80,kg,80,'],
    ['come in any order', '70,80,kg,80,', '60,70,kg,70,'],
    ['overlap in pressure', '60,70,kg,70,85', '70,80,kg,80,95'],
  ])('may %s', async (description, firstBand, secondBand) => {
    expect(await listBandProblems(firstBand, secondBand)).toEqual([]);
  });

  it('are each reported when one wide band overlaps them', async () => {
    const problems = await listBandProblems(
      '50,100,kg,60,',
      '60,70,kg,70,',
      '70,80,kg,80,',
    );

    expect(problems).toMatchObject([{ line: 3 }, { line: 4 }]);
  });
});

describe('a chart', () => {
  const chart = { id: 'fork-a', kind: 'fork', brand: 'Maker', model: 'Fork A' };
  const longText = 'x'.repeat(60);

  it.each([
    ['an id with spaces', { id: 'fork a' }, 'id'],
    ['an unknown kind', { kind: 'dropper' }, 'kind'],
    ['no brand', { brand: '' }, 'brand'],
    ['a NUL character', { brand: 'Ma\0ker' }, 'brand'],
    [
      'a name that no bike stores',
      { model: longText, variant: longText },
      'model',
    ],
    ['reversed years', { year_from: 2025, year_to: 2024 }, 'year_to'],
    [
      'a script as its source',
      { source_url: 'javascript:alert(1)' },
      'source_url',
    ],
    [
      'a second shock chamber',
      { kind: 'shock', secondary_chamber: 'IRT' },
      'secondary_chamber',
    ],
    ['a max_psi below a stored band', { max_psi: 75 }, 'max_psi'],
    ['a click total below a stored band', { max_rebound: 7 }, 'max_rebound'],
  ])('is refused with %s', async (description, values, column) => {
    expect(await listRowProblems({ ...chart, ...values })).toMatchObject([
      { line: 2, column },
    ]);
  });

  it('may not be in two files', async () => {
    const lines = ['id,kind,brand,model', 'fork-c,fork,Maker,C'];

    expect(
      await listProblems({ 'a.csv': lines, 'b.csv': lines }),
    ).toMatchObject([{ file: 'b.csv', line: 2, column: 'id' }]);
  });
});

describe('spacers', () => {
  it('may not repeat a travel', async () => {
    expect(
      await listFileProblems(SPACER_HEADER, 'fork-a,160,1,4', 'fork-a,160,2,4'),
    ).toMatchObject([{ line: 3, column: 'travel_mm' }]);
  });

  it('may not have a stock count over the maximum', async () => {
    expect(
      await listFileProblems(SPACER_HEADER, 'fork-a,160,5,4'),
    ).toMatchObject([{ column: 'max_count' }]);
  });
});

it('lists every problem of every file in one run', async () => {
  const problems = await listProblems({
    'a.csv': [
      `${BAND_HEADER},rebound`,
      'fork-a,60,70,kg,70,slow',
      'fork-a,65,80,kg,130,5',
    ],
    'b.csv': '',
    'c.csv': [SPACER_HEADER, 'fork-z,160,1,4'],
  });

  expect(problems).toMatchObject([
    { file: 'a.csv', line: 2, column: 'rebound', value: 'slow' },
    { file: 'a.csv', line: 3, column: 'weight_from', value: '65' },
    { file: 'a.csv', line: 3, column: 'psi', value: '130' },
    { file: 'b.csv' },
    { file: 'c.csv', line: 2, column: 'chart_id', value: 'fork-z' },
  ]);
});
