import { expect, it } from 'vitest';

import { seedCatalog } from '../../dev/seed/seedCatalog.js';
import { seedPublicBikes } from '../../dev/seed/seedPublicBikes.js';
import { startTestServer } from '../support/testServer.js';
import { getPage, searchBikeNames } from './exploreFixtures.js';

const server = await startTestServer();
const viewer = await server.signIn();
await seedPublicBikes(server.context);

it('shares a dozen bikes, also when it runs twice', async () => {
  await seedPublicBikes(server.context);

  expect(await searchBikeNames(viewer)).toHaveLength(12);
});

it('links only charts that the catalogue has', async () => {
  await seedCatalog(server.context);
  const { body: charts } = await viewer.api.get('/factory/charts').expect(200);
  const { listings } = await getPage(viewer);

  const linkedChartIds = listings
    .flatMap(({ bike }) => [bike.forkChartId, bike.shockChartId])
    .filter(Boolean);

  expect(charts.map(chart => chart.id)).toEqual(
    expect.arrayContaining(linkedChartIds),
  );
});
