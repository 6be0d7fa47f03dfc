import chunk from 'lodash/chunk';

import {
  CHECKPOINT_KEY,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getRecordKey,
  INITIAL_CHECKPOINT,
  isCursor,
  isIntactEntry,
  PREFERENCE_PREFIX,
  PROFILE_COPY_KEY,
  RECORD_PREFIX,
} from './storedFormat';

// Older Android versions of SQLite accept at most 999 variables in a query.
export const KEY_BATCH_SIZE = 500;

/** The phone refused a write, usually because its storage is full. */
export class StorageError extends Error {
  name = 'StorageError';
}

/** A later release of the app wrote the stored data. */
export class NewerFormatError extends Error {
  name = 'NewerFormatError';
}

function parseOrNull(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

export function throwStorageError(error) {
  throw new StorageError(`Writing to storage failed: ${error.message}`, {
    cause: error,
  });
}

function listEntryPairs(entry) {
  const pair = [getRecordKey(entry), entry];
  return entry.type === 'profile' ? [pair, [PROFILE_COPY_KEY, entry]] : [pair];
}

/** Reads and writes one rider's data in an AsyncStorage instance. */
export function createRecordStorage(storage) {
  let isCleared = false;
  let storedVersion = null;

  function throwIfNewerFormat() {
    if (storedVersion > FORMAT_VERSION) {
      throw new NewerFormatError(
        `Stored format version ${storedVersion} is newer than ${FORMAT_VERSION}`,
      );
    }
  }

  async function readValues(keys) {
    const pairs = [];
    for (const batch of chunk(keys, KEY_BATCH_SIZE)) {
      const jsonByKey = await storage.getMany(batch);
      pairs.push(...batch.map(key => [key, parseOrNull(jsonByKey[key])]));
    }
    return pairs;
  }

  /** Writes all pairs in one transaction. */
  async function writeValues(pairs) {
    throwIfNewerFormat();
    if (isCleared) {
      return;
    }
    const jsonPairs = [[FORMAT_VERSION_KEY, FORMAT_VERSION], ...pairs].map(
      ([key, value]) => [key, JSON.stringify(value)],
    );
    await storage
      .setMany(Object.fromEntries(jsonPairs))
      .catch(throwStorageError);
  }

  /** Reads everything but the records, which are listed as `{key, type}`. */
  async function readManifest() {
    const keys = await storage.getAllKeys();
    const preferenceKeys = keys.filter(key =>
      key.startsWith(PREFERENCE_PREFIX),
    );
    const [[, version], [, checkpoint], ...preferencePairs] = await readValues([
      FORMAT_VERSION_KEY,
      CHECKPOINT_KEY,
      ...preferenceKeys,
    ]);
    storedVersion = version;
    throwIfNewerFormat();
    return {
      checkpoint: isCursor(checkpoint?.cursor)
        ? checkpoint
        : INITIAL_CHECKPOINT,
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

  /** Returns the entries of `keys` that have an intact second copy. */
  async function readCopies(keys) {
    const [[, copy]] = await readValues([PROFILE_COPY_KEY]);
    return keys.some(key => isIntactEntry(key, copy)) ? [copy] : [];
  }

  function writeEntries(entries, checkpoint) {
    const pairs = entries.flatMap(listEntryPairs);
    return writeValues(
      checkpoint ? [...pairs, [CHECKPOINT_KEY, checkpoint]] : pairs,
    );
  }

  async function removeKeys(keys) {
    for (const batch of chunk(keys, KEY_BATCH_SIZE)) {
      await storage.removeMany(batch).catch(throwStorageError);
    }
  }

  return {
    readManifest,
    readEntries,
    readCopies,
    writeEntries,
    writePreference: (name, value) =>
      writeValues([[`${PREFERENCE_PREFIX}${name}`, value]]),
    removeKeys,
    /** Removes every key and drops later writes, so that a response in flight cannot refill the storage. */
    clear() {
      isCleared = true;
      return storage.clear();
    },
  };
}
