import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { SUGGESTED_PARAMETERS } from './factorySetup';
import { POSITIONS } from './setupFields';

/** Reduces `{fork, shock}` suggestions to their settings, so that a weight change inside a band is no change. */
export function summarizeSuggestions(suggestions) {
  return mapValues(
    suggestions,
    suggestion =>
      suggestion &&
      pick(suggestion, [...SUGGESTED_PARAMETERS, 'compressionOrigin']),
  );
}

/** Lists `{position, oldSuggestion, newSuggestion}` where two results of `summarizeSuggestions` differ. */
export function listSuggestionChanges(oldSummaries, newSummaries) {
  return POSITIONS.map(position => ({
    position,
    oldSuggestion: oldSummaries[position],
    newSuggestion: newSummaries[position],
  })).filter(change => !isEqual(change.oldSuggestion, change.newSuggestion));
}
