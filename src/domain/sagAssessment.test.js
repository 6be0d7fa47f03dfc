import { loadFactoryChart } from '../../test/catalog';
import { buildBike, COIL_SHOCK } from '../../test/records';
import { assessSag, needsCorrection } from './sagAssessment';

const FOX_36_CHARTS = { fork: loadFactoryChart('fox-36-float-grip2-2021') };

/** The fork has 100 mm of travel, so its sag in mm is also its percentage. */
function assessFork(setup, { bike, style = 'trail', charts } = {}) {
  return assessSag(
    { setup, bike: buildBike({ forkTravelMm: 100, ...bike }), style, charts },
    'fork',
  );
}

function assessCoilShock(setup) {
  const bike = buildBike({ ...COIL_SHOCK.bike, shockStrokeMm: 50 });
  return assessSag({ setup, bike, style: 'trail' }, 'shock');
}

it('has no assessment before the sag is measured', () => {
  expect(assessFork({ forkPsi: 80 })).toBeNull();
});

it.each([
  ['adds air in proportion to the sag', 'downhill', 90, 25.5, 102],
  ['lets air out in proportion to the sag', 'downhill', 90, 19.5, 78],
  ['adds at most 15 percent', 'trail', 80, 30, 92],
  ['lets out at most 15 percent', 'trail', 80, 5, 68],
  ['keeps at least 20 psi', 'trail', 22, 5, 20],
])('%s', (_description, style, forkPsi, forkSagMm, expectedPsi) => {
  expect(assessFork({ forkPsi, forkSagMm }, { style }).correction).toEqual({
    field: 'forkPsi',
    oldValue: forkPsi,
    newValue: expectedPsi,
  });
});

it.each([
  ['the rider’s maximum', { forkMaxPsi: 115 }, 115],
  ['120 psi when the maximum is unknown', {}, 120],
])('stops a correction at %s', (_description, bike, expectedPsi) => {
  expect(assessFork({ forkPsi: 110, forkSagMm: 30 }, { bike })).toMatchObject({
    correction: { newValue: expectedPsi },
    reachedMaxPsi: expectedPsi,
  });
});

it.each([120, 130])(
  'proposes nothing for deep sag at %d of 120 psi',
  forkPsi => {
    expect(assessFork({ forkPsi, forkSagMm: 30 })).toMatchObject({
      correction: null,
      reachedMaxPsi: 120,
    });
  },
);

it('gives only the direction when the pressure is unknown', () => {
  expect(assessFork({ forkSagMm: 30 })).toMatchObject({
    direction: 'firmer',
    correction: null,
  });
});

it('needs no correction outside the style’s band but inside the maker’s', () => {
  const assessment = assessFork(
    { forkPsi: 86, forkSagMm: 16 },
    { style: 'enduro', charts: FOX_36_CHARTS },
  );

  expect(assessment.status).toBe('inMakerRange');
  expect(needsCorrection(assessment)).toBe(false);
});

it.each([
  [17.5, 625],
  [11, 400],
])(
  'replaces a 500 lb/in shock spring at %d of 50 mm with a %d',
  (shockSagMm, expectedRate) => {
    expect(
      assessCoilShock({ shockSpringRate: 500, shockSagMm }).correction,
    ).toEqual({
      field: 'shockSpringRate',
      oldValue: 500,
      newValue: expectedRate,
    });
  },
);

it('rounds a fork spring to the nearest 5 lb/in', () => {
  const { correction } = assessFork(
    { forkSpringRate: 45, forkSagMm: 21 },
    { bike: { forkSpringType: 'coil' } },
  );

  expect(correction.newValue).toBe(55);
});
