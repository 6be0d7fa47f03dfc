import { buildBike } from '../../test/records';
import { calculateSagPercent, getSagBand, getSagStatus } from './sag';

it.each([
  ['fork', { forkSagMm: 28 }, 17.5],
  ['shock', { shockSagMm: 15 }, 27.3],
  ['fork', { forkSagMm: null }, null],
])('calculates %s sag of %j as %p', (position, setup, expectedPercent) => {
  expect(calculateSagPercent(setup, buildBike(), position)).toBe(
    expectedPercent,
  );
});

it.each([
  [14.9, 'low'],
  [15, 'inRange'],
  [20, 'inRange'],
  [20.1, 'high'],
])(
  'rates a trail fork sag of %d percent as %s',
  (sagPercent, expectedStatus) => {
    expect(getSagStatus(sagPercent, getSagBand('trail', 'fork'))).toBe(
      expectedStatus,
    );
  },
);
