import { createProblem } from '../problems.js';
import { checkBands } from './checkBands.js';
import { checkChartLimits } from './checkChartLimits.js';
import { checkChartRow, checkSettingRow, checkSpacerRow } from './checkRow.js';

function* checkUniqueness(rows, column) {
  const firstRows = new Map();
  for (const row of rows) {
    const value = row.values[column];
    if (firstRows.has(value)) {
      const { file, line } = firstRows.get(value).source;
      yield createProblem(row, column, `Duplicate of ${file}, line ${line}.`);
    } else if (value !== undefined) {
      firstRows.set(value, row);
    }
  }
}

function* checkEachRow(rows, checkRow) {
  for (const row of rows) {
    yield* checkRow(row);
  }
}

function* checkChartImport({ chartId, imported, stored }) {
  yield* checkEachRow(imported.charts, checkChartRow);
  yield* checkEachRow(imported.settings, checkSettingRow);
  yield* checkEachRow(imported.spacers, checkSpacerRow);
  // Rows with an invalid chart id need not belong to the same chart.
  if (chartId === undefined) {
    return;
  }

  yield* checkUniqueness(imported.charts, 'id');
  yield* checkUniqueness(imported.spacers, 'travel_mm');
  yield* checkBands(imported.settings);

  const chart = imported.charts[0] ?? stored.charts[0];
  if (chart === undefined) {
    yield* [...imported.settings, ...imported.spacers].map(row =>
      createProblem(
        row,
        'chart_id',
        'Unknown chart. It is neither stored nor in an imported charts table.',
      ),
    );
    return;
  }
  const bands =
    imported.settings.length > 0 ? imported.settings : stored.settings;
  yield* checkChartLimits(chart, bands);
}

/** Lists the problems that the catalog would have after these chart imports. */
export function checkImport(chartImports) {
  return chartImports.flatMap(chartImport => [
    ...checkChartImport(chartImport),
  ]);
}
