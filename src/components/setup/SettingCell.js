import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../data/hooks/records';
import { getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatChange, formatValue } from '../../i18n/format';
import { radii, spacing, TONES, useTheme } from '../../theme';
import { Figure } from '../Figure';
import { Text } from '../Text';
import { FieldCell } from './FieldCell';
import { FieldIcon } from './FieldIcon';
import { MissingValue } from './MissingValue';

function describeCell({ fieldName, value, change, units }) {
  const { parameter, quantity, damping } = getSetupField(fieldName);
  const label = t(
    damping ? `setup.parameters.${parameter}` : `setup.fields.${fieldName}`,
  );
  const symbol = damping
    ? t('setup.clicks', { count: Math.abs(value) })
    : units[quantity].symbol;

  if (value === null) {
    return { label, spokenValue: null };
  }
  if (!change) {
    const figure = formatValue(value, units[quantity]);
    return {
      label,
      figure,
      suffix: symbol,
      spokenValue: `${figure} ${symbol}`,
    };
  }
  const { from, to } = formatChange(change, units);
  const suffix = t('setup.was', { value: from });
  return {
    label: damping ? label : `${label}, ${symbol}`,
    figure: to,
    suffix,
    spokenValue: `${to} ${symbol}, ${suffix}`,
  };
}

/** A dial or tire on the setup card. With a `change`, it is tinted in `tone` and says what the value was. */
export function SettingCell({
  fieldName,
  setup,
  limits,
  change,
  tone,
  iconSize,
  onPressField,
}) {
  const { colors } = useTheme();
  const units = useUnits();
  const { label, figure, suffix, spokenValue } = describeCell({
    fieldName,
    value: setup[fieldName],
    change,
    units,
  });
  const { foreground, background } = TONES[tone];
  const valueColor = change ? foreground : 'text';
  const captionColor = change ? foreground : 'textMuted';

  return (
    <FieldCell
      fieldName={fieldName}
      valueText={spokenValue}
      onPressField={onPressField}
      style={[styles.cell, change && { backgroundColor: colors[background] }]}
    >
      <FieldIcon
        fieldName={fieldName}
        setup={setup}
        limits={limits}
        size={iconSize}
        tireColor={valueColor}
      />
      <View style={styles.text}>
        <Text variant="caption" color={captionColor} numberOfLines={1}>
          {label}
        </Text>
        {figure ? (
          <Figure
            value={figure}
            suffix={suffix}
            color={valueColor}
            suffixColor={captionColor}
          />
        ) : (
          <MissingValue variant="subheading" canAdd={Boolean(onPressField)} />
        )}
      </View>
    </FieldCell>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -spacing.small,
    marginBottom: 3,
    paddingLeft: 6,
    paddingVertical: spacing.hair,
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
});
