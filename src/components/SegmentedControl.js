import { memo } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SegmentContent = memo(function SegmentContent({
  label,
  icon: Icon,
  fillColor,
  isSelected,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const selectedColor = fillColor ? 'textInverse' : 'text';
  const color = isSelected ? selectedColor : 'textMuted';
  const selectedStyle = {
    backgroundColor: colors[fillColor ?? 'surfaceRaised'],
    boxShadow: shadows.raised,
  };

  return (
    <View style={[styles.content, isSelected && selectedStyle]}>
      {Icon ? <Icon size={sizes.iconSmall} color={colors[color]} /> : null}
      <Text variant="bodyStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
});

/**
 * Picks one of `options`, each `{value, label, icon?, fillColor?}`. A segment's
 * selected look lies over its plain one, so a tap changes only two opacities.
 */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={isLargeText ? styles.wrappingSegment : styles.segment}
        >
          <SegmentContent {...option} />
          <View
            aria-hidden
            style={[styles.overlay, option.value !== value && styles.hidden]}
          >
            <SegmentContent {...option} isSelected />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.tight,
    borderRadius: radii.hero,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1 },
  wrappingSegment: { flexGrow: 1, minWidth: '45%' },
  overlay: { position: 'absolute', width: '100%' },
  hidden: { opacity: 0 },
  content: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: spacing.tight,
    paddingHorizontal: spacing.tight,
    borderRadius: radii.pill,
  },
}));
