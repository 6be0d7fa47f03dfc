import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  BASE_TIME,
  buildBikeChange,
  buildDeletion,
  buildEdit,
  buildProfileChange,
  buildSetupChange,
  EARLIER_TIME,
} from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let rider;
let bike;

beforeEach(async () => {
  rider = await server.signIn();
  bike = buildBikeChange();
  await rider.pushChanges(bike);
});

describe('conflicts', () => {
  it('applies a later edit', async () => {
    await rider.pushChanges(buildEdit(bike, { name: 'Big days' }));

    expect(await rider.pullRecord(bike.record.id)).toMatchObject({
      name: 'Big days',
    });
  });

  it.each([
    ['an earlier edit', EARLIER_TIME],
    ['an edit with the same updatedAt', BASE_TIME],
  ])('answers %s with the stored record', async (description, updatedAt) => {
    const [result] = await rider.pushChanges(
      buildEdit(bike, { name: 'Big days', updatedAt }),
    );

    expect(result).toMatchObject({
      status: 'stale',
      record: { name: 'Trail 1' },
    });
  });

  it('changes nothing when a push is replayed', async () => {
    const { cursor } = await rider.pullChanges();

    await rider.pushChanges(bike);

    expect(await rider.pullChanges(cursor)).toEqual({
      changes: [],
      cursor,
      hasMore: false,
    });
  });

  it('ignores isPublic in a pushed bike', async () => {
    await rider.pushChanges(buildEdit(bike, { isPublic: true }));

    expect(await rider.pullRecord(bike.record.id)).toMatchObject({
      isPublic: false,
    });
  });
});

describe('deletion', () => {
  it('applies a tombstone that is older than the live record', async () => {
    const deletion = buildDeletion(bike, EARLIER_TIME);

    await rider.pushChanges(deletion);

    expect(await rider.pullRecord(bike.record.id)).toEqual(deletion.record);
  });

  it('answers a later edit of a deleted record with its tombstone', async () => {
    const deletion = buildDeletion(bike, BASE_TIME);
    await rider.pushChanges(deletion);

    const [result] = await rider.pushChanges(
      buildEdit(bike, { name: 'Big days' }),
    );

    expect(result).toMatchObject({ status: 'stale', record: deletion.record });
  });

  it("deletes a bike's records with it", async () => {
    const setup = buildSetupChange(bike.record.id);

    await rider.pushChanges(setup, buildDeletion(bike));

    expect(await rider.pullRecord(setup.record.id)).toMatchObject({
      deletedAt: expect.any(String),
    });
  });

  it('answers a new child of a deleted bike with a tombstone', async () => {
    await rider.pushChanges(buildDeletion(bike));

    const [result] = await rider.pushChanges(buildSetupChange(bike.record.id));

    expect(result).toMatchObject({
      status: 'stale',
      record: { deletedAt: expect.any(String) },
    });
  });
});

describe('validation', () => {
  it('applies the valid records beside an invalid one', async () => {
    const results = await rider.pushChanges(
      buildBikeChange({ forkTravelMm: 500 }),
      buildBikeChange(),
    );

    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'applied',
    ]);
  });

  it('names the invalid field', async () => {
    const [result] = await rider.pushChanges(
      buildBikeChange({ forkTravelMm: 500 }),
    );

    expect(result.error.message).toBe('bike/forkTravelMm must be <= 220');
  });

  it.each([
    ['middle', -3, 'applied'],
    ['middle', 16, 'rejected'],
    ['open', -1, 'rejected'],
    ['closed', 30, 'applied'],
  ])(
    'answers compression from %s at %i clicks with %s',
    async (origin, clicks, expectedStatus) => {
      const [result] = await rider.pushChanges(
        buildSetupChange(bike.record.id, {
          forkCompressionOrigin: origin,
          forkLsc: clicks,
        }),
      );

      expect(result.status).toBe(expectedStatus);
    },
  );

  it('reports a child whose bike has not been pushed', async () => {
    const [result] = await rider.pushChanges(buildSetupChange(randomUUID()));

    expect(result.error.code).toBe('PARENT_MISSING');
  });

  it("rejects a profile whose id is not the user's", async () => {
    const [result] = await rider.pushChanges(buildProfileChange(randomUUID()));

    expect(result.error.code).toBe('FORBIDDEN');
  });
});
