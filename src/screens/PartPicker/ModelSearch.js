import groupBy from 'lodash/groupBy';
import truncate from 'lodash/truncate';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { CatalogPlaceholder } from '../../components/factory/CatalogPlaceholder';
import { usePartPicker } from '../../components/factory/usePartPicker';
import { SearchField } from '../../components/form/SearchField';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useContent } from '../../data/hooks/content';
import { searchFactoryModels } from '../../domain/factoryChartSearch';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { t } from '../../i18n';
import { describeCoverage, getPartNoun } from '../../i18n/formatChart';
import { spacing } from '../../theme';
import { CatalogRow } from './CatalogRow';

const MAX_NAME_LENGTH = getFieldConstraints('bike', 'forkModel').maxLength;

function listBrandRows(models, picker) {
  return Object.entries(groupBy(models, 'brand')).map(
    ([brand, brandModels]) => ({
      monogram: brand.charAt(0),
      title: brand,
      subtitle: t('factory.picker.modelCount', { count: brandModels.length }),
      onPress: () => picker.openBrand(brand),
    }),
  );
}

function listModelRows(models, picker) {
  return models.map(model => ({
    title: model.name,
    subtitle: describeCoverage(model.charts),
    onPress: () => picker.narrowModel(model),
  }));
}

function FreeTextOption({ brand = '', typedText, onPick }) {
  const hasBrand = typedText.toLowerCase().includes(brand.toLowerCase());
  const text = hasBrand
    ? typedText
    : truncate(`${brand} ${typedText}`, { length: MAX_NAME_LENGTH });

  if (!typedText) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {t('factory.picker.freeTextHint')}
      </Text>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon={PencilLine}
        title={t('factory.picker.useText', { text })}
        subtitle={t('factory.picker.useTextHint')}
        onPress={() => onPick(text)}
      />
    </ListCard>
  );
}

/** Searches all models of a position, or those of one `brand`. With neither text nor brand, it lists the brands. */
export function ModelSearch({ request, brand }) {
  const picker = usePartPicker(request);
  const scrollProps = useScrollProps();
  const { items: charts } = useContent('factoryCharts');
  const [query, setQuery] = useState(brand ? '' : (request.text ?? ''));

  const text = query.trim();
  const part = getPartNoun(request.position);
  const models = charts
    ? searchFactoryModels(charts, { query, kind: request.position }).filter(
        model => !brand || model.brand === brand,
      )
    : [];
  const rows =
    text || brand
      ? listModelRows(models, picker)
      : listBrandRows(models, picker);

  return (
    <ScreenFrame
      header={
        <ScreenHeader title={brand ?? t('factory.picker.title', { part })} />
      }
      footer={
        picker.acceptsText ? (
          <FreeTextOption
            brand={brand}
            typedText={text}
            onPick={picker.pickText}
          />
        ) : null
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('factory.picker.search', { part })}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.list]}
        data={rows}
        keyExtractor={row => row.title}
        renderItem={({ item, index }) => (
          <CatalogRow
            {...item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          />
        )}
        ListEmptyComponent={
          charts ? (
            <EmptyState
              icon={SearchX}
              title={t('factory.picker.noMatch')}
              message={t('factory.picker.noMatchHint')}
            />
          ) : (
            <CatalogPlaceholder skeletonHeights={[72, 72, 72, 72]} />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  list: { gap: 0 },
});
