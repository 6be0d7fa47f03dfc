import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill that is on or off. Pass `role="radio"` when only one of a group can be on. */
export function Chip({ label, isSelected, role = 'checkbox', onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'textInverse' : 'text'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 260,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium + spacing.hair,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
