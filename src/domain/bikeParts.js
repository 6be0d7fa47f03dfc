import intersection from 'lodash/intersection';
import round from 'lodash/round';

import { coversTravel } from './chartCoverage';
import { getModelName, searchFactoryCharts } from './factoryChartSearch';
import { splitWords } from './partQuery';
import {
  getFieldName,
  getFieldValue,
  getSetupValues,
  getSpringType,
  getTravelFieldName,
  getTravelMm,
  POSITIONS,
  SETUP_FIELDS,
} from './setupFields';
import { UNITS } from './units';

/** The limits that a rider can read off a part or count. */
export const RIDER_LIMIT_PARAMETERS = ['maxPsi', 'maxRebound', 'maxLsc'];

// No fork or shock has this many inches, or this few millimeters.
const MAX_TRAVEL_IN = 10;
const TRAVEL_DECIMALS = { fork: 0, shock: 1 };

/** Returns the unit of a typed travel. Parts are sold in mm, so a rider who uses inches may type either. */
export function getTypedTravelUnit(typedNumber, lengthUnit) {
  return typedNumber > 0 && typedNumber < MAX_TRAVEL_IN ? lengthUnit : UNITS.mm;
}

/** Converts a typed travel or stroke to mm. Null and NaN pass through. */
export function convertTypedTravel(typedNumber, position, lengthUnit) {
  const unit = getTypedTravelUnit(typedNumber, lengthUnit);
  return unit === UNITS.mm
    ? typedNumber
    : round(typedNumber * unit.factor, TRAVEL_DECIMALS[position]);
}

/** Returns the bike's fields for a picked `{position, model, chartId, travelMm?}`. */
export function getPartFields({ position, model, chartId, travelMm }) {
  return {
    [getFieldName(position, 'model')]: model,
    [getFieldName(position, 'chartId')]: chartId,
    ...(travelMm && { [getTravelFieldName(position)]: travelMm }),
  };
}

function getInapplicableFields(bike, position, chart) {
  const springType = getSpringType(bike, position);
  if (springType === 'none') {
    return {
      shockModel: '',
      shockChartId: null,
      shockStrokeMm: null,
      shockMaxPsi: null,
      shockMaxRebound: null,
      shockMaxLsc: null,
    };
  }
  const unlinkedChart = { [getFieldName(position, 'chartId')]: null };
  if (springType === 'coil') {
    return { ...unlinkedChart, [getFieldName(position, 'maxPsi')]: null };
  }
  return chart && !coversTravel(chart, getTravelMm(bike, position))
    ? unlinkedChart
    : {};
}

/**
 * Empties what a bike's parts cannot have: a hardtail's shock, a coil's chart
 * and maximum pressure, and a chart that does not cover the travel.
 * @param {{fork?: object, shock?: object}} charts The linked charts.
 */
export function clearInapplicableFields(bike, charts) {
  return Object.assign(
    { ...bike },
    ...POSITIONS.map(position =>
      getInapplicableFields(bike, position, charts[position]),
    ),
  );
}

/**
 * Returns the setup values that clear the sag where an edit changes the travel.
 * Sag is stored as a length, which on another travel would read as a percentage
 * that was never measured.
 */
export function getOutdatedSag(oldBike, newBike) {
  const changedPositions = POSITIONS.filter(position => {
    const oldTravelMm = getTravelMm(oldBike, position);
    return (
      oldTravelMm !== null && oldTravelMm !== getTravelMm(newBike, position)
    );
  });
  return Object.fromEntries(
    changedPositions.map(position => [getFieldName(position, 'sagMm'), null]),
  );
}

/** Returns a setup's values with the suspension of `positions` empty. Tires stay. */
export function clearPositionValues(setup, positions) {
  const keptEntries = SETUP_FIELDS.filter(
    field =>
      field.parameter === 'tirePsi' || !positions.includes(field.position),
  ).map(({ name }) => [name, setup[name]]);
  return getSetupValues(Object.fromEntries(keptEntries));
}

/** Returns what an edit changes about a part: its 'springType', its 'model' (name or chart), or null. */
export function getPartChange(oldBike, newBike, position) {
  const isChanged = parameter =>
    getFieldValue(oldBike, position, parameter) !==
    getFieldValue(newBike, position, parameter);
  if (isChanged('springType')) {
    return 'springType';
  }
  return isChanged('model') || isChanged('chartId') ? 'model' : null;
}

function guessIsReplaced({ oldBike, newBike, position, factoryCharts }) {
  const names = [oldBike, newBike].map(bike =>
    getFieldValue(bike, position, 'model').trim(),
  );
  if (names.includes('')) {
    return false;
  }
  const modelNames = names.map(query =>
    searchFactoryCharts(factoryCharts, { query, kind: position }).map(
      getModelName,
    ),
  );
  const isInCatalog = modelNames.flat().length > 0;
  const identifiers = isInCatalog ? modelNames : names.map(splitWords);
  return intersection(...identifiers).length === 0;
}

/**
 * Lists the positions where an edit fits another part, as opposed to linking a
 * chart or fixing a name. Another spring type always does. For another model,
 * `answers` (`{fork?, shock?}`) overrules a guess from the two names.
 */
export function listReplacedPositions({
  oldBike,
  newBike,
  answers,
  factoryCharts,
}) {
  return POSITIONS.filter(position => {
    const partChange = getPartChange(oldBike, newBike, position);
    return partChange === 'model'
      ? (answers[position] ??
          guessIsReplaced({ oldBike, newBike, position, factoryCharts }))
      : partChange === 'springType';
  });
}
