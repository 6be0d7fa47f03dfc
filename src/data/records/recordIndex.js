import sortedIndexBy from 'lodash/sortedIndexBy';

const EMPTY_LIST = Object.freeze([]);

// A ride's bike also depends on the bikes' Strava gear, so all rides share one list.
function getListKey(type, bikeId) {
  return bikeId && type !== 'ride' ? `${type}:${bikeId}` : type;
}

function getSortKey(record) {
  return -Date.parse(record.startDate ?? record.createdAt);
}

/**
 * Holds entries (`{type, record, status, error?}`) in memory, with a sorted
 * list of live records per type and bike. A list is replaced when it changes
 * and never mutated afterward, so its identity can drive rendering.
 */
export function createRecordIndex() {
  const entriesById = new Map();
  const unsyncedEntriesById = new Map();
  const listsByKey = new Map();

  function updateEntries(updates) {
    const copiedKeys = new Set();

    function getWritableList({ type, record }) {
      const key = getListKey(type, record.bikeId);
      if (!copiedKeys.has(key)) {
        copiedKeys.add(key);
        listsByKey.set(key, (listsByKey.get(key) ?? []).slice());
      }
      return listsByKey.get(key);
    }

    for (const { id, entry } of updates) {
      const oldEntry = entriesById.get(id);
      if (oldEntry && !oldEntry.record.deletedAt) {
        const list = getWritableList(oldEntry);
        list.splice(list.indexOf(oldEntry.record), 1);
      }
      entriesById.delete(id);
      unsyncedEntriesById.delete(id);
      if (!entry) {
        continue;
      }
      entriesById.set(id, entry);
      if (entry.status !== 'synced') {
        unsyncedEntriesById.set(id, entry);
      }
      if (!entry.record.deletedAt) {
        const list = getWritableList(entry);
        list.splice(
          sortedIndexBy(list, entry.record, getSortKey),
          0,
          entry.record,
        );
      }
    }
  }

  /** Returns the live record, or null when it is unknown or deleted. */
  function getRecord(type, id) {
    const entry = entriesById.get(id);
    return entry?.type === type && !entry.record.deletedAt
      ? entry.record
      : null;
  }

  return {
    getRecord,
    getEntry: id => entriesById.get(id) ?? null,
    /** Lists live records, newest first. Every type but profile, bike and ride takes a `bikeId`. */
    listRecords: (type, bikeId) =>
      listsByKey.get(getListKey(type, bikeId)) ?? EMPTY_LIST,
    listIds: () => [...entriesById.keys()],
    listUnsyncedEntries: () => [...unsyncedEntriesById.values()],
    putEntries: entries =>
      updateEntries(entries.map(entry => ({ id: entry.record.id, entry }))),
    removeEntries: entries =>
      updateEntries(
        entries.map(({ record }) => ({ id: record.id, entry: null })),
      ),
  };
}
