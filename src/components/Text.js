import mapValues from 'lodash/mapValues';
import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { createThemedStyles, typography } from '../theme';

const LARGE_FONT_SIZE = 24;

/** `variant` is a key of the theme's typography and `color` a key of its colors. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  const variantStyle = variantStyles[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[
        variantStyle,
        colorStyles[color],
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
});

const variantStyles = StyleSheet.create(typography);
const useColorStyles = createThemedStyles(colors =>
  mapValues(colors, color => ({ color })),
);
