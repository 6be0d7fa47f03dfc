import { Mutex } from 'async-mutex';
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import partition from 'lodash/partition';

import { createRecordIndex } from './recordIndex';
import {
  createRecordStorage,
  KEY_BATCH_SIZE,
  StorageError,
} from './recordStorage';
import { getRecordKey, INITIAL_CHECKPOINT } from './storedFormat';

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

  /** Restarts the pull, which fetches the corrupt records again. */
  async function repairEntries(corruptKeys) {
    const copies = await recordStorage.readCopies(corruptKeys);
    index.putEntries(copies);
    publishState(INITIAL_CHECKPOINT);
    try {
      await recordStorage.writeEntries(copies, INITIAL_CHECKPOINT);
      await recordStorage.removeKeys(
        difference(corruptKeys, copies.map(getRecordKey)),
      );
    } catch (error) {
      // On a full disk the corrupt keys stay, so the next launch repairs them.
      if (!(error instanceof StorageError)) {
        throw error;
      }
    }
  }

  /** Takes no lock and works in batches, so that an edit waits for one batch at most. */
  async function loadEntries(records) {
    for (const batch of chunk(records, KEY_BATCH_SIZE)) {
      const { entries, corruptKeys } = await recordStorage.readEntries(
        batch.map(({ key }) => key),
      );
      // An entry that is already indexed was written during the read.
      index.putEntries(
        entries.filter(({ record }) => !index.getEntry(record.id)),
      );
      if (corruptKeys.length > 0) {
        await repairEntries(corruptKeys);
      }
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
    const [rides, historyEntries] = partition(deferredRecords, {
      type: 'ride',
    });
    await loadEntries(rides);
    publishState({ areRidesLoaded: true });
    await loadEntries(historyEntries);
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
    load,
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
