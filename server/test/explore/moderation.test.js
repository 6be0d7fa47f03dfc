import { beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';
import {
  addBike,
  addSharedBike,
  createOwner,
  deleteAllUsers,
  searchBikeNames,
} from './exploreFixtures.js';

const server = await startTestServer();
let owner;
let viewer;
let sharedBikeId;

beforeEach(async () => {
  await deleteAllUsers(server);
  owner = await createOwner(server, { displayName: 'Rider A' });
  viewer = await server.signIn();
  ({ bikeId: sharedBikeId } = await addSharedBike(owner));
});

function reportBike(rider, bikeId, report = { reason: 'spam' }) {
  return rider.api.post(`/explore/${bikeId}/reports`).send(report);
}

function blockOwner(rider, bikeId) {
  return rider.api.post('/blocks').send({ bikeId });
}

async function listReports() {
  const { rows } = await server.pool.query(
    'SELECT reason, comment FROM listing_reports',
  );
  return rows;
}

describe('a report', () => {
  beforeEach(async () => {
    await reportBike(viewer, sharedBikeId).expect(204);
  });

  it("replaces the reporter's earlier one", async () => {
    const report = { reason: 'unsafe', comment: 'Above the maximum pressure' };

    await reportBike(viewer, sharedBikeId, report).expect(204);

    expect(await listReports()).toEqual([report]);
  });

  it('hides the listing from the reporter', async () => {
    expect(await searchBikeNames(viewer)).toEqual([]);
  });

  it('leaves the listing visible to other riders', async () => {
    expect(await searchBikeNames(await server.signIn())).toEqual(['Trail 1']);
  });

  it('still lets the reporter block the owner', async () => {
    await blockOwner(viewer, sharedBikeId).expect(201);
  });

  it('is kept when the owner stops sharing', async () => {
    await owner.api.delete(`/bikes/${sharedBikeId}/sharing`).expect(200);

    expect(await listReports()).toEqual([{ reason: 'spam', comment: '' }]);
  });

  it('is refused with a NUL character in its comment', async () => {
    await reportBike(viewer, sharedBikeId, {
      reason: 'other',
      comment: '\0',
    }).expect(400);
  });
});

describe('a block', () => {
  let block;

  beforeEach(async () => {
    ({ body: block } = await blockOwner(viewer, sharedBikeId).expect(201));
  });

  it('hides every bike of the owner from a search', async () => {
    await addSharedBike(owner);

    expect(await searchBikeNames(viewer)).toEqual([]);
  });

  it("hides the listing's detail", async () => {
    await viewer.api.get(`/explore/${sharedBikeId}`).expect(404);
  });

  it('leaves the listing visible to other riders', async () => {
    expect(await searchBikeNames(await server.signIn())).toEqual(['Trail 1']);
  });

  it('is listed with exactly its id, display name and time', async () => {
    await viewer.api
      .get('/blocks')
      .expect(200, [
        { id: block.id, displayName: 'Rider A', createdAt: block.createdAt },
      ]);
  });

  it("does not reveal the owner's user id", () => {
    expect(JSON.stringify(block)).not.toContain(owner.userId);
  });

  it('is returned again when repeated', async () => {
    await blockOwner(viewer, sharedBikeId).expect(201, block);
  });

  it('shows the listing again once it is deleted', async () => {
    await viewer.api.delete(`/blocks/${block.id}`).expect(204);

    expect(await searchBikeNames(viewer)).toEqual(['Trail 1']);
  });

  it('cannot be deleted by another rider', async () => {
    await owner.api.delete(`/blocks/${block.id}`);

    await viewer.api.get('/blocks').expect(200, [block]);
  });

  it("is deleted with the blocked rider's account", async () => {
    await owner.api.delete('/account').expect(204);

    await viewer.api.get('/blocks').expect(200, []);
  });
});

describe.each([
  ['reporting', reportBike],
  ['blocking', blockOwner],
])('%s', (description, sendRequest) => {
  it("refuses the rider's own listing", async () => {
    await sendRequest(owner, sharedBikeId).expect(409);
  });

  it('refuses a private bike', async () => {
    const { bikeId } = await addBike(owner);

    await sendRequest(viewer, bikeId).expect(404);
  });
});
