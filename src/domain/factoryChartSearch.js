import compact from 'lodash/compact';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getTravelDistance, getYearDistance } from './chartCoverage';
import {
  buildVocabulary,
  DISTINGUISHING_WORDS,
  parsePartQuery,
  splitWords,
  SUBMODEL_WORDS,
} from './partQuery';

const DIAMETER_PATTERN = /^(3\d|40)$/;

const indexesByCatalog = new WeakMap();

/** Returns the name that a model's charts share, such as "Fox 36". */
export function getModelName({ brand, model }) {
  return `${brand} ${model}`;
}

function getDetailName({ variant, damper }) {
  return compact([variant, damper]).join(' ');
}

function buildModel(charts, getWords) {
  const [{ kind, brand, model }] = charts;
  const name = getModelName({ brand, model });
  const words = uniq([
    ...getWords(name),
    getWords(name).join(''),
    getWords(model).join(''),
    ...charts.flatMap(chart => getWords(getDetailName(chart))),
  ]);
  return { kind, brand, model, name, charts, words };
}

/**
 * Builds the models of one brand and kind. A model's `missingSubmodelWords` are
 * those that only its siblings have: the Fox 32 has a Step-Cast, the 34 doesn't.
 */
function buildSiblingModels(charts, getWords) {
  const models = Object.values(groupBy(charts, 'model')).map(modelCharts =>
    buildModel(modelCharts, getWords),
  );
  const submodelWords = intersection(
    SUBMODEL_WORDS,
    models.flatMap(model => model.words),
  );
  return models.map(model => ({
    ...model,
    // A chart without a variant covers every variant.
    missingSubmodelWords: model.charts.every(chart => chart.variant)
      ? difference(submodelWords, model.words)
      : [],
  }));
}

function buildIndex(factoryCharts) {
  const getWords = memoize(splitWords);
  const models = Object.values(
    groupBy(factoryCharts, chart => `${chart.kind} ${chart.brand}`),
  ).flatMap(charts => buildSiblingModels(charts, getWords));

  return {
    getWords,
    models: sortBy(models, ({ name }) => getWords(name).join(' ')),
    // "Fox FLOAT" is a model, and also the start of "Fox FLOAT X".
    familyNames: new Set(models.map(({ name }) => name.replace(/ \S+$/, ''))),
    vocabulary: buildVocabulary([
      ...compact(factoryCharts.flatMap(chart => [chart.variant, chart.damper])),
      ...models.flatMap(({ name, brand, model }) => [name, brand, model]),
    ]),
  };
}

function getIndex(factoryCharts) {
  if (!indexesByCatalog.has(factoryCharts)) {
    indexesByCatalog.set(factoryCharts, buildIndex(factoryCharts));
  }
  return indexesByCatalog.get(factoryCharts);
}

function isDiameter(word) {
  return DIAMETER_PATTERN.test(word);
}

/**
 * Whether a wholly named model stays the same model beside unknown words. A
 * number or a family's name may not: "Era 36", "Fox 32 TC 40", "Float DPX2".
 */
function isUnambiguous(model, words, { getWords, familyNames }) {
  return isDiameter(model.model)
    ? difference(getWords(model.brand), words).length === 0 &&
        words.find(isDiameter) === model.model
    : !familyNames.has(model.name);
}

/** Lists the numbers that give a stanchion diameter: the 35 of "SID 35", but not of "35 Gold" or "Zeron 35". */
function listDiameterWords(words, nameWords) {
  const nameIndex = words.findIndex(word => nameWords.includes(word));
  return nameIndex === -1 || nameWords.some(isDiameter)
    ? []
    : words.slice(nameIndex).filter(isDiameter);
}

/**
 * Compares a parsed query with a model. Returns null when the query may mean
 * another model, else `{model, rank}`. A rank's fields are in order of priority.
 */
function matchModel(model, { words, requiredWords }, index) {
  if (model.missingSubmodelWords.some(word => words.includes(word))) {
    return null;
  }
  const nameWords = index.getWords(model.model);
  const isWhollyNamed = model.model
    .split('/')
    .some(name => difference(index.getWords(name), words).length === 0);
  const unknownWords = requiredWords.filter(
    word => !model.words.some(modelWord => modelWord.startsWith(word)),
  );
  const conflictingWords =
    isWhollyNamed && isUnambiguous(model, words, index)
      ? intersection(unknownWords, DISTINGUISHING_WORDS)
      : difference(unknownWords, listDiameterWords(words, nameWords));

  if (conflictingWords.length > 0) {
    return null;
  }
  const rank = {
    isPartialName: !isWhollyNamed,
    unknownWordCount: unknownWords.length,
    nameWordCount: intersection(nameWords, words).length,
  };
  return { model, rank };
}

function listMatches(index, parsedQuery, kind) {
  const matches = index.models
    .filter(model => !kind || model.kind === kind)
    .map(model => matchModel(model, parsedQuery, index));
  return sortBy(
    compact(matches),
    ({ rank }) => rank.isPartialName,
    ({ rank }) => rank.unknownWordCount,
    ({ rank }) => -rank.nameWordCount,
  );
}

/**
 * Lists the models that a query names or could go on to name, best first, as
 * `{name, brand, model, charts}`. An empty query lists all, in name order.
 */
export function searchFactoryModels(factoryCharts, { query = '', kind }) {
  const index = getIndex(factoryCharts);
  return listMatches(index, parsePartQuery(query, index.vocabulary), kind).map(
    match => match.model,
  );
}

/** Whether a query is a brand with only trim words, one of which may be a model's name: "X-Fusion Metric". */
function isBrandWithTrim({ words, requiredWords }, brand) {
  return (
    words.length > requiredWords.length &&
    difference(requiredWords, splitWords(brand)).length === 0
  );
}

/**
 * Lists the charts of the model that a query names, best first. `year` and
 * `travelMm` only rank them, and give way to a year or travel in the query.
 */
export function searchFactoryCharts(
  factoryCharts,
  { query = '', kind, year, travelMm },
) {
  const index = getIndex(factoryCharts);
  const parsedQuery = parsePartQuery(query, index.vocabulary);
  // Text such as "Factory 160" names no model, while no text at all lists every chart.
  if (query.trim() !== '' && parsedQuery.requiredWords.length === 0) {
    return [];
  }
  const matches = listMatches(index, parsedQuery, kind);
  const bestMatches = matches.filter(
    ({ model, rank }) =>
      isEqual(rank, matches[0].rank) &&
      !isBrandWithTrim(parsedQuery, model.brand),
  );
  const getDetailWords = chart => index.getWords(getDetailName(chart));

  return sortBy(
    bestMatches.flatMap(match => match.model.charts),
    chart => -intersection(getDetailWords(chart), parsedQuery.words).length,
    chart => getYearDistance(chart, parsedQuery.year ?? year),
    chart => getTravelDistance(chart, parsedQuery.travelMm ?? travelMm),
    chart => getDetailWords(chart).length,
    chart => -chart.yearFrom,
  );
}
