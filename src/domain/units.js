import round from 'lodash/round';

const PSI_PER_BAR = 14.504;
const STORED_DECIMALS = 6;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * `factor` is the stored amount in one display unit, and `step` is a stepper's
 * increment. A value shows `decimals`, or up to `typedDecimals` when it comes
 * from a number that the rider typed in that unit.
 */
export const UNITS = {
  psi: { symbol: 'psi', factor: 1, decimals: 1, step: 1 },
  bar: {
    symbol: 'bar',
    factor: PSI_PER_BAR,
    decimals: 1,
    typedDecimals: 2,
    step: 0.1,
  },
  mm: { symbol: 'mm', factor: 1, decimals: 1, step: 1 },
  in: { symbol: 'in', factor: 25.4, decimals: 2, step: 0.05 },
  kg: { symbol: 'kg', factor: 1, decimals: 1, step: 1 },
  lb: { symbol: 'lb', factor: 0.45359237, decimals: 1, step: 1 },
  km: { symbol: 'km', factor: 1000, decimals: 1, step: 1 },
  mi: { symbol: 'mi', factor: 1609.344, decimals: 1, step: 1 },
  springRate: { symbol: 'lb/in', factor: 1, decimals: 1, step: 5 },
  count: { symbol: '', factor: 1, decimals: 0, step: 1 },
};

const TIRE_PRESSURE_UNITS = {
  psi: { ...UNITS.psi, step: 0.5 },
  bar: { ...UNITS.bar, step: 0.05 },
};

/** Returns the rider's display unit for each quantity. */
export function getUnits(profile) {
  return {
    suspensionPressure:
      UNITS[profile.suspensionPressureUnit ?? profile.pressureUnit],
    tirePressure: TIRE_PRESSURE_UNITS[profile.pressureUnit],
    length: UNITS[profile.lengthUnit],
    weight: UNITS[profile.weightUnit],
    distance: profile.lengthUnit === 'mm' ? UNITS.km : UNITS.mi,
    springRate: UNITS.springRate,
    clicks: UNITS.count,
    count: UNITS.count,
  };
}

export function convertToStoredValue(displayValue, unit) {
  return round(displayValue * unit.factor, STORED_DECIMALS);
}

/** Returns `unit` with its most decimals for every value, which changes only bar. */
export function getPreciseUnit(unit) {
  return { ...unit, decimals: unit.typedDecimals ?? unit.decimals };
}

/** Converts a stored value to the rounded number that the rider sees. */
export function convertToDisplayValue(storedValue, unit) {
  // Charts, rules and entries in psi have one decimal at most. More come from an
  // entry in bar, such as 1.55, or from its wet adjustment.
  const isFromTypedValue =
    round(storedValue, STORED_DECIMALS) !== round(storedValue, 1);
  const { decimals } = isFromTypedValue ? getPreciseUnit(unit) : unit;
  return round(storedValue / unit.factor, decimals);
}

function convertChange(oldValue, newValue, unit) {
  const from = convertToDisplayValue(oldValue, unit);
  const to = convertToDisplayValue(newValue, unit);
  return { from, to, amount: round(Math.abs(to - from), STORED_DECIMALS) };
}

/** Converts both ends of a change and its size, in the precise unit where rounding would hide or reverse it. */
export function convertChangeToDisplay(oldValue, newValue, unit) {
  const change = convertChange(oldValue, newValue, unit);
  return Math.sign(change.to - change.from) === Math.sign(newValue - oldValue)
    ? change
    : convertChange(oldValue, newValue, getPreciseUnit(unit));
}

/** Parses a number as riders type it. Returns null for blank text and NaN for anything else. */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  if (normalizedText === '') {
    return null;
  }
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Moves a stored value to the next multiple of the unit's step, in `direction` 1 or -1. */
export function stepValue(storedValue, direction, unit) {
  const stepCount = round(
    convertToDisplayValue(storedValue, unit) / unit.step,
    STORED_DECIMALS,
  );
  const nextStepCount =
    direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return convertToStoredValue(nextStepCount * unit.step, unit);
}
