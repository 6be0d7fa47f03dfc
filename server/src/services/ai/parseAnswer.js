import { z } from 'zod';

import { createNoSuggestionError } from '../../providers/ai.js';

const EMPTY_SUGGESTION = {
  forkPsi: null,
  forkRebound: null,
  forkLsc: null,
  shockPsi: null,
  shockRebound: null,
  shockLsc: null,
};

function buildValueSchema({ min, max, isOptional }) {
  const schema = z.int().min(min).max(max);
  return isOptional ? schema.nullable() : schema;
}

/** Returns the answer's requested values, and null for the rest. One invalid value refuses them all. */
export function parseAnswer(answer, positions) {
  const schemaEntries = positions
    .flatMap(position => position.requestedValues)
    .map(value => [value.field, buildValueSchema(value)]);
  const { data: values, error } = z
    .object(Object.fromEntries(schemaEntries))
    .safeParse(answer);
  if (error) {
    const [{ path, message }] = error.issues;
    throw createNoSuggestionError(`answer/${path.join('/')}: ${message}`);
  }
  return { ...EMPTY_SUGGESTION, ...values };
}
