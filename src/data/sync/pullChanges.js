import compact from 'lodash/compact';

import { mergeServerRecord } from './mergeEntries';

/** Downloads every page after the stored cursor. A page and its cursor are stored together. */
export async function pullChanges({
  apiClient,
  recordStore,
  stateStore,
  getTimeMs,
}) {
  let hasMore = true;
  while (hasMore) {
    const { cursor, lastSyncedAt } = stateStore.getState();
    const page = await apiClient.get('/sync', {
      params: { query: { since: cursor } },
    });
    hasMore = page.hasMore;
    await recordStore.writeEntries(
      () =>
        compact(
          page.changes.map(change =>
            mergeServerRecord(change, recordStore.getEntry(change.record.id)),
          ),
        ),
      {
        cursor: page.cursor,
        lastSyncedAt: hasMore
          ? lastSyncedAt
          : new Date(getTimeMs()).toISOString(),
      },
    );
  }
}
