import { ConnectionError } from '../../api/errors';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

function affectsEveryRequest(error) {
  return error instanceof ConnectionError || [401, 429].includes(error.status);
}

/**
 * Whether an unsynced entry can never be uploaded: it was rejected and its bike
 * is deleted, or a complete pull has not found its bike.
 */
function isOrphan({ record, status }, recordStore) {
  if (!record.bikeId) {
    return false;
  }
  const bikeEntry = recordStore.getEntry(record.bikeId);
  if (!bikeEntry) {
    return true;
  }
  return (
    status === 'rejected' &&
    bikeEntry.status === 'synced' &&
    Boolean(bikeEntry.record.deletedAt)
  );
}

/** Runs one sync. `context` is `{syncApi, recordStore, stateStore, getTimeMs}`. */
export async function exchangeChanges(context) {
  const { recordStore } = context;
  try {
    await pushChanges(context);
  } catch (error) {
    // A push that keeps failing must not keep other devices' changes away.
    if (!affectsEveryRequest(error)) {
      await pullChanges(context);
    }
    throw error;
  }
  const { hasRequeued } = await pullChanges(context);
  const orphanCount = await recordStore.discardUnsyncedEntries(entry =>
    isOrphan(entry, recordStore),
  );
  if (hasRequeued || orphanCount > 0) {
    await exchangeChanges(context);
  }
}
