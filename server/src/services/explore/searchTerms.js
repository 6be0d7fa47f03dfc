// A listing is indexed under `<field>:<value>` terms, such as `brand:santacruz`
// and `travel:160`. A value holds only letters and digits.

import { splitWords } from '../splitWords.js';

const TRAVEL_STEP_MM = 10;

/** Returns the term of the whole text, or no term when it has no words. */
function listExactTerms(field, text) {
  const value = splitWords(text ?? '').join('');
  return value === '' ? [] : [`${field}:${value}`];
}

/** "Santa Cruz" gives santacruz and cruz, so a prefix matches from any word, with or without spaces. */
function listWordTerms(field, text) {
  const words = splitWords(text);
  return words.map((word, index) => `${field}:${words.slice(index).join('')}`);
}

export function getTypeTerm(type) {
  return `type:${type}`;
}

export function getTravelTerm(travelMm) {
  return `travel:${Math.round(travelMm / TRAVEL_STEP_MM) * TRAVEL_STEP_MM}`;
}

/** Two bikes are the same model when they share one of these terms. */
export function listFrameTerms({ brand, model }) {
  const hasModel = splitWords(model).length > 0;
  return hasModel ? listExactTerms('frame', `${brand} ${model}`) : [];
}

/** Two bikes have the same fork or shock when they share one of these terms. */
export function listPartTerms(bike) {
  return [
    ...listExactTerms('fork', bike.forkModel),
    ...listExactTerms('fork', bike.forkChartId),
    ...(bike.shockSpringType === 'none'
      ? []
      : [
          ...listExactTerms('shock', bike.shockModel),
          ...listExactTerms('shock', bike.shockChartId),
        ]),
  ];
}

export function listSearchTerms(bike) {
  return [
    getTypeTerm(bike.type),
    getTravelTerm(bike.forkTravelMm),
    ...listWordTerms('brand', bike.brand),
    ...listWordTerms('model', bike.model),
    ...listFrameTerms(bike),
    ...listPartTerms(bike),
  ];
}
