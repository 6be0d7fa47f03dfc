import { splitWords } from '../splitWords.js';
import { groupBy } from './groupBy.js';

// A fork chart with no travel range fits any travel that a bike can have. The
// lower limit keeps the 34 of "Fox 34" from matching a Fox 36 as its travel.
const MIN_FORK_TRAVEL_MM = 80;
const MAX_FORK_TRAVEL_MM = 220;

/** Every run of adjacent words is a term, so "grip2" is in "GRIP2" but not in "GRIP X2". */
function listTerms(name) {
  const words = splitWords(name);
  const terms = new Set();
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) {
      terms.add(words.slice(start, end).join(''));
    }
  }
  return terms;
}

function coversTravel({ kind, travelFromMm, travelToMm }, travelMm) {
  if (kind === 'shock' && travelFromMm === null) {
    return false;
  }
  return (
    travelMm >= (travelFromMm ?? MIN_FORK_TRAVEL_MM) &&
    travelMm <= (travelToMm ?? MAX_FORK_TRAVEL_MM)
  );
}

/** A query that names a model excludes the brand's others: "Float X" is not a Float X2 or a FLOAT GRIP X fork. */
function excludeOtherModels(entries, query) {
  const queryTerms = listTerms(query);
  const isNamed = entry => queryTerms.has(entry.modelTerm);
  const namedBrands = new Set(
    entries.filter(isNamed).map(({ chart }) => chart.brand),
  );
  return entries.filter(
    entry => isNamed(entry) || !namedBrands.has(entry.chart.brand),
  );
}

function filterByModel(searchIndex, model) {
  const chartId = model.trim().toLowerCase();
  const exactEntry = searchIndex.find(({ chart }) => chart.id === chartId);
  if (exactEntry) {
    return [exactEntry];
  }
  const words = model
    .split(/\s+/)
    .map(word => splitWords(word).join(''))
    .filter(Boolean);
  if (words.length === 0) {
    return [];
  }
  const matches = searchIndex.filter(({ chart, terms }) =>
    words.every(
      word =>
        terms.has(word) || coversTravel(chart, Number(word.replace(/mm$/, ''))),
    ),
  );
  return excludeOtherModels(matches, model);
}

/** A weight in a gap between bands takes the lighter band. Beyond the chart there is none. */
function findBand(settings, weightKg) {
  if (weightKg > (settings.at(-1)?.weightToKg ?? Infinity)) {
    return undefined;
  }
  return settings.findLast(setting => (setting.weightFromKg ?? 0) <= weightKg);
}

export function buildSearchIndex({ charts, settings }) {
  const settingsByChartId = groupBy(settings, setting => setting.chartId);
  return charts.map(chart => ({
    chart,
    modelTerm: splitWords(chart.model).join(''),
    terms: listTerms(chart.name),
    settings: settingsByChartId.get(chart.id) ?? [],
  }));
}

/** Returns the rows of the charts that match `model`: all, or each chart's row for `weight` (kg). */
export function searchSettings(searchIndex, { model, weight }) {
  const entries =
    model === undefined ? searchIndex : filterByModel(searchIndex, model);
  return entries.flatMap(({ settings }) =>
    weight === undefined ? settings : (findBand(settings, weight) ?? []),
  );
}
