import uniq from 'lodash/uniq';

import { loadFactoryChart, loadFactoryCharts } from '../../test/catalog';
import {
  getModelName,
  searchFactoryCharts,
  searchFactoryModels,
} from './factoryChartSearch';

const CHARTS = loadFactoryCharts();

function findModelNames(query, kind) {
  return uniq(searchFactoryCharts(CHARTS, { query, kind }).map(getModelName));
}

function findBestChartId(criteria) {
  return searchFactoryCharts(CHARTS, criteria)[0].id;
}

describe('searchFactoryCharts', () => {
  it.each([
    ['fox36 factory', 'Fox 36'],
    ['FOX 36 Performance Elite 29" 160mm 44mm offset', 'Fox 36'],
    ['36 fox kashima', 'Fox 36'],
    ['Fox 36 in orange', 'Fox 36'],
    ['Fox 36SL', 'Fox 36 SL'],
    ['Fox 34', 'Fox 34'],
    ['Rock Shox Lyric Ultimate 2024', 'RockShox Lyrik'],
    ['foz 36', 'Fox 36'],
    ['RockShox Zed', 'RockShox ZEB'],
    ['LyrikUltimate', 'RockShox Lyrik'],
    ['SID Ultimate 3P', 'RockShox SID'],
    ['SID Charger Race Day 2', 'RockShox SID'],
    ['SID 35', 'RockShox SID'],
    ['SID Select+ 3P Remote 29" 120mm 44 Offset', 'RockShox SID'],
    ['Marzocchi Z1 36mm', 'Marzocchi Bomber Z1'],
    ['Fox 32 SC 40', 'Fox 32'],
    ['Fox 34 Grip SL', 'Fox 34'],
    ['Fox 36 HSC/LSC', 'Fox 36'],
    ['Fox 40 dual crown', 'Fox 40'],
    ['Fox Float DPS Rhythm', 'Fox FLOAT DPS'],
    ['DVO Onyx 38 D1 SL', 'DVO Onyx 38'],
    ['Fox Float DPS 7.5”x2.0”', 'Fox FLOAT DPS'],
    ['Fox Racing Shox Float Rhythm 210/55', 'Fox FLOAT'],
    ['lyirk', 'RockShox Lyrik'],
    ['RS Pike Select+ 27.5', 'RockShox Pike'],
    ['pyke', 'RockShox Pike'],
    ['rockshocks boxer', 'RockShox BoXXer'],
    ['ZEB Ultimate Charger 3.1 RC2 38mm', 'RockShox ZEB'],
    ['SID World Cup', 'RockShox SID'],
    ['sid luxe', 'RockShox SIDLuxe'],
    ['Deluxe Select', 'RockShox Deluxe'],
    ['Delux Ultimate', 'RockShox Deluxe'],
    ['superdeluxe ultimate 230x62.5', 'RockShox Super Deluxe'],
    ['Super Delux', 'RockShox Super Deluxe'],
    ['ohlins rxf 38', 'Öhlins RXF38'],
    ['ÖHLINS RXF36 M.2', 'Öhlins RXF36'],
    ['Oehlins rxf38', 'Öhlins RXF38'],
    ['Onyx 38', 'DVO Onyx 38'],
    ['Fox Float X 210 x 55', 'Fox FLOAT X'],
    ['Float X 2-pos', 'Fox FLOAT X'],
    ['floatx2', 'Fox FLOAT X2'],
    ['Fox X2 Factory', 'Fox FLOAT X2'],
    ['marzochi z1', 'Marzocchi Bomber Z1'],
    ['Suntour Durolux', 'SR Suntour Durolux38'],
    ['xfusion sweep HLR', 'X-Fusion Sweep / Slide / Slant'],
  ])('reads "%s" as only the %s', (query, expectedName) => {
    expect(findModelNames(query)).toEqual([expectedName]);
  });

  it.each([
    'MRP Ribbon',
    'EXT Era 36',
    'Fox 49',
    'Fox DHX2',
    'Fox Float DPX2',
    'Fox Float DPX 2',
    'Factory 160',
    'Öhlins RXF34',
    'RockShox Psylo Gold RC 35mm',
    'RockShox 30 Gold RL',
    'RockShox Pike DJ',
    'Suntour Zeron 35',
    'Formula 35',
    'X-Fusion Metric',
    'Formula Nero R',
    'Fox 36 Van RC2',
    'Super Deluxe Ultimate 450lb',
    'RockShox Rudy',
    'Suntour Axon',
    'Formula Selva C',
    'Super Deluxe Coil',
    'вилка',
  ])('offers no other model for "%s"', query => {
    expect(findModelNames(query)).toEqual([]);
  });

  it.each([
    'Fox 34 Step-Cast',
    'fox 34sc',
    'fox 34 stepcst',
    'Fox 34 E-Bike+',
    'Fox 32 Taper-Cast',
    'Fox 32 Step-Cast AX',
    'Fox 32 Rhythm',
    'Pike Dual Position',
    'Mattoc Comp',
  ])('offers no chart of the parent model for "%s"', query => {
    expect(findModelNames(query)).toEqual([]);
  });

  it('finds a submodel once the catalog has it', () => {
    const stepCast = {
      ...loadFactoryChart('fox-34-float-grip-2025'),
      variant: 'Step-Cast',
    };

    expect(
      searchFactoryCharts([...CHARTS, stepCast], { query: 'Fox 34 SC' })[0],
    ).toBe(stepCast);
  });

  it('finds every chart by its own name, and no other model', () => {
    const missedCharts = CHARTS.filter(
      chart =>
        findModelNames(chart.name, chart.kind).join() !== getModelName(chart),
    );

    expect(missedCharts.map(chart => chart.name)).toEqual([]);
  });

  it('keeps to the kind', () => {
    expect(findModelNames('Lyrik', 'shock')).toEqual([]);
  });

  it.each([
    [2024, 'rockshox-lyrik-d1-d2-debonair-plus-2023-150'],
    [2027, 'rockshox-lyrik-e1-linear-xl-2027-160'],
  ])('ranks by the travel and the year %d', (year, expectedId) => {
    expect(findBestChartId({ query: 'lyrik', year, travelMm: 160 })).toBe(
      expectedId,
    );
  });

  it('prefers the year and travel in the query to those of the bike', () => {
    expect(
      findBestChartId({ query: 'lyrik 2027 150', year: 2023, travelMm: 160 }),
    ).toBe('rockshox-lyrik-e1-linear-xl-2027-150');
  });

  it.each(['lyrik MY27', 'lyrik ’27'])('reads the year in "%s"', query => {
    expect(findBestChartId({ query, year: 2023, travelMm: 160 })).toBe(
      'rockshox-lyrik-e1-linear-xl-2027-160',
    );
  });

  it('ranks a named damper first', () => {
    expect(findBestChartId({ query: 'fox 36 grip 2', year: 2023 })).toBe(
      'fox-36-float-grip2-2021',
    );
  });

  it('keeps the charts that fit neither the year nor the travel', () => {
    expect(
      searchFactoryCharts(CHARTS, {
        query: 'lyrik',
        year: 2015,
        travelMm: 200,
      }),
    ).toHaveLength(6);
  });
});

