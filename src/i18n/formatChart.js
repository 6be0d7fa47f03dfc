import max from 'lodash/max';
import min from 'lodash/min';

import { getPressureBound, getPrintedRange } from '../domain/factorySuggestion';
import { UNITS } from '../domain/units';
import { t } from '.';
import { formatValue, joinDetails } from './format';

const BOUND_SIGNS = { orLess: '≤', orMore: '≥' };

/** Formats a range of stored values without its symbol: "70–80", "70", "up to 70" or "70+". */
export function formatRange(from, to, unit) {
  if (from === null) {
    return t('factory.ranges.upTo', { value: formatValue(to, unit) });
  }
  if (to === null) {
    return t('factory.ranges.from', { value: formatValue(from, unit) });
  }
  return from === to
    ? formatValue(from, unit)
    : `${formatValue(from, unit)}–${formatValue(to, unit)}`;
}

/** Formats a range with its unit's symbol, or returns null when both ends are open. */
export function formatMeasuredRange(from, to, unit) {
  return from === null && to === null
    ? null
    : `${formatRange(from, to, unit)} ${unit.symbol}`.trim();
}

/** Formats what a chart's row prints for a parameter, without a symbol. */
export function formatRowValue(row, parameter, unit) {
  const range = getPrintedRange(row, parameter);
  return range ? formatRange(range.min, range.max, unit) : t('common.noValue');
}

/** Formats a row's main pressure, with ≤ or ≥ at an open end. */
export function formatRowPressure(row, unit) {
  return `${BOUND_SIGNS[getPressureBound(row)] ?? ''}${formatRowValue(row, 'psi', unit)}`;
}

/** Returns a weight unit that shows whole numbers, as makers print their bands. */
export function getBandUnit(weightUnit) {
  return { ...weightUnit, decimals: 0 };
}

/** Formats a chart's travels in mm, as parts are sold. */
export function formatChartTravels({ travelFromMm, travelToMm }) {
  return formatMeasuredRange(travelFromMm, travelToMm, UNITS.mm);
}

export function formatChartYears({ yearFrom, yearTo }) {
  return yearFrom !== null && yearTo === null
    ? t('factory.ranges.fromYear', { value: yearFrom })
    : formatMeasuredRange(yearFrom, yearTo, UNITS.count);
}

/** Describes the years and travels that `charts` span: "2021–2024 · 130–170 mm". */
export function describeCoverage(charts) {
  function getBound(fieldName, selectOutermost) {
    const bounds = charts.map(chart => chart[fieldName]);
    return bounds.includes(null) ? null : selectOutermost(bounds);
  }
  return joinDetails(
    formatChartYears({
      yearFrom: getBound('yearFrom', min),
      yearTo: getBound('yearTo', max),
    }),
    formatChartTravels({
      travelFromMm: getBound('travelFromMm', min),
      travelToMm: getBound('travelToMm', max),
    }),
  );
}

/** Returns "fork" or "shock", for use inside a sentence. */
export function getPartNoun(position) {
  return t(`factory.parts.${position}`);
}
