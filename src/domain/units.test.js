import { buildProfile } from '../../test/records';
import {
  convertChangeToDisplay,
  convertToDisplayValue,
  convertToStoredValue,
  getUnits,
  parseDecimal,
  stepValue,
  UNITS,
} from './units';

describe('parseDecimal', () => {
  it.each(['28,5', '28.5', ' 28.5 '])('reads "%s" as 28.5', text => {
    expect(parseDecimal(text)).toBe(28.5);
  });

  it.each(['2,,4', '1.2.3', '1e3', 'abc', '-'])(
    'returns NaN for "%s"',
    text => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );

  it('returns null for blank text', () => {
    expect(parseDecimal('  ')).toBeNull();
  });
});

describe('display values', () => {
  it('shows bar with one decimal', () => {
    expect(convertToDisplayValue(23.5, UNITS.bar)).toBe(1.6);
  });

  it.each([
    [1.55, 'bar'],
    [233, 'lb'],
    [1.15, 'in'],
  ])('shows a typed %d %s as typed', (typedValue, symbol) => {
    const storedValue = convertToStoredValue(typedValue, UNITS[symbol]);

    expect(convertToDisplayValue(storedValue, UNITS[symbol])).toBe(typedValue);
  });

  it('shows a change in bar with the figures that its ends have alone', () => {
    expect(convertChangeToDisplay(24, 22.5, UNITS.bar)).toEqual({
      from: 1.7,
      to: 1.6,
      amount: 0.1,
    });
  });

  it('keeps two decimals in the wet adjustment of a typed 1.55 bar', () => {
    const wetPsi = convertToStoredValue(1.55, UNITS.bar) - 1.5;

    expect(convertToDisplayValue(wetPsi, UNITS.bar)).toBe(1.45);
  });

  it('does not show a rise to a typed 1.68 bar as a drop from 1.7', () => {
    expect(convertChangeToDisplay(24, 24.36672, UNITS.bar)).toEqual({
      from: 1.65,
      to: 1.68,
      amount: 0.03,
    });
  });

  it('keeps a change of 1 psi visible in bar', () => {
    expect(convertChangeToDisplay(23.5, 22.5, UNITS.bar)).toEqual({
      from: 1.62,
      to: 1.55,
      amount: 0.07,
    });
  });
});

describe('getUnits', () => {
  it('uses the tire unit for suspension unless one is set', () => {
    expect(
      getUnits(buildProfile({ pressureUnit: 'bar' })).suspensionPressure.symbol,
    ).toBe('bar');
  });

  it('pairs inches with miles', () => {
    expect(getUnits(buildProfile({ lengthUnit: 'in' })).distance.symbol).toBe(
      'mi',
    );
  });
});

it.each([
  [86, 1, 87],
  [86.4, 1, 87],
  [86.4, -1, 86],
])('steps %d psi in direction %d to %d', (psi, direction, expectedPsi) => {
  expect(stepValue(psi, direction, UNITS.psi)).toBe(expectedPsi);
});
