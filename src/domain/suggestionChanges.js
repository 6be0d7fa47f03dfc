import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import { getFieldValue, POSITIONS } from './setupFields';
import { getSuggestedValues } from './suggestedSetup';

/** Reduces `{fork, shock}` suggestions to the values offered, so that a new weight inside a band is no change. */
export function summarizeSuggestions(suggestions, limits) {
  return mapValues(suggestions, (suggestion, position) =>
    getSuggestedValues(suggestion, position, limits),
  );
}

/** Lists `{position, oldPsi, newPsi}` where two results of `summarizeSuggestions` differ in any value. */
export function listSuggestionChanges(oldSummaries, newSummaries) {
  return POSITIONS.filter(
    position => !isEqual(oldSummaries[position], newSummaries[position]),
  ).map(position => ({
    position,
    oldPsi: getFieldValue(oldSummaries[position], position, 'psi'),
    newPsi: getFieldValue(newSummaries[position], position, 'psi'),
  }));
}
