import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { createApiClient } from '../api/apiClient';
import { useServices, useSessionStore } from './AppProvider';
import { createDataStore } from './dataStore';
import { openRiderStorage } from './offlineCopyStore';
import { subscribeToRefreshTriggers } from './refreshTriggers';

// Screens show a failed request at once, with their own retry button.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false };

const RiderContext = createContext(null);

function createRiderStores({ services, session, sessionStore }) {
  const apiClient = createApiClient({
    baseUrl: services.config.apiUrl,
    fetch: services.fetch,
    token: session.token,
    onUnauthorized: () => sessionStore.expireToken(session.token),
  });
  return {
    apiClient,
    dataStore: createDataStore({
      storage: openRiderStorage(services, session.userId),
      apiClient,
    }),
    queryClient: new QueryClient({
      defaultOptions: {
        queries: REQUEST_OPTIONS,
        mutations: { ...REQUEST_OPTIONS, gcTime: 0 },
      },
    }),
  };
}

/** Provides one signed-in rider's data store, API client and cache of online-only data. */
export function RiderProvider({ session, children }) {
  const services = useServices();
  const sessionStore = useSessionStore();
  const [stores] = useState(() =>
    createRiderStores({ services, session, sessionStore }),
  );
  const [openError, setOpenError] = useState(null);
  const { dataStore, queryClient } = stores;

  useEffect(() => {
    dataStore.open().catch(setOpenError);
    const unsubscribe = subscribeToRefreshTriggers(services, dataStore.sync);
    return () => {
      unsubscribe();
      dataStore.close().then(() => queryClient.clear());
    };
  }, [services, dataStore, queryClient]);

  if (openError) {
    throw openError;
  }

  return (
    <RiderContext value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RiderContext>
  );
}

export function useDataStore() {
  return use(RiderContext).dataStore;
}

/** Returns the API client that carries the rider's token. */
export function useApiClient() {
  return use(RiderContext).apiClient;
}
