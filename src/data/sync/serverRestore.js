import chunk from 'lodash/chunk';

import { KEY_BATCH_SIZE } from '../records/recordStorage';

// A database restore moves every cursor to a later epoch: see docs/deployment.md.
const VERSIONS_PER_EPOCH = 1_000_000;

function getEpoch(cursor) {
  return Math.floor(cursor / VERSIONS_PER_EPOCH);
}

/** Whether the server may have lost acknowledged changes between two cursors. */
export function wasServerRestored(oldCursor, newCursor) {
  return newCursor < oldCursor || getEpoch(newCursor) > getEpoch(oldCursor);
}

function isCreatedByServer({ type, record }) {
  return type === 'photo' || (type === 'ride' && record.source === 'strava');
}

/** Marks synced records as pending. They keep their `updatedAt`, so the server applies only those that it lacks. */
export async function requeueSyncedEntries(recordStore) {
  for (const ids of chunk(recordStore.listIds(), KEY_BATCH_SIZE)) {
    await recordStore.writeEntries(() =>
      ids
        .map(recordStore.getEntry)
        .filter(entry => entry.status === 'synced' && !isCreatedByServer(entry))
        .map(entry => ({ ...entry, status: 'pending' })),
    );
  }
}
