import { beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';
import {
  addBike,
  addSharedBike,
  createOwner,
  deleteAllUsers,
  getPage,
  searchBikeNames,
} from './exploreFixtures.js';

const SAME_MODEL = { brand: 'Santa Cruz', model: 'Hightower' };
const VIEWER_BIKE = {
  ...SAME_MODEL,
  forkModel: 'Fox 36',
  shockModel: 'Fox FLOAT X',
  shockChartId: 'fox-float-x-2022',
  forkTravelMm: 160,
};

const server = await startTestServer();
let owner;
let viewer;
let likeBikeId;

beforeEach(async () => {
  await deleteAllUsers(server);
  owner = await createOwner(server);
  viewer = await createOwner(server);
  ({ bikeId: likeBikeId } = await addBike(viewer, VIEWER_BIKE));
});

/** Shares `count` bikes and returns their names, newest first. */
async function shareBikes(count, namePrefix, fields) {
  const names = Array.from(
    { length: count },
    (value, index) => `${namePrefix} ${index}`,
  );
  for (const name of names) {
    await addSharedBike(owner, { ...fields, name });
  }
  return names.reverse();
}

describe('likeBikeId', () => {
  it('ranks by same model, then same fork or shock, then close travel', async () => {
    const bikesByRank = [
      { name: 'Model and fork', ...SAME_MODEL, forkModel: 'Fox 36' },
      { name: 'Model', brand: 'santacruz', model: 'HIGHTOWER' },
      { name: 'Fork and travel', forkModel: 'fox36', forkTravelMm: 150 },
      { name: 'Shock', shockChartId: 'fox-float-x-2022', forkTravelMm: 120 },
      { name: 'Same travel', forkTravelMm: 160 },
      { name: 'Close travel', forkTravelMm: 140 },
      { name: 'Unrelated', forkTravelMm: 100 },
    ];
    for (const fields of bikesByRank) {
      await addSharedBike(owner, fields);
    }

    expect(await searchBikeNames(viewer, { likeBikeId })).toEqual(
      bikesByRank.map(({ name }) => name),
    );
  });

  it('does not count blank names as the same model or part', async () => {
    const { bikeId } = await addBike(viewer, { forkTravelMm: 160 });
    await addSharedBike(owner, { name: 'Same travel', ...VIEWER_BIKE });
    await addSharedBike(owner, { name: 'Blank', forkTravelMm: 100 });

    expect(await searchBikeNames(viewer, { likeBikeId: bikeId })).toEqual([
      'Same travel',
      'Blank',
    ]);
  });

  it('leaves out the bike itself', async () => {
    await viewer.api.put(`/bikes/${likeBikeId}/sharing`).expect(200);

    expect(await searchBikeNames(viewer, { likeBikeId })).toEqual([]);
  });

  it('keeps the filters', async () => {
    await addSharedBike(owner, { name: 'Same model', ...SAME_MODEL });
    await addSharedBike(owner, { name: 'Electric', type: 'emtb' });

    expect(await searchBikeNames(viewer, { likeBikeId, type: 'emtb' })).toEqual(
      ['Electric'],
    );
  });

  it("reveals nothing about another rider's private bike", async () => {
    await addSharedBike(owner, { name: 'Same model', ...SAME_MODEL });
    await addSharedBike(owner, { name: 'Newest' });

    expect(await searchBikeNames(owner, { likeBikeId })).toEqual([
      'Newest',
      'Same model',
    ]);
  });
});

describe('paging', () => {
  it('has no cursor after a last page of exactly 20', async () => {
    await shareBikes(20, 'Bike');

    expect(await getPage(viewer)).toMatchObject({ nextCursor: null });
  });

  it('repeats no bike when another is shared between two pages', async () => {
    await shareBikes(21, 'Bike');
    const { nextCursor: cursor } = await getPage(viewer);

    await addSharedBike(owner, { name: 'Newest' });

    expect(await searchBikeNames(viewer, { cursor })).toEqual(['Bike 0']);
  });

  it('returns each bike once across pages and ranking tiers', async () => {
    const expectedNames = [
      ...(await shareBikes(20, 'Same model', SAME_MODEL)),
      ...(await shareBikes(22, 'Same travel', { forkTravelMm: 160 })),
      ...(await shareBikes(2, 'Unrelated', { forkTravelMm: 100 })),
    ];

    expect(await searchBikeNames(viewer, { likeBikeId })).toEqual(
      expectedNames,
    );
  });

  it.each([1000, 12_000])(
    'finds a match that is older than %i other listings',
    async listingCount => {
      await addSharedBike(owner, { name: 'Oldest', brand: 'Nicolai' });
      await server.pool.query(
        `INSERT INTO listings (bike_id, user_id, is_shared, search_terms)
       SELECT gen_random_uuid(), $1, true, '' FROM generate_series(1, $2)`,
        [owner.userId, listingCount],
      );

      expect(await searchBikeNames(viewer, { brand: 'nicolai' })).toEqual([
        'Oldest',
      ]);
    },
  );
});
