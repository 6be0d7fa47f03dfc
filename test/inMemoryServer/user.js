import { randomUUID } from 'node:crypto';

/** One account of the in-memory server, with its versioned records. */
export function createUser(login) {
  const rows = new Map();
  let version = 0;

  return {
    id: randomUUID(),
    login,
    rows,
    getRecord: id => rows.get(id)?.record,
    listRecords: type =>
      [...rows.values()]
        .filter(row => row.type === type && !row.record.deletedAt)
        .map(row => row.record),
    putRecord(type, record) {
      version += 1;
      rows.set(record.id, { type, record, version });
    },
  };
}
