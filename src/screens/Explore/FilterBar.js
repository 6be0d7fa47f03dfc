import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import { useUnits } from '../../data/hooks/records';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { spacing } from '../../theme';

const MAX_QUERY_LENGTH = 100;

export function FilterBar({ filters, onOpenSheet }) {
  const units = useUnits();
  const { rankingBike, isRankedByBike, travelMm } = filters;
  // The button shows this too, because a filter's chip can be scrolled out of view.
  const hasActiveFilter = Boolean(filters.type || travelMm);

  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label={t('explore.search')}
          value={filters.searchText}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={filters.setSearchText}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              label={t('explore.filters.title')}
              color={hasActiveFilter ? 'onAccent' : 'text'}
              background={hasActiveFilter ? 'accent' : 'surfaceMuted'}
              onPress={onOpenSheet}
            />
          }
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {rankingBike ? (
          <Chip
            label={t('explore.like', { name: rankingBike.name })}
            isSelected={isRankedByBike}
            onPress={() => filters.update({ isRankedByBike: !isRankedByBike })}
          />
        ) : null}
        {getFieldConstraints('bike', 'type').options.map(type => (
          <Chip
            key={type}
            label={t(`setup.bikeTypes.${type}`)}
            isSelected={type === filters.type}
            onPress={() =>
              filters.update({ type: type === filters.type ? null : type })
            }
          />
        ))}
        <Chip
          label={
            travelMm
              ? formatMeasurement(travelMm, units.length)
              : t('explore.travel')
          }
          isSelected={travelMm !== null}
          onPress={onOpenSheet}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
  chips: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
});
