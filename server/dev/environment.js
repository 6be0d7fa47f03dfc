import { generateKeyPairSync } from 'node:crypto';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Values for the variables that production requires, so development needs no .env file. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: 'postgres:///stanchion',
  HOST: '127.0.0.1',
  PORT: '3000',
  PUBLIC_URL: 'http://127.0.0.1:3000',
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: '1000000',
  SIGN_INS_PER_MINUTE: '1000000',
  TOKEN_ENCRYPTION_KEY: '0'.repeat(64),
  APPLE_BUNDLE_ID: 'app.stanchion',
  APPLE_TEAM_ID: 'development-team',
  APPLE_KEY_ID: 'development-key',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  GOOGLE_WEB_CLIENT_ID: 'development',
};
