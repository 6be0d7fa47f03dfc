import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/List';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useArticles } from '../../data/hooks/articles';
import { t } from '../../i18n';
import { describeRelatedParameters } from '../../i18n/formatArticle';
import { spacing } from '../../theme';
import { ArticleRow } from './ArticleRow';
import { FeaturedArticle } from './FeaturedArticle';
import { KindTiles } from './KindTiles';

const PREVIEW_PROBLEM_COUNT = 5;

function ProblemPreview({ problems }) {
  const navigation = useNavigation();

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {t('knowHow.problemQuestion')}
        </Text>
        <TextButton
          label={t('knowHow.seeAll')}
          onPress={() =>
            navigation.navigate('ArticleList', { kind: 'problem' })
          }
        />
      </View>
      <ListCard>
        {problems.slice(0, PREVIEW_PROBLEM_COUNT).map(article => (
          <ArticleRow
            key={article.id}
            article={article}
            subtitle={describeRelatedParameters(article)}
          />
        ))}
      </ListCard>
    </View>
  );
}

export function Overview() {
  const [firstTip] = useArticles('tip');
  const problems = useArticles('problem');

  return (
    <>
      {firstTip ? <FeaturedArticle article={firstTip} /> : null}
      <KindTiles />
      {problems.length > 0 ? <ProblemPreview problems={problems} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.tight,
  },
  title: { flex: 1 },
});
