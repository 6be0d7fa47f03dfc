import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { Platform } from 'react-native';

import { createNotificationPermission } from './notificationPermission';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const storage = createAsyncStorage('notifications');
const { getPermission, requestPermission } =
  createNotificationPermission(storage);

function mockSystem({ os, version, status }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => storage.clear());

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the iOS status %s as %s', async (status, expected) => {
  mockSystem({ os: 'ios', version: '26.0', status });

  expect(await getPermission()).toBe(expected);
});

it('reports undetermined on Android 13 before the first request', async () => {
  mockSystem({ os: 'android', version: 33, status: 'DENIED' });

  expect(await getPermission()).toBe('undetermined');
});

it('reports denied on Android 13 after a refused request', async () => {
  mockSystem({ os: 'android', version: 33, status: 'DENIED' });

  await requestPermission();

  expect(await getPermission()).toBe('denied');
});

it('reports denied on Android 12, which has no permission prompt', async () => {
  mockSystem({ os: 'android', version: 32, status: 'DENIED' });

  expect(await getPermission()).toBe('denied');
});

it.each([
  ['AUTHORIZED', 'granted'],
  ['DENIED', 'denied'],
])('resolves a request answered with %s to %s', async (status, expected) => {
  mockSystem({ os: 'android', version: 33, status });

  expect(await requestPermission()).toBe(expected);
});
