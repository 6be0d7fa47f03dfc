import clamp from 'lodash/clamp';
import { View } from 'react-native';

import { createThemedStyles, radii, useTheme } from '../theme';

export function ProgressBar({ label, fraction, color = 'control' }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
