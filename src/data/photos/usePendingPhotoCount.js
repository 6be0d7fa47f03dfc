import { useDataState, useRecords } from '../hooks/records';
import { isUnsent, selectLocalPhotos } from './localPhotos';

/** Counts the photo uploads and deletions that the server doesn't have, rejected uploads included. */
export function usePendingPhotoCount() {
  const bikes = useRecords('bike');
  const localPhotos = useDataState(selectLocalPhotos);

  return localPhotos.filter(
    photo => isUnsent(photo) && bikes.some(bike => bike.id === photo.bikeId),
  ).length;
}
