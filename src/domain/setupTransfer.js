import deburr from 'lodash/deburr';
import isNull from 'lodash/isNull';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

import { applySetupValues } from './setupChanges';
import {
  getFieldName,
  getFieldValue,
  getSetupValues,
  getSpringType,
  hasCompressionClicks,
  listBikeFields,
  listPositions,
} from './setupFields';

const UNCOPIED_PARAMETERS = ['sagMm', 'compressionOrigin', 'tirePsi'];
const TIRE_FIELD_NAMES = ['frontTirePsi', 'rearTirePsi'];

function getModelKey(bike, position) {
  return deburr(getFieldValue(bike, position, 'model'))
    .toLowerCase()
    .replace(/[\s.-]/g, '');
}

/** Charts tell generations of one model apart, so names count only when a chart is missing. */
function isSameModel(sharedBike, ownBike, position) {
  const sharedChartId = getFieldValue(sharedBike, position, 'chartId');
  const ownChartId = getFieldValue(ownBike, position, 'chartId');
  if (sharedChartId && ownChartId) {
    return sharedChartId === ownChartId;
  }
  const modelKey = getModelKey(ownBike, position);
  return modelKey !== '' && modelKey === getModelKey(sharedBike, position);
}

/** @returns {'sameModel' | 'differentModel' | 'differentSpring'} */
export function compareParts(sharedBike, ownBike, position) {
  if (
    getSpringType(sharedBike, position) !== getSpringType(ownBike, position)
  ) {
    return 'differentSpring';
  }
  return isSameModel(sharedBike, ownBike, position)
    ? 'sameModel'
    : 'differentModel';
}

function pickKnownValues(setup, fieldNames) {
  return omitBy(pick(setup, fieldNames), isNull);
}

function getPositionValues({ bike, setup }, position) {
  const fieldNames = listBikeFields(bike)
    .filter(
      field =>
        field.position === position &&
        !UNCOPIED_PARAMETERS.includes(field.parameter),
    )
    .map(field => field.name);
  if (hasCompressionClicks(setup, position)) {
    fieldNames.push(getFieldName(position, 'compressionOrigin'));
  }
  return {
    ...pickKnownValues(setup, fieldNames),
    [getFieldName(position, 'sagMm')]: null,
  };
}

/**
 * Returns the values of the `own` setup with those of the `shared` one over
 * them. Each is `{bike, setup}`. A copied position loses its sag. A position in
 * `keptPositions` or with another spring type keeps the rider's values, and so
 * does any field that the shared setup leaves empty.
 */
export function transferSetup({ shared, own, keptPositions = [] }) {
  const positionValues = listPositions(own.bike)
    .filter(
      position =>
        !keptPositions.includes(position) &&
        compareParts(shared.bike, own.bike, position) !== 'differentSpring',
    )
    .map(position => getPositionValues(shared, position));
  const tireValues = pickKnownValues(shared.setup, TIRE_FIELD_NAMES);

  return applySetupValues(
    getSetupValues(own.setup),
    Object.assign(tireValues, ...positionValues),
  );
}
