import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { useServices, useSession } from '../AppProvider';
import { useApiClient, useDataStore } from '../RiderProvider';
import { createPhotoStore } from './photoStore';

const PHOTO_URI_KEY = 'photoUri';

const PhotoContext = createContext(null);

function subscribeToSuccessfulSyncs(dataStore, listener) {
  return dataStore.subscribe((state, previousState) => {
    if (previousState.isSyncing && !state.isSyncing && !state.syncFailure) {
      listener();
    }
  });
}

/** Provides the rider's photo store. Each successful sync resumes its uploads, deletions and downloads. */
export function PhotoProvider({ children }) {
  const { photoFiles } = useServices();
  const { userId } = useSession();
  const dataStore = useDataStore();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const [photoStore] = useState(() =>
    createPhotoStore({ dataStore, apiClient, photoFiles, userId }),
  );

  useEffect(() => {
    // The first sync may have ended before this mount.
    photoStore.sync();
    const unsubscribe = subscribeToSuccessfulSyncs(dataStore, () => {
      photoStore.sync();
      queryClient.invalidateQueries({
        queryKey: [PHOTO_URI_KEY],
        predicate: query => query.state.status === 'error',
      });
    });
    return () => {
      unsubscribe();
      photoStore.close();
    };
  }, [dataStore, photoStore, queryClient]);

  return <PhotoContext value={photoStore}>{children}</PhotoContext>;
}

export function usePhotoStore() {
  return use(PhotoContext);
}

/** Returns the query for the file URI of one of the rider's own photos. */
export function usePhotoUri({ id, bikeId }) {
  const photoStore = usePhotoStore();
  return useQuery({
    queryKey: [PHOTO_URI_KEY, id],
    queryFn: () => photoStore.loadPhotoUri({ id, bikeId }),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
