import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { mergePushResult } from './mergeEntries';

const PUSH_BATCH_SIZE = 200;
const REFUSED_BODY_STATUSES = [400, 413, 422];
const PARENT_FIRST_TYPES = [
  'profile',
  'bike',
  'setup',
  'maintenanceTask',
  'feedback',
  'ride',
  'historyEntry',
];

function listPendingEntries(recordStore) {
  return sortBy(
    recordStore
      .listUnsyncedEntries()
      .filter(entry => entry.status === 'pending'),
    entry => Boolean(entry.record.deletedAt),
    entry => PARENT_FIRST_TYPES.indexOf(entry.type),
  );
}

function storeResults(recordStore, entries, results) {
  return recordStore.writeEntries(() =>
    compact(
      entries.map((entry, index) =>
        mergePushResult(
          results[index],
          entry,
          recordStore.getEntry(entry.record.id),
        ),
      ),
    ),
  );
}

/** Bisects a batch whose body the server refused, and rejects the records that it refuses alone. */
async function isolateRefusedEntries(context, entries, { code, message }) {
  if (entries.length === 1) {
    const result = { status: 'rejected', error: { code, message } };
    await storeResults(context.recordStore, entries, [result]);
    return;
  }
  for (const half of chunk(entries, Math.ceil(entries.length / 2))) {
    await pushBatch(context, half);
  }
}

async function pushBatch(context, entries) {
  try {
    const results = await context.syncApi.pushEntries(entries);
    await storeResults(context.recordStore, entries, results);
  } catch (error) {
    if (!REFUSED_BODY_STATUSES.includes(error.status)) {
      throw error;
    }
    await isolateRefusedEntries(context, entries, error);
  }
}

/**
 * Uploads the pending records. A pass that settles any of them is followed by
 * another, for the children that were waiting for their parent.
 */
export async function pushChanges({ syncApi, recordStore }) {
  const entries = listPendingEntries(recordStore);
  for (const batch of chunk(entries, PUSH_BATCH_SIZE)) {
    await pushBatch({ syncApi, recordStore }, batch);
  }
  if (entries.some(entry => recordStore.getEntry(entry.record.id) !== entry)) {
    await pushChanges({ syncApi, recordStore });
  }
}
