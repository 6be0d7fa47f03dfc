import compact from 'lodash/compact';
import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getSetupField, getSpringField, listBikeFields } from './setupFields';

const WORDS_PER_MINUTE = 150;
// Most parts lack these adjusters, so a null value means that there is none.
const OPTIONAL_PARAMETERS = ['secondaryPsi', 'hsr', 'hsc'];

export function estimateReadingMinutes({ body }) {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

function getSortKey({ title }) {
  return deburr(title).toUpperCase();
}

/** Returns `{letter, articles}` from A to Z. A title that starts with no letter is under "#". */
export function groupByInitial(articles) {
  const articlesByLetter = groupBy(
    sortBy(articles, getSortKey),
    article => getSortKey(article).match(/^[A-Z]/)?.[0] ?? '#',
  );
  return Object.keys(articlesByLetter).map(letter => ({
    letter,
    articles: articlesByLetter[letter],
  }));
}

/** Returns the entries of SETUP_FIELDS in `relatedParams`, which the database does not validate. */
export function listRelatedFields({ relatedParams }) {
  return compact(uniq(relatedParams).map(getSetupField)).filter(
    field => field.quantity,
  );
}

/** Returns the article's related fields that this bike and setup have. A coil's rate replaces a pressure. */
export function listAdjustableFields(article, bike, setup) {
  const relatedFields = listRelatedFields(article).map(field =>
    field.parameter === 'psi' ? getSpringField(bike, field.position) : field,
  );
  return intersection(relatedFields, listBikeFields(bike)).filter(
    ({ name, parameter }) =>
      setup[name] !== null || !OPTIONAL_PARAMETERS.includes(parameter),
  );
}

/** Splits Markdown into its first section and the rest, which is empty or starts with a heading. */
export function splitFirstSection(body) {
  const [firstSection, ...laterSections] = body.split(/\n(?=## )/);
  return [firstSection, laterSections.join('\n')];
}
