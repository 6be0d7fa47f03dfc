import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Chip } from './Chip';

/** A row of chips above a list, which scrolls sideways and picks one of `options`, each `{value, label}`. */
export function ChipFilter({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
});
