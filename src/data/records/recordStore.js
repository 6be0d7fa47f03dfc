import { Mutex } from 'async-mutex';

import { loadRecords } from './loadRecords';
import { createRecordIndex } from './recordIndex';
import { createRecordStorage } from './recordStorage';
import { getRecordKey, INITIAL_CHECKPOINT } from './storedFormat';

/**
 * Keeps the in-memory index equal to storage. Writes run one at a time, and
 * reach `stateStore` only after storage has accepted them.
 */
export function createRecordStore({ storage, stateStore }) {
  const recordStorage = createRecordStorage(storage);
  const index = createRecordIndex();
  const writeMutex = new Mutex();

  function publishState(state) {
    stateStore.setState({
      ...state,
      unsyncedEntries: index.listUnsyncedEntries(),
    });
  }

  /** Stores the entries that `buildEntries` derives from the current ones, with an optional checkpoint. */
  function writeEntries(buildEntries, checkpoint) {
    return writeMutex.runExclusive(async () => {
      const entries = buildEntries();
      await recordStorage.writeEntries(entries, checkpoint);
      index.putEntries(entries);
      publishState(checkpoint);
    });
  }

  /**
   * Drops the unsynced entries that match `predicate` and resolves to their
   * count. The next pull brings back the server's versions.
   */
  function discardUnsyncedEntries(predicate) {
    return writeMutex.runExclusive(async () => {
      const entries = index.listUnsyncedEntries().filter(predicate);
      if (entries.length > 0) {
        await recordStorage.writeEntries([], INITIAL_CHECKPOINT);
        await recordStorage.removeKeys(entries.map(getRecordKey));
        index.removeEntries(entries);
        publishState(INITIAL_CHECKPOINT);
      }
      return entries.length;
    });
  }

  function setPreference(name, value) {
    return writeMutex.runExclusive(async () => {
      await recordStorage.writePreference(name, value);
      stateStore.setState(state => ({
        preferences: { ...state.preferences, [name]: value },
      }));
    });
  }

  return {
    load: () => loadRecords({ recordStorage, index, publishState }),
    getEntry: index.getEntry,
    getRecord: index.getRecord,
    listIds: index.listIds,
    listRecords: index.listRecords,
    listUnsyncedEntries: index.listUnsyncedEntries,
    writeEntries,
    discardUnsyncedEntries,
    setPreference,
    clear: () => writeMutex.runExclusive(recordStorage.clear),
  };
}
