import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { getMidpoint } from './ranges';
import { getSagBand } from './sag';
import { applySetupValues } from './setupChanges';
import { getSetupField, getTravelMm, SETUP_FIELDS } from './setupFields';
import { getClickOrigin, getPartLimit, getProposalRange } from './setupLimits';
import { calculateTirePressures } from './tirePressure';
import { convertToDisplayValue, convertToStoredValue } from './units';

const COMPRESSION_FIELD_NAMES = SETUP_FIELDS.filter(
  field => field.damping === 'compression',
).map(field => field.name);

const TYPICAL_SPRING_VALUES = {
  forkPsi: 80,
  forkSecondaryPsi: 150,
  forkSpringRate: 45,
  shockPsi: 180,
  shockSpringRate: 450,
};

function normalizeEdit(value, savedValue, unit) {
  if (typeof value === 'string') {
    return value.trim();
  }
  // 86 psi shows as 5.9 bar, so entering 5.9 again must not store 85.6 psi.
  const isDisplayedValue =
    savedValue !== null &&
    value ===
      convertToStoredValue(convertToDisplayValue(savedValue, unit), unit);
  return isDisplayedValue ? savedValue : value;
}

/**
 * Returns `setup` as a form with `edits` would save it. A change of spring
 * clears an unedited sag, and a change of origin keeps the click counts.
 */
export function buildSetupDraft(setup, edits, units) {
  return applySetupValues(setup, {
    ...pick(setup, COMPRESSION_FIELD_NAMES),
    ...mapValues(edits, (value, fieldName) =>
      normalizeEdit(
        value,
        setup[fieldName],
        units[getSetupField(fieldName)?.quantity],
      ),
    ),
  });
}

function getTypicalValue(fieldName, { bike, setup, profile, limits }) {
  const { position, parameter, damping } = getSetupField(fieldName);
  if (parameter === 'tirePsi') {
    return calculateTirePressures(profile, bike)[fieldName];
  }
  if (parameter === 'sagMm') {
    const band = getSagBand(profile.style, position);
    return (getTravelMm(bike, position) * getMidpoint(band)) / 100;
  }
  if (damping && getClickOrigin(fieldName, setup) !== 'middle') {
    return (getPartLimit(fieldName, limits) ?? 0) / 2;
  }
  return TYPICAL_SPRING_VALUES[fieldName] ?? 0;
}

/**
 * Returns the value at which a stepper starts an empty field: a whole step of
 * `unit` near a typical value, within the part's limits.
 * @param {{bike, setup, profile, limits}} context
 */
export function getStartValue(fieldName, unit, context) {
  const { min, max } = getProposalRange(
    fieldName,
    context.setup,
    context.limits,
  );
  const stepCount = Math.round(
    getTypicalValue(fieldName, context) / unit.factor / unit.step,
  );
  return clamp(convertToStoredValue(stepCount * unit.step, unit), min, max);
}
