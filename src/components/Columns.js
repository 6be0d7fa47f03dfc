import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme';

/** Lays its children out in equal columns, which stack at large text sizes. */
export function Columns({ gap = spacing.gap, children }) {
  const isStacked = useIsLargeText();

  return (
    <View style={[!isStacked && styles.row, { gap }]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isStacked && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
