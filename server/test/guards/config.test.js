import { generateKeyPairSync } from 'node:crypto';

import { expect, it } from 'vitest';

import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { parseConfig } from '../../src/config.js';

function parseVariables(variables) {
  return parseConfig({ ...DEVELOPMENT_ENVIRONMENT, ...variables });
}

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'stanchion'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'api.invalid'],
  ['TOKEN_ENCRYPTION_KEY', 'secret'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
  ['GOOGLE_WEB_CLIENT_ID', ''],
  ['AI_TIMEOUT_MS', '15000'],
])('names %s when its value is %j', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(name);
});

it('refuses an Apple private key on another curve', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-384' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });

  expect(() => parseVariables({ APPLE_PRIVATE_KEY: pem })).toThrow('P-256');
});

it('reads an Apple private key with escaped newlines', () => {
  const pem = DEVELOPMENT_ENVIRONMENT.APPLE_PRIVATE_KEY;

  const { apple } = parseVariables({
    APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
  });

  expect(apple.privateKey.export({ type: 'pkcs8', format: 'pem' })).toBe(pem);
});

it('names the missing variables of a partly configured provider', () => {
  expect(() => parseVariables({ AI_MODEL: 'model' })).toThrow(
    'Missing: AI_BASE_URL, AI_API_KEY',
  );
});

it('uses the default of a blank variable', () => {
  expect(parseVariables({ PORT: '' }).port).toBe(3000);
});
