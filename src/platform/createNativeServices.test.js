import notifee from '@notifee/react-native';
import { Linking, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { createNativeServices } from './createNativeServices';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-config', () => ({
  Config: {
    API_URL: 'https://api.example.com',
    SUPPORT_EMAIL: 'help@example.com',
    GOOGLE_WEB_CLIENT_ID: 'web-client',
  },
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({ getCountry: () => 'CH' }));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  services = createNativeServices();
});

it('builds config from .env and the package version', () => {
  expect(services.config).toEqual({
    apiUrl: 'https://api.example.com',
    appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    supportEmail: 'help@example.com',
  });
});

it('registers the background notification handler before any render', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('plays the selection haptic for a tick', () => {
  services.haptics.playTick();

  expect(trigger).toHaveBeenCalledWith('selection');
});

it('reads the country code of the phone', () => {
  expect(services.region.getCountryCode()).toBe('CH');
});

it('opens a URL with the system', async () => {
  await services.links.openUrl('https://example.com/manual');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/manual');
});

it('rejects when no app handles a URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await expect(
    services.links.openUrl('mailto:help@example.com'),
  ).rejects.toThrow('No handler');
});

it('opens the system settings', async () => {
  await services.links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each(['sharedAction', 'dismissedAction'])(
  'shares text and resolves after %s',
  async action => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    await services.shareSheet.shareText('Fork 86 psi');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Fork 86 psi' });
  },
);

it('rejects when the share sheet fails to open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await expect(services.shareSheet.shareText('Fork 86 psi')).rejects.toThrow(
    'No activity',
  );
});
