import { expect, it } from 'vitest';

import { addPhoto } from '../photos/photoFixtures.js';
import { startTestServer } from '../support/testServer.js';
import {
  addSharedBike,
  createOwner,
  getListing,
  getPage,
} from './exploreFixtures.js';

const PUBLIC_BIKE = {
  name: 'Trail 1',
  type: 'mtb',
  brand: 'Santa Cruz',
  model: 'Hightower',
  year: 2023,
  forkModel: 'Fox 36',
  forkChartId: 'fox-36-float-grip2-2021',
  forkSpringType: 'air',
  forkTravelMm: 160,
  shockModel: 'Fox FLOAT X',
  shockChartId: 'fox-float-x-2022',
  shockSpringType: 'air',
  shockStrokeMm: 55,
  frontTireWidthIn: 2.5,
  rearTireWidthIn: 2.4,
  tubeless: true,
};
const PUBLIC_SETUP = {
  condition: 'dry',
  forkPsi: 86,
  forkSecondaryPsi: null,
  forkSpringRate: null,
  forkSagMm: 28,
  forkTokens: 2,
  forkRebound: 6,
  forkHsr: 5,
  forkLsc: 10,
  forkHsc: 4,
  forkCompressionOrigin: 'closed',
  shockPsi: 190,
  shockSpringRate: null,
  shockSagMm: 15,
  shockTokens: 1,
  shockRebound: 7,
  shockHsr: null,
  shockLsc: 3,
  shockHsc: null,
  shockCompressionOrigin: 'open',
  frontTirePsi: 21,
  rearTirePsi: 24,
};

const server = await startTestServer();
const viewer = await server.signIn();
const owner = await createOwner(server, { displayName: 'Rider A' });
const { bikeId, setup } = await addSharedBike(
  owner,
  { ...PUBLIC_BIKE, stravaGearId: 'b1231', forkMaxPsi: 120 },
  { ...PUBLIC_SETUP, notes: 'Private note' },
);
const photo = await addPhoto(owner, bikeId);

const expectedListing = {
  bikeId,
  setupId: setup.record.id,
  ownerDisplayName: 'Rider A',
  isOwn: false,
  photoUrls: [`/explore/${bikeId}/photos/${photo.id}`],
  bike: PUBLIC_BIKE,
  setup: PUBLIC_SETUP,
};

it('answers a detail request with exactly the public keys', async () => {
  expect(await getListing(viewer, bikeId)).toStrictEqual(expectedListing);
});

it('answers a search with exactly the public keys', async () => {
  expect(await getPage(viewer)).toStrictEqual({
    listings: [expectedListing],
    nextCursor: null,
  });
});

it('marks the listing for its owner', async () => {
  expect(await getListing(owner, bikeId)).toMatchObject({ isOwn: true });
});

it('refuses a search without a session', async () => {
  await server.api.get('/explore').expect(401);
});
