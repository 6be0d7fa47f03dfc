import clamp from 'lodash/clamp';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import { applySetupValues, diffSetups, isAdjustment } from './setupChanges';
import {
  getFieldName,
  getSetupField,
  getSetupValues,
  listCompressionFieldNames,
  POSITIONS,
} from './setupFields';
import { getProposalRange } from './setupLimits';

const SUGGESTED_PARAMETERS = [
  'psi',
  'secondaryPsi',
  'rebound',
  'lsc',
  'hsr',
  'hsc',
  'tokens',
];

/**
 * Turns a suggestion into a position's setup values, such as `{forkPsi,
 * forkRebound}`, each within `limits` (from `getSetupLimits`). Unpublished
 * values are left out, and the compression origin comes only with compression
 * clicks.
 */
export function getSuggestedValues(suggestion, position, limits) {
  if (!suggestion) {
    return {};
  }
  const values = {};
  if (suggestion.lsc !== null || suggestion.hsc !== null) {
    values[getFieldName(position, 'compressionOrigin')] =
      suggestion.compressionOrigin;
  }
  for (const parameter of SUGGESTED_PARAMETERS) {
    const fieldName = getFieldName(position, parameter);
    if (suggestion[parameter] !== null && getSetupField(fieldName)) {
      const { min, max } = getProposalRange(fieldName, values, limits);
      values[fieldName] = clamp(suggestion[parameter], min, Math.floor(max));
    }
  }
  return values;
}

/**
 * Compares one position's suggested values with a setup, which may be null:
 * - `changes`: what differs, as from `diffSetups`
 * - `matchingFields`: what is already set
 * - `clearedFields`: the rider's clicks that a new origin would clear
 */
export function compareWithSuggestion(setup, suggestedValues) {
  const allChanges = diffSetups(
    setup,
    applySetupValues(getSetupValues(setup), suggestedValues),
  );
  const findChange = field => allChanges.find(change => change.field === field);
  const fields = Object.keys(suggestedValues).filter(field =>
    isAdjustment({ field, newValue: suggestedValues[field] }),
  );

  return {
    changes: fields.filter(findChange).map(findChange),
    matchingFields: fields.filter(field => !findChange(field)),
    clearedFields: allChanges
      .filter(change => change.newValue === null && change.newOrigin)
      .map(change => change.field),
  };
}

/** Whether a change replaces clicks that the rider counts from another origin. */
export function isOriginChange({ oldValue, oldOrigin, newOrigin }) {
  return oldValue !== null && oldOrigin !== newOrigin;
}

/** Lists the fields that are checked as one with `fieldName`: two dials cannot have different origins. */
export function listLinkedFields(changes, fieldName) {
  const { damping, position } = getSetupField(fieldName);
  return damping === 'compression' && changes.some(isOriginChange)
    ? listCompressionFieldNames(position)
    : [fieldName];
}

/**
 * Returns the values of a new factory setup: `suggestedValues` without
 * `skippedFields` over `baseSetup`, which may be null, and `tirePressures`
 * where it has none.
 */
export function buildSuggestedSetupValues({
  baseSetup,
  suggestedValues,
  skippedFields,
  tirePressures,
}) {
  const baseValues = getSetupValues(baseSetup);
  const checkedValues = omit(suggestedValues, skippedFields);
  const unusedOriginFields = POSITIONS.filter(
    position =>
      !listCompressionFieldNames(position).some(
        field => field in checkedValues,
      ),
  ).map(position => getFieldName(position, 'compressionOrigin'));

  return applySetupValues(baseValues, {
    ...pickBy(tirePressures, (_psi, field) => baseValues[field] === null),
    ...omit(checkedValues, unusedOriginFields),
  });
}
