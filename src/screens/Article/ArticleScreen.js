import BookX from 'lucide-react-native/icons/book-x';
import { StyleSheet, View } from 'react-native';

import { ArticlesPlaceholder } from '../../components/ArticlesPlaceholder';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/List';
import { Markdown } from '../../components/markdown/Markdown';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useContent } from '../../data/hooks/content';
import { splitFirstSection } from '../../domain/articles';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ArticleHeading } from './ArticleHeading';
import { Illustration } from './Illustration';
import { ProblemSettings } from './ProblemSettings';
import { ToolList } from './ToolList';

/** The first section, a manual's safety notes or a problem's steps, comes before any card. */
function ArticleBody({ article, bikeId }) {
  const [firstSection, laterSections] = splitFirstSection(article.body);

  return (
    <>
      <Markdown source={firstSection} />
      {article.tools.length > 0 ? <ToolList tools={article.tools} /> : null}
      {article.kind === 'problem' ? (
        <ProblemSettings article={article} initialBikeId={bikeId} />
      ) : null}
      {laterSections ? <Markdown source={laterSections} /> : null}
    </>
  );
}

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
        <ArticleBody article={article} bikeId={bikeId} />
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
