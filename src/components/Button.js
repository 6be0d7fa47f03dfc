import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, shadows, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: {
    background: 'accent',
    foreground: 'onAccent',
    boxShadow: shadows.accent,
  },
  wet: { background: 'wet', foreground: 'textInverse' },
  strava: { background: 'strava', foreground: 'onStrava' },
  inverse: { background: 'text', foreground: 'textInverse' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'dangerTint', foreground: 'danger' },
  plain: { foreground: 'text' },
};

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, boxShadow } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], boxShadow },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : null}
      {Icon && !isBusy ? (
        <Icon size={sizes.icon} color={colors[foreground]} />
      ) : null}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  label: { flexShrink: 1 },
});
