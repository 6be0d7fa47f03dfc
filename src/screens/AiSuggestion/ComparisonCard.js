import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/List';
import { ChangeChecklist } from '../../components/setup/ChangeChecklist';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { describeClickOrigins } from '../../i18n/format';
import { spacing } from '../../theme';

/** The suggested `values` beside the rider's own. `comparison` is from `compareWithSuggestion`. */
export function ComparisonCard({
  values,
  comparison: { changes, matchingFields },
  ...checklistProps
}) {
  const matchingLabels = matchingFields.map(fieldName =>
    t(`setup.fields.${fieldName}`).toLowerCase(),
  );

  return (
    <ListCard>
      <View style={[styles.section, styles.header]}>
        <Text variant="label" color="textMuted">
          {t('ai.result.checklist')}
        </Text>
        {changes.some(change => change.oldValue !== null) ? (
          <Text variant="label" color="textMuted">
            {t('ai.result.direction')}
          </Text>
        ) : null}
      </View>
      <ChangeChecklist changes={changes} {...checklistProps} />
      <View style={styles.section}>
        {matchingLabels.length > 0 ? (
          <Text variant="caption" color="textMuted">
            {t('ai.result.matching', { fields: matchingLabels.join(', ') })}
          </Text>
        ) : null}
        <Text variant="caption" color="textMuted">
          {describeClickOrigins(values)}
        </Text>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.tight, paddingVertical: spacing.medium },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
