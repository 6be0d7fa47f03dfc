import { createFakeServices } from '../../../test/fakes/services';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { buildBike } from '../../../test/records';
import { createApiClient } from '../../api/apiClient';
import { ConnectionError } from '../../api/errors';
import { createDataStore } from '../dataStore';
import { createOfflineCopyStore } from '../offlineCopyStore';
import { createPhotoStore } from '../photos/photoStore';
import { createSessionStore } from '../sessionStore';
import { deleteAccount, signOut } from './account';

const EMPTY_DEVICE = { storageKeys: [], photoPaths: [], token: null };

let server, services, storage, dependencies;

beforeEach(async () => {
  server = createInMemoryServer();
  services = createFakeServices(server);
  server.getUser().putRecord('bike', buildBike());
  const clientOptions = {
    baseUrl: services.config.apiUrl,
    fetch: server.fetch,
  };
  const appDependencies = {
    storage: services.createStorage('app'),
    apiClient: createApiClient(clientOptions),
  };
  const sessionStore = createSessionStore({
    ...appDependencies,
    keychain: services.keychain,
  });
  const offlineCopyStore = createOfflineCopyStore({
    ...appDependencies,
    services,
    sessionStore,
  });
  await sessionStore.signIn(await services.identity.requestCredential());
  const { session } = sessionStore.getState();
  const { token, userId } = session;
  const apiClient = createApiClient({ ...clientOptions, token });
  storage = services.createStorage('rider');
  const dataStore = createDataStore({ storage, apiClient });
  await dataStore.sync();
  const { photoFiles } = services;
  photoFiles.paths.add(`${userId}/photo.jpg`);
  const photoStore = createPhotoStore({
    dataStore,
    apiClient,
    photoFiles,
    userId,
  });
  dependencies = {
    apiClient,
    dataStore,
    offlineCopyStore,
    photoStore,
    session,
    sessionStore,
  };
});

async function readDevice() {
  return {
    storageKeys: await storage.getAllKeys(),
    photoPaths: [...services.photoFiles.paths],
    token: await services.keychain.readToken(),
  };
}

/** Blocks every request until the returned function is called. */
function blockRequests() {
  let unblockRequests;
  const barrier = new Promise(resolve => {
    unblockRequests = resolve;
  });
  server.interceptRequest = () => barrier;
  return unblockRequests;
}

describe('signOut', () => {
  it('removes the records, photos and token from the phone', async () => {
    await signOut(dependencies);

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('revokes the token', async () => {
    await signOut(dependencies);
    await new Promise(setImmediate);

    expect(server.sessions.size).toBe(0);
  });

  it('keeps the photos of another rider', async () => {
    services.photoFiles.paths.add('other-user/photo.jpg');

    await signOut(dependencies);

    expect([...services.photoFiles.paths]).toEqual(['other-user/photo.jpg']);
  });

  it('works offline', async () => {
    server.isOffline = true;

    await signOut(dependencies);

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('stores nothing from a sync that ends afterward', async () => {
    server.getUser().putRecord('bike', buildBike());
    const unblockRequests = blockRequests();
    const syncRun = dependencies.dataStore.sync();
    await new Promise(setImmediate);

    await signOut(dependencies);
    unblockRequests();
    await syncRun;

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('keeps no file from a photo download that ends afterward', async () => {
    const { photoFiles } = services;
    jest
      .spyOn(photoFiles, 'downloadPhoto')
      .mockImplementation(async (url, headers, path) => {
        await signOut(dependencies);
        photoFiles.paths.add(path);
      });

    await dependencies.photoStore.loadPhotoUri({ id: 'cover', bikeId: 'bike' });

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('keeps no file from a photo import that ends afterward', async () => {
    const { photoFiles } = services;
    jest
      .spyOn(photoFiles, 'importPhoto')
      .mockImplementation(async (sourceUri, path) => {
        await signOut(dependencies);
        photoFiles.paths.add(path);
      });

    await expect(
      dependencies.photoStore.addPhoto('bike', 'file:///picked.jpg'),
    ).rejects.toThrow('after close()');

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('ends the session even when the photos cannot be deleted', async () => {
    jest
      .spyOn(services.photoFiles, 'deleteDirectory')
      .mockRejectedValue(new Error('EIO'));

    await expect(signOut(dependencies)).rejects.toThrow('EIO');

    expect(await services.keychain.readToken()).toBeNull();
  });
});

describe('deleteAccount', () => {
  it('deletes the account on the server', async () => {
    await deleteAccount(dependencies);

    expect(server.users.size).toBe(0);
  });

  it('removes the records, photos and token from the phone', async () => {
    await deleteAccount(dependencies);

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('succeeds when its response is lost', async () => {
    server.interceptRequest = ({ route }) => {
      if (route === 'DELETE /account') {
        server.deleteUser(server.getUser());
        throw new TypeError('Network request failed');
      }
    };

    await deleteAccount(dependencies);

    expect(await readDevice()).toEqual(EMPTY_DEVICE);
  });

  it('keeps a session that started before its response arrived', async () => {
    const { sessionStore } = dependencies;
    server.interceptRequest = async ({ route }) => {
      if (route === 'DELETE /account') {
        await sessionStore.signIn({
          credential: { provider: 'apple', identityToken: 'other' },
        });
      }
    };

    await deleteAccount(dependencies);

    expect(sessionStore.getState().session).toMatchObject({
      userId: server.getUser('other').id,
    });
  });

  it('fails when the session has expired', async () => {
    server.sessions.clear();

    await expect(deleteAccount(dependencies)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('changes nothing on the phone when offline', async () => {
    const expectedDevice = await readDevice();
    server.isOffline = true;

    await expect(deleteAccount(dependencies)).rejects.toThrow(ConnectionError);

    expect(await readDevice()).toEqual(expectedDevice);
  });
});
