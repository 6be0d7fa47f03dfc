import { ConnectionError } from '../../api/errors';

/** Lists a bike in Explore. The server reads the bike and the profile from its own records, so they sync first. */
export async function startSharing(dataStore, apiClient, bikeId) {
  if (!(await dataStore.sync())) {
    throw new ConnectionError(`Cannot share bike ${bikeId}: the sync failed`);
  }
  await apiClient.put('/bikes/{id}/sharing', {
    params: { path: { id: bikeId } },
  });
  await dataStore.sync();
}

export async function stopSharing(dataStore, apiClient, bikeId) {
  await apiClient.delete('/bikes/{id}/sharing', {
    params: { path: { id: bikeId } },
  });
  await dataStore.sync();
}
