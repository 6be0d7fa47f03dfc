import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import partition from 'lodash/partition';

import { KEY_BATCH_SIZE, StorageError } from './recordStorage';
import { getRecordKey, INITIAL_CHECKPOINT } from './storedFormat';

// These grow with a rider's history, so the first render does not wait for them.
const DEFERRED_TYPES = ['ride', 'historyEntry'];

/** Restarts the pull, which fetches the corrupt records again. */
async function repairEntries(
  { recordStorage, index, publishState },
  corruptKeys,
) {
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
async function loadEntries(context, records) {
  const { recordStorage, index } = context;
  for (const batch of chunk(records, KEY_BATCH_SIZE)) {
    const { entries, corruptKeys } = await recordStorage.readEntries(
      batch.map(({ key }) => key),
    );
    // An entry that is already indexed was written during the read.
    index.putEntries(
      entries.filter(({ record }) => !index.getEntry(record.id)),
    );
    if (corruptKeys.length > 0) {
      await repairEntries(context, corruptKeys);
    }
  }
}

/**
 * Fills the index from storage in three stages, and publishes each.
 * @param {{recordStorage, index, publishState}} context
 */
export async function loadRecords(context) {
  const { recordStorage, publishState } = context;
  const { checkpoint, preferences, records } =
    await recordStorage.readManifest();
  const [deferredRecords, initialRecords] = partition(records, ({ type }) =>
    DEFERRED_TYPES.includes(type),
  );
  const [rides, historyEntries] = partition(deferredRecords, { type: 'ride' });

  publishState({ ...checkpoint, preferences });
  await loadEntries(context, initialRecords);
  publishState({ isLoaded: true });
  await loadEntries(context, rides);
  publishState({ areRidesLoaded: true });
  await loadEntries(context, historyEntries);
  publishState({ isHistoryLoaded: true });
}
