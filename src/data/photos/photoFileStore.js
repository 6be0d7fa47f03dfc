import { MAX_PHOTO_BYTES } from '../../domain/photos';

/** Addresses one rider's photo files by photo id. */
export function createPhotoFileStore({ photoFiles, apiClient, userId }) {
  let isClosed = false;

  const getPath = photoId => `${userId}/${photoId}.jpg`;
  const deleteFile = photoId => photoFiles.deletePhoto(getPath(photoId));

  /** A write that was in flight during close() must not refill an erased directory. */
  async function deleteFileIfClosed(photoId) {
    if (isClosed) {
      await deleteFile(photoId);
    }
  }

  async function downloadFile(photoId) {
    await photoFiles.downloadPhoto(
      `${apiClient.baseUrl}/photos/${photoId}`,
      apiClient.headers,
      getPath(photoId),
    );
    await deleteFileIfClosed(photoId);
  }

  async function importFile(photoId, sourceUri) {
    await photoFiles.importPhoto(sourceUri, getPath(photoId), MAX_PHOTO_BYTES);
    await deleteFileIfClosed(photoId);
  }

  return {
    downloadFile,
    importFile,
    deleteFile,
    eraseFiles: () => photoFiles.deleteDirectory(userId),
    hasFile: photoId => photoFiles.hasPhoto(getPath(photoId)),
    getUri: photoId => photoFiles.getPhotoUri(getPath(photoId)),
    getUploadPart: photoId => photoFiles.getUploadPart(getPath(photoId)),
    close() {
      isClosed = true;
    },
  };
}
