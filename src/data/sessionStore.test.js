import { createFakeServices } from '../../test/fakes/services';
import { createInMemoryServer } from '../../test/inMemoryServer';
import { createApiClient } from '../api/apiClient';
import { StorageError } from './records/recordStorage';
import { createSessionStore } from './sessionStore';

let storage;
let sessionStore;

beforeEach(() => {
  const { config, fetch, keychain, createStorage } = createFakeServices(
    createInMemoryServer(),
  );
  storage = createStorage('app');
  sessionStore = createSessionStore({
    storage,
    keychain,
    apiClient: createApiClient({ baseUrl: config.apiUrl, fetch }),
  });
});

async function signIn(login = 'rider') {
  await sessionStore.signIn({
    credential: { provider: 'apple', identityToken: login },
  });
  return sessionStore.getState().session;
}

async function readStoredSession() {
  await sessionStore.restoreSession();
  return sessionStore.getState().session;
}

it('ends the session whose token has expired', async () => {
  const { token } = await signIn();

  await sessionStore.expireToken(token);

  expect(await readStoredSession()).toBeNull();
});

it('keeps a newer session when an old token gets a late 401', async () => {
  const oldSession = await signIn();
  const newSession = await signIn();

  await sessionStore.expireToken(oldSession.token);

  expect(await readStoredSession()).toEqual(newSession);
});

it('does not pair a new token with the previous rider when the disk is full', async () => {
  await signIn();
  storage.isFull = true;

  await expect(signIn('other')).rejects.toBeInstanceOf(StorageError);

  expect(await readStoredSession()).toBeNull();
});

it('signs out when the stored account is corrupt', async () => {
  await signIn();

  await storage.setItem('account', '{');

  expect(await readStoredSession()).toBeNull();
});
