import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';

import { estimateReadingMinutes, listRelatedFields } from '../domain/articles';
import { t } from '.';
import { joinDetails } from './format';

const MAX_PARAMETER_COUNT = 2;

/** Curls the quotes that editors type, and keeps a number on the same line as its unit. */
export function typesetText(text) {
  return text
    .replace(/'/g, '’')
    .replace(/"(?=\w)/g, '“')
    .replace(/"/g, '”')
    .replace(/(\d) (?=(psi|bar|mm|in|kg|lb|km|clicks?)\b)/g, '$1\u00A0');
}

/** A problem's title continues "What should I do when…". */
export function formatArticleTitle({ kind, title }) {
  return typesetText(
    kind === 'problem' ? t('knowHow.problemTitle', { title }) : title,
  );
}

/** Says how long a manual's job takes, or how long any other article takes to read. */
export function describeArticleTime(article) {
  return article.durationMinutes
    ? t('knowHow.jobTime', { count: article.durationMinutes })
    : t('knowHow.readingTime', { count: estimateReadingMinutes(article) });
}

/** Returns the first affected settings, as "Compression · air pressure". */
export function describeRelatedParameters(article) {
  const names = uniq(listRelatedFields(article).map(field => field.parameter))
    .slice(0, MAX_PARAMETER_COUNT)
    .map(parameter => t(`setup.parameters.${parameter}`).toLowerCase());
  return upperFirst(joinDetails(...names));
}
