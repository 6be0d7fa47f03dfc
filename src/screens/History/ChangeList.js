import { StyleSheet, View } from 'react-native';

import { ValueChange } from '../../components/setup/ValueChange';
import { Text } from '../../components/Text';
import { getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { spacing } from '../../theme';

function describeOrigin({
  oldValue,
  oldOrigin = 'closed',
  newOrigin = 'closed',
}) {
  return oldValue === null || oldOrigin === newOrigin
    ? t(`setup.origins.${newOrigin}`)
    : t('history.originChange', {
        oldOrigin: t(`setup.origins.${oldOrigin}`),
        newOrigin: t(`setup.origins.${newOrigin}`),
      });
}

function ValueChangeRow({ change }) {
  return (
    <View style={styles.valueRow}>
      <View style={styles.label}>
        <Text>{t(`setup.fields.${change.field}`)}</Text>
        {getSetupField(change.field).damping ? (
          <Text variant="caption" color="textMuted">
            {describeOrigin(change)}
          </Text>
        ) : null}
      </View>
      <ValueChange change={change} />
    </View>
  );
}

function TextChangeRow({ change: { field, oldValue, newValue } }) {
  return (
    <View>
      <Text>{t(`setup.fields.${field}`)}</Text>
      <Text variant="bodyStrong" numberOfLines={4}>
        {newValue || t('history.emptyText')}
      </Text>
      {oldValue ? (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {t('history.oldText', { text: oldValue })}
        </Text>
      ) : null}
    </View>
  );
}

/** Lists a history entry's changes, old → new. */
export function ChangeList({ changes }) {
  return (
    <View style={styles.list}>
      {changes.map(change => {
        const Row = getSetupField(change.field)
          ? ValueChangeRow
          : TextChangeRow;
        return <Row key={change.field} change={change} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.gap,
    marginTop: -spacing.tight,
    paddingBottom: spacing.medium,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  label: { flexGrow: 1, flexBasis: '45%' },
});
