import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';

export function TrialTile({
  label,
  figure,
  caption,
  isHighlighted,
  isCompact,
}) {
  const styles = useStyles();
  const detailColor = isHighlighted ? 'onAccent' : 'textMuted';

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${figure}, ${caption}`}
      style={[styles.tile, isHighlighted && styles.highlighted]}
    >
      <Text variant="label" color={detailColor} align="center">
        {label}
      </Text>
      <Text
        variant={isCompact ? 'heading' : 'numeric'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {figure}
      </Text>
      <Text variant="caption" color={detailColor} align="center">
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.gap,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accent },
}));
