import { View } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { STEPS } from './guidePages';

export function StepProgress({ stepNumber }) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('guide.progress')}
      aria-valuemin={0}
      aria-valuemax={STEPS.length}
      aria-valuenow={stepNumber}
      style={styles.row}
    >
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, index < stepNumber && styles.reached]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.tight,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.gap,
  },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
}));
