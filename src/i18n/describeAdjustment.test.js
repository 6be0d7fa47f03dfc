import { buildProfile } from '../../test/records';
import { getUnits } from '../domain/units';
import { describeAdjustment } from './describeAdjustment';

const units = getUnits(buildProfile());

it.each([
  ['rearTirePsi', 24, 22.5, 'Let out 1.5 psi'],
  ['forkPsi', 80, 86, 'Add 6 psi'],
  ['forkPsi', null, 86, 'Pump to 86 psi'],
  ['shockSpringRate', 500, 525, 'Fit a 525 lb/in spring'],
  ['forkTokens', 1, 2, 'Let all air out, then add 1'],
  ['forkRebound', 8, 9, '1 click faster, counter-clockwise'],
  ['forkRebound', 8, 6, '2 clicks slower, clockwise'],
])(
  'describes %s from %p to %p as "%s"',
  (field, oldValue, newValue, expectedText) => {
    expect(describeAdjustment({ field, oldValue, newValue }, units)).toBe(
      expectedText,
    );
  },
);

it('names the pressure when the change rounds to 0 bar', () => {
  const barUnits = getUnits(buildProfile({ pressureUnit: 'bar' }));
  const change = { field: 'rearTirePsi', oldValue: 23.2, newValue: 23.2064 };

  expect(describeAdjustment(change, barUnits)).toBe('Pump to 1.6 bar');
});

it.each([
  [10, 'open', 9, 'open', '1 click softer, counter-clockwise'],
  [0, 'middle', -1, 'middle', '1 click softer, counter-clockwise'],
  [10, 'closed', 11, 'closed', '1 click softer, counter-clockwise'],
  [10, 'open', 10, 'closed', 'Count 10 from closed, counter-clockwise'],
])(
  'describes compression from %d (%s) to %d (%s) as "%s"',
  (oldValue, oldOrigin, newValue, newOrigin, expectedText) => {
    expect(
      describeAdjustment(
        { field: 'forkLsc', oldValue, oldOrigin, newValue, newOrigin },
        units,
      ),
    ).toBe(expectedText);
  },
);
