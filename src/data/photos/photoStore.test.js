import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { createFakePhotoFiles } from '../../../test/fakes/photoFiles';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { routeRequest } from '../../../test/inMemoryServer/routeRequest';
import { buildBike } from '../../../test/records';
import { createApiClient } from '../../api/apiClient';
import { createDataStore } from '../dataStore';
import { buildCreation, buildDeletion } from '../records/changes';
import { selectLocalPhotos } from './localPhotos';
import { createPhotoStore } from './photoStore';

const UPLOAD_ROUTE = 'POST /bikes/{id}/photos';
const bike = buildBike();

let server, account, photoFiles, dataStore, photoStore;

beforeEach(async () => {
  server = createInMemoryServer();
  account = server.getUser();
  account.putRecord('bike', bike);
  const { token, userId } = server.createSession(account.login);
  const apiClient = createApiClient({
    baseUrl: 'http://api.test',
    fetch: server.fetch,
    token,
  });
  photoFiles = createFakePhotoFiles();
  dataStore = createDataStore({ storage: createMemoryStorage(), apiClient });
  photoStore = createPhotoStore({ dataStore, apiClient, photoFiles, userId });
  await dataStore.open();
  await dataStore.sync();
});

afterEach(async () => {
  jest.useRealTimers();
  await photoStore.close();
  await dataStore.close();
});

const listLocalPhotos = () => selectLocalPhotos(dataStore.getState());
const countUploads = () =>
  server.requests.filter(({ route }) => route === UPLOAD_ROUTE).length;

function interceptUploads(handler) {
  server.interceptRequest = request =>
    request.route === UPLOAD_ROUTE ? handler(request) : undefined;
}

async function addPhoto(bikeId = bike.id) {
  await photoStore.addPhoto(bikeId, 'file:///picked.jpg');
  await photoStore.sync();
  return listLocalPhotos().at(-1);
}

describe('uploads', () => {
  it('stores the file in the rider’s directory', async () => {
    const photo = await addPhoto();

    expect([...photoFiles.paths]).toEqual([`${account.id}/${photo.id}.jpg`]);
  });

  it('sends a photo once, however often it syncs', async () => {
    await addPhoto();
    await photoStore.sync();

    expect(countUploads()).toBe(1);
  });

  it('stores one photo when the upload’s response is lost', async () => {
    interceptUploads(async request => {
      await routeRequest(server, request);
      throw new TypeError('Network request failed');
    });
    await addPhoto();
    interceptUploads(() => undefined);
    await photoStore.sync();

    expect(account.listRecords('photo')).toHaveLength(1);
  });

  it('completes an upload that takes two minutes', async () => {
    jest.useFakeTimers();
    server.delayMs = 120_000;
    await photoStore.addPhoto(bike.id, 'file:///picked.jpg');
    await jest.advanceTimersByTimeAsync(119_000);
    server.delayMs = 0;

    await jest.advanceTimersByTimeAsync(1000);

    expect(listLocalPhotos()).toMatchObject([{ status: 'synced' }]);
    expect(countUploads()).toBe(1);
  });

  it.each([401, 429, 503])('stays pending after status %i', async status => {
    interceptUploads(() => createErrorResponse(status, 'FAILED'));

    expect((await addPhoto()).status).toBe('pendingUpload');
  });

  it('waits until the server has the bike', async () => {
    const creation = buildCreation('bike', buildBike());
    server.refusals.set(creation.id, 'Refused');
    await dataStore.saveChanges([creation]);

    await addPhoto(creation.id);

    expect(countUploads()).toBe(0);
  });

  it('does not repeat a rejected upload', async () => {
    interceptUploads(() => createErrorResponse(422, 'INVALID_IMAGE'));
    await addPhoto();
    await photoStore.sync();

    expect(countUploads()).toBe(1);
  });

  it('uploads the photo after a rejected one', async () => {
    interceptUploads(
      jest.fn().mockReturnValueOnce(createErrorResponse(422, 'INVALID_IMAGE')),
    );
    await addPhoto();

    expect((await addPhoto()).status).toBe('synced');
  });

  it('rejects an upload whose file is missing', async () => {
    server.isOffline = true;
    await addPhoto();
    photoFiles.paths.clear();
    await photoStore.sync();

    expect(listLocalPhotos()).toMatchObject([
      { status: 'rejected', errorCode: 'FILE_MISSING' },
    ]);
  });
});

describe('deletions', () => {
  it('deletes a photo that is removed during its upload', async () => {
    interceptUploads(() => photoStore.removePhoto(listLocalPhotos()[0]));
    await addPhoto();

    expect(account.listRecords('photo')).toEqual([]);
  });

  it('replaces one of five photos after an offline edit', async () => {
    for (let index = 0; index < 5; index += 1) {
      await addPhoto();
    }
    server.isOffline = true;
    await photoStore.removePhoto(listLocalPhotos()[0]);
    const replacement = await addPhoto();
    server.isOffline = false;
    await photoStore.sync();

    expect(account.getRecord(replacement.id)).toMatchObject({
      bikeId: bike.id,
    });
  });

  it('removes the file of a photo deleted on another phone', async () => {
    const { id } = await addPhoto();
    const deletedAt = new Date().toISOString();
    account.putRecord('photo', { id, updatedAt: deletedAt, deletedAt });
    await dataStore.sync();
    await photoStore.sync();

    expect(photoFiles.paths.size).toBe(0);
  });

  it('removes the files of a deleted bike', async () => {
    await addPhoto();
    await dataStore.saveChanges([buildDeletion('bike', bike.id)]);
    await photoStore.sync();

    expect(photoFiles.paths.size).toBe(0);
  });
});

it('downloads a missing file with the session token', async () => {
  const photo = await addPhoto();
  photoFiles.paths.clear();
  jest.spyOn(photoFiles, 'downloadPhoto');

  await photoStore.loadPhotoUri(photo);

  expect(photoFiles.downloadPhoto).toHaveBeenCalledWith(
    `http://api.test/photos/${photo.id}`,
    { Authorization: expect.stringMatching(/^Bearer ./) },
    `${account.id}/${photo.id}.jpg`,
  );
});

it('keeps a later session’s file when a download ends after erase()', async () => {
  const laterPath = `${account.id}/pending-upload.jpg`;
  jest
    .spyOn(photoFiles, 'downloadPhoto')
    .mockImplementation(async (url, headers, path) => {
      await photoStore.erase();
      photoFiles.paths.add(laterPath).add(path);
    });

  await photoStore.loadPhotoUri({ id: 'cover', bikeId: bike.id });

  expect([...photoFiles.paths]).toEqual([laterPath]);
});
