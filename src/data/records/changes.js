import { v4 as generateUuid } from 'uuid';

import { getRecordDefaults } from '../../domain/recordSchemas';

/** Describes a new record for `dataStore.saveChanges`. Its id is `change.id`. */
export function buildCreation(type, fields, id = generateUuid()) {
  return { operation: 'create', type, id, fields };
}

/** Describes an edit that sets `fields` and keeps the record's other fields. */
export function buildUpdate(type, id, fields) {
  return { operation: 'update', type, id, fields };
}

export function buildDeletion(type, id) {
  return { operation: 'delete', type, id };
}

function applyChange({ operation, type, id, fields }, oldRecord, nowMs) {
  // An edit must beat the version that it was made from, whatever this phone's clock says.
  const updatedAtMs = oldRecord
    ? Math.max(nowMs, Date.parse(oldRecord.updatedAt) + 1)
    : nowMs;
  const updatedAt = new Date(updatedAtMs).toISOString();

  if (operation === 'delete') {
    return { id, updatedAt, deletedAt: updatedAt };
  }
  if (operation === 'create') {
    return {
      ...getRecordDefaults(type),
      createdAt: updatedAt,
      ...fields,
      id,
      updatedAt,
    };
  }
  if (!oldRecord || oldRecord.deletedAt) {
    throw new Error(`Cannot update ${type} ${id}: it is unknown or deleted`);
  }
  return { ...oldRecord, ...fields, id, updatedAt };
}

/** Applies changes in order to the entries that `getEntry` returns. Each record yields one entry. */
export function buildPendingEntries(changes, getEntry, nowMs) {
  const entriesById = new Map();
  for (const change of changes) {
    const oldEntry = entriesById.get(change.id) ?? getEntry(change.id);
    const record = applyChange(change, oldEntry?.record, nowMs);
    entriesById.set(change.id, {
      type: change.type,
      record,
      status: 'pending',
    });
  }
  return [...entriesById.values()];
}
