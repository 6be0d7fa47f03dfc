import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.stanchion.session';
const ACCOUNT = 'session';

export const keychain = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    const result = await setGenericPassword(ACCOUNT, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error('The keychain did not store the session token.');
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
