import { createFakeServices } from '../../test/fakes/services';
import { createInMemoryServer } from '../../test/inMemoryServer';
import { createErrorResponse } from '../../test/inMemoryServer/errorResponse';
import { createApiClient } from '../api/apiClient';
import { ConnectionError } from '../api/errors';
import { StorageError } from './records/recordStorage';
import { createSessionStore } from './sessionStore';

let server, keychain, storage, sessionStore;

beforeEach(() => {
  server = createInMemoryServer();
  const services = createFakeServices(server);
  keychain = services.keychain;
  storage = services.createStorage('app');
  sessionStore = createSessionStore({
    storage,
    keychain,
    apiClient: createApiClient({
      baseUrl: services.config.apiUrl,
      fetch: server.fetch,
    }),
  });
});

async function signIn(login = 'rider', displayName = null) {
  await sessionStore.signIn({
    credential: { provider: 'apple', identityToken: login },
    displayName,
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

describe('the name in a first Apple credential', () => {
  it('is kept when that sign-in fails', async () => {
    server.isOffline = true;
    await expect(signIn('rider', 'Demo rider A')).rejects.toThrow(
      ConnectionError,
    );
    server.isOffline = false;

    expect(await signIn()).toMatchObject({ displayName: 'Demo rider A' });
  });

  it('is not given to the next rider', async () => {
    await signIn('rider', 'Demo rider A');

    expect(await signIn('other')).toMatchObject({ displayName: null });
  });
});

describe('a session that ended offline', () => {
  let token;

  async function endSessionOffline() {
    server.isOffline = true;
    await sessionStore.endSession();
    await sessionStore.revokeEndedSessions();
    server.isOffline = false;
  }

  beforeEach(async () => {
    ({ token } = await signIn());
    await endSessionOffline();
  });

  it('is not restored', async () => {
    expect(await readStoredSession()).toBeNull();
  });

  it('leaves nothing in storage', async () => {
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('leaves the keychain once it is revoked', async () => {
    await sessionStore.revokeEndedSessions();

    expect(await keychain.readTokensToRevoke()).toEqual([]);
  });

  it('leaves the keychain when the server no longer knows it', async () => {
    server.sessions.clear();

    await sessionStore.revokeEndedSessions();

    expect(await keychain.readTokensToRevoke()).toEqual([]);
  });

  it.each([
    ['a server error', () => createErrorResponse(503, 'UNAVAILABLE')],
    ['a Wi-Fi login page', () => new Response('Log in', { status: 401 })],
    ['a Wi-Fi login page with status 200', () => new Response('Log in')],
  ])('stays queued after %s', async (description, createResponse) => {
    server.interceptRequest = createResponse;

    await sessionStore.revokeEndedSessions();

    expect(await keychain.readTokensToRevoke()).toEqual([token]);
  });

  it('is revoked without the session that followed it', async () => {
    const newSession = await signIn();

    await sessionStore.revokeEndedSessions();

    expect([...server.sessions.keys()]).toEqual([newSession.token]);
  });

  it('is revoked together with a second one', async () => {
    await signIn('other');
    await endSessionOffline();

    await sessionStore.revokeEndedSessions();

    expect(server.sessions.size).toBe(0);
  });
});

it('revokes the token of an interrupted sign-out at the next launch', async () => {
  await signIn();
  jest
    .spyOn(keychain, 'saveTokensToRevoke')
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(sessionStore.endSession()).rejects.toThrow('Interrupted');

  await sessionStore.restoreSession();
  await sessionStore.revokeEndedSessions();

  expect(server.sessions.size).toBe(0);
});

it('stays signed out when the stored account cannot be removed', async () => {
  await signIn();
  jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('EIO'));

  await expect(sessionStore.endSession()).rejects.toThrow('EIO');

  expect(await readStoredSession()).toBeNull();
});
