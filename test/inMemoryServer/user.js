import { randomUUID } from 'node:crypto';

import { listChanges } from '../records';

/** One account of the in-memory server, with its versioned records. */
export function createUser(login) {
  const userId = randomUUID();
  const rows = new Map();
  let version = 0;

  function putRecord(type, record) {
    version += 1;
    rows.set(record.id, { type, record, version });
  }

  return {
    id: userId,
    login,
    rows,
    getVersion: () => version,
    getRecord: id => rows.get(id)?.record,
    listRecords: type =>
      [...rows.values()]
        .filter(row => row.type === type && !row.record.deletedAt)
        .map(row => row.record),
    putRecord,
    /** Stores records by type (see `buildGarage`). */
    putRecords(recordsByType) {
      for (const { type, record } of listChanges(recordsByType, userId)) {
        putRecord(type, record);
      }
    },
    /** Returns a function that restores the current records, and adds `versionOffset` to the current version. */
    createBackup() {
      const backup = { rows: new Map(rows), version };
      return versionOffset => {
        rows.clear();
        backup.rows.forEach((row, id) => rows.set(id, row));
        version = backup.version + versionOffset;
      };
    },
  };
}
