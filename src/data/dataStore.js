import { createStore } from 'zustand/vanilla';

import { buildPendingEntries } from './records/changes';
import { NewerFormatError } from './records/recordStorage';
import { createRecordStore } from './records/recordStore';
import { INITIAL_CHECKPOINT } from './records/storedFormat';
import { exchangeChanges } from './sync/exchangeChanges';
import { createSyncApi } from './sync/syncApi';
import { createSyncScheduler } from './sync/syncScheduler';

const INITIAL_STATE = {
  ...INITIAL_CHECKPOINT,
  isLoaded: false,
  areRidesLoaded: false,
  /** Whether rides and history entries have loaded too. */
  isHistoryLoaded: false,
  isSyncing: false,
  /** @type {'connection' | 'storage' | 'unexpected' | 'newerFormat' | null} */
  syncFailure: null,
  unsyncedEntries: [],
  /** Values that stay on this phone, such as dismissed notes. */
  preferences: {},
};

/** Creates one rider's offline store: a zustand store with record access and sync. */
export function createDataStore({ storage, apiClient, getTimeMs = Date.now }) {
  const stateStore = createStore(() => INITIAL_STATE);
  const recordStore = createRecordStore({ storage, stateStore });
  const scheduler = createSyncScheduler({
    exchangeChanges: () =>
      exchangeChanges({ syncApi, recordStore, stateStore, getTimeMs }),
    stateStore,
  });
  const syncApi = createSyncApi({ apiClient, isClosed: scheduler.isStopped });

  async function loadRecords() {
    try {
      await recordStore.load();
    } catch (error) {
      // A pull would overwrite the pending edits that did not load.
      scheduler.stop();
      if (!(error instanceof NewerFormatError)) {
        throw error;
      }
      stateStore.setState({ isLoaded: true, syncFailure: 'newerFormat' });
    }
  }

  /** Loads the stored records and starts the first sync. */
  async function open() {
    await scheduler.runBetweenSyncs(loadRecords);
    scheduler.requestSync();
  }

  /** Stores changes from records/changes.js in one transaction and queues them for upload. */
  async function saveChanges(changes) {
    if (changes.length === 0) {
      return;
    }
    await recordStore.writeEntries(() =>
      buildPendingEntries(changes, recordStore.getEntry, getTimeMs()),
    );
    scheduler.requestSync();
  }

  async function retryRejectedRecord(id) {
    await recordStore.writeEntries(() => {
      const entry = recordStore.getEntry(id);
      return entry?.status === 'rejected'
        ? [{ type: entry.type, record: entry.record, status: 'pending' }]
        : [];
    });
    scheduler.requestSync();
  }

  async function discardRejectedRecord(id) {
    await scheduler.runBetweenSyncs(() =>
      recordStore.discardUnsyncedEntries(
        ({ record, status }) => record.id === id && status === 'rejected',
      ),
    );
    scheduler.requestSync();
  }

  /** Stops syncing and removes the rider's stored data from this phone, without waiting for a request in flight. */
  async function erase() {
    scheduler.stop();
    await recordStore.clear();
  }

  return {
    getState: stateStore.getState,
    getInitialState: stateStore.getInitialState,
    subscribe: stateStore.subscribe,
    getEntry: recordStore.getEntry,
    getRecord: recordStore.getRecord,
    listRecords: recordStore.listRecords,
    setPreference: recordStore.setPreference,
    sync: scheduler.requestSync,
    close: scheduler.stop,
    open,
    saveChanges,
    retryRejectedRecord,
    discardRejectedRecord,
    erase,
  };
}
