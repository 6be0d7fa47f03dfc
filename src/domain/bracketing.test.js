import { buildBike, buildSetup } from '../../test/records';
import { isRuledOut, planBracketing } from './bracketing';
import { listRemedies } from './symptoms';

/** Rates the fork's starting value and then each trial. Returns the values proposed on the way. */
function rateTrials({ tag, values, limits = {} }, ratings) {
  const setup = buildSetup(values);
  const remedy = listRemedies(buildBike(), 'fork').find(
    candidate => candidate.tag === tag,
  );
  const results = [];
  const trials = [];
  let plan = { nextValue: setup[remedy.fieldName] };
  for (const rating of ratings) {
    results.push({ value: plan.nextValue, rating });
    plan = planBracketing({ remedy, setup, limits, results });
    if (!plan.isSettled) {
      trials.push(plan.nextValue);
    }
  }
  return { plan, trials, settledValue: plan.isSettled ? plan.nextValue : null };
}

const PACKS_DOWN = { tag: 'packsDown', values: { forkRebound: 8 } };

it('tries 10, 6, 11 and 9 for a fork that packs down at 8, and settles at 9', () => {
  expect(rateTrials(PACKS_DOWN, [2, 4, 1, 3, 5])).toMatchObject({
    trials: [10, 6, 11, 9],
    settledValue: 9,
  });
});

it('starts the second round from the best value of the first', () => {
  expect(rateTrials(PACKS_DOWN, [2, 4, 1]).plan).toMatchObject({
    roundNumber: 2,
    roundCount: 2,
    baseline: { value: 10, rating: 4 },
  });
});

it('keeps the starting value when all ratings tie', () => {
  expect(rateTrials(PACKS_DOWN, [3, 3, 3, 3, 3]).settledValue).toBe(8);
});

it('keeps the earlier of two tied trials', () => {
  expect(rateTrials(PACKS_DOWN, [2, 4, 4]).plan.baseline.value).toBe(10);
});

it('tries 0 and 3 for a bouncy rebound of 1, never −1', () => {
  const { trials } = rateTrials(
    { tag: 'bouncy', values: { forkRebound: 1 } },
    [2, 3],
  );

  expect(trials).toEqual([0, 3]);
});

it('skips a value that already has a rating', () => {
  expect(
    rateTrials({ tag: 'bouncy', values: { forkRebound: 1 } }, [2, 4, 1]),
  ).toMatchObject({
    trials: [0, 3],
    settledValue: 0,
  });
});

it.each([
  ['closed', 10, 12],
  ['open', 10, 8],
  ['middle', 0, -2],
])(
  'softens compression counted from %s from %d to %d',
  (forkCompressionOrigin, forkLsc, expected) => {
    const { trials } = rateTrials(
      { tag: 'harsh', values: { forkCompressionOrigin, forkLsc } },
      [2],
    );

    expect(trials).toEqual([expected]);
  },
);

it('steps air by 10, 5 and 2.5 % of each baseline, rounded to 1 psi', () => {
  expect(
    rateTrials(
      { tag: 'unusedTravel', values: { forkPsi: 86 } },
      [2, 3, 1, 2, 4, 5, 3],
    ),
  ).toMatchObject({ trials: [77, 95, 73, 81, 79, 83], settledValue: 79 });
});

it('rounds tire steps to 0.5 psi', () => {
  const { trials } = rateTrials(
    { tag: 'lowGrip', values: { frontTirePsi: 24 } },
    [3, 3, 3, 3, 3, 3],
  );

  expect(trials).toEqual([21.5, 26.5, 23, 25, 23.5, 24.5]);
});

it('takes a tire no lower than 15 psi for low grip', () => {
  const { trials } = rateTrials(
    { tag: 'lowGrip', values: { frontTirePsi: 16 } },
    [2],
  );

  expect(trials).toEqual([15]);
});

it.each([
  ['bottomsOut', { forkPsi: 80 }, [88, 84, 82]],
  ['rimStrikes', { frontTirePsi: 20 }, [22, 21, 20.5]],
])('never tries less air for %s', (tag, values, expectedTrials) => {
  expect(rateTrials({ tag, values }, [3, 1, 1, 1]).trials).toEqual(
    expectedTrials,
  );
});

it('clamps a trial to the maximum pressure', () => {
  const { trials } = rateTrials(
    {
      tag: 'bottomsOut',
      values: { forkPsi: 100 },
      limits: { forkMaxPsi: 105 },
    },
    [2],
  );

  expect(trials).toEqual([105]);
});

it('does not let the clamp lower a pressure that bottoms out', () => {
  const { trials } = rateTrials(
    { tag: 'bottomsOut', values: { forkPsi: 130 } },
    [2],
  );

  expect(trials).toEqual([]);
});

it.each([
  [2, true],
  [3, false],
])(
  'with a best rating of %d, rules the setting out: %s',
  (rating, expected) => {
    expect(isRuledOut({ value: 8, rating })).toBe(expected);
  },
);
