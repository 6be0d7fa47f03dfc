import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';

import { applySetupValues, SPRING_PARAMETERS } from './setupChanges';
import { getFieldName, getSetupField } from './setupFields';

/**
 * What the rider has entered in the guide. A sag is kept with the spring
 * values at which it was measured, so it is cleared by a new pressure and
 * comes back with the old one.
 */
export const NO_ENTRIES = { values: {}, sagReadings: [] };

/** Returns `entries` with `value` entered in a field of `draft`. */
export function addEntry(entries, draft, fieldName, value) {
  const field = getSetupField(fieldName);
  if (field?.parameter !== 'sagMm') {
    return { ...entries, values: { ...entries.values, [fieldName]: value } };
  }
  const springValues = pick(
    draft,
    SPRING_PARAMETERS.map(parameter => getFieldName(field.position, parameter)),
  );
  const reading = { fieldName, value, springValues };
  return { ...entries, sagReadings: [...entries.sagReadings, reading] };
}

/** Returns `startValues` with the entered values, and the latest sag measured with them. */
export function applyEntries(startValues, { values, sagReadings }) {
  const draft = applySetupValues(startValues, values);
  const sagEntries = sagReadings
    .filter(({ springValues }) => isMatch(draft, springValues))
    .map(({ fieldName, value }) => [fieldName, value]);
  return { ...draft, ...Object.fromEntries(sagEntries) };
}
