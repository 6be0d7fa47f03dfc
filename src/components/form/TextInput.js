import { createContext, createElement, use } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { typography, useTheme } from '../../theme';

/** A sheet supplies its own input component, which keeps the sheet above the keyboard. */
export const TextInputContext = createContext(NativeTextInput);

export function TextInput({
  variant = 'body',
  color = 'text',
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const { fontFamily, fontSize, letterSpacing } = typography[variant];

  return createElement(use(TextInputContext), {
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: 2,
    placeholderTextColor: colors.control,
    selectionColor: colors.accentText,
    style: [
      styles.input,
      { fontFamily, fontSize, letterSpacing, color: colors[color] },
      style,
    ],
    ...inputProps,
  });
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
