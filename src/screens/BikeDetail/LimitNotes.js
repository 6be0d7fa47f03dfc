import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { MIN_TIRE_PSI } from '../../domain/tirePressure';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';

/** Says why each of `limitedValues` (from `listLimitedValues`) does not get its full wet adjustment. */
export function LimitNotes({ limitedValues }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const units = useUnits();

  if (limitedValues.length === 0) {
    return null;
  }

  return (
    <View style={styles.notes}>
      <Info size={sizes.iconSmall} color={colors.textMuted} />
      <View style={styles.lines}>
        {limitedValues.map(({ field, reason }) => (
          <Text key={field} variant="caption">
            {t(`wet.limits.${reason}`, {
              field: t(`setup.fields.${field}`),
              minimum: formatMeasurement(MIN_TIRE_PSI, units.tirePressure),
            })}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notes: {
    flexDirection: 'row',
    gap: spacing.small,
    padding: spacing.gap,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: spacing.hair },
}));
