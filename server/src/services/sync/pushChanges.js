import { deleteListings } from '../../repositories/listings.js';
import { deleteBikePhotos } from '../../repositories/photos.js';
import {
  listBikeChildren,
  listRecordsByIds,
  upsertRecords,
} from '../../repositories/records.js';
import { indexBike } from '../explore/sharing.js';
import { runUserTransaction } from '../userTransaction.js';
import { listReferencedIds, resolveChange } from './resolveChange.js';
import { createTombstone } from './tombstones.js';
import { validateChange } from './validateChange.js';

async function loadReferencedRows(client, changes) {
  const ids = new Set(
    changes.flatMap(({ record, error }) =>
      error ? [] : listReferencedIds(record),
    ),
  );
  const rows = await listRecordsByIds(client, [...ids]);
  return new Map(rows.map(row => [row.record.id, row]));
}

/** Resolves the changes in order, so that each sees the ones before it. */
function resolveChanges(changes, { userId, rowsById, capacity }) {
  const storedRowCount = rowsById.size;
  const writesById = new Map();
  const results = [];

  for (const change of changes) {
    const { type, record, error } = change;
    const hasCapacity = rowsById.size - storedRowCount < capacity;
    const { result, recordToStore } = error
      ? { result: { status: 'rejected', error } }
      : resolveChange(change, { userId, rowsById, hasCapacity });
    if (recordToStore) {
      rowsById.set(record.id, { userId, type, record: recordToStore });
      writesById.set(record.id, { type, record: recordToStore });
    }
    results.push({
      type,
      id: typeof record.id === 'string' ? record.id : null,
      ...result,
    });
  }
  return { results, writes: [...writesById.values()] };
}

async function cascadeBikeDeletions(client, userId, writes) {
  const bikeIds = writes
    .filter(({ type, record }) => type === 'bike' && record.deletedAt)
    .map(({ record }) => record.id);
  if (bikeIds.length === 0) {
    return;
  }
  const children = await listBikeChildren(client, userId, bikeIds);
  await upsertRecords(
    client,
    userId,
    children.map(({ id, type }) => ({ type, record: createTombstone(id) })),
  );
  await deleteBikePhotos(client, bikeIds);
  await deleteListings(client, bikeIds);
}

async function indexSharedBikes(client, userId, writes) {
  for (const { type, record } of writes) {
    if (type === 'bike' && record.isPublic) {
      await indexBike(client, userId, record);
    }
  }
}

/** Applies a push in one transaction and returns one result per change. */
export function pushChanges({ pool, config }, userId, pushedChanges) {
  const changes = pushedChanges.map(change => ({
    ...change,
    error: validateChange(change),
  }));

  return runUserTransaction(pool, userId, async (client, user) => {
    const { results, writes } = resolveChanges(changes, {
      userId,
      rowsById: await loadReferencedRows(client, changes),
      capacity: config.maxRecordsPerUser - user.recordCount,
    });
    await upsertRecords(client, userId, writes);
    await cascadeBikeDeletions(client, userId, writes);
    await indexSharedBikes(client, userId, writes);
    return results;
  });
}
