import max from 'lodash/max';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import {
  getPrintedRange,
  isBetweenRows,
  isSingleWeight,
  listChartRows,
} from '../../domain/factorySuggestion';
import { getMidpoint } from '../../domain/ranges';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import {
  formatMeasuredRange,
  formatRowPressure,
  getBandUnit,
} from '../../i18n/formatChart';
import { createThemedStyles, spacing } from '../../theme';

const MAX_BAR_HEIGHT = 68;
const LABEL_CHARACTER_WIDTH = 7.5;
const HORIZONTAL_INSET = 2 * (spacing.gutter + spacing.large);

function Bars({ rows, riderIndex, spansTwoRows }) {
  const styles = useStyles();
  const unit = useUnits().suspensionPressure;
  const columnWidth =
    (useWindowDimensions().width - HORIZONTAL_INSET) / rows.length;

  const pressures = rows.map(row => getMidpoint(getPrintedRange(row, 'psi')));
  const labels = rows.map(row => formatRowPressure(row, unit));
  const labelWidth =
    max(labels.map(label => label.length)) * LABEL_CHARACTER_WIDTH;
  // Where labels are wider than bars, every nth is shown, counted from the rider's.
  const labelInterval = Math.ceil(labelWidth / columnWidth);

  return (
    <View style={styles.bars}>
      {rows.map((row, index) => {
        const isRiderRow =
          index === riderIndex || (spansTwoRows && index === riderIndex + 1);
        const height = (MAX_BAR_HEIGHT * pressures[index]) / max(pressures);
        return (
          <View key={row.id} style={styles.column}>
            {(index - riderIndex) % labelInterval === 0 ? (
              <Text
                variant={isRiderRow ? 'captionStrong' : 'micro'}
                color={isRiderRow ? 'text' : 'textMuted'}
                align="center"
                allowFontScaling={false}
                style={{ width: 2 * labelWidth }}
              >
                {labels[index]}
              </Text>
            ) : null}
            <View
              style={[styles.bar, isRiderRow && styles.riderBar, { height }]}
            />
          </View>
        );
      })}
    </View>
  );
}

function describeRiderWeight(riderRow, weightKg, weightUnit) {
  const weight =
    riderRow && !isSingleWeight(riderRow)
      ? formatMeasuredRange(
          riderRow.weightFromKg,
          riderRow.weightToKg,
          getBandUnit(weightUnit),
        )
      : formatMeasurement(weightKg, weightUnit);
  return t('factory.hero.you', { weight });
}

function WeightAxis({ rows, riderIndex, riderLabel }) {
  const styles = useStyles();
  const unit = getBandUnit(useUnits().weight);

  const [firstRow, lastRow] = [rows[0], rows.at(-1)];
  const heavierRowCount = rows.length - 1 - riderIndex;
  const renderEnd = (fromKg, toKg) => (
    <Text variant="caption" color="textMuted">
      {formatMeasuredRange(fromKg, toKg, unit)}
    </Text>
  );

  // The labels take up much of the axis, so squared shares are what keeps the rider's under its bar.
  return (
    <View style={styles.axis}>
      {riderIndex === 0
        ? null
        : renderEnd(
            firstRow.weightFromKg,
            firstRow.weightFromKg ?? firstRow.weightToKg,
          )}
      {riderIndex >= 0 ? (
        <>
          <View style={{ flexGrow: riderIndex ** 2 }} />
          <Text variant="captionStrong">{riderLabel}</Text>
          <View style={{ flexGrow: heavierRowCount ** 2 }} />
        </>
      ) : null}
      {heavierRowCount === 0
        ? null
        : renderEnd(
            lastRow.weightToKg ?? lastRow.weightFromKg,
            lastRow.weightToKg,
          )}
    </View>
  );
}

/** The maker's pressures as one bar per row, with `riderRow` highlighted when the rider is on the chart. */
export function PressureChart({ chart, riderRow, weightKg }) {
  const styles = useStyles();
  const units = useUnits();

  const rows = listChartRows(chart);
  const riderIndex = rows.indexOf(riderRow);
  const riderLabel = describeRiderWeight(riderRow, weightKg, units.weight);
  const description = t('factory.hero.chart', {
    brand: chart.brand,
    pressures: formatMeasuredRange(
      rows[0].psi,
      getPrintedRange(rows.at(-1), 'psi').max,
      units.suspensionPressure,
    ),
    rider: riderLabel,
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <Bars
        rows={rows}
        riderIndex={riderIndex}
        spansTwoRows={riderRow && isBetweenRows(riderRow, weightKg)}
      />
      <WeightAxis rows={rows} riderIndex={riderIndex} riderLabel={riderLabel} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { gap: spacing.small },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.tight },
  column: { flex: 1, alignItems: 'center', gap: spacing.tight },
  bar: {
    alignSelf: 'stretch',
    borderRadius: 6,
    backgroundColor: colors.surfaceMuted,
  },
  riderBar: { backgroundColor: colors.chartHighlight },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
  },
}));
