import { FlatList } from 'react-native';

import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useArticles } from '../../data/hooks/articles';
import { t } from '../../i18n';
import {
  describeArticleTime,
  describeRelatedParameters,
} from '../../i18n/formatArticle';
import { ArticleCard } from './ArticleCard';
import { ArticlesPlaceholder } from './ArticlesPlaceholder';

function renderArticle({ item: article }) {
  return article.kind === 'problem' ? (
    <ArticleCard
      article={article}
      hasIcon={false}
      detail={describeRelatedParameters(article)}
    />
  ) : (
    <ArticleCard article={article} detail={describeArticleTime(article)} />
  );
}

export function ArticleListScreen({ route }) {
  const { kind } = route.params;
  const articles = useArticles(kind);
  const scrollProps = useScrollProps();

  return (
    <ScreenFrame header={<ScreenHeader title={t(`knowHow.lists.${kind}`)} />}>
      <FlatList
        {...scrollProps}
        data={articles}
        renderItem={renderArticle}
        ListEmptyComponent={ArticlesPlaceholder}
      />
    </ScreenFrame>
  );
}
