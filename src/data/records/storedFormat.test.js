import mapValues from 'lodash/mapValues';

import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import version1 from '../../../test/storedFormats/version1.json';
import {
  createSyncedPhone,
  openTestStore,
  readAllValues,
} from '../../../test/syncedStore';
import { updateProfile } from '../actions/profile';
import { NewerFormatError } from './recordStorage';

function createStorageWith(valuesByKey) {
  return createMemoryStorage(
    mapValues(valuesByKey, value => JSON.stringify(value)),
  );
}

// Phones hold data like this fixture. Migrate it; never edit it.
describe('format version 1', () => {
  let server;
  let dataStore;

  beforeEach(async () => {
    server = createInMemoryServer();
    server.isOffline = true;
    dataStore = await openTestStore({
      server,
      storage: createStorageWith(version1),
    });
  });

  it.each([
    ['profile', { riderWeightKg: 75 }],
    ['bike', { name: 'Trail 1' }],
    ['ride', { movingTimeS: 7200 }],
  ])('opens the %s', (type, expectedFields) => {
    expect(dataStore.listRecords(type)).toMatchObject([expectedFields]);
  });

  it.each([
    ['setup', { forkPsi: 90 }],
    ['feedback', { frontRating: 4 }],
    ['maintenanceTask', { intervalValue: 50 }],
    ['historyEntry', { changes: [{ oldValue: 86, newValue: 90 }] }],
    ['photo', { width: 1500 }],
  ])('opens the bike’s %s', (type, expectedFields) => {
    const [bike] = dataStore.listRecords('bike');

    expect(dataStore.listRecords(type, bike.id)).toMatchObject([
      expectedFields,
    ]);
  });

  it('keeps the checkpoint and preferences', () => {
    expect(dataStore.getState()).toMatchObject({
      cursor: 7,
      lastSyncedAt: '2026-05-01T10:00:00.000Z',
      preferences: { lastOpenedBikeId: dataStore.listRecords('bike')[0].id },
    });
  });

  it('keeps the rejected record’s error', () => {
    expect(dataStore.getState().unsyncedEntries).toContainEqual(
      expect.objectContaining({
        status: 'rejected',
        error: expect.objectContaining({ code: 'RECORD_LIMIT_REACHED' }),
      }),
    );
  });

  it('uploads the pending edit and deletion', async () => {
    server.isOffline = false;

    await dataStore.sync();

    expect(server.requests[0].body.changes).toMatchObject([
      { type: 'setup', record: { forkPsi: 90 } },
      { type: 'historyEntry' },
      { type: 'setup', record: { deletedAt: '2026-05-02T10:00:00.000Z' } },
    ]);
  });
});

describe('a newer format version', () => {
  let storage;

  beforeEach(() => {
    storage = createStorageWith({ ...version1, formatVersion: 999 });
  });

  it('is reported', async () => {
    const dataStore = await openTestStore({
      server: createInMemoryServer(),
      storage,
    });

    expect(dataStore.getState().syncFailure).toBe('newerFormat');
  });

  it('is not overwritten by a sync or a write', async () => {
    const expectedValues = await readAllValues(storage);
    const dataStore = await openTestStore({
      server: createInMemoryServer(),
      storage,
    });

    await expect(dataStore.setPreference('name', 1)).rejects.toBeInstanceOf(
      NewerFormatError,
    );
    expect(await readAllValues(storage)).toEqual(expectedValues);
  });
});

describe('corrupt data', () => {
  let phone;
  let setupKey;

  beforeEach(async () => {
    phone = await createSyncedPhone();
    setupKey = `record:setup:${phone.setup.id}`;
  });

  it.each([
    ['truncated JSON', json => json.slice(0, 40)],
    ['a value that is not an entry', () => '7'],
    ['a missing required field', json => json.replace('"bikeId"', '"b"')],
    ['an unknown status', json => json.replace('"synced"', '"s"')],
    [
      'a rejection without an error',
      json => json.replace('"synced"', '"rejected"'),
    ],
    [
      'an invalid updatedAt',
      json => json.replace(/"updatedAt":"[^"]+"/, '"updatedAt":""'),
    ],
  ])('fetches a record with %s again', async (description, corruptJson) => {
    const json = await phone.storage.getItem(setupKey);
    await phone.storage.setItem(setupKey, corruptJson(json));

    await phone.restart();

    expect(phone.getSetupEntry()).toEqual({
      type: 'setup',
      record: phone.setup,
      status: 'synced',
    });
  });

  it('fetches a record again after an offline launch in between', async () => {
    await phone.storage.setItem(setupKey, '{');
    phone.server.isOffline = true;
    await phone.restart();
    phone.server.isOffline = false;

    await phone.restart();

    expect(phone.getSetupEntry().record).toEqual(phone.setup);
  });

  it('fetches a record again once a full disk has space', async () => {
    await phone.storage.setItem(setupKey, '{');
    phone.storage.isFull = true;
    await phone.restart();
    phone.storage.isFull = false;

    await phone.dataStore.sync();

    expect(phone.getSetupEntry().record).toEqual(phone.setup);
  });

  it('keeps the pending edit of another record', async () => {
    phone.server.isOffline = true;
    await phone.editSetup({ forkPsi: 90 });
    await phone.storage.setItem(`record:bike:${phone.setup.bikeId}`, '{');
    phone.server.isOffline = false;

    await phone.restart();

    expect(phone.account.getRecord(phone.setup.id).forkPsi).toBe(90);
  });

  it('restores a profile with its pending edit from the second copy', async () => {
    phone.server.isOffline = true;
    await updateProfile(phone.dataStore, { riderWeightKg: 80 });
    await phone.storage.setItem(`record:profile:${phone.account.id}`, '{');

    await phone.restart();
    await phone.restart();

    expect(phone.dataStore.getEntry(phone.account.id)).toMatchObject({
      status: 'pending',
      record: { riderWeightKg: 80 },
    });
  });

  it.each(['{', '"text"', '{"cursor":-1}'])(
    'pulls from the start when the checkpoint is %s',
    async json => {
      await phone.storage.setItem('checkpoint', json);
      phone.server.requests.length = 0;

      await phone.restart();

      expect(phone.server.requests[0].query).toEqual({ since: '0' });
    },
  );
});

it('keeps a record of a type that only a newer server knows', async () => {
  const phone = await createSyncedPhone();
  const record = { id: 'a', updatedAt: '2026-05-01T10:00:00.000Z' };
  const entry = { type: 'wheelset', record, status: 'synced' };
  await phone.storage.setItem('record:wheelset:a', JSON.stringify(entry));

  await phone.restart();

  expect(phone.dataStore.getEntry('a')).toEqual(entry);
});
