import { StyleSheet, View } from 'react-native';

import { radii, spacing, TONES, useTheme } from '../theme';
import { Text } from './Text';

const ICON_SIZE = 14;

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  trailingIcon: TrailingIcon,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[styles.badge, { backgroundColor: colors[background] }, style]}
    >
      {Icon ? <Icon size={ICON_SIZE} color={colors[foreground]} /> : null}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {TrailingIcon ? (
        <TrailingIcon size={ICON_SIZE} color={colors[foreground]} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
