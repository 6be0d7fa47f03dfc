import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { consumeAiQuota } from '../../src/repositories/aiUsage.js';
import { storeAppleGrant } from '../../src/services/appleGrants.js';
import { addSharedBike, createOwner } from '../explore/exploreFixtures.js';
import { addPhoto } from '../photos/photoFixtures.js';
import { startStravaTestServer } from '../strava/stravaFixtures.js';
import { buildBikeChange, buildChangesByType } from '../support/changes.js';

// Every other table must be filled by `createFullAccount`.
const TABLES_WITHOUT_RIDER_DATA = [
  'articles',
  'deleted_accounts',
  'factory_charts',
  'factory_revision',
  'factory_settings',
  'factory_spacers',
  'migrations',
  'strava_rate_limit',
];

const server = await startStravaTestServer();

async function listTableNames(schemaNames) {
  const { rows } = await server.pool.query(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name
     FROM pg_tables WHERE schemaname = ANY($1) ORDER BY tablename`,
    [schemaNames],
  );
  return rows.map(row => row.name);
}

/** Returns the tables, the job queue's included, in which any column holds one of `ids`. */
async function listTablesContaining(ids) {
  const matchingNames = [];
  for (const name of await listTableNames(['public', 'pgboss'])) {
    const { rowCount } = await server.pool.query(
      `SELECT FROM ${name} AS entry WHERE entry::text ~ $1`,
      [ids.join('|')],
    );
    if (rowCount > 0) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}

async function reportAndBlock(rider, bikeId) {
  await rider.api
    .post(`/explore/${bikeId}/reports`)
    .send({ reason: 'spam' })
    .expect(204);
  await rider.api.post('/blocks').send({ bikeId }).expect(201);
}

/** Returns a rider who has used every feature, with the `ids` of the user and all their records. */
async function createFullAccount() {
  const rider = await createOwner(server);
  await storeAppleGrant(server.context, rider.userId, 'apple-code');
  await consumeAiQuota(server.pool, rider.userId, 1);
  await rider.pushChanges(...Object.values(buildChangesByType(rider.userId)));

  const athlete = server.createAthlete();
  await athlete.addActivity();
  await rider.connectAthlete(athlete);

  const { bikeId } = await addSharedBike(rider);
  await addPhoto(rider, bikeId);
  const otherBike = await addSharedBike(await createOwner(server));
  await reportAndBlock(rider, otherBike.bikeId);
  await reportAndBlock(await server.signIn(), bikeId);

  const { changes } = await rider.pullChanges();
  return {
    rider,
    bikeId,
    ids: [rider.userId, ...changes.map(change => change.record.id)],
  };
}

function deleteAccount(rider) {
  return rider.api.delete('/account').expect(204);
}

describe('an account that has used every feature', () => {
  let account;

  beforeEach(async () => {
    account = await createFullAccount();
  });

  it('has a row in every table of rider data', async () => {
    const filledNames = await listTablesContaining(account.ids);

    const allNames = await listTableNames(['public']);

    expect(allNames.filter(name => !filledNames.includes(name))).toEqual(
      TABLES_WITHOUT_RIDER_DATA,
    );
  });

  it('has no row in any table after deletion', async () => {
    await deleteAccount(account.rider);

    expect(await listTablesContaining(account.ids)).toEqual([]);
  });

  it('is gone from Explore after deletion', async () => {
    const viewer = await server.signIn();

    await deleteAccount(account.rider);

    expect((await viewer.api.get(`/explore/${account.bikeId}`)).status).toBe(
      404,
    );
  });
});

it("keeps another rider's records", async () => {
  const otherRider = await server.signIn();
  await otherRider.pushChanges(buildBikeChange());

  await deleteAccount(await server.signIn());

  expect((await otherRider.pullChanges()).changes).toHaveLength(1);
});

describe("the deleted rider's other phone", () => {
  const login = 'two-phones';
  let otherPhone;

  beforeEach(async () => {
    otherPhone = await server.signIn(login);
    await deleteAccount(await server.signIn(login));
  });

  it('cannot push', async () => {
    const response = await otherPhone.api
      .post('/sync')
      .send({ changes: [buildBikeChange()] });

    expect(response.status).toBe(401);
  });

  it('signs in to a new user id, which the app gives an empty store', async () => {
    const { userId } = await server.signIn(login);

    expect(userId).not.toBe(otherPhone.userId);
  });
});

describe('the account status', () => {
  async function getStatus(userId) {
    const { body } = await server.api
      .get(`/accounts/${userId}/status`)
      .expect(200);
    return body;
  }

  it('is deleted after the deletion', async () => {
    const rider = await server.signIn();

    await deleteAccount(rider);

    expect(await getStatus(rider.userId)).toEqual({ isDeleted: true });
  });

  it('stays deleted when the rider starts a new account', async () => {
    const rider = await server.signIn('returning');
    await deleteAccount(rider);

    await server.signIn('returning');

    expect(await getStatus(rider.userId)).toEqual({ isDeleted: true });
  });

  it('is not deleted after a sign-out', async () => {
    const rider = await server.signIn();

    await rider.api.delete('/auth/session').expect(204);

    expect(await getStatus(rider.userId)).toEqual({ isDeleted: false });
  });

  it('is not deleted for an id that a restored backup lacks', async () => {
    expect(await getStatus(randomUUID())).toEqual({ isDeleted: false });
  });
});
