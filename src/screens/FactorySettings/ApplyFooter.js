import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/ToastProvider';
import { Text } from '../../components/Text';
import { createActiveSetup } from '../../data/actions/setups';
import { useUnits } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { getModelName } from '../../domain/factoryChartSearch';
import { getSpringField, listPositions } from '../../domain/setupFields';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';
import { formatMeasurement, formatValue, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

function summarizeValues(bike, values, units) {
  const springs = listPositions(bike).map(position => {
    const { name, quantity } = getSpringField(bike, position);
    return t(`factory.summary.${values[name] === null ? 'empty' : 'spring'}`, {
      position: t(`setup.positions.${position}`),
      value: formatMeasurement(values[name], units[quantity]),
    });
  });
  const tires = t('factory.summary.tires', {
    front: formatValue(values.frontTirePsi, units.tirePressure),
    rear: formatMeasurement(values.rearTirePsi, units.tirePressure),
  });
  return joinDetails(...springs, tires);
}

function describeSource(offers) {
  const [first, second] = offers.map(offer => getModelName(offer.chart));
  return second ? t('factory.sourceNames', { first, second }) : first;
}

/** The main action. It applies both positions, so it sums up the one that is not on screen too. */
export function ApplyFooter({ bike, factorySetup: { offers, values } }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const units = useUnits();
  const showToast = useToast();
  const confirmPressures = usePressureConfirmation(bike);

  const usedOffers = Object.values(offers).filter(
    offer => offer.checkedFields.length + offer.matchingFields.length > 0,
  );

  const [applySettings] = useAction(async () => {
    // A pressure kept from the rider's own setup can be above the maximum.
    if (!(await confirmPressures(values))) {
      return;
    }
    await createActiveSetup(dataStore, {
      bikeId: bike.id,
      name: t('factory.setupName'),
      source: 'factory',
      sourceName: describeSource(usedOffers),
      values,
    });
    showToast(t('factory.applied'));
    navigation.popTo('BikeDetail', { bikeId: bike.id });
  });

  return (
    <>
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={styles.summary}
      >
        {summarizeValues(bike, values, units)}
      </Text>
      <Button
        label={t('factory.apply')}
        isDisabled={usedOffers.length === 0}
        onPress={applySettings}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.tight },
});
