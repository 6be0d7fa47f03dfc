import { View } from 'react-native';

import { useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { formatDuration } from '../../i18n/formatMaintenance';
import { Columns } from '../Columns';
import { Text } from '../Text';

function Total({ label, value }) {
  return (
    <View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="numericSmall">{value}</Text>
    </View>
  );
}

/** The time and distance of one ride or of many. */
export function RideTotals({ movingTimeS, distanceM }) {
  const units = useUnits();

  return (
    <Columns>
      <Total
        label={t('maintenance.counters.hours')}
        value={formatDuration(movingTimeS)}
      />
      <Total
        label={t('maintenance.counters.km')}
        value={formatMeasurement(distanceM, units.distance)}
      />
    </Columns>
  );
}
