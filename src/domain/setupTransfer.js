import deburr from 'lodash/deburr';
import isEmpty from 'lodash/isEmpty';
import isNull from 'lodash/isNull';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

import { applySetupValues } from './setupChanges';
import {
  getFieldName,
  getFieldValue,
  getSetupValues,
  getSpringField,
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

function listSettingNames(bike, position) {
  return listBikeFields(bike)
    .filter(
      field =>
        field.position === position &&
        !UNCOPIED_PARAMETERS.includes(field.parameter),
    )
    .map(field => field.name);
}

/** Whether `setup`, which may be null, has a spring, spacer or damper value at `position`. */
export function hasSettings({ bike, setup }, position) {
  return !isEmpty(pickKnownValues(setup, listSettingNames(bike, position)));
}

function getPositionValues({ bike, setup }, position) {
  const fieldNames = listSettingNames(bike, position);
  if (hasCompressionClicks(setup, position)) {
    fieldNames.push(getFieldName(position, 'compressionOrigin'));
  }
  return {
    ...pickKnownValues(setup, fieldNames),
    [getFieldName(position, 'sagMm')]: null,
  };
}

function listCopiedPositions({ shared, own, acceptedPositions = [] }) {
  return listPositions(own.bike).filter(position => {
    const comparison = compareParts(shared.bike, own.bike, position);
    return comparison === 'differentModel'
      ? acceptedPositions.includes(position)
      : comparison === 'sameModel';
  });
}

/**
 * Returns the values of the `own` setup with those of the `shared` one over
 * them. Each is `{bike, setup}`. A position is copied from the same model, or
 * from another one with the same spring type if it is in `acceptedPositions`,
 * and loses its sag. A field that the shared setup leaves empty is kept.
 */
export function transferSetup({ shared, own, acceptedPositions }) {
  const positions = listCopiedPositions({ shared, own, acceptedPositions });
  const positionValues = positions.map(position =>
    getPositionValues(shared, position),
  );
  const tireValues = pickKnownValues(shared.setup, TIRE_FIELD_NAMES);

  return applySetupValues(
    getSetupValues(own.setup),
    Object.assign(tireValues, ...positionValues),
  );
}

/**
 * Returns what the suspension needs after `transferSetup(transfer)`.
 * @returns {'setupGuide' | 'sagCheck' | 'none'}
 */
export function getNextStep(transfer) {
  const { bike } = transfer.own;
  const values = transferSetup(transfer);
  const hasUnsetSpring = listPositions(bike).some(
    position => values[getSpringField(bike, position).name] === null,
  );
  if (hasUnsetSpring) {
    return 'setupGuide';
  }
  return listCopiedPositions(transfer).length > 0 ? 'sagCheck' : 'none';
}
