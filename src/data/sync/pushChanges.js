import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { mergePushResult } from './mergeEntries';

// 200 of the largest possible records stay under the server's body limit.
const PUSH_BATCH_SIZE = 200;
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

async function pushBatch({ apiClient, recordStore }, entries) {
  const changes = entries.map(({ type, record }) => ({ type, record }));
  const { results } = await apiClient.post('/sync', { body: { changes } });
  await recordStore.writeEntries(() =>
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

/**
 * Uploads the pending records. A pass that settles any of them is followed by
 * another, for the children that were waiting for their parent.
 */
export async function pushChanges({ apiClient, recordStore }) {
  const entries = listPendingEntries(recordStore);
  for (const batch of chunk(entries, PUSH_BATCH_SIZE)) {
    await pushBatch({ apiClient, recordStore }, batch);
  }
  if (entries.some(entry => recordStore.getEntry(entry.record.id) !== entry)) {
    await pushChanges({ apiClient, recordStore });
  }
}