describe('searchFactoryModels', () => {
  function listNames(query, kind) {
    return searchFactoryModels(CHARTS, { query, kind }).map(({ name }) => name);
  }

  it('lists the named model before those that extend its name', () => {
    expect(listNames('float x', 'shock')).toEqual([
      'Fox FLOAT X',
      'Fox FLOAT X2',
    ]);
  });

  it.each([
    ['rock shox lyrik ultimate 2024', 'fork', 'RockShox Lyrik'],
    ['fox 36 factory grip2 160', 'fork', 'Fox 36'],
    ['fox 32 step-cast performance elite', 'fork', 'Fox 32'],
    ['superdeluxe', 'shock', 'RockShox Super Deluxe'],
  ])('lists the model at every keystroke of "%s"', (text, kind, name) => {
    const queries = [...text].map((_character, index) =>
      text.slice(0, index + 1),
    );

    expect(
      queries.filter(query => !listNames(query, kind).includes(name)),
    ).toEqual([]);
  });

  it.each([
    ['sid sl', 'fork', 'RockShox SID SL'],
    ['super deluxe', 'shock', 'RockShox Super Deluxe'],
  ])('does not list the parent model of "%s"', (query, kind, expectedName) => {
    expect(listNames(query, kind)).toEqual([expectedName]);
  });

  it('lists all 60 models for an empty query', () => {
    expect(listNames('')).toHaveLength(60);
  });
});
