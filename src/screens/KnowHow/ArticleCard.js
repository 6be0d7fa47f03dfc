import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatArticleTitle, typesetText } from '../../i18n/formatArticle';
import { spacing } from '../../theme';
import { getArticleIcon } from './articleIcons';

/** A card that opens an article. `excerpt` replaces its summary. */
export function ArticleCard({ article, excerpt, detail, hasIcon = true }) {
  const navigation = useNavigation();

  function openArticle() {
    Keyboard.dismiss();
    navigation.navigate('Article', { articleId: article.id });
  }

  return (
    <Touchable onPress={openArticle}>
      <Card style={styles.card}>
        {hasIcon ? <IconTile icon={getArticleIcon(article)} /> : null}
        <View style={styles.text}>
          <Text variant="subheading">{formatArticleTitle(article)}</Text>
          <Text variant="caption" color="textMuted">
            {excerpt ?? typesetText(article.summary)}
          </Text>
          {detail ? (
            <Text variant="captionStrong" color="accentText">
              {detail}
            </Text>
          ) : null}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.medium },
  text: { flex: 1, gap: spacing.tight },
});
