import notifee, { TriggerType } from '@notifee/react-native';

import { createNotificationPermission } from './notificationPermission';
import { createNotificationPresses } from './notificationPresses';

/** Creates the Android channel if it is missing and returns notifee's notification object. */
async function prepareNotification({ id, title, body, data, channelName }) {
  await notifee.createChannel({
    id: channelName,
    name: channelName,
    sound: 'default',
  });
  return {
    id,
    title,
    body,
    data,
    android: {
      channelId: channelName,
      smallIcon: 'ic_notification',
      // Without a pressAction, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function showNotification(content) {
  await notifee.displayNotification(await prepareNotification(content));
}

/** `timestamp` is in epoch milliseconds. One in the past shows the notification immediately. */
async function scheduleNotification({ timestamp, ...content }) {
  const notification = await prepareNotification(content);
  if (timestamp <= Date.now()) {
    await notifee.displayNotification(notification);
    return;
  }
  // With no alarmManager option Android uses WorkManager, which is inexact
  // and needs no exact-alarm permission.
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
  });
}

/** Local notifications. A notification replaces an earlier one with the same `id`. */
export function createNotifications(storage) {
  return {
    ...createNotificationPermission(storage),
    ...createNotificationPresses(),
    showNotification,
    scheduleNotification,
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
  };
}
