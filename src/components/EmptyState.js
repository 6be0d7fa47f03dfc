import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';

import { t } from '../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

/** A card that says why there is nothing to show. It takes an `icon` or an `illustration`, and buttons as children. */
export function EmptyState({
  icon: Icon,
  illustration,
  title,
  message,
  children,
}) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        {illustration ?? (
          <View style={styles.icon}>
            <Icon size={32} color={colors.accentText} />
          </View>
        )}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

export function NeedsConnection({ message, isRetrying, onRetry }) {
  return (
    <EmptyState
      icon={CloudOff}
      title={t('common.needsConnection')}
      message={message}
    >
      <Button
        variant="secondary"
        label={t('common.retry')}
        isBusy={isRetrying}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: spacing.large, paddingVertical: spacing.section },
  artwork: { alignItems: 'center', marginBottom: spacing.small },
  icon: {
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  actions: { gap: spacing.tight, marginTop: spacing.gap },
}));
