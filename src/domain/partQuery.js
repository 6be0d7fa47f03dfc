import compact from 'lodash/compact';
import deburr from 'lodash/deburr';
import inRange from 'lodash/inRange';
import range from 'lodash/range';
import SearchableMap from 'minisearch/SearchableMap';

const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~‘’“”″–—·™®]+/;
const SIZE_PATTERNS = [
  /\b(\d{3}|\d[.,]\d+|15|20) ?(mm|in|qr|["”″])? ?[x×] ?\d+([.,]\d+)?/g, // 210x55, 8.5" x 2.5"
  /\b\d{3}\/\d\d([.,]\d)?(?!\d)/g, // 210/55
  /\b\d\d ?(mm)? (offset|rake)/g, // 37 mm offset
  /\b(26|29|650b)(er|in)?\b/g, // 29er
  /\b\d{1,2}[.,]\d{1,2}(?!\d)/g, // 27.5
  /\b(4[1-9]|[5-7]\d) ?mm/g, // 44 mm, but not the 36 of a model's name
  /\b\d[ -]?pos\w*/g, // 2-position
];
const YEAR_PATTERN = /^20\d\d$/;
const SHORT_YEAR_PATTERN = /(?:['‘’]|\bmy ?)([12]\d)\b/g; // '23, MY23
const MIN_LENGTH_MM = 80;
const MAX_LENGTH_MM = 250;
const MAX_JOINED_WORDS = 4;
// Shorter text is too ambiguous to correct, complete or split off.
const MIN_FRAGMENT_LENGTH = 3;

// Trim levels, dampers and fittings that are printed on parts but never name a model.
const TRIM_WORDS = splitWords(`
  factory performance elite series kashima ultimate select plus base pro expert
  comp world cup flight attendant live valve neo charger race day motion control
  buttercups debonair evol lv rc rc2 rc3 rct rct3 rl rlc rt rt3 remote lockout
  rhythm boost offset tapered trunnion metric 2p 3p adj black racing shox air
  fork shock front rear suspension travel stroke bike mm in inch my with
  charger2 raceday2
`);

/**
 * Words that make a part another model or a coil, however much of the name
 * matches. They are never corrected as typos (Rudy is not Judy) or ignored.
 */
export const DISTINGUISHING_WORDS = splitWords(`
  awl ax axon dj dpx nero paragon psylo rudy sektor super tapercast tc 831
  brain dpa drcv dualair dualposition genie nude uturn
  coil van vanilla lb lbs
`);

/**
 * Words by which a brand tells a model's air springs apart. Some are only a
 * trim level elsewhere: a Rhythm fork has its own chart, a Rhythm shock doesn't.
 */
export const SUBMODEL_WORDS = splitWords(`
  step sl rhythm talas ebike solo pro expert comp m2 m3
`);

const ALIASES = {
  delux: 'deluxe',
  rs: 'rockshox',
  rockshock: 'rockshox',
  rockshocks: 'rockshox',
  sc: 'step cast',
};

/** Splits a name into lowercase words without accents. "RXF38 m.2" is `['rxf', '38', 'm2']`. */
export function splitWords(text) {
  return compact(
    deburr(text)
      .toLowerCase()
      .replace(/([a-z])\.(?=\d)/g, '$1')
      // The damper's "SL" must not complete the model name "34 SL".
      .replace(/\bgrip sl\b/g, 'gripsl')
      .replace(/\be[ -]bike/g, 'ebike')
      .replace(/\d{2,}/g, ' $& ')
      .split(SEPARATOR_PATTERN),
  );
}

/** Maps each word of `names`, and each name without its spaces, to the words that it stands for. */
export function buildVocabulary(names) {
  const vocabulary = new SearchableMap();
  Object.entries(ALIASES).forEach(([alias, name]) =>
    vocabulary.set(alias, splitWords(name)),
  );
  for (const name of new Set([
    ...TRIM_WORDS,
    ...DISTINGUISHING_WORDS,
    ...names,
  ])) {
    const words = splitWords(name);
    vocabulary.set(words.join(''), words);
    words.forEach(word => vocabulary.set(word, [word]));
  }
  return vocabulary;
}

function isPrefix(text, vocabulary) {
  return !vocabulary.atPrefix(text).keys().next().done;
}

/** Returns the vocabulary key that is one edit or one swap of adjacent letters from `text`, else `text`. */
function correctTypo(text, vocabulary) {
  if (text.length < MIN_FRAGMENT_LENGTH || /\d/.test(text)) {
    return text;
  }
  const transpositions = range(1, text.length).map(
    index =>
      text.slice(0, index - 1) +
      text[index] +
      text[index - 1] +
      text.slice(index + 1),
  );
  const candidates = [
    ...transpositions,
    ...vocabulary.fuzzyGet(text, 1).keys(),
  ];
  // "LSC" is not a mistyped "SC".
  return (
    candidates.find(
      key => key.length >= MIN_FRAGMENT_LENGTH && vocabulary.has(key),
    ) ?? text
  );
}

/** Splits two known names that were typed without a space. Any other text stays one word. */
function splitCompound(text, vocabulary) {
  const halves = range(
    text.length - MIN_FRAGMENT_LENGTH,
    MIN_FRAGMENT_LENGTH - 1,
    -1,
  )
    .map(index => [text.slice(0, index), text.slice(index)])
    .find(keys => keys.every(key => vocabulary.has(key)));
  return halves?.flatMap(key => vocabulary.get(key)) ?? [text];
}

/** Reads the start of `tokens` as a known name, else an unfinished one, else a mistyped one. */
function readTerm(tokens, vocabulary) {
  const runs = range(tokens.length, 0, -1).map(tokenCount => ({
    tokenCount,
    text: tokens.slice(0, tokenCount).join(''),
  }));
  const knownRun = runs.find(({ text }) => vocabulary.has(text));
  if (knownRun) {
    return { ...knownRun, words: vocabulary.get(knownRun.text) };
  }
  const unfinishedRun = runs.find(({ text }) => isPrefix(text, vocabulary));
  if (unfinishedRun) {
    return { ...unfinishedRun, words: [unfinishedRun.text] };
  }
  const [token] = tokens;
  const words =
    vocabulary.get(correctTypo(token, vocabulary)) ??
    splitCompound(token, vocabulary);
  return { tokenCount: 1, words };
}

function readTerms(tokens, vocabulary) {
  const terms = [];
  for (let index = 0; index < tokens.length; index += terms.at(-1).tokenCount) {
    terms.push(
      readTerm(tokens.slice(index, index + MAX_JOINED_WORDS), vocabulary),
    );
  }
  return terms;
}

/** Whether `word` is a trim word, or the start of one that follows another word ("fox fac"). */
function isTrimWord(word, index) {
  const canBeUnfinished = index > 0 && word.length >= MIN_FRAGMENT_LENGTH;
  return TRIM_WORDS.some(trimWord =>
    canBeUnfinished ? trimWord.startsWith(word) : trimWord === word,
  );
}

function isYear(token) {
  return YEAR_PATTERN.test(token);
}

function isLength(token) {
  return inRange(Number(token), MIN_LENGTH_MM, MAX_LENGTH_MM + 1);
}

/**
 * Parses a rider's name for a part into its `year`, its `travelMm` and:
 * - `words`: the rest, spelled and spaced as in `vocabulary`
 * - `requiredWords`: `words` without the trim words
 */
export function parsePartQuery(query, vocabulary) {
  const tokens = splitWords(
    SIZE_PATTERNS.reduce(
      (text, pattern) => text.replace(pattern, ' '),
      query.toLowerCase().replace(SHORT_YEAR_PATTERN, ' 20$1'),
    ),
  );
  const terms = readTerms(
    tokens.filter(token => !isYear(token) && !isLength(token)),
    vocabulary,
  );
  const words = terms.flatMap(term => term.words);
  return {
    words,
    requiredWords: words.filter((word, index) => !isTrimWord(word, index)),
    year: tokens.filter(isYear).map(Number)[0],
    travelMm: tokens.filter(isLength).map(Number)[0],
  };
}
