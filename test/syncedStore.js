import { createApiClient } from '../src/api/apiClient';
import { createDataStore } from '../src/data/dataStore';
import { buildUpdate } from '../src/data/records/changes';
import { createMemoryStorage } from './fakes/memoryStorage';
import { createInMemoryServer } from './inMemoryServer';
import { buildGarage, buildRecord } from './records';

const openStores = [];

afterEach(() => Promise.all(openStores.splice(0).map(store => store.close())));

/** Creates an unopened store for the default rider of `server`. It is closed after the test. */
export function createTestStore({ server, storage }) {
  const apiClient = createApiClient({
    baseUrl: 'http://api.test',
    fetch: server.fetch,
    token: server.createSession('rider').token,
  });
  const dataStore = createDataStore({ storage, apiClient });
  openStores.push(dataStore);
  return dataStore;
}

/** Opens a store and waits for its first sync attempt. */
export async function openTestStore(options) {
  const dataStore = createTestStore(options);
  await dataStore.open();
  await dataStore.sync();
  return dataStore;
}

export function buildRides(rideCount, bikeId = null) {
  return Array.from({ length: rideCount }, () =>
    buildRecord('ride', {
      bikeId,
      startDate: '2026-05-01T10:00:00.000Z',
      movingTimeS: 3600,
      distanceM: 20_000,
      deviceName: 'Garmin Edge 1040 Solar',
    }),
  );
}

export async function readAllValues(storage) {
  return storage.getMany(await storage.getAllKeys());
}

/** Puts records by type (see `buildGarage`) on an in-memory server and syncs one phone's store with it. */
export async function createSyncedPhone(recordsByType = buildGarage()) {
  const server = createInMemoryServer();
  const account = server.getUser();
  const storage = createMemoryStorage();
  account.putRecords(recordsByType);
  const [setup] = recordsByType.setup;

  const phone = {
    server,
    account,
    storage,
    setup,
    dataStore: await openTestStore({ server, storage }),
    async restart() {
      await phone.dataStore.close();
      phone.dataStore = await openTestStore({ server, storage });
    },
    /** Saves the changes and waits for a sync attempt. */
    async saveAndSync(changes) {
      await phone.dataStore.saveChanges(changes);
      await phone.dataStore.sync();
    },
    editSetup: fields =>
      phone.saveAndSync([buildUpdate('setup', setup.id, fields)]),
    getSetupEntry: () => phone.dataStore.getEntry(setup.id),
    getState: () => phone.dataStore.getState(),
    /** `handleRequest` works as `server.interceptRequest` does, for one route. */
    interceptRoute(route, handleRequest) {
      server.interceptRequest = request =>
        request.route === route ? handleRequest(request) : undefined;
    },
  };
  return phone;
}
