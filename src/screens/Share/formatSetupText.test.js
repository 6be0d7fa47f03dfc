import {
  buildBike,
  buildProfile,
  buildSetup,
  HARDTAIL,
} from '../../../test/records';
import { getUnits } from '../../domain/units';
import { formatSetupText } from './formatSetupText';

function formatText({ bike, setup, profile }) {
  return formatSetupText({
    bike: buildBike(bike),
    setup: buildSetup(setup),
    units: getUnits(buildProfile(profile)),
  });
}

it('lists the known values of each part, with click origins', () => {
  const setup = { ...HARDTAIL.setup, forkHsr: null, forkHsc: 1 };

  expect(formatText({ bike: HARDTAIL.bike, setup }).split('\n')).toEqual([
    'Trail 1 · Home trails',
    'MTB · Santa Cruz Hightower · 2023',
    '',
    'Fork: Fox 36 FLOAT GRIP2, 130 mm',
    'Air pressure: 86 psi',
    'Sag: 23 mm (17.7 %)',
    'Volume spacers: 1',
    'Rebound: 6 clicks from closed',
    'Compression: 10 clicks from closed',
    'High-speed compression: 1 click from closed',
    '',
    'Front tire: 22 psi',
    'Rear tire: 24 psi',
  ]);
});

it('uses the rider’s units', () => {
  expect(formatText({ profile: { pressureUnit: 'bar' } })).toContain(
    'Air pressure: 12.8 bar',
  );
});

it('leaves out an unknown shock stroke', () => {
  const text = formatText({ bike: { shockStrokeMm: null } });

  expect(text).toContain('Shock: Fox FLOAT X\n');
});

it('gives sag no percentage when the stroke is unknown', () => {
  const text = formatText({ bike: { shockStrokeMm: null } });

  expect(text).toContain('Sag: 15 mm\n');
});

it('leaves the notes out', () => {
  expect(formatText({ setup: { notes: 'Gate code 4711' } })).not.toContain(
    '4711',
  );
});
