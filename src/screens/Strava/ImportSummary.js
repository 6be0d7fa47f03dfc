import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Figure } from '../../components/Figure';
import { Divider } from '../../components/List';
import { LandscapeCard } from '../../components/maintenance/LandscapeCard';
import { RideTotals } from '../../components/maintenance/RideTotals';
import { Text } from '../../components/Text';
import { useImportedRides } from '../../data/hooks/rides';
import { sumRides } from '../../domain/rides';
import { t } from '../../i18n';
import { describeImportStatus } from '../../i18n/formatStrava';
import { spacing, useTheme } from '../../theme';

const STATUS_COLORS = {
  idle: 'textMuted',
  importing: 'accentText',
  rateLimited: 'warning',
  unreachable: 'warning',
};

function ImportStatus({ connection }) {
  const { colors } = useTheme();
  const color = STATUS_COLORS[connection.importStatus];

  return (
    <View aria-live="polite" style={styles.status}>
      {connection.importStatus === 'importing' ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : null}
      <Text color={color} style={styles.statusText}>
        {describeImportStatus(connection)}
      </Text>
    </View>
  );
}

/** The totals of the imported rides, which grow as an import proceeds. */
export function ImportSummary({ connection }) {
  const rides = useImportedRides();

  return (
    <LandscapeCard
      badge={
        <Badge
          icon={Check}
          tone="success"
          label={t('strava.import.connected')}
        />
      }
    >
      <Figure
        variant="numericLarge"
        value={rides.length}
        suffix={t('strava.import.rides', { count: rides.length })}
      />
      <RideTotals {...sumRides(rides)} />
      <Divider />
      <ImportStatus connection={connection} />
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  statusText: { flex: 1 },
});
