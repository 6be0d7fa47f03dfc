import assert from 'node:assert/strict';
import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

const requiredText = z.string({ error: 'Required' }).min(1);
const httpUrl = z
  .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' })
  .transform(url => url.replace(/\/$/, ''));
const positiveInteger = z.coerce.number().int().positive();

const STRAVA_VARIABLES = [
  'STRAVA_CLIENT_ID',
  'STRAVA_CLIENT_SECRET',
  'STRAVA_WEBHOOK_SECRET',
];
const AI_VARIABLES = ['AI_BASE_URL', 'AI_MODEL', 'AI_API_KEY'];

function requireAllOrNone(names) {
  return (variables, context) => {
    const missingNames = names.filter(name => variables[name] === undefined);
    if (missingNames.length > 0 && missingNames.length < names.length) {
      context.addIssue({
        code: 'custom',
        message: `Set all of ${names.join(', ')} or none. Missing: ${missingNames.join(', ')}`,
      });
    }
  };
}

function parseApplePrivateKey(pem, context) {
  try {
    // Hosting dashboards store a PEM key on one line, with escaped newlines.
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    assert.equal(key.asymmetricKeyDetails.namedCurve, 'prime256v1');
    return key;
  } catch {
    context.addIssue("Expected the P-256 private key in Apple's .p8 file");
    return z.NEVER;
  }
}

/** A variable left blank in an .env file or a dashboard counts as unset. */
function omitBlankVariables(environment) {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
}

const environmentSchema = z
  .object({
    DATABASE_URL: requiredText.regex(
      /^postgres(ql)?:\/\//,
      'Expected a postgres:// URL',
    ),
    HOST: requiredText.optional(),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    PUBLIC_URL: httpUrl,
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    REQUESTS_PER_MINUTE: positiveInteger.default(600),
    SIGN_INS_PER_MINUTE: positiveInteger.default(20),
    MAX_RECORDS_PER_USER: positiveInteger.default(200_000),
    TOKEN_ENCRYPTION_KEY: requiredText.regex(
      /^[0-9a-f]{64}$/i,
      'Expected 64 hexadecimal digits',
    ),
    APPLE_BUNDLE_ID: requiredText,
    APPLE_TEAM_ID: requiredText,
    APPLE_KEY_ID: requiredText,
    APPLE_PRIVATE_KEY: requiredText.transform(parseApplePrivateKey),
    GOOGLE_WEB_CLIENT_ID: requiredText,
    STRAVA_CLIENT_ID: requiredText.optional(),
    STRAVA_CLIENT_SECRET: requiredText.optional(),
    STRAVA_WEBHOOK_SECRET: requiredText.min(16).optional(),
    STRAVA_SUBSCRIPTION_ID: requiredText.optional(),
    STRAVA_API_URL: httpUrl.default('https://www.strava.com/api/v3'),
    STRAVA_OAUTH_URL: httpUrl.default('https://www.strava.com/oauth'),
    AI_BASE_URL: httpUrl.optional(),
    AI_MODEL: requiredText.optional(),
    AI_API_KEY: requiredText.optional(),
    AI_DAILY_QUOTA: positiveInteger.default(20),
    // The app abandons a request after 15 s.
    AI_TIMEOUT_MS: positiveInteger.max(14_000).default(12_000),
  })
  .superRefine(requireAllOrNone(STRAVA_VARIABLES))
  .superRefine(requireAllOrNone(AI_VARIABLES));

/**
 * Validates environment variables and returns the server's configuration.
 * `strava` and `ai` are undefined when their variables are not set.
 */
export function parseConfig(environment) {
  const { data: variables, error } = environmentSchema.safeParse(
    omitBlankVariables(environment),
  );
  if (error) {
    const lines = error.issues.map(({ path, message }) =>
      [...path, message].join(': '),
    );
    throw new Error(['Invalid configuration.', ...lines].join('\n'));
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    signInsPerMinute: variables.SIGN_INS_PER_MINUTE,
    maxRecordsPerUser: variables.MAX_RECORDS_PER_USER,
    tokenEncryptionKey: Buffer.from(variables.TOKEN_ENCRYPTION_KEY, 'hex'),
    apple: {
      bundleId: variables.APPLE_BUNDLE_ID,
      teamId: variables.APPLE_TEAM_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY,
    },
    google: { webClientId: variables.GOOGLE_WEB_CLIENT_ID },
    strava: variables.STRAVA_CLIENT_ID && {
      clientId: variables.STRAVA_CLIENT_ID,
      clientSecret: variables.STRAVA_CLIENT_SECRET,
      webhookSecret: variables.STRAVA_WEBHOOK_SECRET,
      subscriptionId: variables.STRAVA_SUBSCRIPTION_ID,
      apiUrl: variables.STRAVA_API_URL,
      oauthUrl: variables.STRAVA_OAUTH_URL,
    },
    ai: variables.AI_BASE_URL && {
      baseUrl: variables.AI_BASE_URL,
      model: variables.AI_MODEL,
      apiKey: variables.AI_API_KEY,
      dailyQuota: variables.AI_DAILY_QUOTA,
      timeoutMs: variables.AI_TIMEOUT_MS,
    },
  };
}
