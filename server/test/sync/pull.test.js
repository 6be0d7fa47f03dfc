import { beforeEach, expect, it } from 'vitest';

import { buildBikeChange } from '../support/changes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let rider;

beforeEach(async () => {
  rider = await server.signIn();
  await rider.pushChanges(buildBikeChange());
});

it('returns every record without a cursor', async () => {
  const { body } = await rider.api.get('/sync');

  expect(body.changes).toMatchObject([
    { type: 'bike', record: { name: 'Trail 1' } },
  ]);
});

it('returns only the changes after the cursor', async () => {
  const { cursor } = await rider.pullChanges();
  await rider.pushChanges(buildBikeChange({ name: 'Big days' }));

  const { changes } = await rider.pullChanges(cursor);

  expect(changes.map(change => change.record.name)).toEqual(['Big days']);
});

it('splits 501 records into pages of 500 and 1', async () => {
  await rider.pushChanges(
    ...Array.from({ length: 500 }, () => buildBikeChange()),
  );

  const firstPage = await rider.pullChanges();
  const secondPage = await rider.pullChanges(firstPage.cursor);

  expect([firstPage.changes.length, firstPage.hasMore]).toEqual([500, true]);
  expect([secondPage.changes.length, secondPage.hasMore]).toEqual([1, false]);
});

it('starts over when the cursor is ahead of the server', async () => {
  const { changes } = await rider.pullChanges(99);

  expect(changes).toHaveLength(1);
});

it('advances the cursor over versions that no record has', async () => {
  await server.pool.query(
    'UPDATE users SET sync_version = 1000 WHERE id = $1',
    [rider.userId],
  );

  const page = await rider.pullChanges(1);

  expect(page).toEqual({ changes: [], cursor: 1000, hasMore: false });
});

it('compresses a large page', async () => {
  await rider.pushChanges(
    ...Array.from({ length: 10 }, () => buildBikeChange()),
  );

  const { headers } = await rider.api
    .get('/sync')
    .set('Accept-Encoding', 'gzip');

  expect(headers['content-encoding']).toBe('gzip');
});

it('forbids HTTP caches to store a page', async () => {
  const { headers } = await rider.api.get('/sync');

  expect(headers['cache-control']).toBe('no-store');
});

it('answers 401 without a session', async () => {
  const response = await server.api.get('/sync');

  expect(response.status).toBe(401);
});
