import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { Landscape } from '../../components/drawings/Landscape';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { describeArticleTime } from '../../i18n/formatArticle';
import { radii, spacing } from '../../theme';

export function FeaturedArticle({ article }) {
  const navigation = useNavigation();
  const hasDrawing = !useIsLargeText();

  return (
    <Touchable
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
    >
      <HeroCard style={styles.card}>
        <Landscape />
        {hasDrawing ? <BikeDrawing style={styles.bike} /> : null}
        <View style={[styles.text, hasDrawing && styles.besideDrawing]}>
          <Text variant="label">{t('knowHow.startHere')}</Text>
          <Text variant="heading">{article.title}</Text>
          <Text variant="caption">{describeArticleTime(article)}</Text>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 156, justifyContent: 'center', borderRadius: radii.card },
  bike: { position: 'absolute', left: '57%', bottom: spacing.gap, width: 228 },
  text: { gap: 6 },
  besideDrawing: { width: 150 },
});
