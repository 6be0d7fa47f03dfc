import { loadFactoryChart } from '../../test/catalog';
import { calculateFactorySuggestion } from './factorySuggestion';
import { convertToStoredValue, UNITS } from './units';

const FOX_36 = loadFactoryChart('fox-36-float-grip2-2021');
const FLOAT_X = loadFactoryChart('fox-float-x-2022');
const LYRIK = loadFactoryChart('rockshox-lyrik-d1-d2-debonair-plus-2023-150');
const MATTOC = loadFactoryChart('manitou-mattoc-pro-2023-140');

function readChart(chart, inputs) {
  return calculateFactorySuggestion(chart, {
    riderWeightKg: 75,
    gearWeightKg: 5,
    bikeType: 'mtb',
    travelMm: 160,
    ...inputs,
  });
}

function readChartInPounds(chart, riderWeightLb, gearWeightLb = 0) {
  return readChart(chart, {
    riderWeightKg: convertToStoredValue(riderWeightLb, UNITS.lb),
    gearWeightKg: convertToStoredValue(gearWeightLb, UNITS.lb),
  });
}

it.each([
  ['fox-36-float-grip2-2021', 86, 6],
  ['rockshox-lyrik-d1-d2-debonair-plus-2023-150', 78, null],
  ['rockshox-lyrik-e1-linear-xl-2027-160', 140, null],
  ['fox-float-x-2022', 165, 7],
  ['manitou-mattoc-pro-2023-140', 64, 10],
])('reads %s at 75 + 5 kg as %d psi, rebound %s', (chartId, psi, rebound) => {
  expect(readChart(loadFactoryChart(chartId))).toMatchObject({ psi, rebound });
});

describe('the row', () => {
  it.each([45, 120])('is missing off the chart, at %d kg', riderWeightKg => {
    expect(readChart(FOX_36, { riderWeightKg })).toBeNull();
  });

  it('is missing in a chart without rows', () => {
    expect(readChart({ ...FOX_36, settings: [] })).toBeNull();
  });

  it('is missing above the last single weight', () => {
    expect(readChartInPounds(MATTOC, 241)).toBeNull();
  });

  it('is the band that starts at 180 lb for 169 + 11 lb', () => {
    expect(readChartInPounds(FOX_36, 169, 11).psi).toBe(89);
  });

  it.each([
    [120, 66],
    [250, 117],
  ])('includes the outer edge at %d lb', (weightLb, expectedPsi) => {
    expect(readChartInPounds(FOX_36, weightLb).psi).toBe(expectedPsi);
  });

  it('is the lighter band in a gap between bands', () => {
    const chart = loadFactoryChart('dvo-onyx-38-2024');

    expect(readChartInPounds(chart, 139.5).row).toMatchObject({ psi: 50 });
  });

  it('ignores gear where the maker goes by body weight', () => {
    expect(readChart(FLOAT_X, { gearWeightKg: 20 }).psi).toBe(165);
  });

  it('does not depend on the order of the settings', () => {
    const settings = [...FOX_36.settings].reverse();

    expect(readChart({ ...FOX_36, settings }).psi).toBe(86);
  });
});

describe('the pressure', () => {
  it.each([
    [100, 50, 'orLess'],
    [260, 100, 'orMore'],
  ])(
    'at the open end of %d lb is %d psi %s',
    (weightLb, psi, pressureBound) => {
      expect(readChartInPounds(LYRIK, weightLb)).toMatchObject({
        psi,
        pressureBound,
      });
    },
  );

  it('is the midpoint of an open-ended range', () => {
    expect(
      readChart(loadFactoryChart('formula-nebbia'), { riderWeightKg: 130 }),
    ).toMatchObject({ psi: 200, pressureBound: null });
  });

  it('gains the e-bike offset on an e-MTB', () => {
    expect(readChart(LYRIK, { bikeType: 'emtb' })).toMatchObject({
      psi: 88,
      ebikeOffsetPsi: 10,
    });
  });

  it('is capped at the maximum after the offset', () => {
    expect(readChart({ ...LYRIK, maxPsi: 85 }, { bikeType: 'emtb' }).psi).toBe(
      85,
    );
  });

  it('is interpolated for a second chamber too', () => {
    // 176.4 lb is 82 % of the way from 78 psi at 160 lb to 88 psi at 180 lb.
    expect(readChart(MATTOC).secondaryPsi).toBe(86);
  });
});

it('rounds the midpoint of a click range', () => {
  expect(readChart(loadFactoryChart('fox-float-x2-2021'))).toMatchObject({
    rebound: 10,
    hsr: 5,
    lsc: 14,
    hsc: 7,
    compressionOrigin: 'closed',
  });
});

it.each([
  [160, 1],
  [170, 0],
  [155, null],
])('gives the stock spacers for %d mm as %s', (travelMm, expectedCount) => {
  expect(readChart(FOX_36, { travelMm }).tokens).toBe(expectedCount);
});
