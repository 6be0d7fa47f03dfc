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
import {
  formatChange,
  formatMeasurement,
  formatValue,
  joinDetails,
} from '../../i18n/format';
import { sizes, spacing, TONES, typography } from '../../theme';
import { Figure } from '../Figure';
import { Text } from '../Text';
import { FieldCell } from './FieldCell';
import { MissingValue } from './MissingValue';
import { SagGauge } from './SagGauge';

function describeSpring({ value, change, unit, units }) {
  if (value === null) {
    return { spokenValue: null };
  }
  if (!change || change.oldValue === null) {
    return {
      figure: formatValue(value, unit),
      suffix: unit.symbol,
      spokenValue: formatMeasurement(value, unit),
    };
  }
  const { from, to } = formatChange(change, units);
  const suffix = t('setup.was', { value: from });
  return {
    labelDetail: unit.symbol,
    figure: to,
    suffix,
    spokenValue: `${to} ${unit.symbol}, ${suffix}`,
  };
}

/** Leaves out the brand, which would push the model out of the column, unless the model starts with a number. */
function getShortModelName({ brand, model }) {
  return /^\d/.test(model) ? `${brand} ${model}` : model;
}

function SpringCell({ bike, setup, position, change, tone, onPressField }) {
  const chart = useFactoryChart(getFieldValue(bike, position, 'chartId'));
  const units = useUnits();
  const { name, quantity } = getSpringField(bike, position);
  const partName = chart
    ? getShortModelName(chart)
    : getFieldValue(bike, position, 'model');
  const {
    labelDetail = partName,
    figure,
    suffix,
    spokenValue,
  } = describeSpring({
    value: setup[name],
    change,
    unit: units[quantity],
    units,
  });

  return (
    <FieldCell
      fieldName={name}
      valueText={spokenValue}
      onPressField={onPressField}
    >
      <Text variant="label" color="textMuted" numberOfLines={1}>
        {joinDetails(t(`setup.positions.${position}`), labelDetail)}
      </Text>
      <View style={styles.springValue}>
        {figure ? (
          <Figure
            variant="numeric"
            value={figure}
            suffix={suffix}
            color={change ? TONES[tone].foreground : 'text'}
          />
        ) : (
          <MissingValue variant="heading" canAdd={Boolean(onPressField)} />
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
          {`${band.min}–${band.max}`}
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
