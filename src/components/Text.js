import { memo } from 'react';
import { Text as NativeText } from 'react-native';

import { typography, useTheme } from '../theme';

const LARGE_FONT_SIZE = 24;

/** `variant` is a key of the theme's typography and `color` a key of its colors. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
});
