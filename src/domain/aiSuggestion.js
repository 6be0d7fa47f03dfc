import {
  getFieldName,
  getFieldValue,
  getSetupValues,
  getSpringType,
  getTravelMm,
  hasCompressionClicks,
  listPositions,
  POSITIONS,
} from './setupFields';
import { getProposalRange } from './setupLimits';

const MIN_PSI = 30;
const MAX_PSI = 350;

/** A rider who already counts compression clicks keeps their origin. Others get the maker's. */
function chooseCompressionOrigin(values, position, chart) {
  const origin = getFieldValue(values, position, 'compressionOrigin');
  return hasCompressionClicks(values, position)
    ? origin
    : (chart?.compressionOrigin ?? origin);
}

/** Builds the body of POST /ai/suggest. `setup` is null for a bike without one. */
export function buildAiRequest({ profile, bike, setup, charts, limits }) {
  const values = getSetupValues(setup);

  function describePosition(position) {
    const getMaximum = parameter =>
      getProposalRange(getFieldName(position, parameter), values, limits).max;
    return {
      model: getFieldValue(bike, position, 'model'),
      chartId: getFieldValue(bike, position, 'chartId'),
      springType: getSpringType(bike, position),
      travelMm: getTravelMm(bike, position),
      compressionOrigin: chooseCompressionOrigin(
        values,
        position,
        charts[position],
      ),
      limits: {
        maxPsi: getMaximum('psi'),
        maxRebound: getMaximum('rebound'),
        maxLsc: getMaximum('lsc'),
      },
    };
  }

  return {
    riderWeightKg: profile.riderWeightKg,
    gearWeightKg: profile.gearWeightKg,
    style: profile.style,
    bikeType: bike.type,
    ...Object.fromEntries(
      listPositions(bike).map(position => [
        position,
        describePosition(position),
      ]),
    ),
  };
}

/** Lists `{fieldName, min, max}` for the values of `answer` that a position can have. */
function listAnswerRanges(answer, request, position) {
  const { springType, compressionOrigin, limits } = request[position];
  const hasCompression =
    compressionOrigin !== 'middle' &&
    getFieldValue(answer, position, 'lsc') !== null;
  const buildRange = (parameter, min, max) => ({
    fieldName: getFieldName(position, parameter),
    min,
    max,
  });

  return [
    springType === 'air' &&
      buildRange('psi', MIN_PSI, Math.min(limits.maxPsi, MAX_PSI)),
    buildRange('rebound', 0, limits.maxRebound),
    hasCompression && buildRange('lsc', 0, limits.maxLsc),
  ].filter(Boolean);
}

/**
 * Returns the answer to `request` as setup values with their compression
 * origins, omitting what the bike cannot have. Returns null if any value is out of range.
 */
export function parseAiAnswer(answer, request) {
  const positions = POSITIONS.filter(position => position in request);
  const ranges = positions.flatMap(position =>
    listAnswerRanges(answer, request, position),
  );
  const isReliable = ranges.every(({ fieldName, min, max }) => {
    const value = answer[fieldName];
    return Number.isInteger(value) && value >= min && value <= max;
  });
  if (!isReliable) {
    return null;
  }

  return Object.fromEntries([
    ...ranges.map(({ fieldName }) => [fieldName, answer[fieldName]]),
    ...positions.map(position => [
      getFieldName(position, 'compressionOrigin'),
      request[position].compressionOrigin,
    ]),
  ]);
}
