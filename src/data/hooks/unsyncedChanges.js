import sum from 'lodash/sum';

import { countUnsyncedChanges } from '../../domain/unsyncedChanges';
import { usePendingPhotoCount } from '../photos/usePendingPhotoCount';
import { useDataState } from './records';

/** Returns `{countsByType, totalCount}` of the changes that only this phone has, rejected ones included. */
export function useUnsyncedChanges() {
  const unsyncedEntries = useDataState(state => state.unsyncedEntries);
  const photoCount = usePendingPhotoCount();
  const countsByType = countUnsyncedChanges(unsyncedEntries, photoCount);
  return { countsByType, totalCount: sum(Object.values(countsByType)) };
}
