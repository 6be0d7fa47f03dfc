import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';

import { useUnits } from '../../data/hooks/records';
import { useTrackedTasks } from '../../data/TaskProgressProvider';
import { isTaskDue } from '../../domain/maintenance';
import { t } from '../../i18n';
import { describeNextTask } from '../../i18n/formatMaintenance';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { STATE_COLORS } from './taskStates';

function getSummaryProps(trackedTasks, units) {
  if (trackedTasks.length === 0) {
    return { subtitle: t('maintenance.noTasks') };
  }
  const [nextTask] = trackedTasks;
  const count = trackedTasks.filter(isTaskDue).length;
  return {
    subtitle: describeNextTask(nextTask, units),
    subtitleColor: STATE_COLORS[nextTask.progress.state].text,
    trailing:
      count > 0 ? (
        <Badge
          tone="dangerSolid"
          label={t('maintenance.dueCount', { count })}
        />
      ) : undefined,
  };
}

/** A row of a ListCard that opens the bike's Maintenance. */
export function MaintenanceRow({ bike }) {
  const navigation = useNavigation();
  const trackedTasks = useTrackedTasks(bike);
  const units = useUnits();

  return (
    <ListRow
      icon={Wrench}
      title={t('maintenance.title')}
      {...(trackedTasks && getSummaryProps(trackedTasks, units))}
      onPress={() => navigation.navigate('Maintenance', { bikeId: bike.id })}
    />
  );
}
