import times from 'lodash/times';

import { loadFactoryCharts } from '../../test/catalog';
import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { createInMemoryServer } from '../../test/inMemoryServer';
import { createApiClient } from '../api/apiClient';
import { createContentStore } from './contentStore';

let server;
let storage;

beforeEach(() => {
  server = createInMemoryServer();
  storage = createMemoryStorage();
});

/** Returns the state after one refresh of a new store, as at app start. */
async function loadContent() {
  const apiClient = createApiClient({
    baseUrl: 'http://api.test',
    fetch: server.fetch,
  });
  const contentStore = createContentStore({ storage, apiClient });
  await contentStore.refresh();
  return contentStore.getState();
}

it('reports a failure when it is offline with no cached copy', async () => {
  server.isOffline = true;

  expect((await loadContent()).factoryCharts).toMatchObject({
    items: null,
    hasFailed: true,
  });
});

it('serves a catalog of over 2 MB offline after a restart', async () => {
  const charts = loadFactoryCharts();
  server.factoryCharts = times(5, () => charts).flat();
  await loadContent();
  server.isOffline = true;

  expect((await loadContent()).factorySettings.items).toHaveLength(10_020);
});

it('keeps the cached copy when the server answers 304', async () => {
  await loadContent();
  server.interceptRequest = () => new Response(null, { status: 304 });

  expect((await loadContent()).factoryCharts.items).toHaveLength(2);
});

it("replaces the cached copy after an editor's change", async () => {
  await loadContent();
  server.factoryCharts.pop();

  expect((await loadContent()).factoryCharts.items).toHaveLength(1);
});
