import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import { TextInput } from 'react-native';

import { version } from '../../package.json';
import { authBrowser } from './authBrowser';
import { DatePicker } from './DatePicker';
import { connectivity, fetchUnlessOffline } from './network';
import { createNotifications } from './notifications';
import { photoFiles, photoPicker } from './photos';
import { readPreviewState, writePreviewState } from './previewState';
import { showSystemBanner } from './systemBanner';
import { createTestIdentity } from './testIdentity';

/** The browser's counterpart of src/platform/createNativeServices. */
export function createPreviewServices() {
  return {
    config: {
      apiUrl: `${location.origin}/api`,
      appVersion: version,
      supportEmail: 'support@stanchion.example',
    },
    fetch: fetchUnlessOffline,
    createStorage: createAsyncStorage,
    keychain: {
      readToken: async () => readPreviewState('token'),
      saveToken: async token => writePreviewState('token', token),
      clearToken: async () => writePreviewState('token', null),
      readTokensToRevoke: async () => readPreviewState('tokensToRevoke', []),
      saveTokensToRevoke: async tokens =>
        writePreviewState('tokensToRevoke', tokens),
    },
    identity: createTestIdentity(),
    connectivity,
    backButton: { subscribe: () => noop },
    haptics: { playTick: noop },
    region: { getCountryCode: () => readPreviewState('countryCode', 'GB') },
    links: {
      openUrl: async url => open(url, '_blank', 'noopener'),
      openSystemSettings: async () =>
        showSystemBanner(
          'System settings\nUse the controls beside the phone frame.',
        ),
    },
    shareSheet: { shareText: async text => showSystemBanner(`Share\n${text}`) },
    authBrowser,
    notifications: createNotifications(),
    photoPicker,
    photoFiles,
    DatePicker,
    SheetTextInput: TextInput,
  };
}
