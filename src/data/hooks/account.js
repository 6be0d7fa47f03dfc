import { useServices, useSession, useSessionStore } from '../AppProvider';
import { useApiClient, useDataStore } from '../RiderProvider';

/** Returns the argument of the actions in actions/account.js. */
export function useAccountDependencies() {
  return {
    apiClient: useApiClient(),
    dataStore: useDataStore(),
    photoFiles: useServices().photoFiles,
    sessionStore: useSessionStore(),
    userId: useSession().userId,
  };
}
