import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { subscribeToForeground } from './appState';

const BROWSER_OPTIONS = {
  // iOS: share Safari's cookies, so an existing login is reused.
  ephemeralWebSession: false,
  // Android: keep the tab open while the rider reads a login code in another app.
  showInRecents: true,
};

/** A redirect's `url` event arrives before the app becomes active. */
function waitForReturnUrl(redirectUrl) {
  return new Promise(resolve => {
    let returnUrl = null;
    const urlSubscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(redirectUrl)) {
        returnUrl = url;
      }
    });
    const unsubscribe = subscribeToForeground(() => {
      urlSubscription.remove();
      unsubscribe();
      resolve(returnUrl);
    });
  });
}

async function openBrowser(url, redirectUrl) {
  if (await InAppBrowser.isAvailable()) {
    const result = await InAppBrowser.openAuth(
      url,
      redirectUrl,
      BROWSER_OPTIONS,
    );
    return result.type === 'success' ? result.url : null;
  }
  await Linking.openURL(url);
  return waitForReturnUrl(redirectUrl);
}

async function runAuthSession(url, redirectUrl) {
  const returnUrl = await openBrowser(url, redirectUrl);
  // iOS can append "#", and React Native's URL then adds "/" to the last query value.
  return returnUrl && returnUrl.split('#')[0];
}

export function createAuthBrowser() {
  let pendingSession = null;

  /**
   * Resolves to the URL that led back to the app, or to null if the browser was
   * closed. Android can report the app's old launch URL in place of null.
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
