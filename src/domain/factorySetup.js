import clamp from 'lodash/clamp';

import { getFieldName } from './setupFields';
import { getProposalRange } from './setupLimits';

const SUGGESTED_PARAMETERS = [
  'psi',
  'secondaryPsi',
  'rebound',
  'hsr',
  'lsc',
  'hsc',
  'tokens',
];

/**
 * Turns a suggestion into a position's setup values, such as `{forkPsi,
 * forkRebound}`, each within `limits`. Unpublished values are left out, and
 * the compression origin comes only with compression clicks.
 */
export function getSuggestedValues(suggestion, position, limits = {}) {
  if (!suggestion) {
    return {};
  }
  const values = {};
  if (suggestion.lsc !== null || suggestion.hsc !== null) {
    values[getFieldName(position, 'compressionOrigin')] =
      suggestion.compressionOrigin;
  }
  for (const parameter of SUGGESTED_PARAMETERS) {
    if (suggestion[parameter] !== null) {
      const fieldName = getFieldName(position, parameter);
      const { min, max } = getProposalRange(fieldName, values, limits);
      values[fieldName] = clamp(suggestion[parameter], min, Math.floor(max));
    }
  }
  return values;
}
