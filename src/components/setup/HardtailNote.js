import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing, typography } from '../../theme';
import { Text } from '../Text';

/** Stands where the shock would be on a hardtail's setup card. */
export const HardtailNote = memo(function HardtailNote() {
  return (
    <View style={styles.note}>
      <Text variant="label" color="textMuted">
        {t('setup.card.rear')}
      </Text>
      <Text variant="heading" style={styles.title}>
        {t('setup.card.hardtail')}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('setup.card.hardtailHint')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  note: { minHeight: 95, paddingBottom: spacing.tight },
  title: { lineHeight: typography.numeric.lineHeight },
});
