import {
  useOfflineCopyStore,
  useSession,
  useSessionStore,
} from '../AppProvider';
import { usePhotoStore } from '../photos/PhotoProvider';
import { useApiClient, useDataStore } from '../RiderProvider';

/** Returns the argument of the actions in actions/account.js. */
export function useAccountDependencies() {
  return {
    apiClient: useApiClient(),
    dataStore: useDataStore(),
    offlineCopyStore: useOfflineCopyStore(),
    photoStore: usePhotoStore(),
    session: useSession(),
    sessionStore: useSessionStore(),
  };
}
