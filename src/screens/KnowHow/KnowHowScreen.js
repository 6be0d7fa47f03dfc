import { useDeferredValue, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ArticlesPlaceholder } from '../../components/ArticlesPlaceholder';
import { SearchField } from '../../components/form/SearchField';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useContent } from '../../data/hooks/content';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Overview } from './Overview';
import { SearchResults } from './SearchResults';
import { useBackgroundIndexing } from './useBackgroundIndexing';

export function KnowHowScreen() {
  const { items: articles } = useContent('articles');
  const scrollProps = useScrollProps();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  useBackgroundIndexing(articles);

  const hasArticles = articles?.length > 0;

  return (
    <ScreenFrame header={<TabHeader title={t('common.tabs.knowHow')} />}>
      {hasArticles ? (
        <View style={styles.search}>
          <SearchField
            label={t('knowHow.search.label')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      ) : null}
      {hasArticles && deferredQuery ? (
        <SearchResults
          articles={articles}
          query={deferredQuery}
          onClear={() => setQuery('')}
        />
      ) : (
        <ScrollView {...scrollProps}>
          {hasArticles ? <Overview /> : <ArticlesPlaceholder />}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
