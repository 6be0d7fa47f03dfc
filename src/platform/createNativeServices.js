import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Config } from 'react-native-config';

import { createAuthBrowser } from './authBrowser';
import { backButton } from './backButton';
import { parseConfig } from './config';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { createIdentity } from './identity';
import { keychain } from './keychain';
import { links } from './links';
import { createNotifications } from './notifications';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { region } from './region';
import { shareSheet } from './shareSheet';

/**
 * Builds the `services` prop of `App` from the phone's capabilities.
 * `environment` defaults to the variables compiled in from .env.
 */
export function createNativeServices(environment = Config) {
  const { googleWebClientId, ...config } = parseConfig(environment);

  return {
    config,
    fetch,
    createStorage: createAsyncStorage,
    keychain,
    identity: createIdentity({ googleWebClientId }),
    connectivity: createConnectivity(config.apiUrl),
    backButton,
    haptics,
    region,
    links,
    shareSheet,
    authBrowser: createAuthBrowser(),
    notifications: createNotifications(createAsyncStorage('platform')),
    photoPicker,
    photoFiles,
    DatePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
