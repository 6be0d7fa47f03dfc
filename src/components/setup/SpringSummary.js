import { StyleSheet, View } from 'react-native';

import { useFactoryChart } from '../../data/hooks/catalog';
import { useProfile, useUnits } from '../../data/hooks/records';
import { calculateSagPercent, getSagBand } from '../../domain/sag';
import {
  getFieldName,
  getFieldValue,
  getSpringField,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatChange, formatValue, joinDetails } from '../../i18n/format';
import { sizes, spacing, TONES, typography } from '../../theme';
import { Figure } from '../Figure';
import { Text } from '../Text';
import { FieldCell } from './FieldCell';
import { MissingValue } from './MissingValue';
import { SagGauge } from './SagGauge';

function describeSpring({ value, change, unit, units }) {
  if (!change || change.oldValue === null) {
    return { figure: formatValue(value, unit), suffix: unit.symbol };
  }
  const { from, to } = formatChange(change, units);
  return {
    figure: to,
    suffix: `${unit.symbol}, ${t('setup.was', { value: from })}`,
  };
}

function SpringCell({ bike, setup, position, change, tone, onPressField }) {
  const chart = useFactoryChart(getFieldValue(bike, position, 'chartId'));
  const { name, quantity } = getSpringField(bike, position);
  const units = useUnits();
  const partName = chart
    ? `${chart.brand} ${chart.model}`
    : getFieldValue(bike, position, 'model');
  const value = setup[name];
  const { figure, suffix } = describeSpring({
    value,
    change,
    unit: units[quantity],
    units,
  });

  return (
    <FieldCell
      fieldName={name}
      valueText={value === null ? null : `${figure} ${suffix}`}
      onPressField={onPressField}
    >
      <Text variant="label" color="textMuted" numberOfLines={1}>
        {joinDetails(t(`setup.positions.${position}`), partName)}
      </Text>
      <View style={styles.springValue}>
        {value === null ? (
          <MissingValue variant="heading" canAdd={Boolean(onPressField)} />
        ) : (
          <Figure
            variant="numeric"
            value={figure}
            suffix={suffix}
            color={change ? TONES[tone].foreground : 'text'}
          />
        )}
      </View>
    </FieldCell>
  );
}

function SagCell({ bike, setup, position, onPressField }) {
  const band = getSagBand(useProfile().style, position);
  const sagPercent = calculateSagPercent(setup, bike, position);
  const sagText =
    sagPercent === null ? null : t('setup.percent', { value: sagPercent });
  const bandText = `${band.min}–${band.max}`;

  return (
    <FieldCell
      fieldName={getFieldName(position, 'sagMm')}
      valueText={sagText}
      onPressField={onPressField}
      style={styles.sagCell}
    >
      <View style={styles.sagRow}>
        <Text variant="caption" color="textMuted">
          {t('setup.parameters.sagMm')}
        </Text>
        {sagText ? (
          <Text variant="captionStrong">{sagText}</Text>
        ) : (
          <MissingValue
            variant="captionStrong"
            canAdd={Boolean(onPressField)}
          />
        )}
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          style={styles.band}
        >
          {bandText}
        </Text>
      </View>
      <SagGauge sagPercent={sagPercent} band={band} />
    </FieldCell>
  );
}

/** The top of a setup card's column: the part, its pressure or spring rate, and its sag. */
export function SpringSummary(props) {
  return (
    <>
      <SpringCell {...props} />
      <SagCell {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  springValue: {
    minHeight: typography.numeric.lineHeight,
    justifyContent: 'center',
  },
  sagCell: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.tight,
  },
  sagRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tight },
  band: { flexGrow: 1 },
});
