import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing, typography } from '../../theme';
import { BikeTile } from '../drawings/BikeTile';
import { Text } from '../Text';

/** Stands where the shock would be on a hardtail's setup card. The drawing fills the space beside two dials. */
export const HardtailNote = memo(function HardtailNote({ bike, hasDrawing }) {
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
      {hasDrawing ? <BikeTile bike={bike} style={styles.tile} /> : null}
    </View>
  );
});

// The heights match the fork's column, which keeps both tires level.
const styles = StyleSheet.create({
  note: { minHeight: 146, paddingBottom: spacing.small },
  title: { lineHeight: typography.numeric.lineHeight },
  tile: { height: 90, marginTop: spacing.gap },
});
