import { Mutex } from 'async-mutex';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import { planTaskNotification } from '../domain/taskNotification';

const STATUS_PREFERENCE = 'taskNotificationStatuses';

/** Keeps the phone's notifications in line with the rider's tasks. A notification's id is its task's. */
export function createTaskNotifier({ dataStore, notifications }) {
  const mutex = new Mutex();
  // Not stored, so each launch schedules again whatever a sign-out or the system has dropped.
  const scheduledById = new Map();

  async function cancelNotification(id) {
    scheduledById.delete(id);
    await notifications.cancelNotification(id);
  }

  async function scheduleIfChanged(notification) {
    if (!isEqual(scheduledById.get(notification.id), notification)) {
      await notifications.scheduleNotification(notification);
      scheduledById.set(notification.id, notification);
    }
  }

  async function applyPlan({ content, status, shouldCancel, shouldShow }) {
    if (shouldCancel) {
      await cancelNotification(content.id);
    }
    if (shouldShow) {
      await notifications.showNotification(content);
    }
    if (status.scheduledAtMs !== null) {
      await scheduleIfChanged({ ...content, timestamp: status.scheduledAtMs });
    }
  }

  async function reconcileNotifications(trackedTasks, buildContent) {
    if ((await notifications.getPermission()) !== 'granted') {
      return;
    }
    const oldStatuses =
      dataStore.getState().preferences[STATUS_PREFERENCE] ?? {};
    const plans = trackedTasks.map(trackedTask => {
      const { id } = trackedTask.task;
      return {
        content: { id, ...buildContent(trackedTask) },
        ...planTaskNotification(trackedTask, Date.now(), oldStatuses[id]),
      };
    });
    const statuses = Object.fromEntries(
      plans.map(({ content, status }) => [content.id, status]),
    );
    const deletedTaskIds = difference(
      Object.keys(oldStatuses),
      Object.keys(statuses),
    );

    await Promise.all(deletedTaskIds.map(cancelNotification));
    // Stored before anything is shown, so that a failed write cannot repeat a notification.
    if (!isEqual(statuses, oldStatuses)) {
      await dataStore.setPreference(STATUS_PREFERENCE, statuses);
    }
    await Promise.all(plans.map(applyPlan));
  }

  return {
    /** `trackedTasks` are those of all bikes. `buildContent(trackedTask)` returns a notification's text and data. */
    updateNotifications: (trackedTasks, buildContent) =>
      mutex.runExclusive(() =>
        reconcileNotifications(trackedTasks, buildContent),
      ),
  };
}
