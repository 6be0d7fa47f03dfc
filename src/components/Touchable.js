import { createContext, use } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** While it is false, a hardware keyboard skips the Touchables inside. */
export const FocusableContext = createContext(true);

/** A Pressable with a role, and the app's pressed and disabled looks. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const isFocusable = use(FocusableContext);

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      // Android keeps a view focusable while either of these is on.
      accessible={isFocusable}
      tabIndex={isFocusable ? undefined : -1}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
