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
const RETURN_URL = 'stanchion://strava?confirmation=abc';

let authBrowser;

function openSession() {
  return authBrowser.openAuthSession(AUTH_URL, REDIRECT_URL);
}

beforeEach(() => {
  jest.clearAllMocks();
  InAppBrowser.isAvailable.mockResolvedValue(true);
  InAppBrowser.openAuth.mockResolvedValue({ type: 'success', url: RETURN_URL });
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
  subscribeToForeground.mockReturnValue(jest.fn());
  authBrowser = createAuthBrowser();
});

it('opens the URL in an authentication session', async () => {
  await openSession();

  expect(InAppBrowser.openAuth).toHaveBeenCalledWith(
    AUTH_URL,
    REDIRECT_URL,
    expect.any(Object),
  );
});

it('resolves to the return URL', async () => {
  await expect(openSession()).resolves.toBe(RETURN_URL);
});

it('removes the fragment that iOS can append', async () => {
  InAppBrowser.openAuth.mockResolvedValueOnce({
    type: 'success',
    url: `${RETURN_URL}#`,
  });

  await expect(openSession()).resolves.toBe(RETURN_URL);
});

it.each(['cancel', 'dismiss'])('resolves to null after %s', async type => {
  InAppBrowser.openAuth.mockResolvedValueOnce({ type });

  await expect(openSession()).resolves.toBeNull();
});

it('opens one session for concurrent calls', async () => {
  await Promise.all([openSession(), openSession()]);

  expect(InAppBrowser.openAuth).toHaveBeenCalledTimes(1);
});

it('allows a new session after a failure', async () => {
  InAppBrowser.openAuth.mockRejectedValueOnce(new Error('No activity'));

  await expect(openSession()).rejects.toThrow('No activity');
  await expect(openSession()).resolves.toBe(RETURN_URL);
});

describe('without an in-app browser', () => {
  /** Runs a session in which the app receives `incomingUrls` and then becomes active. */
  async function runSession(incomingUrls) {
    InAppBrowser.isAvailable.mockResolvedValue(false);
    const session = openSession();
    await waitFor(() => expect(subscribeToForeground).toHaveBeenCalled());
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;
    const [emitForeground] = subscribeToForeground.mock.lastCall;
    incomingUrls.forEach(url => emitUrl({ url }));
    emitForeground();
    return session;
  }

  it('opens the URL in the default browser', async () => {
    await runSession([]);

    expect(Linking.openURL).toHaveBeenCalledWith(AUTH_URL);
  });

  it('resolves to the URL of the redirect', async () => {
    await expect(runSession([RETURN_URL])).resolves.toBe(RETURN_URL);
  });

  it('resolves to null when the rider returns without a redirect', async () => {
    await expect(runSession([])).resolves.toBeNull();
  });

  it('ignores a link to another part of the app', async () => {
    await expect(runSession(['stanchion://other'])).resolves.toBeNull();
  });
});
