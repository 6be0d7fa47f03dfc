import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../data/hooks/records';
import { getSpringField, listPositions } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatValue } from '../../i18n/format';
import { spacing } from '../../theme';
import { Text } from '../Text';

function listFigures(bike, setup, units) {
  const springFigures = listPositions(bike).map(position => {
    const { name, quantity } = getSpringField(bike, position);
    return {
      label: `${t(`setup.positions.${position}`)}, ${units[quantity].symbol}`,
      value: formatValue(setup[name], units[quantity]),
    };
  });
  const tireFigure = {
    label: `${t('setup.tires')}, ${units.tirePressure.symbol}`,
    value: [setup.frontTirePsi, setup.rearTirePsi]
      .map(psi => formatValue(psi, units.tirePressure))
      .join('/'),
    style: styles.tireFigure,
  };
  return [...springFigures, tireFigure];
}

/** A setup at a glance: both springs and both tires. */
export function KeyFigures({ bike, setup, variant = 'numericSmall' }) {
  const units = useUnits();

  return (
    <View style={styles.row}>
      {listFigures(bike, setup, units).map(({ label, value, style }) => (
        <View key={label} style={[styles.figure, style]}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant={variant}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.medium,
    rowGap: spacing.tight,
  },
  figure: { flexGrow: 1 },
  // Fits "20.5/22.5", so that the columns of stacked cards line up.
  tireFigure: { minWidth: '34%' },
});
