// The three catalog tables. Pressures, clicks and spacer counts have the
// limits of the Setup schema in openapi.yaml, so every suggestion can be saved.
import {
  CHART_ID_TYPE,
  createDecimalType,
  createEnumType,
  createIntegerType,
  createPercentType,
  TEXT_TYPE,
  URL_TYPE,
} from './columnTypes.js';

export const MAX_SETUP_PSI = 400;
export const MAX_CLICKS_FROM_MIDDLE = 15;
const MAX_CLICKS = 30;
const CLICK_UNITS = ['click', 'clicks'];

export const WEIGHT_UNITS_BY_SPELLING = {
  kg: 'kg',
  kgs: 'kg',
  kilograms: 'kg',
  lb: 'lb',
  lbs: 'lb',
  'lb.': 'lb',
  'lbs.': 'lb',
  pounds: 'lb',
};

const YEAR = createIntegerType(1990, 2100);
const TRAVEL = createIntegerType(20, 250, ['mm']);
const WEIGHT = createDecimalType(0, 500, Object.keys(WEIGHT_UNITS_BY_SPELLING));
const WEIGHT_UNIT = createEnumType(['kg', 'lb'], WEIGHT_UNITS_BY_SPELLING);
const PRESSURE = createDecimalType(20, MAX_SETUP_PSI, ['psi']);
const SAG = createPercentType(5, 50);
const CLICK_TOTAL = createIntegerType(1, MAX_CLICKS, CLICK_UNITS);
const REBOUND = createIntegerType(0, MAX_CLICKS, CLICK_UNITS);
const COMPRESSION = createIntegerType(
  -MAX_CLICKS_FROM_MIDDLE,
  MAX_CLICKS,
  CLICK_UNITS,
);
const SPACER_COUNT = createIntegerType(0, 12);

function defineTable(definition) {
  return {
    ...definition,
    sqlName: `factory_${definition.name}`,
    columnNames: Object.keys(definition.columns),
  };
}

export function formatChartName({ brand, model, variant, damper }) {
  return [brand, model, variant, damper].filter(Boolean).join(' ');
}

export function formatBand(setting) {
  const { weight_from: from, weight_to: to, weight_unit: unit } = setting;
  if (from === null) {
    return `up to ${to} ${unit}`;
  }
  if (to === null) {
    return `from ${from} ${unit}`;
  }
  return from === to ? `${from} ${unit}` : `${from}-${to} ${unit}`;
}

export const CHARTS_TABLE = defineTable({
  name: 'charts',
  chartIdColumn: 'id',
  requiredColumns: ['id', 'kind', 'brand', 'model'],
  getRowKey: chart => chart.id,
  columns: {
    id: CHART_ID_TYPE,
    kind: createEnumType(['fork', 'shock']),
    brand: TEXT_TYPE,
    model: TEXT_TYPE,
    variant: TEXT_TYPE,
    damper: TEXT_TYPE,
    year_from: YEAR,
    year_to: YEAR,
    travel_from_mm: TRAVEL,
    travel_to_mm: TRAVEL,
    max_psi: PRESSURE,
    ebike_offset_psi: createDecimalType(0, 50, ['psi']),
    weight_basis: {
      ...createEnumType(['geared', 'body']),
      defaultValue: 'geared',
    },
    psi_per_lb: createDecimalType(0.1, 5),
    secondary_chamber: TEXT_TYPE,
    compression_origin: createEnumType(['open', 'middle', 'closed']),
    max_rebound: CLICK_TOTAL,
    max_hsr: CLICK_TOTAL,
    max_lsc: CLICK_TOTAL,
    max_hsc: CLICK_TOTAL,
    sag_from_percent: SAG,
    sag_to_percent: SAG,
    source_count: createIntegerType(0, 99),
    source_url: URL_TYPE,
  },
});

const SETTINGS_TABLE = defineTable({
  name: 'settings',
  chartIdColumn: 'chart_id',
  requiredColumns: ['chart_id', 'weight_unit', 'psi'],
  getRowKey: setting => `${setting.chart_id} ${formatBand(setting)}`,
  columns: {
    chart_id: CHART_ID_TYPE,
    weight_from: WEIGHT,
    weight_to: WEIGHT,
    weight_unit: WEIGHT_UNIT,
    psi: PRESSURE,
    psi_to: PRESSURE,
    secondary_psi: PRESSURE,
    secondary_psi_to: PRESSURE,
    rebound: REBOUND,
    rebound_to: REBOUND,
    hsr: REBOUND,
    hsr_to: REBOUND,
    lsc: COMPRESSION,
    lsc_to: COMPRESSION,
    hsc: COMPRESSION,
    hsc_to: COMPRESSION,
  },
});

const SPACERS_TABLE = defineTable({
  name: 'spacers',
  chartIdColumn: 'chart_id',
  requiredColumns: ['chart_id', 'travel_mm', 'stock_count', 'max_count'],
  getRowKey: spacer => `${spacer.chart_id} ${spacer.travel_mm} mm`,
  columns: {
    chart_id: CHART_ID_TYPE,
    travel_mm: TRAVEL,
    stock_count: SPACER_COUNT,
    max_count: SPACER_COUNT,
  },
});

/** In write order: the other two refer to charts. */
export const TABLES = [CHARTS_TABLE, SETTINGS_TABLE, SPACERS_TABLE];
