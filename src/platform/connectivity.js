import NetInfo from '@react-native-community/netinfo';

import { subscribeToForeground } from './appState';

function subscribe(listener) {
  // Both fields are null while unknown, and a request is worth trying then.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
  );
  // iOS reports no network changes while the app is in the background.
  const unsubscribeFromForeground = subscribeToForeground(NetInfo.refresh);

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromForeground();
  };
}

/** Reports whether the server at `apiUrl` seems reachable, as a hint for when to retry. */
export function createConnectivity(apiUrl) {
  // NetInfo's default reachabilityUrl is a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  return { subscribe };
}
