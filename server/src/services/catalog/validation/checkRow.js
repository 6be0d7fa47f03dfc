import { parseUnit } from '../columnTypes.js';
import { createProblem } from '../problems.js';
import { formatChartName, WEIGHT_UNITS_BY_SPELLING } from '../tables.js';

// A bike stores the name as its forkModel or shockModel.
const MAX_CHART_NAME_LENGTH = 120;
const RANGE_COLUMNS = ['psi', 'secondary_psi', 'rebound', 'hsr', 'lsc', 'hsc'];

function* checkOrder(row, lowColumn, highColumn) {
  const low = row.values[lowColumn];
  const high = row.values[highColumn];
  if (Number.isFinite(low) && Number.isFinite(high) && high < low) {
    yield createProblem(row, highColumn, `Less than ${lowColumn} (${low}).`);
  }
}

export function* checkChartRow(row) {
  yield* checkOrder(row, 'year_from', 'year_to');
  yield* checkOrder(row, 'travel_from_mm', 'travel_to_mm');
  yield* checkOrder(row, 'sag_from_percent', 'sag_to_percent');
  if (row.values.kind === 'shock' && row.values.secondary_chamber) {
    yield createProblem(
      row,
      'secondary_chamber',
      'A setup stores a second chamber only for a fork.',
    );
  }
  if (formatChartName(row.values).length > MAX_CHART_NAME_LENGTH) {
    yield createProblem(
      row,
      'model',
      `Together, brand, model, variant and damper exceed ${MAX_CHART_NAME_LENGTH} characters.`,
    );
  }
}

function* checkWeightUnit(row, column) {
  const cellUnit =
    WEIGHT_UNITS_BY_SPELLING[parseUnit(row.source.cells[column] ?? '')];
  const rowUnit = row.values.weight_unit;
  if (cellUnit && rowUnit && cellUnit !== rowUnit) {
    yield createProblem(
      row,
      column,
      `The unit differs from weight_unit (${rowUnit}).`,
    );
  }
}

export function* checkSettingRow(row) {
  const { values } = row;
  if (values.weight_from === null && values.weight_to === null) {
    yield createProblem(
      row,
      'weight_from',
      'Required when weight_to is blank.',
    );
  }
  yield* checkWeightUnit(row, 'weight_from');
  yield* checkWeightUnit(row, 'weight_to');
  yield* checkOrder(row, 'weight_from', 'weight_to');
  for (const lowColumn of RANGE_COLUMNS) {
    const highColumn = `${lowColumn}_to`;
    if (values[lowColumn] === null && values[highColumn] !== null) {
      yield createProblem(
        row,
        lowColumn,
        `Required when ${highColumn} is set.`,
      );
    }
    yield* checkOrder(row, lowColumn, highColumn);
  }
}

export function* checkSpacerRow(row) {
  yield* checkOrder(row, 'stock_count', 'max_count');
}
