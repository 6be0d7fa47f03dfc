import { createStore } from 'zustand/vanilla';

import { buildPendingEntries } from './records/changes';
import { INITIAL_CHECKPOINT } from './records/recordStorage';
import { createRecordStore } from './records/recordStore';
import { pullChanges } from './sync/pullChanges';
import { pushChanges } from './sync/pushChanges';
import { createSyncScheduler } from './sync/syncScheduler';

const INITIAL_STATE = {
  ...INITIAL_CHECKPOINT,
  isLoaded: false,
  /** Whether rides and history entries have loaded too. */
  isHistoryLoaded: false,
  isSyncing: false,
  /** @type {'connection' | 'storage' | null} */
  syncFailure: null,
  unsyncedEntries: [],
  /** Values that stay on this phone, such as dismissed notes. */
  preferences: {},
};

/** Creates one rider's offline store: a zustand store with record access and sync. */
export function createDataStore({ storage, apiClient, getTimeMs = Date.now }) {
  const stateStore = createStore(() => INITIAL_STATE);
  const recordStore = createRecordStore({ storage, stateStore });
  const scheduler = createSyncScheduler({ exchangeChanges, stateStore });

  async function exchangeChanges() {
    await pushChanges({ apiClient, recordStore });
    await pullChanges({ apiClient, recordStore, stateStore, getTimeMs });
  }

  /** Loads the stored records and starts the first sync. */
  async function open() {
    await scheduler.runBetweenSyncs(recordStore.load);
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
      const { type, record } = recordStore.getEntry(id);
      return [{ type, record, status: 'pending' }];
    });
    scheduler.requestSync();
  }

  async function discardRejectedRecord(id) {
    await scheduler.runBetweenSyncs(() => recordStore.discardEntry(id));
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
