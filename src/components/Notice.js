import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { t } from '../i18n';
import { radii, sizes, spacing, TONES, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** A tinted inline message. `actions` are `{label, onPress}`. */
export function Notice({
  icon: Icon,
  tone = 'accent',
  title,
  message,
  actions = [],
  onDismiss,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon size={sizes.icon} color={colors[foreground]} />
      <View style={styles.content}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {actions.length > 0 ? (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <TextButton
                key={label}
                label={label}
                color={foreground}
                onPress={onPress}
                style={styles.action}
              />
            ))}
          </View>
        ) : null}
      </View>
      {onDismiss ? (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            label={t('common.dismiss')}
            color={foreground}
            background={null}
            onPress={onDismiss}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    borderRadius: radii.field,
  },
  content: { flex: 1, gap: spacing.hair },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.large,
    marginBottom: -spacing.gap,
  },
  action: { alignItems: 'flex-start' },
  dismiss: { margin: -spacing.medium, marginLeft: 0 },
});
