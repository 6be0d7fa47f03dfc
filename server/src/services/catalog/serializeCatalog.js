import { groupBy } from './groupBy.js';
import { formatChartName } from './tables.js';

const KG_PER_UNIT = { kg: 1, lb: 0.45359237 };

function convertKeysToCamelCase(row) {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column.replace(/_(.)/g, (match, letter) => letter.toUpperCase()),
      value,
    ]),
  );
}

function convertToKg(weight, unit) {
  return weight === null
    ? null
    : Math.round(weight * KG_PER_UNIT[unit] * 100) / 100;
}

function serializeChart(chart, spacers = []) {
  return {
    ...convertKeysToCamelCase(chart),
    name: formatChartName(chart),
    spacers: spacers.map(spacer => ({
      travelMm: spacer.travel_mm,
      stockCount: spacer.stock_count,
      maxCount: spacer.max_count,
    })),
  };
}

function serializeSetting(setting, chartName) {
  const {
    id,
    weight_from: from,
    weight_to: to,
    weight_unit: unit,
    ...values
  } = setting;
  return {
    id: String(id),
    model: chartName,
    weightFromKg: convertToKg(from, unit),
    weightToKg: convertToKg(to, unit),
    ...convertKeysToCamelCase(values),
  };
}

/** Converts the stored tables to the API's `charts` and `settings`. */
export function serializeCatalog(catalog) {
  const spacersByChartId = groupBy(catalog.spacers, spacer => spacer.chart_id);
  const charts = catalog.charts.map(chart =>
    serializeChart(chart, spacersByChartId.get(chart.id)),
  );
  const namesByChartId = new Map(charts.map(chart => [chart.id, chart.name]));
  const settings = catalog.settings.map(setting =>
    serializeSetting(setting, namesByChartId.get(setting.chart_id)),
  );
  return { charts, settings };
}
