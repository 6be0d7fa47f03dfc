import BookX from 'lucide-react-native/icons/book-x';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/List';
import { Markdown } from '../../components/markdown/Markdown';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useContent } from '../../data/hooks/content';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ArticlesPlaceholder } from '../KnowHow/ArticlesPlaceholder';
import { ArticleHeading } from './ArticleHeading';
import { Illustration } from './Illustration';
import { ProblemBody } from './ProblemBody';
import { ToolList } from './ToolList';

/** An optional `bikeId` parameter chooses whose values a problem guide shows first. */
export function ArticleScreen({ route }) {
  const { articleId, bikeId } = route.params;
  const { items: articles } = useContent('articles');

  const article = articles?.find(({ id }) => id === articleId);

  if (!article) {
    return (
      <Screen header={<ScreenHeader title={t('common.tabs.knowHow')} />}>
        {articles ? (
          <EmptyState
            icon={BookX}
            title={t('knowHow.article.missingTitle')}
            message={t('knowHow.article.missingMessage')}
          />
        ) : (
          <ArticlesPlaceholder />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`knowHow.kinds.${article.kind}`)} />}
    >
      <View style={styles.page}>
        <ArticleHeading article={article} />
        <Illustration name={article.illustration} />
        {article.tools.length > 0 ? <ToolList tools={article.tools} /> : null}
        {article.kind === 'problem' ? (
          <ProblemBody article={article} initialBikeId={bikeId} />
        ) : (
          <Markdown source={article.body} />
        )}
        <Divider />
        <Text variant="caption" color="textMuted">
          {t('knowHow.article.disclaimer')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.gutter, padding: spacing.tight },
});
