// Builds PostgreSQL tsquery expressions over the terms of searchTerms.js.

import { splitWords } from '../splitWords.js';
import {
  getTravelTerm,
  getTypeTerm,
  listFrameTerms,
  listPartTerms,
} from './searchTerms.js';

// tsquery has no constants, so these two use a term that no listing has.
const MATCH_NONE = "'none'";
const MATCH_ALL = `!${MATCH_NONE}`;
const CLOSE_TRAVEL_OFFSETS_MM = [-20, -10, 0, 10, 20];

function matchEvery(queries) {
  return queries.length === 0 ? MATCH_ALL : `(${queries.join(' & ')})`;
}

function matchSome(queries) {
  return queries.length === 0 ? MATCH_NONE : `(${queries.join(' | ')})`;
}

function matchTerm(term) {
  return `'${term}'`;
}

function matchPrefix(fields, prefix) {
  return matchSome(fields.map(field => `'${field}:${prefix}':*`));
}

function matchText(fields, text) {
  const words = splitWords(text);
  if (words.length === 0) {
    return MATCH_NONE;
  }
  const everyWord = matchEvery(words.map(word => matchPrefix(fields, word)));
  // Joining the words lets "high tower" find "Hightower".
  return words.length === 1
    ? everyWord
    : matchSome([everyWord, matchPrefix(fields, words.join(''))]);
}

function listFilterQueries({ query, brand, model, travel, type }) {
  return [
    query?.trim() && matchText(['brand', 'model'], query),
    brand?.trim() && matchText(['brand'], brand),
    model?.trim() && matchText(['model'], model),
    travel && matchTerm(getTravelTerm(travel)),
    type && matchTerm(getTypeTerm(type)),
  ].filter(Boolean);
}

/** Returns the conditions of each tier, most similar first. Every listing is in exactly one tier. */
function listSimilarityTiers(bike) {
  const sameModel = matchSome(listFrameTerms(bike).map(matchTerm));
  const samePart = matchSome(listPartTerms(bike).map(matchTerm));
  const sameTravel = matchTerm(getTravelTerm(bike.forkTravelMm));
  const closeTravel = matchSome(
    CLOSE_TRAVEL_OFFSETS_MM.map(offsetMm =>
      matchTerm(getTravelTerm(bike.forkTravelMm + offsetMm)),
    ),
  );
  return [
    [sameModel, samePart],
    [sameModel, `!${samePart}`],
    [`!${sameModel}`, samePart, closeTravel],
    [`!${sameModel}`, samePart, `!${closeTravel}`],
    [`!${sameModel}`, `!${samePart}`, sameTravel],
    [`!${sameModel}`, `!${samePart}`, `!${sameTravel}`, closeTravel],
    [`!${sameModel}`, `!${samePart}`, `!${closeTravel}`],
  ];
}

/** Returns one tsquery per ranking tier, best first. Without `referenceBike` there is one tier. */
export function buildTierQueries(filters, referenceBike) {
  const filterQueries = listFilterQueries(filters);
  const tiers = referenceBike ? listSimilarityTiers(referenceBike) : [[]];
  return tiers.map(conditions => matchEvery([...filterQueries, ...conditions]));
}
