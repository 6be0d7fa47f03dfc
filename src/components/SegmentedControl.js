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

function Segment({
  option: { label, icon: Icon, fillColor },
  isSelected,
  onPress,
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
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.segment, isSelected && selectedStyle]}>
        {Icon ? <Icon size={sizes.iconSmall} color={colors[color]} /> : null}
        <Text variant="bodyStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Picks one of `options`, each `{value, label, icon?, fillColor?}`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <View
          key={String(option.value)}
          style={isLargeText ? styles.wrappingSlot : styles.slot}
        >
          <Segment
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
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
  slot: { flex: 1 },
  wrappingSlot: { flexGrow: 1, minWidth: '45%' },
  target: { paddingVertical: spacing.tight },
  segment: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.tight,
    borderRadius: radii.pill,
  },
}));
