import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A link-styled action, such as "Edit" or "See all", with a full-size touch target. */
export function TextButton({
  label,
  color = 'accentText',
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
