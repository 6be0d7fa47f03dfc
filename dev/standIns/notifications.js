import partition from 'lodash/partition';

import { readPreviewState, writePreviewState } from './previewState';
import { showSystemBanner } from './systemBanner';

const SCHEDULE_POLL_INTERVAL_MS = 5000;

export function createNotifications() {
  const pressListeners = new Set();
  const listScheduled = () => readPreviewState('scheduledNotifications', []);

  async function getPermission() {
    if (readPreviewState('areNotificationsDenied')) {
      return 'denied';
    }
    return readPreviewState('wasNotificationPermissionRequested')
      ? 'granted'
      : 'undetermined';
  }

  function requestPermission() {
    writePreviewState('wasNotificationPermissionRequested', true);
    return getPermission();
  }

  async function showNotification(notification) {
    if ((await getPermission()) !== 'granted') {
      return;
    }
    writePreviewState('shownNotifications', [
      ...readPreviewState('shownNotifications', []),
      notification,
    ]);
    showSystemBanner(`${notification.title}\n${notification.body}`, () =>
      pressListeners.forEach(listener => listener(notification.data)),
    );
  }

  async function cancelNotification(id) {
    writePreviewState(
      'scheduledNotifications',
      listScheduled().filter(notification => notification.id !== id),
    );
  }

  async function scheduleNotification(notification) {
    await cancelNotification(notification.id);
    writePreviewState('scheduledNotifications', [
      ...listScheduled(),
      notification,
    ]);
  }

  function deliverScheduledNotifications() {
    const [dueNotifications, laterNotifications] = partition(
      listScheduled(),
      ({ timestamp }) => timestamp <= Date.now(),
    );
    writePreviewState('scheduledNotifications', laterNotifications);
    dueNotifications.forEach(showNotification);
  }

  function subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  }

  setInterval(deliverScheduledNotifications, SCHEDULE_POLL_INTERVAL_MS);

  return {
    getPermission,
    requestPermission,
    showNotification,
    scheduleNotification,
    cancelNotification,
    cancelAllNotifications: async () =>
      writePreviewState('scheduledNotifications', []),
    subscribeToPresses,
  };
}
