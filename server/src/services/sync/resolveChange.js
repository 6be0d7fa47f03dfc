import { createTombstone } from './tombstones.js';

const ID_FIELDS = [
  'id',
  'bikeId',
  'setupId',
  'activeSetupId',
  'baseSetupId',
  'coverPhotoId',
  'refId',
];

/** Returns the record's own id and the ids that it refers to. */
export function listReferencedIds(record) {
  return ID_FIELDS.map(field => record[field]).filter(Boolean);
}

function rejectChange(code, message) {
  return { result: { status: 'rejected', error: { code, message } } };
}

function isImportedRide(type, record) {
  return type === 'ride' && record?.source === 'strava';
}

function findAccessViolation({ type, record }, userId, rowsById) {
  const foreignId = listReferencedIds(record).find(
    id => rowsById.has(id) && rowsById.get(id).userId !== userId,
  );
  if (foreignId) {
    return `Record ${foreignId} belongs to another user.`;
  }
  const storedRow = rowsById.get(record.id);
  if (storedRow && storedRow.type !== type) {
    return `Record ${record.id} has type ${storedRow.type}, not ${type}.`;
  }
  if ((type === 'profile') !== (record.id === userId)) {
    return "The user's id is the id of the profile and of no other record.";
  }
  if (type === 'profile' && record.deletedAt) {
    return 'A profile is deleted only with its account.';
  }
  if (isImportedRide(type, storedRow?.record) && record.deletedAt) {
    return 'A ride with source strava can be ignored but not deleted.';
  }
  if (
    isImportedRide(type, record) &&
    (!storedRow || storedRow.record.source === 'manual')
  ) {
    return 'Only an import creates a ride with source strava.';
  }
  return null;
}

/** A tombstone beats any live version. Otherwise the later updatedAt wins, and a tie keeps the stored record. */
function isSuperseded(record, storedRecord) {
  if (storedRecord.deletedAt) {
    return true;
  }
  return (
    !record.deletedAt &&
    Date.parse(record.updatedAt) <= Date.parse(storedRecord.updatedAt)
  );
}

/** Keeps the stored value of every field that a push does not own. */
function mergeServerFields({ type, record }, storedRecord) {
  if (record.deletedAt) {
    return record;
  }
  if (isImportedRide(type, storedRecord)) {
    const { bikeId, isIgnored, updatedAt } = record;
    return { ...storedRecord, bikeId, isIgnored, updatedAt };
  }
  const createdAt =
    record.createdAt ?? storedRecord?.createdAt ?? record.updatedAt;
  if (type === 'bike') {
    return { ...record, createdAt, isPublic: storedRecord?.isPublic ?? false };
  }
  return { ...record, createdAt };
}

/**
 * Decides one valid pushed change against the stored rows that it refers to.
 * @returns {{result: object, recordToStore?: object}}
 */
export function resolveChange(change, { userId, rowsById, hasCapacity }) {
  const { type, record } = change;
  const storedRecord = rowsById.get(record.id)?.record;

  const accessViolation = findAccessViolation(change, userId, rowsById);
  if (accessViolation) {
    return rejectChange('FORBIDDEN', accessViolation);
  }
  if (storedRecord && isSuperseded(record, storedRecord)) {
    return { result: { status: 'stale', record: storedRecord } };
  }
  if (!storedRecord && !hasCapacity) {
    return rejectChange(
      'RECORD_LIMIT_REACHED',
      'The account holds its maximum number of records.',
    );
  }
  if (record.bikeId) {
    const bikeRow = rowsById.get(record.bikeId);
    if (bikeRow?.type !== 'bike') {
      return rejectChange(
        'PARENT_MISSING',
        `Bike ${record.bikeId} has not been pushed.`,
      );
    }
    if (bikeRow.record.deletedAt && !isImportedRide(type, storedRecord)) {
      const tombstone = createTombstone(record.id, bikeRow.record.deletedAt);
      return {
        result: { status: 'stale', record: tombstone },
        recordToStore: tombstone,
      };
    }
  }
  return {
    result: { status: 'applied' },
    recordToStore: mergeServerFields(change, storedRecord),
  };
}
