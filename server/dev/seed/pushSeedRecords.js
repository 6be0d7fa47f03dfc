import { randomUUID } from 'node:crypto';

import { pushChanges } from '../../src/services/sync/pushChanges.js';

/** Stores arrays of records by type through the sync service, and throws if it rejects one. */
export async function pushSeedRecords(context, userId, recordsByType) {
  const updatedAt = new Date().toISOString();
  const changes = Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map(record => ({
      type,
      record: { id: randomUUID(), updatedAt, ...record },
    })),
  );
  const results = await pushChanges(context, userId, changes);
  const rejection = results.find(result => result.error);
  if (rejection) {
    throw new Error(`Invalid seed record: ${rejection.error.message}`);
  }
}
