import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../data/AppProvider';
import { useDataState, useUnits } from '../data/hooks/records';
import { useDataStore } from '../data/RiderProvider';
import { createTaskNotifier } from '../data/taskNotifier';
import { useGarageTasks } from '../data/TaskProgressProvider';
import { t } from '../i18n';
import { formatInterval, formatTaskName } from '../i18n/formatMaintenance';

function buildContent({ bike, task }, units) {
  return {
    title: t('maintenance.taskDue', { name: formatTaskName(task.type) }),
    body: t('maintenance.notification.body', {
      bike: bike.name,
      interval: formatInterval(task, units),
    }),
    data: { bikeId: bike.id, taskId: task.id },
    channelName: t('maintenance.notification.channel'),
  };
}

/** Notifies the rider of due tasks, and opens a task when its notification is pressed. */
export function DueNotifications() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const dataStore = useDataStore();
  const trackedTasks = useGarageTasks();
  const units = useUnits();
  const isSyncing = useDataState(state => state.isSyncing);
  const [notifier] = useState(() =>
    createTaskNotifier({ dataStore, notifications }),
  );

  useEffect(() => {
    // Partway through a sync, a task can look due although a later page marks it done.
    if (trackedTasks && !isSyncing) {
      notifier
        .updateNotifications(trackedTasks, trackedTask =>
          buildContent(trackedTask, units),
        )
        .catch(error => console.warn('Updating notifications failed', error));
    }
  }, [notifier, trackedTasks, units, isSyncing]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ bikeId, taskId }) => {
        if (taskId) {
          navigation.navigate('Maintenance', { bikeId, taskId });
        }
      }),
    [notifications, navigation],
  );

  return null;
}
