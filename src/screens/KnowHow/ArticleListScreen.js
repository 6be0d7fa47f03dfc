import { FlatList, StyleSheet } from 'react-native';

import { ArticlesPlaceholder } from '../../components/ArticlesPlaceholder';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useArticles } from '../../data/hooks/articles';
import { t } from '../../i18n';
import {
  describeArticleTime,
  describeRelatedParameters,
} from '../../i18n/formatArticle';
import { spacing } from '../../theme';
import { ArticleCard } from './ArticleCard';

function ProblemQuestion() {
  return (
    <Text role="heading" variant="heading" style={styles.question}>
      {t('knowHow.problemQuestion')}
    </Text>
  );
}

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
        ListHeaderComponent={kind === 'problem' ? ProblemQuestion : null}
        ListEmptyComponent={ArticlesPlaceholder}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.tight },
});
