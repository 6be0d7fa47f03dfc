import compact from 'lodash/compact';

import { mergeServerRecord } from './mergeEntries';
import { requeueSyncedEntries, wasServerRestored } from './serverRestore';

function mergePage(page, recordStore) {
  return compact(
    page.changes.map(change =>
      mergeServerRecord(change, recordStore.getEntry(change.record.id)),
    ),
  );
}

/**
 * Downloads every page after the stored cursor. A page and its cursor are stored together.
 * @returns {Promise<{hasRequeued: boolean}>} Whether synced records need another push.
 */
export async function pullChanges({
  syncApi,
  recordStore,
  stateStore,
  getTimeMs,
}) {
  let hasMore = true;
  let hasRequeued = false;
  while (hasMore) {
    const { cursor, lastSyncedAt } = stateStore.getState();
    const page = await syncApi.fetchPage(cursor);
    hasMore = page.hasMore;
    // A first pull passes the cursors of every earlier restore.
    if (lastSyncedAt !== null && wasServerRestored(cursor, page.cursor)) {
      await requeueSyncedEntries(recordStore);
      hasRequeued = true;
    }
    await recordStore.writeEntries(() => mergePage(page, recordStore), {
      cursor: page.cursor,
      lastSyncedAt: hasMore
        ? lastSyncedAt
        : new Date(getTimeMs()).toISOString(),
    });
  }
  return { hasRequeued };
}
