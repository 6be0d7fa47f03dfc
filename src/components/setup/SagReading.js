import upperFirst from 'lodash/upperFirst';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useBikeCharts } from '../../data/hooks/catalog';
import { useProfile, useUnits } from '../../data/hooks/records';
import { getSagBand } from '../../domain/sag';
import { rateSag } from '../../domain/sagAssessment';
import { getTravelMm } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement, formatValue, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Figure } from '../Figure';
import { Text } from '../Text';
import { SagGauge } from './SagGauge';

function StatusBadge({ status }) {
  if (status === 'inMakerRange') {
    return <Badge tone="accent" label={t('guide.sag.inMakerRange')} />;
  }
  const isInRange = status === 'inRange';
  return (
    <Badge
      icon={isInRange ? Check : undefined}
      tone={isInRange ? 'success' : 'warning'}
      label={upperFirst(t(`setup.sagStatus.${status}`))}
    />
  );
}

/** A position's `sagPercent`, which may be null, against the rider's target. */
export function SagReading({ bike, position, sagPercent }) {
  const { style } = useProfile();
  const units = useUnits();
  const chart = useBikeCharts(bike)[position];
  const band = getSagBand(style, position);
  const travelMm = getTravelMm(bike, position);
  const lengthRange = [
    formatValue((travelMm * band.min) / 100, units.length),
    formatMeasurement((travelMm * band.max) / 100, units.length),
  ].join('–');

  return (
    <View style={styles.reading}>
      <View style={styles.row}>
        <Figure
          value={t('setup.percent', {
            value: sagPercent ?? t('common.noValue'),
          })}
          suffix={t('editor.sheet.ofTravel', {
            travel: formatMeasurement(travelMm, units.length),
          })}
        />
        {sagPercent === null ? null : (
          <StatusBadge status={rateSag(sagPercent, band, chart)} />
        )}
      </View>
      <SagGauge sagPercent={sagPercent} band={band} />
      <Text variant="caption" color="textMuted" align="center">
        {joinDetails(
          t('editor.sheet.sagTarget', {
            ...band,
            style: t(`setup.styles.${style}`),
          }),
          lengthRange,
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { gap: spacing.small },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
