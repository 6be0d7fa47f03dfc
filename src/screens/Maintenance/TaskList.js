import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/List';
import { TaskProgressBar } from '../../components/maintenance/TaskProgressBar';
import { STATE_TONES } from '../../components/maintenance/taskStates';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { formatCounter, formatTaskName } from '../../i18n/formatMaintenance';
import { spacing } from '../../theme';

function TaskRow({ task, progress, onOpen }) {
  const units = useUnits();
  const name = formatTaskName(task.type);

  return (
    <Touchable onPress={() => onOpen(task)} style={styles.row}>
      <TaskProgressBar label={name} fraction={progress.fraction}>
        <View style={styles.title}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          {progress.state === 'ok' ? null : (
            <Badge
              tone={STATE_TONES[progress.state]}
              label={t(`maintenance.states.${progress.state}`)}
              style={styles.badge}
            />
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {formatCounter(progress.leadingCounter, units)}
        </Text>
      </TaskProgressBar>
    </Touchable>
  );
}

/** A labeled card of tasks, or nothing when there are none. */
export function TaskList({ label, trackedTasks, onOpen }) {
  if (trackedTasks.length === 0) {
    return null;
  }

  return (
    <>
      <SectionLabel label={label} />
      <ListCard>
        {trackedTasks.map(trackedTask => (
          <TaskRow key={trackedTask.task.id} {...trackedTask} onOpen={onOpen} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  name: { flexShrink: 1 },
  badge: { paddingVertical: 1 },
});
