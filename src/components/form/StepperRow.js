import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';
import { LabelText } from './LabelText';
import { Stepper } from './Stepper';

/**
 * A Stepper with its title, hint and error, laid out as a row of a ListCard.
 * With `onPressLabel`, the text is a link to an explanation.
 */
export function StepperRow({
  label,
  hint,
  hintColor = 'textMuted',
  error,
  leading,
  onPressLabel,
  ...stepperProps
}) {
  const isStacked = useIsLargeText();
  const LabelContainer = onPressLabel ? Touchable : View;

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      <LabelContainer
        style={[styles.row, !isStacked && styles.fill]}
        {...(onPressLabel && { role: 'link', onPress: onPressLabel })}
      >
        {leading}
        <View style={styles.fill}>
          <LabelText label={label} isLink={Boolean(onPressLabel)} />
          <FieldError message={error} />
          {hint && !error ? (
            <Text variant="caption" color={hintColor}>
              {hint}
            </Text>
          ) : null}
        </View>
      </LabelContainer>
      <Stepper label={label} hasError={Boolean(error)} {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, paddingVertical: spacing.gap },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  fill: { flex: 1 },
});
