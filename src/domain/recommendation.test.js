import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  buildBike,
  buildSetup,
  COIL_SHOCK,
  HARDTAIL,
} from '../../test/records';
import { getRecommendation } from './recommendation';
import { listRemedies } from './symptoms';

const ARTICLE_DIRECTORY = path.join(__dirname, '../../server/content/articles');

/** The rear is rated lower unless `ratings` says otherwise. */
function recommendFor(tags, { ratings, bike, setup, limits = {} } = {}) {
  return getRecommendation(
    { frontRating: 4, rearRating: 2, ...ratings, tags },
    { bike: buildBike(bike), setup: buildSetup(setup), limits, style: 'trail' },
  );
}

function buildTrial(fieldName, nextValue) {
  return { kind: 'trial', remedy: { fieldName }, plan: { nextValue } };
}

const FIRST_TRIALS = [
  ['bottomsOut', 'shockPsi', 204],
  ['rimStrikes', 'rearTirePsi', 26.5],
  ['unusedTravel', 'shockPsi', 166],
  ['bouncy', 'shockRebound', 4],
  ['packsDown', 'shockRebound', 8],
  ['harsh', 'shockLsc', 9],
  ['dives', 'shockLsc', 5],
  ['lowGrip', 'rearTirePsi', 21.5],
];

it.each(FIRST_TRIALS)(
  'answers %s with %s at %d',
  (tag, fieldName, nextValue) => {
    expect(recommendFor([tag])).toMatchObject(buildTrial(fieldName, nextValue));
  },
);

it.each(FIRST_TRIALS.map(([tag], index) => [tag, index]))(
  'puts %s before every tag of lower priority',
  (expectedTag, index) => {
    const tags = FIRST_TRIALS.slice(index)
      .map(([tag]) => tag)
      .reverse();

    expect(recommendFor(tags).remedy.tag).toBe(expectedTag);
  },
);

it('tunes the front on a tie', () => {
  expect(
    recommendFor(['harsh'], { ratings: { frontRating: 2 } }),
  ).toMatchObject(buildTrial('forkLsc', 12));
});

it('changes nothing with both ratings at 5', () => {
  const ratings = { frontRating: 5, rearRating: 5 };

  expect(recommendFor(['harsh'], { ratings })).toEqual({ kind: 'none' });
});

it('changes nothing without a tag', () => {
  expect(recommendFor([])).toEqual({ kind: 'none' });
});

it.each([
  ['harsh', 166],
  ['dives', 204],
])('tunes air for %s when compression has no value', (tag, expectedPsi) => {
  expect(recommendFor([tag], { setup: { shockLsc: null } })).toMatchObject(
    buildTrial('shockPsi', expectedPsi),
  );
});

it('skips a tag whose setting has no value', () => {
  expect(
    recommendFor(['bouncy', 'harsh'], { setup: { shockRebound: null } }),
  ).toMatchObject(buildTrial('shockLsc', 9));
});

it('asks for the air pressure when neither it nor compression has a value', () => {
  expect(
    recommendFor(['harsh'], { setup: { shockLsc: null, shockPsi: null } }),
  ).toMatchObject({
    kind: 'missingValue',
    remedy: { fieldName: 'shockPsi' },
  });
});

it('tunes the tire for the harsh rear of a hardtail', () => {
  expect(recommendFor(['harsh'], HARDTAIL)).toMatchObject(
    buildTrial('rearTirePsi', 21.5),
  );
});

it.each([
  ['bottomsOut', 'more'],
  ['unusedTravel', 'less'],
])('answers %s on a coil with %s spring instead of air', (tag, effect) => {
  expect(recommendFor([tag], COIL_SHOCK)).toMatchObject({
    kind: 'spring',
    remedy: { effect },
  });
});

it('has no trial for bottoming out at the maximum pressure', () => {
  expect(
    recommendFor(['bottomsOut'], { limits: { shockMaxPsi: 185 } }).kind,
  ).toBe('atLimit');
});

it('has no trial for low grip on a tire below 15 psi', () => {
  expect(recommendFor(['lowGrip'], { setup: { rearTirePsi: 9 } }).kind).toBe(
    'atLimit',
  );
});

it('also suggests a spacer for bottoming out with sag in range', () => {
  expect(recommendFor(['bottomsOut']).isSpacerSuggested).toBe(true);
});

it.each([
  ['too much sag', { setup: { shockSagMm: 20 } }],
  ['unmeasured sag', { setup: { shockSagMm: null } }],
  ['every spacer fitted', { limits: { shockMaxTokens: 1 } }],
])('suggests no spacer with %s', (_description, options) => {
  expect(recommendFor(['bottomsOut'], options).isSpacerSuggested).toBe(false);
});

it('links every remedy to a shipped article', () => {
  const remedies = [
    ...listRemedies(buildBike(), 'fork'),
    ...listRemedies(buildBike(), 'shock'),
    ...listRemedies(buildBike(HARDTAIL.bike), 'shock'),
  ];
  const hasArticle = ({ articleId }) =>
    ['problem', 'tip'].some(kind =>
      existsSync(path.join(ARTICLE_DIRECTORY, kind, `${articleId}.md`)),
    );

  expect(remedies.filter(remedy => !hasArticle(remedy))).toEqual([]);
});
