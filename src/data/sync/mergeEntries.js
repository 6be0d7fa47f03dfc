import isEqual from 'lodash/isEqual';

function isLocalEditNewer(localRecord, serverRecord) {
  if (serverRecord.deletedAt) {
    return false;
  }
  return (
    Boolean(localRecord.deletedAt) ||
    Date.parse(localRecord.updatedAt) > Date.parse(serverRecord.updatedAt)
  );
}

/** Returns the entry to store for a record from the server, or null to keep the local entry. */
export function mergeServerRecord({ type, record }, localEntry) {
  const serverEntry = { type, record, status: 'synced' };
  if (!localEntry) {
    return serverEntry;
  }
  const isLocalEntryKept =
    localEntry.status === 'synced'
      ? isEqual(localEntry.record, record)
      : isLocalEditNewer(localEntry.record, record);
  return isLocalEntryKept ? null : serverEntry;
}

/** Returns the entry to store for the result of a push, or null to keep the local entry. */
export function mergePushResult(result, pushedEntry, localEntry) {
  if (result.status === 'stale') {
    return mergeServerRecord(result, localEntry);
  }
  const wasEditedInFlight = localEntry !== pushedEntry;
  if (wasEditedInFlight || result.error?.code === 'PARENT_MISSING') {
    return null;
  }
  if (result.status === 'rejected') {
    return { ...pushedEntry, status: 'rejected', error: result.error };
  }
  return { ...pushedEntry, status: 'synced' };
}
