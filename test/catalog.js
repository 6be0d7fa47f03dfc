import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { camelCase, compact, memoize, omit, round } from 'lodash';

import { UNITS } from '../src/domain/units';

const TEXT_COLUMNS = ['model', 'variant', 'damper'];

function castCell(text, { column }) {
  if (text === '') {
    return null;
  }
  return TEXT_COLUMNS.includes(column) || Number.isNaN(Number(text))
    ? text
    : Number(text);
}

const readTable = memoize(name =>
  parse(
    readFileSync(path.join(__dirname, `../server/content/catalog/${name}.csv`)),
    {
      columns: headers => headers.map(camelCase),
      cast: castCell,
    },
  ),
);

function buildSettings(chartId, model) {
  const rows = readTable('settings').filter(row => row.chartId === chartId);
  return rows.map(({ weightFrom, weightTo, weightUnit, ...values }, index) => {
    const convertToKg = weight =>
      weight === null ? null : round(weight * UNITS[weightUnit].factor, 2);
    return {
      ...values,
      id: `${chartId}:${index}`,
      model,
      weightFromKg: convertToKg(weightFrom),
      weightToKg: convertToKg(weightTo),
    };
  });
}

/** Returns a chart of the shipped catalog in the API's shape, with its rows as `settings`. */
export function loadFactoryChart(chartId) {
  const chart = readTable('charts').find(({ id }) => id === chartId);
  const name = compact([
    chart.brand,
    chart.model,
    chart.variant,
    chart.damper,
  ]).join(' ');
  const spacers = readTable('spacers').filter(row => row.chartId === chartId);
  return {
    ...chart,
    name,
    spacers: spacers.map(row => omit(row, 'chartId')),
    settings: buildSettings(chartId, name),
  };
}

export function loadFactoryCharts() {
  return readTable('charts').map(({ id }) => loadFactoryChart(id));
}
