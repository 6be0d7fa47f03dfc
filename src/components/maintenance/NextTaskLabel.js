import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';

import { useUnits } from '../../data/hooks/records';
import { useTrackedTasks } from '../../data/TaskProgressProvider';
import { describeNextTask } from '../../i18n/formatMaintenance';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { STATE_TONES } from './taskStates';

/** The bike's most urgent task in one line, as a badge when it needs attention. */
export function NextTaskLabel({ bike }) {
  const nextTask = useTrackedTasks(bike)?.[0];
  const units = useUnits();

  if (!nextTask) {
    return null;
  }

  const { state } = nextTask.progress;
  const label = describeNextTask(nextTask, units);

  return state === 'ok' ? (
    <Text variant="caption" color="textMuted" style={styles.label}>
      {label}
    </Text>
  ) : (
    <Badge
      icon={Wrench}
      tone={STATE_TONES[state]}
      label={label}
      style={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start', marginTop: spacing.tight },
});
