import NetInfo from '@react-native-community/netinfo';

import { subscribeToForeground } from './appState';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('./appState');

let connectivity;

beforeEach(() => {
  jest.clearAllMocks();
  connectivity = createConnectivity('https://api.example.com');
});

it('probes only the health route of the API', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityUrl).toBe('https://api.example.com/health');
});

it.each([
  [200, true],
  [503, false],
])('treats HTTP status %i as reachable: %s', async (status, expected) => {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status })).toBe(expected);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

it('refreshes the network state on foreground', () => {
  connectivity.subscribe(jest.fn());
  const [emitForeground] = subscribeToForeground.mock.lastCall;

  emitForeground();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('removes both subscriptions on unsubscribe', () => {
  const removeSubscription = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeSubscription);
  subscribeToForeground.mockReturnValue(removeSubscription);
  const unsubscribe = connectivity.subscribe(jest.fn());

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(2);
});
