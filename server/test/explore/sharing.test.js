import { beforeEach, describe, expect, it } from 'vitest';

import { addPhoto } from '../photos/photoFixtures.js';
import {
  BASE_TIME,
  buildDeletion,
  buildEdit,
  buildSetupChange,
} from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';
import {
  addBike,
  addSharedBike,
  createOwner,
  deleteAllUsers,
  getListing,
  searchBikeNames,
} from './exploreFixtures.js';

const server = await startTestServer();
let owner;
let viewer;
let bike;
let bikeId;
let setup;

beforeEach(async () => {
  await deleteAllUsers(server);
  owner = await createOwner(server);
  viewer = await server.signIn();
  ({ bike, bikeId, setup } = await addSharedBike(owner));
});

function stopSharing() {
  return owner.api.delete(`/bikes/${bikeId}/sharing`).expect(200);
}

function hideListing() {
  return server.pool.query(
    'UPDATE listings SET is_hidden = true WHERE bike_id = $1',
    [bikeId],
  );
}

describe('starting', () => {
  it('reaches other phones without changing updatedAt', async () => {
    await stopSharing();
    const { cursor } = await owner.pullChanges();

    await owner.api.put(`/bikes/${bikeId}/sharing`).expect(200);

    const { changes } = await owner.pullChanges(cursor);
    expect(changes).toMatchObject([
      { record: { id: bikeId, isPublic: true, updatedAt: BASE_TIME } },
    ]);
  });

  it('lists the bike once when repeated', async () => {
    await owner.api.put(`/bikes/${bikeId}/sharing`).expect(200);

    expect(await searchBikeNames(viewer)).toEqual(['Trail 1']);
  });

  it('does not move a bike to the top when it is shared again', async () => {
    await addSharedBike(owner, { name: 'Newer' });
    await stopSharing();

    await owner.api.put(`/bikes/${bikeId}/sharing`).expect(200);

    expect(await searchBikeNames(viewer)).toEqual(['Newer', 'Trail 1']);
  });

  it.each([
    [{ hasAcceptedCommunityRules: false }, 'COMMUNITY_RULES_NOT_ACCEPTED'],
    [{ displayName: ' ' }, 'DISPLAY_NAME_REQUIRED'],
  ])('refuses a profile with %j', async (profileFields, expectedCode) => {
    const rider = await createOwner(server, profileFields);
    const privateBike = await addBike(rider);

    const { body } = await rider.api
      .put(`/bikes/${privateBike.bikeId}/sharing`)
      .expect(409);

    expect(body.error.code).toBe(expectedCode);
  });

  it('is not possible through a push', async () => {
    await stopSharing();

    await owner.pushChanges(buildEdit(bike, { isPublic: true }));

    expect(await searchBikeNames(viewer)).toEqual([]);
  });
});

it.each(['put', 'delete'])(
  "refuses %s on another rider's bike",
  async method => {
    await viewer.api[method](`/bikes/${bikeId}/sharing`).expect(404);
  },
);

describe('a listing', () => {
  it('is found under an edited brand', async () => {
    await owner.pushChanges(buildEdit(bike, { brand: 'Canyon' }));

    expect(await searchBikeNames(viewer, { brand: 'canyon' })).toEqual([
      'Trail 1',
    ]);
  });

  it('follows an edit of the active setup', async () => {
    await owner.pushChanges(buildEdit(setup, { forkPsi: 90 }));

    expect(await getListing(viewer, bikeId)).toHaveProperty(
      'setup.forkPsi',
      90,
    );
  });

  it('follows a switch to another setup', async () => {
    const otherSetup = buildSetupChange(bikeId, { forkPsi: 70 });

    await owner.pushChanges(
      otherSetup,
      buildEdit(bike, { activeSetupId: otherSetup.record.id }),
    );

    expect(await getListing(viewer, bikeId)).toHaveProperty(
      'setup.forkPsi',
      70,
    );
  });

  it('follows the display name', async () => {
    await owner.pushChanges(
      buildEdit(owner.profile, { displayName: 'Renamed' }),
    );

    expect(await getListing(viewer, bikeId)).toMatchObject({
      ownerDisplayName: 'Renamed',
    });
  });

  it('has no setup once the active one is deleted', async () => {
    await owner.pushChanges(buildDeletion(setup));

    expect(await getListing(viewer, bikeId)).toMatchObject({
      setupId: null,
      setup: null,
    });
  });

  it("never shows the setup of the owner's private bike", async () => {
    const privateBike = await addBike(owner);

    await owner.pushChanges(
      buildEdit(bike, { activeSetupId: privateBike.setup.record.id }),
    );

    expect(await getListing(viewer, bikeId)).toMatchObject({ setup: null });
  });

  it('lists the cover first, then the other photos in upload order', async () => {
    const first = await addPhoto(owner, bikeId);
    const second = await addPhoto(owner, bikeId);
    const third = await addPhoto(owner, bikeId);

    await owner.pushChanges(buildEdit(bike, { coverPhotoId: second.id }));

    const { photoUrls } = await getListing(viewer, bikeId);
    expect(photoUrls).toEqual(
      [second, first, third].map(({ id }) => `/explore/${bikeId}/photos/${id}`),
    );
  });

  it('serves photos that a cache must revalidate', async () => {
    await addPhoto(owner, bikeId);
    const { photoUrls } = await getListing(viewer, bikeId);

    await server.api
      .get(photoUrls[0])
      .expect(200)
      .expect('content-type', 'image/jpeg')
      .expect('cache-control', 'private, no-cache');
  });
});

describe.each([
  ['sharing stops', stopSharing],
  ['the bike is deleted', () => owner.pushChanges(buildDeletion(bike))],
  ['the account is deleted', () => owner.api.delete('/account').expect(204)],
  ['an editor hides the listing', hideListing],
])('when %s', (description, removeListing) => {
  it('a search omits the bike', async () => {
    await removeListing();

    expect(await searchBikeNames(viewer)).toEqual([]);
  });

  it('its detail is not found', async () => {
    await removeListing();

    await viewer.api.get(`/explore/${bikeId}`).expect(404);
  });

  it('its photos are not found', async () => {
    const photo = await addPhoto(owner, bikeId);

    await removeListing();

    await viewer.api.get(`/explore/${bikeId}/photos/${photo.id}`).expect(404);
  });
});

describe('a hidden listing', () => {
  it('stays hidden after its owner syncs an edit', async () => {
    await hideListing();

    await owner.pushChanges(buildEdit(bike, { name: 'Edited' }));

    expect(await searchBikeNames(viewer)).toEqual([]);
  });

  it('stays hidden after its owner stops sharing and shares again', async () => {
    await hideListing();

    await stopSharing();
    await owner.api.put(`/bikes/${bikeId}/sharing`).expect(200);

    expect(await searchBikeNames(viewer)).toEqual([]);
  });
});
