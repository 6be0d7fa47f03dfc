import { buildGarage, buildRecord } from '../../test/records';
import {
  buildRides,
  createSyncedPhone,
  createTestStore,
  readAllValues,
} from '../../test/syncedStore';
import { updateSetup } from './actions/setups';
import { buildDeletion } from './records/changes';
import { StorageError } from './records/recordStorage';

function buildGarageWithHistory(recordCount) {
  const garage = buildGarage();
  const bikeId = garage.bike[0].id;
  return {
    ...garage,
    ride: buildRides(recordCount, bikeId),
    historyEntry: Array.from({ length: recordCount }, () =>
      buildRecord('historyEntry', { bikeId, kind: 'setup' }),
    ),
  };
}

/** Returns the argument of each `setMany` call that one offline edit causes. */
async function listWritesOfEdit(recordsByType) {
  const { server, storage, dataStore, setup } =
    await createSyncedPhone(recordsByType);
  server.isOffline = true;
  const setMany = jest.spyOn(storage, 'setMany');
  await updateSetup(dataStore, setup.id, { forkPsi: 90 });
  return setMany.mock.calls.flat();
}

describe('saving', () => {
  it('writes an edit and its history entry in one transaction', async () => {
    const writes = await listWritesOfEdit(buildGarage());

    expect(writes.map(Object.keys)).toEqual([
      [
        'formatVersion',
        expect.stringMatching(/^record:setup:/),
        expect.stringMatching(/^record:historyEntry:/),
      ],
    ]);
  });

  it('writes the same number of bytes at ten times the history', async () => {
    const shortHistoryWrites = await listWritesOfEdit(
      buildGarageWithHistory(50),
    );
    const longHistoryWrites = await listWritesOfEdit(
      buildGarageWithHistory(500),
    );

    expect(JSON.stringify(longHistoryWrites)).toHaveLength(
      JSON.stringify(shortHistoryWrites).length,
    );
  });

  it('stamps an edit 1 ms after a version from the future', async () => {
    const phone = await createSyncedPhone(
      buildGarage({ setup: { updatedAt: '2099-01-01T00:00:00.000Z' } }),
    );

    await phone.editSetup({ forkPsi: 85 });

    expect(phone.getSetupEntry().record.updatedAt).toBe(
      '2099-01-01T00:00:00.001Z',
    );
  });

  it('refuses an edit of a deleted record', async () => {
    const phone = await createSyncedPhone();
    await phone.saveAndSync([buildDeletion('setup', phone.setup.id)]);

    await expect(phone.editSetup({ forkPsi: 90 })).rejects.toThrow(
      'unknown or deleted',
    );
  });

  it('rejects an edit on a full disk and keeps the old value', async () => {
    const phone = await createSyncedPhone();
    phone.storage.isFull = true;

    await expect(phone.editSetup({ forkPsi: 90 })).rejects.toBeInstanceOf(
      StorageError,
    );
    expect(phone.getSetupEntry().record.forkPsi).toBe(86);
  });
});

describe('restarting', () => {
  it('keeps an offline edit pending', async () => {
    const phone = await createSyncedPhone();
    phone.server.isOffline = true;
    await phone.editSetup({ forkPsi: 90 });

    await phone.restart();

    expect(phone.getSetupEntry()).toMatchObject({
      status: 'pending',
      record: { forkPsi: 90 },
    });
  });

  it('continues from the stored cursor', async () => {
    const phone = await createSyncedPhone();
    phone.server.requests.length = 0;

    await phone.restart();

    expect(phone.server.requests[0].query).toEqual({ since: '3' });
  });

  it('keeps 5,000 rides on a storage that refuses values over 2 MB', async () => {
    const garage = buildGarage();
    const phone = await createSyncedPhone({
      ...garage,
      ride: buildRides(5000, garage.bike[0].id),
    });
    phone.server.isOffline = true;

    await phone.restart();

    const storedValues = Object.values(await readAllValues(phone.storage));
    expect(storedValues.join('').length).toBeGreaterThan(2_000_000);
    expect(phone.dataStore.listRecords('ride')).toHaveLength(5000);
  });

  it('saves an edit before rides and history have loaded', async () => {
    const { server, storage, setup } = await createSyncedPhone(
      buildGarageWithHistory(1),
    );
    const dataStore = createTestStore({ server, storage });
    const { getMany } = storage;
    let stateAfterEdit;
    storage.getMany = async keys => {
      if (keys.some(key => key.startsWith('record:ride:'))) {
        await updateSetup(dataStore, setup.id, { forkPsi: 90 });
        stateAfterEdit = dataStore.getState();
      }
      return getMany(keys);
    };

    await dataStore.open();

    expect(stateAfterEdit).toMatchObject({
      isLoaded: true,
      isHistoryLoaded: false,
    });
    expect(dataStore.listRecords('historyEntry', setup.bikeId)).toHaveLength(2);
  });

  it('does not sync when storage cannot be read', async () => {
    const { server, storage } = await createSyncedPhone();
    storage.getMany = () => Promise.reject(new Error('disk I/O error'));
    const dataStore = createTestStore({ server, storage });

    await expect(dataStore.open()).rejects.toThrow('disk I/O error');
    expect(await dataStore.sync()).toBe(false);
  });
});
