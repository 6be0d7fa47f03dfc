import sortBy from 'lodash/sortBy';

export const MAX_PHOTOS_PER_BIKE = 5;
export const MAX_PHOTO_BYTES = 1_048_576;

/** Moves the bike's chosen cover to the front. Without one, the first photo is the cover. */
export function sortCoverFirst(photos, bike) {
  return sortBy(photos, photo => photo.id !== bike.coverPhotoId);
}
