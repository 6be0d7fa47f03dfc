import { z } from 'zod';

import { getSchemaValidator } from '../../contract.js';

const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const SETTING_NAME_PATTERN = /^(fork|shock|front|rear)/;

const SETTING_NAMES = Object.keys(
  getSchemaValidator('Setup').schema.properties,
).filter(name => SETTING_NAME_PATTERN.test(name));

const textSchema = z.string().trim().min(1, 'Must not be empty');

const settingNameSchema = z.enum(SETTING_NAMES, {
  error: issue =>
    `Unknown setup field "${issue.input}". Expected one of: ${SETTING_NAMES.join(', ')}`,
});

const commonSchema = z.strictObject({
  id: z
    .string()
    .max(60)
    .regex(ID_PATTERN, 'File name must be lower-case words joined by hyphens'),
  title: textSchema.max(80),
  summary: textSchema.max(200),
  body: textSchema.max(20_000),
  relatedParams: z.array(settingNameSchema).default([]),
  illustration: z
    .enum(['sag', 'rebound', 'compression', 'tire'])
    .nullable()
    .default(null),
  sortOrder: z.int32().default(0),
});

const MANUAL_ONLY_MESSAGE = 'Allowed only when kind is manual';

export const articleSchema = z.discriminatedUnion(
  'kind',
  [
    commonSchema.extend({
      kind: z.literal('manual'),
      tools: z.array(textSchema).min(1),
      durationMinutes: z.int32().positive(),
    }),
    commonSchema.extend({
      kind: z.enum(['tip', 'glossary', 'problem']),
      tools: z.array(textSchema).max(0, MANUAL_ONLY_MESSAGE).default([]),
      durationMinutes: z.null(MANUAL_ONLY_MESSAGE).default(null),
    }),
  ],
  'Parent directory must be tip, glossary, problem or manual',
);
