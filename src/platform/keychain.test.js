import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const entries = new Map();

beforeEach(() => {
  entries.clear();
  setGenericPassword.mockImplementation(
    async (username, password, { service, accessible }) => {
      entries.set(service, { username, password, accessible });
      return { service };
    },
  );
  getGenericPassword.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  resetGenericPassword.mockImplementation(async ({ service }) =>
    entries.delete(service),
  );
});

it('reads the saved token', async () => {
  await keychain.saveToken('token-1');

  expect(await keychain.readToken()).toBe('token-1');
});

it('reads null after the token is cleared', async () => {
  await keychain.saveToken('token-1');
  await keychain.clearToken();

  expect(await keychain.readToken()).toBeNull();
});

it('restricts the token to this device', async () => {
  await keychain.saveToken('token-1');

  expect([...entries.values()]).toMatchObject([
    { accessible: 'thisDeviceOnly' },
  ]);
});

it('rejects when the keychain does not store the token', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.saveToken('token-1')).rejects.toThrow('did not store');
});

it('reads no tokens to revoke before any are saved', async () => {
  expect(await keychain.readTokensToRevoke()).toEqual([]);
});

it('keeps the tokens to revoke apart from the session token', async () => {
  await keychain.saveTokensToRevoke(['token-1', 'token-2']);

  expect(await keychain.readToken()).toBeNull();
  expect(await keychain.readTokensToRevoke()).toEqual(['token-1', 'token-2']);
});

it('reads the session token that release 1.0.0 stored', async () => {
  entries.set('app.stanchion.session', { password: 'token-1' });

  expect(await keychain.readToken()).toBe('token-1');
});
