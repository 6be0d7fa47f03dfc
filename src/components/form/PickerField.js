import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A labeled value that opens a picker, laid out as a row of a ListCard. */
export function PickerField({
  label,
  valueText,
  isEmpty = false,
  icon: Icon,
  onPress,
}) {
  const { colors } = useTheme();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      onPress={handlePress}
      style={styles.field}
    >
      <View style={styles.text}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="subheading" color={isEmpty ? 'accentText' : 'text'}>
          {valueText}
        </Text>
      </View>
      <Icon size={sizes.icon} color={colors.accentText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1, gap: spacing.tight },
});
