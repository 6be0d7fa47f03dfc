import { AppState } from 'react-native';

/**
 * Calls `refresh` when the app returns to the foreground or the connection
 * changes. Connectivity is only a hint: the request decides what is offline.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToRefreshTriggers({ connectivity }, refresh) {
  const unsubscribeConnectivity = connectivity.subscribe(() => refresh());
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      refresh();
    }
  });
  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
}
