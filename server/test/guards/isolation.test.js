import { beforeEach, describe, expect, it } from 'vitest';

import { upsertRecords } from '../../src/repositories/records.js';
import { runUserTransaction } from '../../src/services/userTransaction.js';
import {
  buildChangesByType,
  buildDeletion,
  buildEdit,
  EARLIER_TIME,
} from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';

const RECORD_TYPES = Object.keys(buildChangesByType());

const server = await startTestServer();
let owner;
let ownerChanges;
let otherRider;

beforeEach(async () => {
  owner = await server.signIn();
  otherRider = await server.signIn();
  ownerChanges = buildChangesByType(owner.userId);
  await owner.pushChanges(...Object.values(ownerChanges));
});

it('returns records to their owner only', async () => {
  const ownerPage = await owner.pullChanges();
  const otherPage = await otherRider.pullChanges();

  expect([ownerPage.changes.length, otherPage.changes.length]).toEqual([7, 0]);
});

describe.each(RECORD_TYPES)("another rider's %s", type => {
  it.each([
    ['edited', buildEdit],
    ['deleted', buildDeletion],
  ])('cannot be %s', async (description, buildChange) => {
    const expectedPage = await owner.pullChanges();

    const [result] = await otherRider.pushChanges(
      buildChange(ownerChanges[type]),
    );

    expect(result.error.code).toBe('FORBIDDEN');
    expect(await owner.pullChanges()).toEqual(expectedPage);
  });

  it('cannot be read through a stale push', async () => {
    const [result] = await otherRider.pushChanges(
      buildEdit(ownerChanges[type], { updatedAt: EARLIER_TIME }),
    );

    expect(result).not.toHaveProperty('record');
  });
});

it.each([
  ['bike', 'activeSetupId', 'setup'],
  ['bike', 'coverPhotoId', 'bike'],
  ['setup', 'bikeId', 'bike'],
  ['setup', 'baseSetupId', 'setup'],
  ['feedback', 'bikeId', 'bike'],
  ['feedback', 'setupId', 'setup'],
  ['maintenanceTask', 'bikeId', 'bike'],
  ['ride', 'bikeId', 'bike'],
  ['historyEntry', 'bikeId', 'bike'],
  ['historyEntry', 'refId', 'maintenanceTask'],
])(
  "rejects a %s whose %s is another rider's %s",
  async (type, field, referencedType) => {
    const changes = buildChangesByType(otherRider.userId);
    await otherRider.pushChanges(...Object.values(changes));

    const [result] = await otherRider.pushChanges(
      buildEdit(changes[type], {
        [field]: ownerChanges[referencedType].record.id,
      }),
    );

    expect(result.error.code).toBe('FORBIDDEN');
  },
);

it('fails a write whose id another rider inserted after the ownership check', async () => {
  const write = runUserTransaction(server.pool, otherRider.userId, client =>
    upsertRecords(client, otherRider.userId, [ownerChanges.bike]),
  );

  await expect(write).rejects.toThrow('belongs to another user');
});
