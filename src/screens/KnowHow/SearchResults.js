import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useScrollProps } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { buildExcerpt, searchArticles } from '../../domain/articleSearch';
import { t } from '../../i18n';
import { typesetText } from '../../i18n/formatArticle';
import { ArticleCard } from './ArticleCard';

function Excerpt({ result }) {
  return buildExcerpt(result).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} variant="captionStrong">
        {typesetText(text)}
      </Text>
    ) : (
      typesetText(text)
    ),
  );
}

function renderResult({ item: result }) {
  return (
    <ArticleCard
      article={result.article}
      excerpt={<Excerpt result={result} />}
      detail={t(`knowHow.kinds.${result.article.kind}`)}
    />
  );
}

export const SearchResults = memo(function SearchResults({
  articles,
  query,
  onClear,
}) {
  const scrollProps = useScrollProps();
  const results = searchArticles(articles, query);

  return (
    <FlatList
      // A new query starts at its best result.
      key={query}
      {...scrollProps}
      keyboardDismissMode="on-drag"
      initialNumToRender={6}
      data={results}
      keyExtractor={result => result.article.id}
      renderItem={renderResult}
      ListHeaderComponent={
        results.length > 0 ? (
          <SectionLabel
            label={t('knowHow.search.resultCount', { count: results.length })}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('knowHow.search.emptyTitle')}
          message={t('knowHow.search.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('knowHow.search.browse')}
            onPress={onClear}
          />
        </EmptyState>
      }
    />
  );
});
