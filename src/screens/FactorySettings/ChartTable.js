import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import { useUnits } from '../../data/hooks/records';
import { listChartRows } from '../../domain/factorySuggestion';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import {
  formatRange,
  formatRowPressure,
  formatRowValue,
  getBandUnit,
} from '../../i18n/formatChart';
import { createThemedStyles, spacing } from '../../theme';

const CHARACTER_WIDTH = 9;
const MIN_COLUMN_CHARACTERS = 4;
const COMPRESSION_PARAMETERS = ['lsc', 'hsc'];
const REBOUND_PARAMETERS = ['rebound', 'hsr'];

function isPublished(chart, parameter) {
  return chart.settings.some(row => row[parameter] !== null);
}

function listColumns(chart, { weight, suspensionPressure, clicks }) {
  const measurementColumns = [
    {
      title: t('factory.table.weight'),
      symbol: weight.symbol,
      formatCell: row =>
        formatRange(row.weightFromKg, row.weightToKg, getBandUnit(weight)),
    },
    {
      title: t('factory.table.psi'),
      symbol: suspensionPressure.symbol,
      formatCell: row => formatRowPressure(row, suspensionPressure),
    },
  ];
  if (isPublished(chart, 'secondaryPsi')) {
    measurementColumns.push({
      title: chart.secondaryChamber,
      symbol: suspensionPressure.symbol,
      formatCell: row =>
        formatRowValue(row, 'secondaryPsi', suspensionPressure),
    });
  }
  const clickColumns = [...REBOUND_PARAMETERS, ...COMPRESSION_PARAMETERS]
    .filter(parameter => isPublished(chart, parameter))
    .map(parameter => ({
      title: t(`factory.table.${parameter}`),
      symbol: t('factory.table.clicks'),
      formatCell: row => formatRowValue(row, parameter, clicks),
    }));
  return [...measurementColumns, ...clickColumns];
}

function getColumnWidth({ title, formatCell }, chart) {
  const texts = [title, ...chart.settings.map(formatCell)];
  const characterCount = Math.max(
    MIN_COLUMN_CHARACTERS,
    ...texts.map(text => text.length),
  );
  return characterCount * CHARACTER_WIDTH;
}

function describeConventions(chart) {
  const hasAny = parameters =>
    parameters.some(parameter => isPublished(chart, parameter));
  return joinDetails(
    t(`factory.table.${chart.weightBasis}`),
    hasAny(REBOUND_PARAMETERS) && t('factory.table.reboundOrigin'),
    hasAny(COMPRESSION_PARAMETERS) &&
      t('factory.table.compressionOrigin', {
        origin: t(`setup.origins.${chart.compressionOrigin}`),
      }),
  );
}

function describeRow(row, columns, isRiderRow) {
  return joinDetails(
    isRiderRow && t('factory.table.yourRow'),
    ...columns.map(
      ({ title, symbol, formatCell }) =>
        `${title} ${formatCell(row)} ${symbol}`,
    ),
  );
}

/** Every row of a chart, with the columns that it publishes. It scrolls sideways where they do not fit. */
export function ChartTable({ chart, riderRow }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const columns = listColumns(chart, useUnits()).map(column => ({
    ...column,
    style: [styles.cell, { width: getColumnWidth(column, chart) * fontScale }],
  }));

  return (
    <View style={styles.table}>
      <ScrollView horizontal contentContainerStyle={styles.rows}>
        <View aria-hidden style={styles.row}>
          {columns.map(column => (
            <View key={column.title} style={column.style}>
              <Text variant="label">{column.title}</Text>
              <Text variant="micro" color="textMuted">
                {column.symbol}
              </Text>
            </View>
          ))}
        </View>
        {listChartRows(chart).map(row => {
          const isRiderRow = row === riderRow;
          return (
            <View
              key={row.id}
              accessible
              role="group"
              aria-label={describeRow(row, columns, isRiderRow)}
              style={[styles.row, isRiderRow && styles.riderRow]}
            >
              {columns.map(column => (
                <Text
                  key={column.title}
                  variant={isRiderRow ? 'captionStrong' : 'caption'}
                  color={isRiderRow ? 'accentText' : 'text'}
                  style={column.style}
                >
                  {column.formatCell(row)}
                </Text>
              ))}
            </View>
          );
        })}
      </ScrollView>
      <Text variant="caption" color="textMuted">
        {describeConventions(chart)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: {
    gap: spacing.small,
    paddingTop: spacing.tight,
    paddingBottom: spacing.medium,
  },
  rows: { flexGrow: 1, flexDirection: 'column' },
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.small,
    paddingLeft: spacing.small,
  },
  riderRow: { borderRadius: spacing.gap, backgroundColor: colors.accentTint },
  cell: { flexGrow: 1 },
}));
