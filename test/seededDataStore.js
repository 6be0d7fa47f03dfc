import { createDataStore } from '../src/data/dataStore';
import { buildCreation } from '../src/data/records/changes';
import { createMemoryStorage } from './fakes/memoryStorage';
import { listChanges } from './records';

/** Creates a data store that holds records by type (see `buildGarage`) and never syncs. */
export async function createSeededDataStore(recordsByType) {
  const dataStore = createDataStore({ storage: createMemoryStorage() });
  await dataStore.close();
  await dataStore.saveChanges(
    listChanges(recordsByType, 'user').map(({ type, record }) =>
      buildCreation(type, record, record.id),
    ),
  );
  return dataStore;
}
