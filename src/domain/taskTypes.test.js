import { existsSync } from 'node:fs';

import { buildBike, COIL_SHOCK, HARDTAIL } from '../../test/records';
import {
  buildStarterPlan,
  getManualId,
  getSuggestedInterval,
  listTaskTypes,
} from './taskTypes';

function listPlanTypes(bikeFields) {
  return buildStarterPlan(buildBike(bikeFields)).map(task => task.type);
}

it('plans no shock or pivot task for a hardtail', () => {
  expect(listPlanTypes(HARDTAIL.bike)).toEqual([
    'fork-lower-legs',
    'fork-full-service',
    'chain-wear',
    'brake-pads',
    'brake-bleed',
    'tire-sealant',
    'bolt-check',
  ]);
});

it.each([
  ['shock-air-can', {}, COIL_SHOCK.bike],
  ['tire-sealant', { tubeless: true }, { tubeless: false }],
  ['motor-and-battery', { type: 'emtb' }, { type: 'mtb' }],
])('plans %s only for a bike with that part', (type, withPart, withoutPart) => {
  expect(listPlanTypes(withPart)).toContain(type);
  expect(listPlanTypes(withoutPart)).not.toContain(type);
});

it.each([
  ['fox36 factory', 'fork-full-service', 'Fox', 125, 365],
  ['Rock Shox Lyrik', 'fork-lower-legs', 'RockShox', 50, null],
  ['RockShox Pike', 'fork-full-service', 'RockShox', 200, null],
  ['ohlins rxf 38', 'fork-lower-legs', 'Öhlins', 50, null],
  ['Öhlins RXF36', 'fork-full-service', 'Öhlins', 100, 365],
  ['Fox 36', 'fork-lower-legs', null, 50, null],
  ['DVO Onyx', 'fork-full-service', null, 125, 365],
])(
  'credits the interval of a %s’s %s to %s',
  (forkModel, type, maker, intervalValue, intervalDays) => {
    const bike = buildBike({ forkModel, forkChartId: null });

    expect(getSuggestedInterval(type, bike)).toEqual({
      maker,
      interval: { intervalKind: 'hours', intervalValue, intervalDays },
    });
  },
);

it('takes the shock’s maker from its own chart', () => {
  const bike = buildBike({
    shockModel: 'SIDLuxe',
    shockChartId: 'rockshox-sidluxe',
  });

  expect(getSuggestedInterval('shock-air-can', bike).maker).toBe('RockShox');
});

it.each(listTaskTypes(buildBike({ type: 'emtb' })))(
  'ships a manual for %s',
  type => {
    const manualId = getManualId({ type });

    expect(existsSync(`server/content/articles/manual/${manualId}.md`)).toBe(
      true,
    );
  },
);

it('has no manual for the rider’s own task', () => {
  expect(getManualId({ type: 'constructor' })).toBeNull();
});
