import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useProfile, useUnits } from '../../data/hooks/records';
import { getFieldValue, listPositions } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement, formatValue, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

/** A position's main figure: its pressure, or its rebound when it has a coil. */
function PositionFigure({ bike, position, values }) {
  const unit = useUnits().suspensionPressure;
  const psi = getFieldValue(values, position, 'psi');

  return (
    <View>
      <Text variant="label" color="textMuted">
        {t(`setup.positions.${position}`)}
      </Text>
      <Figure
        variant="numericLarge"
        value={
          psi === null
            ? getFieldValue(values, position, 'rebound')
            : formatValue(psi, unit)
        }
        suffix={psi === null ? t('ai.result.rebound') : unit.symbol}
      />
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {getFieldValue(bike, position, 'model')}
      </Text>
    </View>
  );
}

export function SuggestionHero({ bike, values }) {
  const { riderWeightKg, gearWeightKg, style } = useProfile();
  const weight = formatMeasurement(
    riderWeightKg + gearWeightKg,
    useUnits().weight,
  );

  return (
    <HeroCard>
      <View style={styles.header}>
        <Text variant="captionStrong">
          {joinDetails(
            t('ai.result.basis', { weight }),
            t(`setup.styles.${style}`),
          )}
        </Text>
        <Badge icon={Sparkles} label={t('ai.result.badge')} />
      </View>
      <Columns>
        {listPositions(bike).map(position => (
          <PositionFigure
            key={position}
            bike={bike}
            position={position}
            values={values}
          />
        ))}
      </Columns>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
