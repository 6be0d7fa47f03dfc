import { getSchemaValidator } from '../../contract.js';

const VALIDATORS_BY_TYPE = new Map([
  ['profile', getSchemaValidator('Profile')],
  ['bike', getSchemaValidator('Bike')],
  ['setup', getSchemaValidator('Setup')],
  ['feedback', getSchemaValidator('Feedback')],
  ['maintenanceTask', getSchemaValidator('MaintenanceTask')],
  ['ride', getSchemaValidator('Ride')],
  ['historyEntry', getSchemaValidator('HistoryEntry')],
]);
const validateTombstone = getSchemaValidator('Tombstone');

const ORIGIN_FIELDS = {
  forkLsc: 'forkCompressionOrigin',
  forkHsc: 'forkCompressionOrigin',
  shockLsc: 'shockCompressionOrigin',
  shockHsc: 'shockCompressionOrigin',
};
const MAX_CLICKS_FROM_MIDDLE = 15;

/** PostgreSQL's jsonb cannot hold a NUL character or a lone surrogate. */
function isStorable(value) {
  if (typeof value === 'string') {
    return value.isWellFormed() && !value.includes('\0');
  }
  if (typeof value === 'object' && value !== null) {
    return Object.keys(value).every(
      key => isStorable(key) && isStorable(value[key]),
    );
  }
  return true;
}

function findTextViolation(record) {
  const field = Object.keys(record).find(key => !isStorable(record[key]));
  return (
    field && {
      path: `/${field}`,
      message: 'must be valid Unicode without NUL characters',
    }
  );
}

function findCompressionViolation(setup) {
  const field = Object.keys(ORIGIN_FIELDS).find(name =>
    setup[ORIGIN_FIELDS[name]] === 'middle'
      ? setup[name] > MAX_CLICKS_FROM_MIDDLE
      : setup[name] < 0,
  );
  return (
    field && {
      path: `/${field}`,
      message: 'must be 0 to 30, or -15 to 15 from the middle',
    }
  );
}

function findViolation({ type, record }) {
  const validate = record.deletedAt
    ? validateTombstone
    : VALIDATORS_BY_TYPE.get(type);
  if (!validate(record)) {
    const [{ instancePath, message }] = validate.errors;
    return { path: instancePath, message };
  }
  return (
    findTextViolation(record) ??
    (type === 'setup' ? findCompressionViolation(record) : undefined)
  );
}

/**
 * Checks a pushed change against the contract and fills in its record's
 * defaults. Returns the problem, or null when the change is valid.
 */
export function validateChange(change) {
  if (!VALIDATORS_BY_TYPE.has(change.type)) {
    return {
      code: 'UNSUPPORTED_TYPE',
      message: `Records of type "${change.type}" cannot be pushed.`,
    };
  }
  const violation = findViolation(change);
  if (!violation) {
    return null;
  }
  return {
    code: 'INVALID_RECORD',
    message: `${change.type}${violation.path} ${violation.message}`,
    details: [violation],
  };
}
