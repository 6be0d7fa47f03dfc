import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Text } from '../../components/Text';
import { listRelatedFields } from '../../domain/articles';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** Names a problem's settings for a reader who has no values, with the action that gets them some. */
export function AffectedSettings({ article, message, actionLabel, onAction }) {
  return (
    <HeroCard style={styles.card}>
      <Text role="heading" variant="subheading">
        {t('knowHow.settings.affected')}
      </Text>
      <View style={styles.fields}>
        {listRelatedFields(article).map(({ name }) => (
          <Badge key={name} label={t(`setup.fields.${name}`)} />
        ))}
      </View>
      <Text color="textMuted">{message}</Text>
      <Button isCompact label={actionLabel} onPress={onAction} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
