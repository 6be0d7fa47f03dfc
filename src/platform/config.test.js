import { Platform } from 'react-native';

import { parseConfig } from './config';

const ENVIRONMENT = {
  API_URL: 'https://api.example.com',
  SUPPORT_EMAIL: 'help@example.com',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
};

afterEach(() => jest.restoreAllMocks());

it('reads the API URL and the support address', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    apiUrl: 'https://api.example.com',
    supportEmail: 'help@example.com',
  });
});

it('removes a trailing slash and whitespace from API_URL', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    API_URL: 'https://api.example.com/ ',
  });

  expect(config.apiUrl).toBe('https://api.example.com');
});

it('names API_URL when there is no .env file', () => {
  expect(() => parseConfig({})).toThrow('API_URL is not set');
});

it('rejects an empty variable', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, SUPPORT_EMAIL: '' })).toThrow(
    'SUPPORT_EMAIL is not set',
  );
});

it('requires the Google client id on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(() =>
    parseConfig({ ...ENVIRONMENT, GOOGLE_WEB_CLIENT_ID: '' }),
  ).toThrow('GOOGLE_WEB_CLIENT_ID is not set');
});

it('needs no Google client id on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const config = parseConfig({ ...ENVIRONMENT, GOOGLE_WEB_CLIENT_ID: '' });

  expect(config.googleWebClientId).toBeNull();
});
