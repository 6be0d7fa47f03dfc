import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { Stepper } from './Stepper';

/** A Stepper with its title, hint and error, laid out as a row of a ListCard. */
export function StepperRow({
  label,
  hint,
  hintColor = 'textMuted',
  error,
  leading,
  ...stepperProps
}) {
  const isStacked = useIsLargeText();

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <View style={[styles.row, !isStacked && styles.fill]}>
        {leading}
        <View style={styles.fill}>
          <Text variant="bodyStrong">{label}</Text>
          <FieldError message={error} />
          {hint && !error ? (
            <Text variant="caption" color={hintColor}>
              {hint}
            </Text>
          ) : null}
        </View>
      </View>
      <Stepper label={label} hasError={Boolean(error)} {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, paddingVertical: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fill: { flex: 1 },
});
