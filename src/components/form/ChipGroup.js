import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { Text } from '../Text';

/** Picks one of `options`, each `{value, label}`, from chips that wrap. `isGrid` lays them out in four columns. */
export function ChipGroup({ label, options, value, isGrid = false, onChange }) {
  return (
    <View style={styles.group}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <View key={String(option.value)} style={isGrid && styles.cell}>
            <Chip
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small, marginBottom: spacing.small },
  cell: { flexGrow: 1, flexBasis: '22%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
