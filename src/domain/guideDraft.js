import findLast from 'lodash/findLast';
import pick from 'lodash/pick';

import { applyEntries } from './guideEntries';
import { findChartRebound, listStartOptions } from './guideStart';
import { SPRING_PARAMETERS } from './setupChanges';
import {
  getFieldName,
  getFieldValue,
  getSetupValues,
  listBikeFields,
  listCompressionFieldNames,
  listPositions,
} from './setupFields';
import { calculateTirePressures } from './tirePressure';

/** The bike's fields that a draft holds beside the setup's values. */
export const CLICK_TOTAL_FIELDS = ['forkMaxRebound', 'shockMaxRebound'];

/** Lists the pressures and spring rates that `bike` can have. */
export function listSpringFields(bike) {
  return listBikeFields(bike).filter(({ parameter }) =>
    SPRING_PARAMETERS.includes(parameter),
  );
}

function getSpringStart({ bike, sources }) {
  return Object.fromEntries(
    listSpringFields(bike).map(({ name }) => [
      name,
      listStartOptions(sources, name)[0]?.value ?? null,
    ]),
  );
}

/** The guide does not tune compression, so the rider's own clicks come before any suggestion. */
function getCompressionStart({ sources }, position) {
  const originName = getFieldName(position, 'compressionOrigin');
  const clickNames = listCompressionFieldNames(position);
  const source = findLast(sources, ({ values }) =>
    clickNames.some(name => Number.isFinite(values[name])),
  );
  return pick(source?.values, [originName, ...clickNames]);
}

function getReboundStart({ charts }, draft, position) {
  const chartClicks = findChartRebound(
    charts[position],
    getFieldValue(draft, position, 'psi'),
  );
  const clickTotal = getFieldValue(draft, position, 'maxRebound');
  const reboundName = getFieldName(position, 'rebound');
  const hsrName = getFieldName(position, 'hsr');

  if (chartClicks) {
    return {
      [reboundName]: Math.min(chartClicks.rebound, clickTotal ?? Infinity),
      [hsrName]: chartClicks.hsr ?? draft[hsrName],
    };
  }
  return clickTotal > 0 ? { [reboundName]: Math.round(clickTotal / 2) } : {};
}

/**
 * Returns the values that the guide shows and saves. The rider's `entries`
 * override the starting values, and an untouched rebound follows the pressure.
 * @param {{bike, profile, charts, limits, baseSetup, sources}} context
 */
export function buildGuideDraft(context, entries) {
  const { bike, profile, limits, baseSetup } = context;
  const positions = listPositions(bike);
  const keptFieldNames = listBikeFields(bike)
    .filter(field => field.parameter !== 'sagMm')
    .map(field => field.name);

  const startValues = Object.assign(
    getSetupValues(pick(baseSetup, keptFieldNames)),
    pick(limits, CLICK_TOTAL_FIELDS),
    getSpringStart(context),
    calculateTirePressures(profile, bike),
    ...positions.map(position => getCompressionStart(context, position)),
  );
  const draft = applyEntries(startValues, entries);

  return Object.assign(
    draft,
    ...positions.map(position => getReboundStart(context, draft, position)),
    entries.values,
  );
}
