import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, TONES, useTheme } from '../theme';

/** The mark of a checkable row. The row itself carries the role and state. */
export function Checkbox({ isChecked, tone = 'accent' }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const fillColor = colors[TONES[tone].foreground];

  return (
    <View
      style={[
        styles.box,
        isChecked && { backgroundColor: fillColor, borderColor: fillColor },
      ]}
    >
      {isChecked ? (
        <Check
          size={sizes.iconSmall}
          strokeWidth={3}
          color={colors.textInverse}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.control,
  },
}));
