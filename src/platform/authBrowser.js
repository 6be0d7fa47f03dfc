import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { subscribeToForeground } from './appState';

const BROWSER_OPTIONS = {
  // iOS: share Safari's cookies, so an existing login is reused.
  ephemeralWebSession: false,
  // Android: keep the tab open while the rider reads a login code in another app.
  showInRecents: true,
};

function waitForForeground() {
  return new Promise(resolve => {
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function runAuthSession(url, redirectUrl) {
  if (await InAppBrowser.isAvailable()) {
    await InAppBrowser.openAuth(url, redirectUrl, BROWSER_OPTIONS);
  } else {
    await Linking.openURL(url);
    await waitForForeground();
  }
}

export function createAuthBrowser() {
  let pendingSession = null;

  /**
   * Resolves when the rider is back in the app. The library's result does not
   * distinguish success from failure reliably, so the caller asks the server.
   * A call during an open session joins that session.
   */
  function openAuthSession(url, redirectUrl) {
    pendingSession ??= runAuthSession(url, redirectUrl).finally(() => {
      pendingSession = null;
    });
    return pendingSession;
  }

  return { openAuthSession };
}
