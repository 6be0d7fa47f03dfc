import { MAX_PHOTO_BYTES } from '../../domain/photos';

/** Addresses one rider's photo files by photo id. */
export function createPhotoFileStore({ photoFiles, apiClient, userId }) {
  const getPath = photoId => `${userId}/${photoId}.jpg`;

  return {
    importFile: (photoId, sourceUri) =>
      photoFiles.importPhoto(sourceUri, getPath(photoId), MAX_PHOTO_BYTES),
    downloadFile: photoId =>
      photoFiles.downloadPhoto(
        `${apiClient.baseUrl}/photos/${photoId}`,
        apiClient.headers,
        getPath(photoId),
      ),
    hasFile: photoId => photoFiles.hasPhoto(getPath(photoId)),
    getUri: photoId => photoFiles.getPhotoUri(getPath(photoId)),
    getUploadPart: photoId => photoFiles.getUploadPart(getPath(photoId)),
    deleteFile: photoId => photoFiles.deletePhoto(getPath(photoId)),
  };
}
