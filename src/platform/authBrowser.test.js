import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { subscribeToForeground } from './appState';
import { createAuthBrowser } from './authBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: jest.fn(), openAuth: jest.fn() },
}));
jest.mock('./appState');

const AUTH_URL = 'https://auth.example.com/authorize';
const REDIRECT_URL = 'stanchion://strava';

let authBrowser;

function openSession() {
  return authBrowser.openAuthSession(AUTH_URL, REDIRECT_URL);
}

beforeEach(() => {
  jest.clearAllMocks();
  InAppBrowser.isAvailable.mockResolvedValue(true);
  subscribeToForeground.mockReturnValue(jest.fn());
  authBrowser = createAuthBrowser();
});

test('opens the URL in an authentication session', async () => {
  await openSession();

  expect(InAppBrowser.openAuth).toHaveBeenCalledWith(
    AUTH_URL,
    REDIRECT_URL,
    expect.any(Object),
  );
});

test.each(['success', 'cancel', 'dismiss'])(
  'resolves with no value after %s',
  async type => {
    InAppBrowser.openAuth.mockResolvedValueOnce({ type });

    await expect(openSession()).resolves.toBeUndefined();
  },
);

test('opens one session for concurrent calls', async () => {
  await Promise.all([openSession(), openSession()]);

  expect(InAppBrowser.openAuth).toHaveBeenCalledTimes(1);
});

test('allows a new session after a failure', async () => {
  InAppBrowser.openAuth.mockRejectedValueOnce(new Error('No activity'));

  await expect(openSession()).rejects.toThrow('No activity');
  await expect(openSession()).resolves.toBeUndefined();
});

test('without an in-app browser, waits for the return from the default browser', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(false);
  const onResolved = jest.fn();

  const session = openSession().then(onResolved);
  await waitFor(() => expect(subscribeToForeground).toHaveBeenCalled());
  expect(Linking.openURL).toHaveBeenCalledWith(AUTH_URL);
  expect(onResolved).not.toHaveBeenCalled();

  const [emitForeground] = subscribeToForeground.mock.lastCall;
  emitForeground();
  await session;
  expect(onResolved).toHaveBeenCalledTimes(1);
});
