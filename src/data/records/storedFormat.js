import { listRequiredFields } from '../../domain/recordSchemas';

// The stored format is described in docs/sync.md.
export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';
export const CHECKPOINT_KEY = 'checkpoint';
// No screen opens without the profile, so it is stored twice.
export const PROFILE_COPY_KEY = 'profileCopy';
export const RECORD_PREFIX = 'record:';
export const PREFERENCE_PREFIX = 'preference:';

export const INITIAL_CHECKPOINT = { cursor: 0, lastSyncedAt: null };

export function getRecordKey({ type, record }) {
  return `${RECORD_PREFIX}${type}:${record.id}`;
}

function hasValidStatus({ status, error }) {
  return status === 'rejected'
    ? Boolean(error)
    : status === 'synced' || status === 'pending';
}

export function isIntactEntry(key, entry) {
  if (!entry?.record || getRecordKey(entry) !== key) {
    return false;
  }
  const { type, record } = entry;
  const requiredFields = record.deletedAt ? [] : listRequiredFields(type);
  return (
    hasValidStatus(entry) &&
    !Number.isNaN(Date.parse(record.updatedAt)) &&
    requiredFields.every(field => field in record)
  );
}

export function isCursor(value) {
  return Number.isSafeInteger(value) && value >= 0;
}
