import compact from 'lodash/compact';
import xor from 'lodash/xor';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ChangeChecklist } from '../../components/setup/ChangeChecklist';
import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { getFieldName, getSetupField } from '../../domain/setupFields';
import { isOriginChange } from '../../domain/suggestedSetup';
import { t } from '../../i18n';
import { describeClickOrigins, formatMeasurement } from '../../i18n/format';
import { getPartNoun } from '../../i18n/formatChart';
import { spacing } from '../../theme';

// Riders expect these of any chart, so their absence is stated.
const EXPECTED_PARAMETERS = ['rebound', 'lsc', 'tokens'];

function getShortName(fieldName) {
  return t(`factory.values.${getSetupField(fieldName).parameter}`);
}

function describeList(key, items) {
  return items.length > 0
    ? t(`factory.comparison.${key}`, { values: items.join(', ') })
    : null;
}

function describeOriginChange({ chart, changes, clearedFields }) {
  if (!changes.some(isOriginChange) && clearedFields.length === 0) {
    return null;
  }
  const { oldOrigin, newOrigin } = changes.find(change => change.newOrigin);
  return compact([
    t('factory.comparison.originChange', {
      brand: chart.brand,
      oldOrigin: t(`setup.origins.${oldOrigin}`),
      newOrigin: t(`setup.origins.${newOrigin}`),
    }),
    describeList('cleared', clearedFields.map(getShortName)),
  ]).join(' ');
}

function listFootnotes(offer, units) {
  const { position, suggestion, suggestedValues, changes, matchingFields } =
    offer;
  const matchingValues = matchingFields.map(fieldName => {
    const { parameter, quantity } = getSetupField(fieldName);
    const count = suggestedValues[fieldName];
    const value = formatMeasurement(count, units[quantity]);
    return parameter === 'tokens'
      ? t('setup.card.tokens', { count, value })
      : `${getShortName(fieldName)} ${value}`;
  });
  const unpublishedNames = EXPECTED_PARAMETERS.filter(
    parameter => suggestion[parameter] === null,
  ).map(parameter => t(`factory.values.${parameter}`));
  const hasClicks = Object.keys(suggestedValues).some(
    fieldName => getSetupField(fieldName).damping,
  );
  const offersSpacers = changes.some(
    ({ field }) => field === getFieldName(position, 'tokens'),
  );

  return compact([
    offersSpacers &&
      t('factory.comparison.stockSpacers', { part: getPartNoun(position) }),
    describeList('matching', matchingValues),
    describeList('unpublished', unpublishedNames),
    hasClicks && describeClickOrigins(suggestedValues),
  ]);
}

/** The rider's values against the maker's, with a checkbox for each one that differs. */
export function Comparison({ offer, onToggleField }) {
  const units = useUnits();
  const { chart, changes, checkedFields } = offer;

  const hasOwnValues = changes.some(change => change.oldValue !== null);
  const originChange = describeOriginChange(offer);

  return (
    <ListCard>
      {changes.length > 0 ? (
        <View style={styles.header}>
          <Text role="heading" variant="label" color="textMuted">
            {t('factory.comparison.select')}
          </Text>
          <Text variant="label" color="textMuted">
            {hasOwnValues
              ? t('factory.comparison.direction', { brand: chart.brand })
              : chart.brand}
          </Text>
        </View>
      ) : (
        <ListRow
          icon={CircleCheck}
          tone="success"
          title={t('factory.comparison.allMatching')}
        />
      )}
      {changes.length > 0 ? (
        <ChangeChecklist
          changes={changes}
          checkedFields={checkedFields}
          onCheckedFieldsChange={fields =>
            onToggleField(xor(fields, checkedFields)[0])
          }
        />
      ) : null}
      <View style={styles.footnotes}>
        {originChange ? (
          <Text variant="caption" color="warning">
            {originChange}
          </Text>
        ) : null}
        {listFootnotes(offer, units).map(footnote => (
          <Text key={footnote} variant="caption" color="textMuted">
            {footnote}
          </Text>
        ))}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingVertical: spacing.medium,
  },
  footnotes: { gap: spacing.tight, paddingVertical: spacing.medium },
});
