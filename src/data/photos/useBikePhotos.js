import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';

import { sortCoverFirst } from '../../domain/photos';
import { useDataState, useRecords } from '../hooks/records';
import { useDataStore } from '../RiderProvider';
import { selectLocalPhotos } from './localPhotos';

/**
 * Lists a bike's photos, unsent ones included: the cover, then oldest first.
 * @returns {import('./localPhotos').LocalPhoto[]}
 */
export function useBikePhotos(bike) {
  const dataStore = useDataStore();
  const records = useRecords('photo', bike.id);
  const localPhotos = useDataState(selectLocalPhotos);

  const [removedPhotos, keptPhotos] = partition(
    localPhotos.filter(photo => photo.bikeId === bike.id),
    ({ status }) => ['pendingDeletion', 'deleted'].includes(status),
  );
  const pulledPhotos = differenceBy(records, removedPhotos, 'id')
    .map(({ id, bikeId }) => ({ id, bikeId, status: 'synced' }))
    .reverse();
  const unpulledPhotos = keptPhotos.filter(({ id }) => !dataStore.getEntry(id));

  return sortCoverFirst([...pulledPhotos, ...unpulledPhotos], bike);
}
