import notifee, { EventType } from '@notifee/react-native';

// The press that launches the app can arrive both as an event and as the
// initial notification, in either order.
const DUPLICATE_PRESS_WINDOW_MS = 10_000;

/**
 * Registers notifee's event handlers. A press that arrives while nothing is
 * subscribed is delivered to the next subscriber.
 */
export function createNotificationPresses() {
  const listeners = new Set();
  let previousPress = null;
  let undeliveredData = null;

  function handlePress({ id, data = {} }) {
    if (
      previousPress?.id === id &&
      Date.now() - previousPress.timestamp < DUPLICATE_PRESS_WINDOW_MS
    ) {
      return;
    }
    previousPress = { id, timestamp: Date.now() };
    if (listeners.size === 0) {
      undeliveredData = data;
    }
    [...listeners].forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  function subscribeToPresses(listener) {
    listeners.add(listener);
    if (undeliveredData) {
      const data = undeliveredData;
      undeliveredData = null;
      listener(data);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(launchPress => {
    if (launchPress) {
      handlePress(launchPress.notification);
    }
  });

  return { subscribeToPresses };
}
