import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';

import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { StravaRow } from '../../components/maintenance/StravaRow';
import { UnmatchedRidesNotice } from '../../components/maintenance/UnmatchedRidesNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useTrackedTasks } from '../../data/TaskProgressProvider';
import { getManualId } from '../../domain/taskTypes';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { StarterPlanButton } from './StarterPlanButton';
import { TaskOverview } from './TaskOverview';
import { TaskSheet } from './TaskSheet';

function Maintenance({ bike, navigation, route }) {
  const trackedTasks = useTrackedTasks(bike);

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
        trackedTasks?.length === 0 ? <StarterPlanButton bike={bike} /> : null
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
