import { pushPhotoChanges } from './pushPhotoChanges';

async function deleteOrphanedFiles({ dataStore, localPhotos, fileStore }) {
  const isDeleted = recordId =>
    Boolean(dataStore.getEntry(recordId)?.record.deletedAt);

  for (const { id, bikeId } of localPhotos.list()) {
    if (isDeleted(id) || isDeleted(bikeId)) {
      await fileStore.deleteFile(id);
      await localPhotos.remove(id);
    }
  }
}

/** Runs one photo sync. `context` is `{dataStore, apiClient, localPhotos, fileStore}`. */
export async function exchangePhotoChanges(context) {
  await deleteOrphanedFiles(context);
  const changeCount = await pushPhotoChanges(context);
  if (changeCount > 0) {
    // Photo records and their tombstones arrive only by pull.
    await context.dataStore.sync();
  }
}
