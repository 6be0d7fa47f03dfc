import { expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';
import {
  addSharedBike,
  createOwner,
  searchBikeNames,
} from './exploreFixtures.js';

const BIKES = [
  ['Santa Cruz', 'Hightower', 'mtb', 150],
  ['Santa Cruz', 'Heckler', 'emtb', 160],
  ['Yeti', 'SB150', 'mtb', 160],
  ['Cervélo', "Rider's DH", 'mtb', 203],
];

const server = await startTestServer();
const viewer = await server.signIn();
const owner = await createOwner(server);
for (const [brand, model, type, forkTravelMm] of BIKES) {
  await addSharedBike(owner, { name: model, brand, model, type, forkTravelMm });
}

it('lists the most recently shared bike first', async () => {
  expect(await searchBikeNames(viewer)).toEqual([
    "Rider's DH",
    'SB150',
    'Heckler',
    'Hightower',
  ]);
});

it.each([
  [{ brand: 'Santa Cruz' }, ['Heckler', 'Hightower']],
  [{ brand: 'Hightower' }, []],
  [{ model: 'Hightower' }, ['Hightower']],
  [{ model: 'Yeti' }, []],
  [{ type: 'emtb' }, ['Heckler']],
  [{ travel: 160 }, ['SB150', 'Heckler']],
  [{ travel: 200 }, ["Rider's DH"]],
  [{ brand: 'santa', type: 'mtb', travel: 150 }, ['Hightower']],
  [{ model: 'Hightower', type: 'emtb' }, []],
])('filters by %j', async (filters, expectedNames) => {
  expect(await searchBikeNames(viewer, filters)).toEqual(expectedNames);
});

it.each([
  ['  HIGHT ', ['Hightower']],
  ['cruz', ['Heckler', 'Hightower']],
  ['santacruz', ['Heckler', 'Hightower']],
  ['high tower', ['Hightower']],
  ['heckler, santa-cruz', ['Heckler']],
  ['yeti sb 150', ['SB150']],
  ['cervelo', ["Rider's DH"]],
  ['rider’s', ["Rider's DH"]],
  ['riders', ["Rider's DH"]],
  ['yeti hightower', []],
])('finds the text "%s"', async (query, expectedNames) => {
  expect(await searchBikeNames(viewer, { query })).toEqual(expectedNames);
});

it.each(['%', "' | !'none", 'yeti:* | santa:*', '\\', '\0', 'ﷺ'.repeat(100)])(
  'gives no meaning to the operators and symbols of query %#',
  async query => {
    expect(await searchBikeNames(viewer, { query })).toEqual([]);
  },
);

it('ignores empty filters', async () => {
  const filters = { query: ' ', brand: '', model: '', travel: '', type: '' };

  expect(await searchBikeNames(viewer, filters)).toHaveLength(4);
});

it.each([
  { travel: 'long' },
  { travel: 500 },
  { type: 'road' },
  { cursor: 'next' },
])('refuses %j', async parameters => {
  await viewer.api.get('/explore').query(parameters).expect(400);
});
