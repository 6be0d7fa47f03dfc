import { createProblem } from '../problems.js';
import {
  formatBand,
  MAX_CLICKS_FROM_MIDDLE,
  MAX_SETUP_PSI,
} from '../tables.js';

function createMaximumRule(column) {
  const chartColumn = `max_${column}`;
  return {
    columns: [column, `${column}_to`],
    chartColumn,
    isViolated: (value, chart) =>
      Math.abs(value) > (chart[chartColumn] ?? Infinity),
    getMessage: chart =>
      `Exceeds the chart's ${chartColumn} (${chart[chartColumn]}).`,
  };
}

const COMPRESSION_COLUMNS = ['lsc', 'lsc_to', 'hsc', 'hsc_to'];

/** Each rule limits the `columns` of a band by the `chartColumn` of its chart. */
const RULES = [
  ...['psi', 'rebound', 'hsr', 'lsc', 'hsc'].map(createMaximumRule),
  {
    columns: ['psi', 'psi_to'],
    chartColumn: 'ebike_offset_psi',
    isViolated: (psi, chart) =>
      chart.max_psi === null &&
      psi + (chart.ebike_offset_psi ?? 0) > MAX_SETUP_PSI,
    getMessage: chart =>
      `Exceeds ${MAX_SETUP_PSI} with the chart's ebike_offset_psi (${chart.ebike_offset_psi}). Set max_psi.`,
  },
  {
    columns: COMPRESSION_COLUMNS,
    chartColumn: 'compression_origin',
    isViolated: (clicks, chart) => chart.compression_origin === null,
    getMessage: () =>
      "Compression clicks require the chart's compression_origin.",
  },
  {
    columns: COMPRESSION_COLUMNS,
    chartColumn: 'compression_origin',
    isViolated: (clicks, chart) =>
      clicks < 0 && ['open', 'closed'].includes(chart.compression_origin),
    getMessage: () => 'Negative clicks require compression_origin middle.',
  },
  {
    columns: COMPRESSION_COLUMNS,
    chartColumn: 'compression_origin',
    isViolated: (clicks, chart) =>
      clicks > MAX_CLICKS_FROM_MIDDLE && chart.compression_origin === 'middle',
    getMessage: () =>
      `Exceeds ${MAX_CLICKS_FROM_MIDDLE}, the limit for compression_origin middle.`,
  },
  {
    columns: ['secondary_psi'],
    chartColumn: 'secondary_chamber',
    isViolated: (psi, chart) => chart.secondary_chamber === null,
    getMessage: () => "Requires the chart's secondary_chamber.",
  },
];

function listViolations(rule, chart, bands) {
  return bands.flatMap(band =>
    rule.columns
      .filter(column => Number.isFinite(band.values[column]))
      .filter(column => rule.isViolated(band.values[column], chart.values))
      .map(column => ({ band, column })),
  );
}

/**
 * Checks a chart against its bands. Either may be stored instead of imported,
 * and has no `source` then. The problem is reported on the imported side.
 */
export function* checkChartLimits(chart, bands) {
  for (const rule of RULES) {
    for (const { band, column } of listViolations(rule, chart, bands)) {
      const message = rule.getMessage(chart.values);
      yield band.source
        ? createProblem(band, column, message)
        : createProblem(
            chart,
            rule.chartColumn,
            `The stored band ${formatBand(band.values)} has ${column} ${band.values[column]}. ${message}`,
          );
    }
  }
}
