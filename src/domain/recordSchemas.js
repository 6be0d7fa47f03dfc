import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import recordSchemas from '../api/generated/recordSchemas.json';

const DEFAULTS_BY_TYPE = mapValues(recordSchemas, ({ properties }) =>
  mapValues(
    pickBy(properties, property => 'default' in property),
    'default',
  ),
);

/** Returns the values that the server gives to a record's omitted fields. */
export function getRecordDefaults(type) {
  return DEFAULTS_BY_TYPE[type];
}

/** A type that only a newer server knows has none. */
export function listRequiredFields(type) {
  return recordSchemas[type]?.required ?? [];
}

/** Returns what the server accepts in one field, so that forms declare no limits of their own. */
export function getFieldConstraints(type, fieldName) {
  const property = recordSchemas[type].properties[fieldName];
  const valueTypes = [property.type].flat();
  return {
    min: property.minimum,
    max: property.maximum,
    maxLength: property.maxLength,
    options: property.enum,
    isInteger: valueTypes.includes('integer'),
    isRequired: valueTypes.includes('string')
      ? property.minLength > 0
      : !valueTypes.includes('null'),
  };
}
