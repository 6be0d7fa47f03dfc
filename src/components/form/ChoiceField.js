import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

/** A labeled SegmentedControl, laid out as a row of a ListCard. */
export function ChoiceField({ label, hint, options, value, onChange }) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={options}
        value={value}
        onChange={onChange}
      />
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small, paddingVertical: spacing.medium },
});
