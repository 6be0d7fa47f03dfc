import { HttpError } from '../../HttpError.js';
import { findOwnImage, findPublicImage } from '../../repositories/photos.js';

export function createPhotoNotFoundError(photoId) {
  return new HttpError(
    404,
    'PHOTO_NOT_FOUND',
    `Photo ${photoId} was not found.`,
  );
}

/** Returns the JPEG bytes of one of the user's photos. */
export async function getOwnImage({ pool }, userId, { photoId, size }) {
  const bytes = await findOwnImage(pool, { userId, photoId, size });
  if (bytes === null) {
    throw createPhotoNotFoundError(photoId);
  }
  return bytes;
}

/** Returns the JPEG bytes of a photo whose bike is visible in Explore. */
export async function getPublicImage({ pool }, { bikeId, photoId, size }) {
  const bytes = await findPublicImage(pool, { bikeId, photoId, size });
  if (bytes === null) {
    throw createPhotoNotFoundError(photoId);
  }
  return bytes;
}
