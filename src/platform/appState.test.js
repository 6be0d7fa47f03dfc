import { AppState } from 'react-native';

import { subscribeToForeground } from './appState';

it.each([
  { state: 'active', expectedCallCount: 1 },
  { state: 'inactive', expectedCallCount: 0 },
  { state: 'background', expectedCallCount: 0 },
])(
  'calls the listener $expectedCallCount times for $state',
  ({ state, expectedCallCount }) => {
    const listener = jest.fn();
    subscribeToForeground(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  },
);
