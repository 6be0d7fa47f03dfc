import { Mutex } from 'async-mutex';
import partition from 'lodash/partition';

import { createRecordIndex } from './recordIndex';
import { createRecordStorage, INITIAL_CHECKPOINT } from './recordStorage';

// These grow with a rider's history, so the first render does not wait for them.
const DEFERRED_TYPES = ['ride', 'historyEntry'];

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

  async function restartPull() {
    await recordStorage.writeEntries([], INITIAL_CHECKPOINT);
    publishState(INITIAL_CHECKPOINT);
  }

  async function loadEntries(records) {
    const { entries, corruptKeys } = await recordStorage.readEntries(
      records.map(({ key }) => key),
    );
    index.putEntries(entries);
    if (corruptKeys.length > 0) {
      await restartPull();
      await recordStorage.removeKeys(corruptKeys);
    }
  }

  async function load() {
    const { checkpoint, preferences, records } =
      await recordStorage.readManifest();
    const [deferredRecords, initialRecords] = partition(records, ({ type }) =>
      DEFERRED_TYPES.includes(type),
    );
    publishState({ ...checkpoint, preferences });
    await loadEntries(initialRecords);
    publishState({ isLoaded: true });
    await loadEntries(deferredRecords);
    publishState({ isHistoryLoaded: true });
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

  /** Drops the local copy of a record. The next pull brings back the server's. */
  function discardEntry(id) {
    return writeMutex.runExclusive(async () => {
      await restartPull();
      await recordStorage.removeEntry(index.getEntry(id));
      index.removeEntry(id);
      publishState();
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
    load,
    getEntry: index.getEntry,
    getRecord: index.getRecord,
    listRecords: index.listRecords,
    listUnsyncedEntries: index.listUnsyncedEntries,
    writeEntries,
    discardEntry,
    setPreference,
    clear: () => writeMutex.runExclusive(recordStorage.clear),
  };
}
