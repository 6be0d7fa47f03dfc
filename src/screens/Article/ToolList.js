import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { MarkdownListItem } from '../../components/markdown/MarkdownListItem';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { typesetText } from '../../i18n/formatArticle';
import { spacing } from '../../theme';

export function ToolList({ tools }) {
  return (
    <HeroCard>
      <Text role="heading" variant="subheading">
        {t('knowHow.article.tools')}
      </Text>
      <View role="list" style={styles.list}>
        {tools.map((tool, index) => (
          <MarkdownListItem key={index} number={null}>
            <Text variant="reading">{typesetText(tool)}</Text>
          </MarkdownListItem>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.tight },
});
