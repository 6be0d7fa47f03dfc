import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { BikeScene } from '../../components/drawings/BikeScene';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { formatMeasurement, formatValue } from '../../i18n/format';

// The bike faces right, so this order puts each pressure under its wheel.
const FIELD_NAMES = ['rearTirePsi', 'frontTirePsi'];
const SCENE_HEIGHT = 196;

export function TirePressureHero({ bike, pressures }) {
  const unit = useUnits().tirePressure;

  function renderPressure(fieldName) {
    const label = t(`setup.fields.${fieldName}`);
    return (
      <View
        key={fieldName}
        accessible
        role="img"
        aria-label={`${label} ${formatMeasurement(pressures[fieldName], unit)}`}
        style={styles.pressure}
      >
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Figure
          variant="numericLarge"
          value={formatValue(pressures[fieldName], unit)}
          suffix={unit.symbol}
        />
      </View>
    );
  }

  return (
    <HeroCard>
      <BikeScene bike={bike} height={SCENE_HEIGHT} />
      <Columns>{FIELD_NAMES.map(renderPressure)}</Columns>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  pressure: { alignItems: 'center' },
});
