import fc from 'fast-check';
import clamp from 'lodash/clamp';

import { buildBike, buildSetup } from '../../test/records';
import { planBracketing } from './bracketing';
import { getFieldName, getSetupField, POSITIONS } from './setupFields';
import { listRemedies } from './symptoms';

const SEED = 20270109;
const RIDER_COUNT = 5000;
const MAX_SIMULATED_RIDE_COUNT = 50;

const fraction = fc.integer({ min: 0, max: 1000 }).map(value => value / 1000);
const riderArbitrary = fc.record({
  remedy: fc.constantFrom(
    ...POSITIONS.flatMap(position => listRemedies(buildBike(), position)),
  ),
  origin: fc.constantFrom('open', 'middle', 'closed'),
  clickTotal: fc.integer({ min: 2, max: 30 }),
  maxPsi: fc.integer({ min: 80, max: 400 }),
  startFraction: fraction,
  hiddenBestFraction: fraction,
  ratingErrors: fc.array(fc.integer({ min: -1, max: 1 }), { minLength: 1 }),
});

/** Restates the limits, so that the simulation does not take them from the code under test. */
function getExpectedRange({ remedy, origin, clickTotal, maxPsi }) {
  if (remedy.parameter === 'psi') {
    return { min: 20, max: maxPsi };
  }
  if (remedy.parameter === 'tirePsi') {
    return { min: remedy.tag === 'lowGrip' ? 15 : 5, max: 65 };
  }
  if (remedy.parameter === 'lsc' && origin === 'middle') {
    const clicksEachWay = Math.floor(clickTotal / 2);
    return { min: -clicksEachWay, max: clicksEachWay };
  }
  return { min: 0, max: clickTotal };
}

/** The rider loses a point for each tenth of the range away from a hidden best value, give or take one. */
function simulateRun(rider) {
  const { remedy, ratingErrors } = rider;
  const { min, max } = getExpectedRange(rider);
  const { position } = getSetupField(remedy.fieldName);
  const hiddenBestValue = min + rider.hiddenBestFraction * (max - min);
  const setup = buildSetup({
    [remedy.fieldName]: min + Math.round(rider.startFraction * (max - min)),
    [getFieldName(position, 'compressionOrigin')]: rider.origin,
  });
  const limits = {
    [getFieldName(position, 'maxPsi')]: rider.maxPsi,
    [getFieldName(position, 'maxRebound')]: rider.clickTotal,
    [getFieldName(position, 'maxLsc')]: rider.clickTotal,
  };

  const results = [];
  let plan = { nextValue: setup[remedy.fieldName], isSettled: false };
  while (!plan.isSettled && results.length < MAX_SIMULATED_RIDE_COUNT) {
    const value = plan.nextValue;
    const penalty = Math.round(
      (10 * Math.abs(value - hiddenBestValue)) / (max - min),
    );
    const ratingError = ratingErrors[results.length % ratingErrors.length];
    results.push({ value, rating: clamp(5 - penalty + ratingError, 1, 5) });
    plan = planBracketing({ remedy, setup, limits, results });
  }
  const settled = results.find(({ value }) => value === plan.nextValue);
  return { remedy, min, max, results, start: results[0], settled };
}

const runs = fc
  .sample(riderArbitrary, { seed: SEED, numRuns: RIDER_COUNT })
  .map(simulateRun);

it('settles within 5 rides for clicks and 7 for a pressure', () => {
  const overlongRuns = runs.filter(({ remedy, results }) => {
    const isClickField = getSetupField(remedy.fieldName).quantity === 'clicks';
    return results.length > (isClickField ? 5 : 7);
  });

  expect(overlongRuns).toEqual([]);
});

it('never leaves the limits', () => {
  const outOfRangeRuns = runs.filter(({ results, min, max }) =>
    results.some(({ value }) => value < min || value > max),
  );

  expect(outOfRangeRuns).toEqual([]);
});

it('never settles on a value rated below its start', () => {
  expect(
    runs.filter(({ start, settled }) => settled.rating < start.rating),
  ).toEqual([]);
});

it('never asks for the same value twice', () => {
  const repeatingRuns = runs.filter(
    ({ results }) =>
      new Set(results.map(({ value }) => value)).size < results.length,
  );

  expect(repeatingRuns).toEqual([]);
});

it('improves the rating of more than a quarter of the riders', () => {
  const improvedRuns = runs.filter(
    ({ start, settled }) => settled.rating > start.rating,
  );

  expect(improvedRuns.length).toBeGreaterThan(RIDER_COUNT / 4);
});
