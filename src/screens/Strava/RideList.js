import { FlatList, StyleSheet } from 'react-native';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { StravaAttribution } from '../../components/maintenance/StravaAttribution';
import { useScrollProps } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { joinDetails } from '../../i18n/format';
import {
  formatRideDay,
  formatRideFigures,
  getDeviceCredit,
} from '../../i18n/formatMaintenance';
import { spacing } from '../../theme';

/** The body of a screen of imported rides. `getRowProps(ride)` returns more props for its ListRow. */
export function RideList({ rides, hint, emptyState, getRowProps }) {
  const scrollProps = useScrollProps();
  const units = useUnits();

  function renderRide({ item: ride }) {
    return (
      <ListCard>
        <ListRow
          title={formatRideFigures(ride, units)}
          subtitle={joinDetails(formatRideDay(ride), getDeviceCredit(ride))}
          {...getRowProps(ride)}
        />
      </ListCard>
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={rides}
      renderItem={renderRide}
      ListHeaderComponent={
        rides.length > 0 ? (
          <Text color="textMuted" style={styles.hint}>
            {hint}
          </Text>
        ) : null
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={StravaAttribution}
    />
  );
}

const styles = StyleSheet.create({
  hint: { margin: spacing.tight },
});
