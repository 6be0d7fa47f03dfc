import { loadFactoryChart } from '../../test/catalog';
import { buildBike } from '../../test/records';
import {
  getEntryRange,
  getProposalRange,
  getSetupLimits,
  listExcessPressures,
} from './setupLimits';

const forkChart = loadFactoryChart('fox-36-float-grip2-2021');

describe('the highest proposed fork pressure', () => {
  it.each([
    ["the rider's maximum", { forkMaxPsi: 110 }, forkChart, 110],
    ["the chart's maximum", {}, forkChart, 120],
    [
      'the top of a chart with no maximum',
      {},
      { ...forkChart, maxPsi: null },
      117,
    ],
  ])('is %s', (description, bikeFields, chart, expectedPsi) => {
    const limits = getSetupLimits(buildBike(bikeFields), { fork: chart });

    expect(getProposalRange('forkPsi', {}, limits).max).toBe(expectedPsi);
  });
});

it.each([
  ['forkPsi', 120],
  ['shockPsi', 250],
])(
  'stops proposals for %s at %d psi with no chart',
  (fieldName, expectedPsi) => {
    expect(
      getProposalRange(fieldName, {}, getSetupLimits(buildBike())).max,
    ).toBe(expectedPsi);
  },
);

it('splits a click total around the middle', () => {
  expect(
    getProposalRange(
      'forkLsc',
      { forkCompressionOrigin: 'middle' },
      { forkMaxLsc: 14 },
    ),
  ).toEqual({ min: -7, max: 7 });
});

it('limits an entered sag to the travel', () => {
  expect(getEntryRange('forkSagMm', {}, getSetupLimits(buildBike()))).toEqual({
    min: 0,
    max: 160,
  });
});

it('lists a pressure as excessive only above a known maximum', () => {
  const limits = getSetupLimits(buildBike(), { fork: forkChart });

  expect(listExcessPressures({ forkPsi: 121, shockPsi: 400 }, limits)).toEqual([
    { position: 'fork', psi: 121, maxPsi: 120 },
  ]);
});
