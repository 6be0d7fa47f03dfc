import deburr from 'lodash/deburr';
import MiniSearch from 'minisearch';

const FIELD_BOOSTS = { title: 8, summary: 2 };
// A query uses the first of these that finds anything.
const MATCH_STRATEGIES = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: 0.2 },
  { combineWith: 'OR', fuzzy: 0.2 },
];
const STOP_WORDS = new Set(
  'a an and are do does for how i in is it my of on should the to too what when why'.split(
    ' ',
  ),
);
const MARKUP_PATTERN = /\]\([^)]*\)|[[*]|^(#+|>|-|\d+\.) /gm;
const SENTENCE_PATTERN = /\S.*?([.!?](?= )|$)/gm;

const indexesByArticles = new WeakMap();

/** Splits text into lower-case words. A hyphenated word stays whole. */
function tokenizeText(text) {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/\w+(-\w+)*/g) ?? []
  );
}

function stemWord(word) {
  return word.replace(/^tyr/, 'tir').replace(/(\w\w[^s])s$/, '$1');
}

/** "o-rings" is indexed as "o", "ring" and "oring". */
function listIndexTerms(word) {
  const parts = word.split('-');
  return (parts.length > 1 ? [...parts, parts.join('')] : parts).map(stemWord);
}

/** Query terms match as prefixes, so "leaking" becomes "leak" and finds "leaks" too. */
function listQueryTerms(query) {
  const words = tokenizeText(query).flatMap(word => word.split('-'));
  const keywords = words.filter(word => !STOP_WORDS.has(word));
  // A lone "to" may be the start of "torque".
  return (keywords.length > 0 ? keywords : words.slice(-1)).map(word =>
    stemWord(word).replace(/(\w{4})(ing|ness|ed|y)$/, '$1'),
  );
}

function stripMarkup(body) {
  return body.replace(MARKUP_PATTERN, '').replace(/ *\| */g, ' ');
}

function createIndex() {
  return new MiniSearch({
    fields: ['title', 'summary', 'body'],
    tokenize: tokenizeText,
    processTerm: listIndexTerms,
    searchOptions: {
      tokenize: listQueryTerms,
      prefix: true,
      boost: FIELD_BOOSTS,
    },
  });
}

/** Adds the next `articleCount` of `articles` to their cached index, and returns it. */
export function extendSearchIndex(articles, articleCount) {
  const index = indexesByArticles.get(articles) ?? createIndex();
  indexesByArticles.set(articles, index);
  const batch = articles.slice(
    index.documentCount,
    index.documentCount + articleCount,
  );
  for (const { title, summary, body } of batch) {
    const id = index.documentCount;
    index.add({ id, title, summary, body: stripMarkup(body) });
  }
  return index;
}

/** Returns `{article, terms}`, best first. `terms` are the index terms that matched. */
export function searchArticles(articles, query) {
  const index = extendSearchIndex(articles, articles.length);
  for (const strategy of MATCH_STRATEGIES) {
    const results = index.search(query, strategy);
    if (results.length > 0) {
      return results.map(({ id, terms }) => ({ article: articles[id], terms }));
    }
  }
  return [];
}

function containsTerm(text, terms) {
  return tokenizeText(text)
    .flatMap(listIndexTerms)
    .some(term => terms.includes(term));
}

function findExcerptText({ title, summary, body }, terms) {
  if (containsTerm(`${title} ${summary}`, terms)) {
    return summary;
  }
  return stripMarkup(body)
    .match(SENTENCE_PATTERN)
    .find(sentence => containsTerm(sentence, terms));
}

/**
 * Returns a result's summary, or the first matching sentence when only the
 * body matched, as `{text, isMatch}` segments.
 */
export function buildExcerpt({ article, terms }) {
  return findExcerptText(article, terms)
    .split(/([\s.,:;!?()]+)/)
    .map(text => ({ text, isMatch: containsTerm(text, terms) }));
}
