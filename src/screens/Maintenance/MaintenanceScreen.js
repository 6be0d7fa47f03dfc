import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { StravaRow } from '../../components/maintenance/StravaRow';
import { UnmatchedRidesNotice } from '../../components/maintenance/UnmatchedRidesNotice';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { createStarterPlan } from '../../data/actions/maintenance';
import { useNotificationPermission } from '../../data/hooks/notificationPermission';
import { useDataStore } from '../../data/RiderProvider';
import { useTrackedTasks } from '../../data/TaskProgressProvider';
import { getManualId } from '../../domain/taskTypes';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { TaskOverview } from './TaskOverview';
import { TaskSheet } from './TaskSheet';

function Maintenance({ bike, navigation, route }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const trackedTasks = useTrackedTasks(bike);
  const { requestPermission } = useNotificationPermission();

  const openedTask = trackedTasks?.find(
    ({ task }) => task.id === route.params.taskId,
  );

  const openTask = task => navigation.setParams({ taskId: task.id });
  const closeTask = () => navigation.setParams({ taskId: undefined });

  function openManual(task) {
    closeTask();
    navigation.navigate('Article', { articleId: getManualId(task) });
  }

  function openTaskForm(task) {
    closeTask();
    navigation.navigate('TaskForm', { bikeId: bike.id, taskId: task?.id });
  }

  const [addStarterPlan] = useAction(async () => {
    await createStarterPlan(dataStore, bike, new Date().toISOString());
    showToast(t('maintenance.starter.added'));
    await requestPermission();
  });

  return (
    <Screen
      // The first tasks replace the starter plan, and must show from the top.
      key={trackedTasks?.length > 0 ? 'tasks' : 'starterPlan'}
      refreshControl={<SyncRefreshControl />}
      header={
        <ScreenHeader
          title={t('maintenance.title')}
          action={
            <IconButton
              icon={Plus}
              label={t('maintenance.addTask')}
              onPress={() => openTaskForm()}
            />
          }
        />
      }
      footer={
        trackedTasks?.length === 0 ? (
          <Button
            icon={ListChecks}
            label={t('maintenance.starter.action')}
            onPress={addStarterPlan}
          />
        ) : null
      }
    >
      <SyncBanner />
      <UnmatchedRidesNotice />
      <TaskOverview
        bike={bike}
        trackedTasks={trackedTasks}
        onOpen={openTask}
        onOpenManual={openManual}
      />
      <ListCard>
        <StravaRow />
        <ListRow
          icon={Timer}
          title={t('maintenance.ride.log')}
          subtitle={t('maintenance.ride.logHint')}
          onPress={() => navigation.navigate('Ride', { bikeId: bike.id })}
        />
      </ListCard>
      {openedTask ? (
        <TaskSheet
          key={openedTask.task.id}
          {...openedTask}
          bike={bike}
          onEdit={openTaskForm}
          onOpenManual={openManual}
          onClose={closeTask}
        />
      ) : null}
    </Screen>
  );
}

export const MaintenanceScreen = withBike(Maintenance);
