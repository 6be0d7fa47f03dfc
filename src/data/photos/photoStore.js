import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { buildUpdate } from '../records/changes';
import { createSyncScheduler } from '../sync/syncScheduler';
import { exchangePhotoChanges } from './exchangePhotoChanges';
import { createLocalPhotos } from './localPhotos';
import { createPhotoFileStore } from './photoFileStore';

/** Manages one rider's photo files, and the uploads and deletions that wait for a connection. */
export function createPhotoStore({ dataStore, apiClient, photoFiles, userId }) {
  const stateStore = createStore(() => ({ isSyncing: false }));
  const localPhotos = createLocalPhotos(dataStore);
  const fileStore = createPhotoFileStore({ photoFiles, apiClient, userId });
  const scheduler = createSyncScheduler({
    exchangeChanges: () =>
      exchangePhotoChanges({ dataStore, apiClient, localPhotos, fileStore }),
    stateStore,
  });

  /** Stores a compressed copy of a picked image and queues its upload. */
  async function addPhoto(bikeId, sourceUri) {
    const id = generateUuid();
    await fileStore.importFile(id, sourceUri);
    await localPhotos.insert({ id, bikeId, status: 'pendingUpload' });
    scheduler.requestSync();
  }

  /** Queues the deletion even for a pending upload, which the server may already hold. */
  async function removePhoto({ id, bikeId }) {
    await localPhotos.upsert({ id, bikeId, status: 'pendingDeletion' });
    await fileStore.deleteFile(id);
    scheduler.requestSync();
  }

  async function retryUpload({ id, bikeId }) {
    await localPhotos.upsert({ id, bikeId, status: 'pendingUpload' });
    scheduler.requestSync();
  }

  function setCoverPhoto({ id, bikeId }) {
    return dataStore.saveChanges([
      buildUpdate('bike', bikeId, { coverPhotoId: id }),
    ]);
  }

  /** Resolves to the URI of the photo's file, which is downloaded first if this phone lacks it. */
  async function loadPhotoUri({ id, bikeId }) {
    if (!(await fileStore.hasFile(id))) {
      await localPhotos.insert({ id, bikeId, status: 'synced' });
      await fileStore.downloadFile(id);
    }
    return fileStore.getUri(id);
  }

  function close() {
    localPhotos.close();
    fileStore.close();
    return scheduler.stop();
  }

  /** Closes the store and removes the rider's files, without waiting for a request in flight. */
  async function erase() {
    close();
    await fileStore.eraseFiles();
  }

  return {
    getState: stateStore.getState,
    getInitialState: stateStore.getInitialState,
    subscribe: stateStore.subscribe,
    sync: scheduler.requestSync,
    addPhoto,
    removePhoto,
    retryUpload,
    setCoverPhoto,
    loadPhotoUri,
    close,
    erase,
  };
}
