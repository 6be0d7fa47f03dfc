// A column type is a `schema` that parses the text of a non-blank cell, and
// the `expectation` that a problem states when the schema rejects that text.
import { z } from 'zod';

const MAX_TEXT_LENGTH = 60;
const MAX_ID_LENGTH = 120;
const MAX_URL_LENGTH = 1000;
const NUMBER_AND_UNIT_PATTERN = /^([+-]?[\d.,]+(?:e[+-]?\d+)?) ?(.*)$/i;

/**
 * No decimal column reaches 1,000, so a comma is a decimal separator. Read as
 * a thousands separator, it would give a value that is out of range.
 */
function parseNumber(text, units) {
  const match = NUMBER_AND_UNIT_PATTERN.exec(text.replace('−', '-'));
  const isValid =
    match !== null && ['', ...units].includes(match[2].toLowerCase());
  return isValid ? Number(match[1].replace(',', '.')) : NaN;
}

/** Returns the unit after a cell's number, or '' if it has none. */
export function parseUnit(text) {
  return NUMBER_AND_UNIT_PATTERN.exec(text)?.[2].toLowerCase() ?? '';
}

/** A cell may have one of `units` after the number, as in "85 psi". */
export function createDecimalType(minimum, maximum, units = []) {
  return {
    schema: z.preprocess(
      text => parseNumber(text, units),
      z.number().min(minimum).max(maximum),
    ),
    expectation: `one number from ${minimum} to ${maximum}`,
  };
}

/** A workbook stores a typed "20%" as 0.2. A `minimum` of 1 or more keeps that unambiguous. */
export function createPercentType(minimum, maximum) {
  const { schema, expectation } = createDecimalType(minimum, maximum, ['%']);
  return {
    // An exponent is exact, while 0.29 * 100 is 28.999999999999996.
    schema: z.preprocess(text => text.replace(/^0\.\d+$/, '$&e2'), schema),
    expectation,
  };
}

export function createIntegerType(minimum, maximum, units) {
  return {
    schema: createDecimalType(minimum, maximum, units).schema.pipe(z.int()),
    expectation: `one integer from ${minimum} to ${maximum}`,
  };
}

export function createEnumType(values, aliases = {}) {
  return {
    schema: z.preprocess(
      text => aliases[text.toLowerCase()] ?? text.toLowerCase(),
      z.enum(values),
    ),
    expectation: values.join(' or '),
  };
}

export const TEXT_TYPE = {
  schema: z.preprocess(
    // The export puts an apostrophe before text that would run as a formula.
    text => text.replace(/^'(?=[=+\-@＝＋－＠])/, '').normalize(),
    z
      .string()
      .max(MAX_TEXT_LENGTH)
      .regex(/^[^\p{Control}\uFFFD]+$/u),
  ),
  expectation: `text of at most ${MAX_TEXT_LENGTH} printable characters`,
};

export const CHART_ID_TYPE = {
  schema: z
    .string()
    .toLowerCase()
    .max(MAX_ID_LENGTH)
    .regex(/^[a-z0-9][a-z0-9._-]*$/),
  expectation: `an id of at most ${MAX_ID_LENGTH} letters, digits and hyphens, such as fox-36-2025`,
};

export const URL_TYPE = {
  schema: z
    .string()
    .max(MAX_URL_LENGTH)
    .regex(/^https?:\/\/[^\s\p{Control}]+$/iu),
  expectation: 'an http:// or https:// address without spaces',
};
