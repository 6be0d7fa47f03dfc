import partition from 'lodash/partition';

import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { Skeleton } from '../../components/Skeleton';
import { isTaskDue } from '../../domain/maintenance';
import { t } from '../../i18n';
import { NoRidesNotice } from './NoRidesNotice';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { StarterPlan } from './StarterPlan';
import { TaskHero } from './TaskHero';
import { TaskList } from './TaskList';

export function TaskOverview({ bike, trackedTasks, onOpen, onOpenManual }) {
  if (!trackedTasks) {
    return <Skeleton heights={[204, 260]} />;
  }
  if (trackedTasks.length === 0) {
    return <StarterPlan bike={bike} />;
  }

  const [nextTask, ...laterTasks] = trackedTasks;
  const [dueTasks, upcomingTasks] = partition(laterTasks, isTaskDue);

  return (
    <>
      {trackedTasks.map(({ task }) => (
        <RejectedRecordNotice key={task.id} recordId={task.id} />
      ))}
      <TaskHero {...nextTask} onOpen={onOpen} onOpenManual={onOpenManual} />
      <NoRidesNotice bike={bike} />
      <TaskList
        label={t('maintenance.alsoDue')}
        trackedTasks={dueTasks}
        onOpen={onOpen}
      />
      <TaskList
        label={t('maintenance.comingUp')}
        trackedTasks={upcomingTasks}
        onOpen={onOpen}
      />
      <NotificationsOffNotice />
    </>
  );
}
