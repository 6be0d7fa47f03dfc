import { MAX_PHOTO_BYTES } from '../../domain/photos';

/** Addresses one rider's photo files by photo id. */
export function createPhotoFileStore({ photoFiles, apiClient, userId }) {
  let isErased = false;

  const getPath = photoId => `${userId}/${photoId}.jpg`;

  function eraseFiles() {
    isErased = true;
    return photoFiles.deleteDirectory(userId);
  }

  async function downloadFile(photoId) {
    await photoFiles.downloadPhoto(
      `${apiClient.baseUrl}/photos/${photoId}`,
      apiClient.headers,
      getPath(photoId),
    );
    // A download that was in flight during eraseFiles() has recreated the directory.
    if (isErased) {
      await eraseFiles();
    }
  }

  return {
    downloadFile,
    eraseFiles,
    importFile: (photoId, sourceUri) =>
      photoFiles.importPhoto(sourceUri, getPath(photoId), MAX_PHOTO_BYTES),
    hasFile: photoId => photoFiles.hasPhoto(getPath(photoId)),
    getUri: photoId => photoFiles.getPhotoUri(getPath(photoId)),
    getUploadPart: photoId => photoFiles.getUploadPart(getPath(photoId)),
    deleteFile: photoId => photoFiles.deletePhoto(getPath(photoId)),
  };
}
