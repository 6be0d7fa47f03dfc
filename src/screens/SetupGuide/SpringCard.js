import uniqBy from 'lodash/uniqBy';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { StepperRow } from '../../components/form/StepperRow';
import { Text } from '../../components/Text';
import { listStartOptions } from '../../domain/guideStart';
import { getPartLimit } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { formatValue, joinDetails } from '../../i18n/format';
import { spacing } from '../../theme';

/** A starting pressure or spring rate, with where it came from and the other `sources` to pick from. */
export function SpringCard({ form, fieldName, sources }) {
  const stepperProps = form.getStepperProps(fieldName);
  const { value, unit } = stepperProps;
  const label = t(`setup.fields.${fieldName}`);
  const maxValue = getPartLimit(fieldName, form.limits);
  const options = uniqBy(listStartOptions(sources, fieldName), 'value');
  const selectedOption = options.find(option => option.value === value);
  const hasAlternative = options.some(option => option.value !== value);
  // With nothing to suggest, the hint says where to find a number.
  const typedHintKey = options.length > 0 ? 'typed' : fieldName;
  const maximumText =
    maxValue !== null &&
    t('guide.spring.maximum', { value: formatValue(maxValue, unit) });

  return (
    <Card style={styles.card}>
      <View>
        <StepperRow
          label={label}
          hint={joinDetails(unit.symbol, maximumText)}
          hintColor={value > (maxValue ?? Infinity) ? 'warning' : 'textMuted'}
          {...stepperProps}
        />
        <Text variant="caption" color="textMuted">
          {t(`guide.spring.hints.${selectedOption?.source ?? typedHintKey}`)}
        </Text>
      </View>
      {hasAlternative ? (
        <View
          role="radiogroup"
          aria-label={t('guide.spring.options', { field: label })}
          style={styles.options}
        >
          {options.map(option => (
            <Chip
              key={option.source}
              role="radio"
              label={`${t(`guide.spring.sources.${option.source}`)} ${formatValue(option.value, unit)}`}
              isSelected={option === selectedOption}
              onPress={() => form.setValue(fieldName, option.value)}
            />
          ))}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tight },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
});
