import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { coversTravel, getYearDistance } from './chartCoverage';
import { splitWords, SUBMODEL_WORDS } from './partQuery';
import { getFieldConstraints } from './recordSchemas';
import { getTravelFieldName } from './setupFields';

const TRAVEL_STEPS_MM = { fork: 10, shock: 2.5 };
const OPEN_START_YEAR_COUNT = 10;

function listAnsweredCharts(charts, { year, travelMm, ...fields }) {
  return charts.filter(
    chart =>
      getYearDistance(chart, year) === 0 &&
      coversTravel(chart, travelMm) &&
      Object.entries(fields).every(([name, value]) => chart[name] === value),
  );
}

// The year is asked even for one chart, because other years of that model have other air springs.
function listYearOptions(charts, { latestYear }) {
  if (charts.every(chart => chart.yearFrom === null && chart.yearTo === null)) {
    return [];
  }
  const years = charts.flatMap(({ yearFrom, yearTo }) => {
    const lastYear = yearTo ?? Math.max(latestYear, yearFrom);
    return range(yearFrom ?? lastYear - OPEN_START_YEAR_COUNT, lastYear + 1);
  });
  return sortBy(uniq(years)).reverse();
}

function listTravelOptions(charts, { travelMm }) {
  const bounds = charts.flatMap(chart => [
    chart.travelFromMm,
    chart.travelToMm,
  ]);
  const isSettled =
    charts.length === 1 &&
    travelMm !== null &&
    coversTravel(charts[0], travelMm);
  if (isSettled || bounds.every(bound => bound === null)) {
    return [];
  }
  const [{ kind }] = charts;
  const { min, max } = getFieldConstraints('bike', getTravelFieldName(kind));
  const sizes = [
    ...range(min, max + 1, TRAVEL_STEPS_MM[kind]),
    ...bounds,
    travelMm,
  ];
  return sortBy(uniq(sizes)).filter(
    size =>
      size >= min &&
      size <= max &&
      charts.some(chart => coversTravel(chart, size)),
  );
}

function listDifferingValues(charts, fieldName) {
  const values = uniq(charts.map(chart => chart[fieldName]));
  return values.length > 1 ? values : [];
}

function isSubmodel({ variant }) {
  return splitWords(variant).some(word => SUBMODEL_WORDS.includes(word));
}

// A model's only variant is confirmed too if it is a submodel: not every Fox 32 is a Step-Cast.
function listVariantOptions(charts) {
  const variants = sortBy(uniq(charts.map(chart => chart.variant)));
  return variants.length > 1 || charts.some(isSubmodel) ? variants : [];
}

const OPTION_LISTERS = {
  year: listYearOptions,
  variant: listVariantOptions,
  damper: charts => listDifferingValues(charts, 'damper'),
  travelMm: listTravelOptions,
  // An editor can add charts that overlap in all of the above.
  id: charts => listDifferingValues(charts, 'id'),
};

/**
 * Narrows one model's charts by the rider's `answers`, which are keyed by
 * question name. Returns `{charts, question}`. The question is `{name,
 * options}`, or null once exactly one chart is confirmed.
 * @param {{latestYear: number, travelMm: number | null}} context The newest
 * model year on sale, and the part's travel if it is known.
 */
export function narrowCharts(modelCharts, answers, context) {
  const charts = listAnsweredCharts(modelCharts, answers);
  const question = Object.entries(OPTION_LISTERS)
    .filter(([name]) => !(name in answers))
    .map(([name, listOptions]) => ({
      name,
      options: listOptions(charts, context),
    }))
    .find(({ options }) => options.length > 0);
  return { charts, question: question ?? null };
}
