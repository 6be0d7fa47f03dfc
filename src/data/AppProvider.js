import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createApiClient } from '../api/apiClient';
import { createContentStore } from './contentStore';
import { createOfflineCopyStore } from './offlineCopyStore';
import { subscribeToRefreshTriggers } from './refreshTriggers';
import { createSessionStore } from './sessionStore';

const AppContext = createContext(null);

function createAppStores(services) {
  const storage = services.createStorage('app');
  const apiClient = createApiClient({
    baseUrl: services.config.apiUrl,
    fetch: services.fetch,
  });
  const { keychain } = services;
  const sessionStore = createSessionStore({ storage, apiClient, keychain });
  return {
    services,
    sessionStore,
    offlineCopyStore: createOfflineCopyStore({
      services,
      storage,
      apiClient,
      sessionStore,
    }),
    contentStore: createContentStore({ storage, apiClient }),
  };
}

/** Runs at launch, and whenever a session starts or ends. */
function handleSessionChange({ services, offlineCopyStore }, session) {
  if (session) {
    offlineCopyStore.registerCopy(session.userId);
    offlineCopyStore.clearDeletionNotice();
  } else {
    // Whoever signs in next must not get the last rider's reminders.
    services.notifications.cancelAllNotifications();
  }
  offlineCopyStore.eraseDeletedAccounts();
}

function refreshStores({ sessionStore, offlineCopyStore, contentStore }) {
  sessionStore.revokeEndedSessions();
  offlineCopyStore.eraseDeletedAccounts();
  contentStore.refresh();
}

/** Provides the services and the stores that guests and riders share. */
export function AppProvider({ services, children }) {
  const [stores] = useState(() => createAppStores(services));

  useEffect(() => {
    const unsubscribe = stores.sessionStore.subscribe(({ session }) =>
      handleSessionChange(stores, session),
    );
    stores.sessionStore.restoreSession();
    return unsubscribe;
  }, [stores]);

  useEffect(() => {
    stores.contentStore.refresh();
    return subscribeToRefreshTriggers(services, () => refreshStores(stores));
  }, [services, stores]);

  return <AppContext value={stores}>{children}</AppContext>;
}

/** Returns the platform services that the entry point handed to `App`. */
export function useServices() {
  return use(AppContext).services;
}

export function useContentStore() {
  return use(AppContext).contentStore;
}

export function useOfflineCopyStore() {
  return use(AppContext).offlineCopyStore;
}

export function useSessionStore() {
  return use(AppContext).sessionStore;
}

/** Returns `{token, userId, displayName}`, or null for a guest. */
export function useSession() {
  return useStore(useSessionStore(), state => state.session);
}
