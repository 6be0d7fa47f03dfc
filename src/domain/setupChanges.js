import {
  getFieldName,
  getFieldValue,
  getSetupField,
  getSetupValues,
  POSITIONS,
  SETUP_FIELDS,
} from './setupFields';

export const SPRING_PARAMETERS = ['psi', 'secondaryPsi', 'springRate'];

/**
 * Lists the values that differ, as `{field, oldValue, newValue}`. Compression
 * changes also carry `oldOrigin` and `newOrigin`, and the same count from
 * another origin is a change. A null setup has no values.
 */
export function diffSetups(oldSetup, newSetup) {
  const oldValues = getSetupValues(oldSetup);
  const newValues = getSetupValues(newSetup);

  return SETUP_FIELDS.map(({ name, position, damping }) => ({
    field: name,
    oldValue: oldValues[name],
    newValue: newValues[name],
    ...(damping === 'compression' && {
      oldOrigin: getFieldValue(oldValues, position, 'compressionOrigin'),
      newOrigin: getFieldValue(newValues, position, 'compressionOrigin'),
    }),
  })).filter(
    change =>
      change.oldValue !== change.newValue ||
      (change.newValue !== null && change.oldOrigin !== change.newOrigin),
  );
}

/** Whether a change is something to pump, turn or fit. Sag is only measured. */
export function isAdjustment({ field, newValue }) {
  return (
    newValue !== null &&
    !['sagMm', 'compressionOrigin'].includes(getSetupField(field).parameter)
  );
}

/**
 * Returns `setup` with `values` set, and clears what they outdate unless
 * `values` sets it too: the sag after a change of spring, and the compression
 * clicks after a change of origin.
 */
export function applySetupValues(setup, values) {
  const outdatedValues = {};

  for (const position of POSITIONS) {
    const isChanged = parameter => {
      const fieldName = getFieldName(position, parameter);
      return fieldName in values && values[fieldName] !== setup[fieldName];
    };
    if (SPRING_PARAMETERS.some(isChanged)) {
      outdatedValues[getFieldName(position, 'sagMm')] = null;
    }
    if (isChanged('compressionOrigin')) {
      outdatedValues[getFieldName(position, 'lsc')] = null;
      outdatedValues[getFieldName(position, 'hsc')] = null;
    }
  }
  return { ...setup, ...outdatedValues, ...values };
}
