import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import {
  describeArticleTime,
  formatArticleTitle,
  typesetText,
} from '../../i18n/formatArticle';
import { spacing } from '../../theme';

export function ArticleHeading({ article }) {
  const { kind, summary } = article;
  const isDefinition = kind === 'glossary';

  return (
    <View style={styles.heading}>
      {kind === 'problem' ? (
        <Text variant="label" color="accentText">
          {t('knowHow.problemQuestion')}
        </Text>
      ) : null}
      <Text role="heading" variant="title">
        {formatArticleTitle(article)}
      </Text>
      <Text color={isDefinition ? 'text' : 'textMuted'} style={styles.summary}>
        {typesetText(summary)}
      </Text>
      {kind === 'tip' || kind === 'manual' ? (
        <Badge
          icon={Clock}
          tone="accent"
          label={describeArticleTime(article)}
          style={styles.time}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.small },
  summary: { fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  time: { alignSelf: 'flex-start', marginTop: spacing.tight },
});
