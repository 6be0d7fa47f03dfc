import { Mutex } from 'async-mutex';

const PREFERENCE_NAME = 'localPhotos';
const EMPTY_LIST = Object.freeze([]);

/**
 * What this phone knows about a photo beyond its synced record.
 *
 * @typedef {object} LocalPhoto
 * @property {string} id
 * @property {string} bikeId
 * @property {'pendingUpload' | 'rejected' | 'synced' | 'pendingDeletion' | 'deleted'} status
 * @property {string} [errorCode] Why the upload was rejected.
 */

/** @returns {LocalPhoto[]} From the data store's state, in the order that they were added. */
export function selectLocalPhotos(state) {
  return state.preferences[PREFERENCE_NAME] ?? EMPTY_LIST;
}

/** Whether the server has yet to accept this photo's upload or deletion. */
export function isUnsent({ status }) {
  return ['pendingUpload', 'rejected', 'pendingDeletion'].includes(status);
}

/** Keeps the list of local photos in a preference. Writes run one at a time. */
export function createLocalPhotos(dataStore) {
  const writeMutex = new Mutex();
  let isClosed = false;

  const list = () => selectLocalPhotos(dataStore.getState());

  function writeList(buildList) {
    return writeMutex.runExclusive(async () => {
      if (isClosed) {
        throw new Error('Cannot write local photos after close()');
      }
      await dataStore.setPreference(PREFERENCE_NAME, buildList(list()));
    });
  }

  /** Appends `photo`, unless its id is already listed. */
  function insert(photo) {
    return writeList(photos =>
      photos.some(({ id }) => id === photo.id) ? photos : [...photos, photo],
    );
  }

  /** Appends `photo` in place of any with its id. */
  function upsert(photo) {
    return writeList(photos => [
      ...photos.filter(({ id }) => id !== photo.id),
      photo,
    ]);
  }

  /** Sets `fields` on an element of `list()`, unless it has been replaced since it was read. */
  function updateIfUnchanged(expectedPhoto, fields) {
    return writeList(photos =>
      photos.map(photo =>
        photo === expectedPhoto ? { ...photo, ...fields } : photo,
      ),
    );
  }

  return {
    list,
    insert,
    upsert,
    updateIfUnchanged,
    remove: photoId =>
      writeList(photos => photos.filter(({ id }) => id !== photoId)),
    /** Rejects later writes, so that a request in flight cannot refill erased storage. */
    close() {
      isClosed = true;
    },
  };
}
