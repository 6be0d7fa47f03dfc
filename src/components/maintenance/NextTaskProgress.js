import { StyleSheet } from 'react-native';

import { useUnits } from '../../data/hooks/records';
import { useTrackedTasks } from '../../data/TaskProgressProvider';
import { describeDueState, formatTaskName } from '../../i18n/formatMaintenance';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { TaskProgressBar } from './TaskProgressBar';
import { STATE_COLORS } from './taskStates';

/** The bike's most urgent task with its bar, for the Garage's hero. */
export function NextTaskProgress({ bike }) {
  const nextTask = useTrackedTasks(bike)?.[0];
  const units = useUnits();

  if (!nextTask) {
    return null;
  }

  const { task, progress } = nextTask;
  const name = formatTaskName(task.type);
  const dueState = describeDueState(progress, units);

  return (
    <TaskProgressBar label={name} fraction={progress.fraction}>
      <Text variant="captionStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {progress.state === 'due' ? (
        <Badge tone="dangerSolid" label={dueState} />
      ) : (
        <Text variant="caption" color={STATE_COLORS[progress.state].text}>
          {dueState}
        </Text>
      )}
    </TaskProgressBar>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
