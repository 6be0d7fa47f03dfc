import { StyleSheet, View } from 'react-native';

import { getProgressState } from '../../domain/maintenance';
import { spacing } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { STATE_COLORS } from './taskStates';

/** A bar in the color of its state, under a line with `children` at its two ends. */
export function TaskProgressBar({ label, fraction, children }) {
  return (
    <View style={styles.stack}>
      <View style={styles.line}>{children}</View>
      <ProgressBar
        label={label}
        fraction={fraction}
        color={STATE_COLORS[getProgressState(fraction)].fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.small },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: spacing.hair,
  },
});
