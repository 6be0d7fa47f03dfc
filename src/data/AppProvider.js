import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createApiClient } from '../api/apiClient';
import { createContentStore } from './contentStore';
import { subscribeToRefreshTriggers } from './refreshTriggers';
import { createSessionStore } from './sessionStore';

const AppContext = createContext(null);

function createAppStores(services) {
  const storage = services.createStorage('app');
  const apiClient = createApiClient({
    baseUrl: services.config.apiUrl,
    fetch: services.fetch,
  });
  return {
    services,
    sessionStore: createSessionStore({
      storage,
      apiClient,
      keychain: services.keychain,
    }),
    contentStore: createContentStore({ storage, apiClient }),
  };
}

/** Provides the services and the stores that guests and riders share. */
export function AppProvider({ services, children }) {
  const [stores] = useState(() => createAppStores(services));
  const { sessionStore, contentStore } = stores;

  useEffect(() => {
    sessionStore.restoreSession();
    contentStore.refresh();
    return subscribeToRefreshTriggers(services, contentStore.refresh);
  }, [services, sessionStore, contentStore]);

  return <AppContext value={stores}>{children}</AppContext>;
}

/** Returns the platform services that the entry point handed to `App`. */
export function useServices() {
  return use(AppContext).services;
}

export function useContentStore() {
  return use(AppContext).contentStore;
}

export function useSessionStore() {
  return use(AppContext).sessionStore;
}

/** Returns `{token, userId, displayName}`, or null for a guest. */
export function useSession() {
  return useStore(useSessionStore(), state => state.session);
}
