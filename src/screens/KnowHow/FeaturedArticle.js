import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { Landscape } from '../../components/drawings/Landscape';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import {
  describeArticleTime,
  formatArticleTitle,
} from '../../i18n/formatArticle';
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
        <View
          style={[
            styles.text,
            hasDrawing ? styles.besideDrawing : styles.fullWidth,
          ]}
        >
          <Text variant="label">{t('knowHow.startHere')}</Text>
          <Text variant="heading">{formatArticleTitle(article)}</Text>
          <Text variant="caption">{describeArticleTime(article)}</Text>
        </View>
        {hasDrawing ? <BikeDrawing style={styles.bike} /> : null}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 156,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.medium,
    borderRadius: radii.card,
  },
  bike: { width: 208, alignSelf: 'flex-end', marginRight: -60 },
  text: { gap: 6 },
  besideDrawing: { width: 150 },
  fullWidth: { flex: 1 },
});
