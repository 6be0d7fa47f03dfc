import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { CatalogPlaceholder } from '../../components/factory/CatalogPlaceholder';
import { usePartPicker } from '../../components/factory/usePartPicker';
import { MaxPressureNotice } from '../../components/setup/MaxPressureNotice';
import { Text } from '../../components/Text';
import { useCatalogStatus } from '../../data/hooks/catalog';
import { getSpringType, getTravelMm } from '../../domain/setupFields';
import { t } from '../../i18n';
import { getPartNoun } from '../../i18n/formatChart';
import { sizes, spacing, useTheme } from '../../theme';
import { Alternatives } from './Alternatives';
import { ChartDetails } from './ChartDetails';
import { ChartHero } from './ChartHero';
import { Comparison } from './Comparison';
import { CoilNote, MissingChart } from './MissingChart';

function Caveat({ position }) {
  const { colors } = useTheme();
  return (
    <View style={styles.caveat}>
      <Info size={sizes.icon} color={colors.textMuted} />
      <Text variant="caption" color="textMuted" style={styles.caveatText}>
        {t('factory.caveat', { part: getPartNoun(position) })}
      </Text>
    </View>
  );
}

/** Shows what the catalog has for one position. `offer` is an entry of `useFactorySetup().offers`. */
export function PositionSettings({ bike, offer, onToggleField }) {
  const { position, chart, suggestion } = offer;
  const { isLoaded, hasFailed } = useCatalogStatus();
  const picker = usePartPicker({
    position,
    bikeId: bike.id,
    year: bike.year,
    travelMm: getTravelMm(bike, position),
  });

  if (getSpringType(bike, position) === 'coil') {
    return <CoilNote bike={bike} position={position} />;
  }
  if (!isLoaded) {
    return (
      <>
        <CatalogPlaceholder skeletonHeights={[290, 240]} />
        {hasFailed ? (
          <Alternatives bike={bike} position={position} offersAi={false} />
        ) : null}
      </>
    );
  }
  if (!chart || chart.settings.length === 0) {
    return (
      <MissingChart
        bike={bike}
        position={position}
        isLinked={Boolean(chart)}
        picker={picker}
      />
    );
  }

  return (
    <>
      <ChartHero bike={bike} offer={offer} />
      {suggestion ? (
        <>
          <Comparison offer={offer} onToggleField={onToggleField} />
          <Caveat position={position} />
        </>
      ) : (
        <Alternatives bike={bike} position={position} />
      )}
      <MaxPressureNotice bike={bike} position={position} />
      <ChartDetails bike={bike} chart={chart} riderRow={suggestion?.row} />
    </>
  );
}

const styles = StyleSheet.create({
  caveat: {
    flexDirection: 'row',
    gap: spacing.small,
    marginHorizontal: spacing.tight,
  },
  caveatText: { flex: 1 },
});
