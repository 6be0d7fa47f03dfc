import isNil from 'lodash/isNil';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import upperFirst from 'lodash/upperFirst';

import { getRecordDefaults } from './recordSchemas';

export const POSITIONS = ['fork', 'shock'];

const TIRE_FIELD_NAMES = { fork: 'frontTirePsi', shock: 'rearTirePsi' };

// `quantity` is a key of getUnits(), which gives the field's unit and step.
const PARAMETERS = [
  { parameter: 'psi', quantity: 'suspensionPressure', springTypes: ['air'] },
  {
    parameter: 'secondaryPsi',
    quantity: 'suspensionPressure',
    springTypes: ['air'],
    positions: ['fork'],
  },
  { parameter: 'springRate', quantity: 'springRate', springTypes: ['coil'] },
  { parameter: 'sagMm', quantity: 'length' },
  { parameter: 'tokens', quantity: 'count', springTypes: ['air'] },
  { parameter: 'rebound', quantity: 'clicks', damping: 'rebound' },
  { parameter: 'hsr', quantity: 'clicks', damping: 'rebound' },
  { parameter: 'lsc', quantity: 'clicks', damping: 'compression' },
  { parameter: 'hsc', quantity: 'clicks', damping: 'compression' },
  { parameter: 'compressionOrigin', quantity: null },
  {
    parameter: 'tirePsi',
    quantity: 'tirePressure',
    springTypes: ['air', 'coil', 'none'],
  },
];

/** Returns the name of a position's field on a setup, bike or limits: ('fork', 'psi') is 'forkPsi'. */
export function getFieldName(position, parameter) {
  return parameter === 'tirePsi'
    ? TIRE_FIELD_NAMES[position]
    : `${position}${upperFirst(parameter)}`;
}

/** Reads a position's field of a setup, bike or limits. A missing value is null. */
export function getFieldValue(record, position, parameter) {
  return record[getFieldName(position, parameter)] ?? null;
}

export function listCompressionFieldNames(position) {
  return ['lsc', 'hsc'].map(parameter => getFieldName(position, parameter));
}

export function hasCompressionClicks(setup, position) {
  return listCompressionFieldNames(position).some(
    fieldName => !isNil(setup[fieldName]),
  );
}

/** Every value of a setup, as `{name, position, parameter, quantity, damping, springTypes}`. */
export const SETUP_FIELDS = POSITIONS.flatMap(position =>
  PARAMETERS.filter(({ positions = POSITIONS }) =>
    positions.includes(position),
  ).map(
    ({
      parameter,
      quantity,
      damping = null,
      springTypes = ['air', 'coil'],
    }) => ({
      name: getFieldName(position, parameter),
      position,
      parameter,
      quantity,
      damping,
      springTypes,
    }),
  ),
);

const FIELDS_BY_NAME = keyBy(SETUP_FIELDS, 'name');

/** Returns the entry of SETUP_FIELDS, or undefined for a field such as `name` or `notes`. */
export function getSetupField(fieldName) {
  return FIELDS_BY_NAME[fieldName];
}

/** Returns the setup fields that this bike can have. */
export function listBikeFields(bike) {
  return SETUP_FIELDS.filter(field =>
    field.springTypes.includes(getSpringType(bike, field.position)),
  );
}

/** Returns every value of a setup without its identity, name and notes. With no setup, they are empty. */
export function getSetupValues(setup) {
  return pick(
    { ...getRecordDefaults('setup'), ...setup },
    Object.keys(FIELDS_BY_NAME),
  );
}

export function getSpringType(bike, position) {
  return getFieldValue(bike, position, 'springType') ?? 'air';
}

/** Returns the positions that have suspension. */
export function listPositions(bike) {
  return POSITIONS.filter(position => getSpringType(bike, position) !== 'none');
}

export function getTravelFieldName(position) {
  return position === 'fork' ? 'forkTravelMm' : 'shockStrokeMm';
}

/** Returns the fork's travel or the shock's stroke. */
export function getTravelMm(bike, position) {
  return bike[getTravelFieldName(position)];
}

/** Returns the field that describes a position's spring: its pressure, or a coil's rate. */
export function getSpringField(bike, position) {
  return getSetupField(
    getFieldName(
      position,
      getSpringType(bike, position) === 'coil' ? 'springRate' : 'psi',
    ),
  );
}
