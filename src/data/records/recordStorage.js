import chunk from 'lodash/chunk';

import { listRequiredFields } from '../../domain/recordSchemas';

// The stored format is described in docs/sync.md.
const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const CHECKPOINT_KEY = 'checkpoint';
const RECORD_PREFIX = 'record:';
const PREFERENCE_PREFIX = 'preference:';
// Older Android versions of SQLite accept at most 999 variables in a query.
const READ_BATCH_SIZE = 500;

export const INITIAL_CHECKPOINT = { cursor: 0, lastSyncedAt: null };

/** The phone refused a write, usually because its storage is full. */
export class StorageError extends Error {
  name = 'StorageError';
}

function getRecordKey({ type, record }) {
  return `${RECORD_PREFIX}${type}:${record.id}`;
}

function parseOrNull(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function isIntactEntry(key, entry) {
  if (!entry?.record || getRecordKey(entry) !== key) {
    return false;
  }
  return (
    Boolean(entry.record.deletedAt) ||
    listRequiredFields(entry.type).every(field => field in entry.record)
  );
}

/** Reads and writes one rider's data in an AsyncStorage instance. */
export function createRecordStorage(storage) {
  let isCleared = false;

  async function readValues(keys) {
    const pairs = [];
    for (const batch of chunk(keys, READ_BATCH_SIZE)) {
      const jsonByKey = await storage.getMany(batch);
      pairs.push(...batch.map(key => [key, parseOrNull(jsonByKey[key])]));
    }
    return pairs;
  }

  /** Writes all pairs in one transaction. */
  async function writeValues(pairs) {
    if (isCleared) {
      return;
    }
    const versionedPairs = [[FORMAT_VERSION_KEY, FORMAT_VERSION], ...pairs];
    try {
      await storage.setMany(
        Object.fromEntries(
          versionedPairs.map(([key, value]) => [key, JSON.stringify(value)]),
        ),
      );
    } catch (error) {
      throw new StorageError(
        `Writing ${pairs.length} keys failed: ${error.message}`,
        { cause: error },
      );
    }
  }

  /** Reads everything but the records, which are listed as `{key, type}`. */
  async function readManifest() {
    const keys = await storage.getAllKeys();
    const preferenceKeys = keys.filter(key =>
      key.startsWith(PREFERENCE_PREFIX),
    );
    const [[, checkpoint], ...preferencePairs] = await readValues([
      CHECKPOINT_KEY,
      ...preferenceKeys,
    ]);
    return {
      checkpoint: checkpoint ?? INITIAL_CHECKPOINT,
      preferences: Object.fromEntries(
        preferencePairs.map(([key, value]) => [
          key.slice(PREFERENCE_PREFIX.length),
          value,
        ]),
      ),
      records: keys
        .filter(key => key.startsWith(RECORD_PREFIX))
        .map(key => ({ key, type: key.split(':')[1] })),
    };
  }

  async function readEntries(keys) {
    const entries = [];
    const corruptKeys = [];
    for (const [key, entry] of await readValues(keys)) {
      if (isIntactEntry(key, entry)) {
        entries.push(entry);
      } else {
        corruptKeys.push(key);
      }
    }
    return { entries, corruptKeys };
  }

  function writeEntries(entries, checkpoint) {
    const pairs = entries.map(entry => [getRecordKey(entry), entry]);
    return writeValues(
      checkpoint ? [...pairs, [CHECKPOINT_KEY, checkpoint]] : pairs,
    );
  }

  return {
    readManifest,
    readEntries,
    writeEntries,
    writePreference: (name, value) =>
      writeValues([[`${PREFERENCE_PREFIX}${name}`, value]]),
    removeEntry: entry => storage.removeMany([getRecordKey(entry)]),
    removeKeys: keys => storage.removeMany(keys),
    /** Removes every key and drops later writes, so that a response in flight cannot refill the storage. */
    clear() {
      isCleared = true;
      return storage.clear();
    },
  };
}
