import memoize from 'lodash/memoize';
import moment from 'moment';
import { TextInput } from 'react-native';

import { Button } from '../../src/components/Button';
import { createEventSource } from './eventSource';
import { createFakeKeychain } from './keychain';
import { createMemoryStorage } from './memoryStorage';
import { createFakeNotifications } from './notifications';
import { createFakePhotoFiles } from './photoFiles';

function SignInButton(props) {
  return <Button label="Sign in with Apple" {...props} />;
}

/** Picks the date that is pasted into it as YYYY-MM-DD. */
function DatePicker({ label, onChange, onClose }) {
  function handleChangeText(text) {
    onChange(moment(text).toDate());
    onClose();
  }
  return (
    <TextInput aria-label={`${label} picker`} onChangeText={handleChangeText} />
  );
}

/** One phone's services, connected to an in-memory `server`. They keep their state across app restarts. */
export function createFakeServices(server, login = 'rider') {
  return {
    config: {
      apiUrl: 'http://api.test',
      appVersion: '1.0.0',
      supportEmail: 'support@stanchion.example',
    },
    fetch: server.fetch,
    createStorage: memoize(() => createMemoryStorage()),
    keychain: createFakeKeychain(),
    identity: {
      SignInButton,
      requestCredential: jest.fn(async () => ({
        credential: { provider: 'apple', identityToken: login },
        displayName: null,
      })),
    },
    connectivity: createEventSource(),
    backButton: createEventSource(),
    haptics: { playTick: jest.fn() },
    region: { getCountryCode: jest.fn(() => 'GB') },
    links: {
      openUrl: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    shareSheet: { shareText: jest.fn(async () => {}) },
    authBrowser: { openAuthSession: jest.fn(async () => null) },
    notifications: createFakeNotifications(),
    photoPicker: {
      pickPhotos: jest.fn(async () => ({ status: 'canceled', uris: [] })),
    },
    photoFiles: createFakePhotoFiles(),
    DatePicker,
    SheetTextInput: TextInput,
  };
}
