import { View } from 'react-native';

import { t } from '../i18n';
import { createThemedStyles, radii, spacing } from '../theme';

/** Blocks in the shape of the cards that are loading, one per entry of `heights`. */
export function Skeleton({ heights, hasPictures = false }) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.stack}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]}>
          {hasPictures ? <View style={styles.picture} /> : null}
          <View style={[styles.line, styles.longLine]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: { gap: spacing.gap },
  block: {
    justifyContent: 'flex-end',
    gap: spacing.small,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  line: {
    width: '35%',
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  longLine: { width: '60%' },
  picture: {
    flex: 1,
    margin: -spacing.gap,
    marginBottom: spacing.small,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
