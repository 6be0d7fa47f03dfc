import supertest from 'supertest';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';

import { createScratchDatabase } from '../../dev/databases.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { buildBikeChange, buildEdit } from '../support/changes.js';
import { lockRecord } from '../support/recordLock.js';
import { createRider, startTestServer } from '../support/testServer.js';

// The production entry has no test login, so a second instance issues the sessions.
const { database, signIn } = await startTestServer();

describe('without Strava and AI', () => {
  let server;

  beforeAll(async () => {
    server = await startServerProcess(database.environment);
  });
  afterAll(() => server.stop());

  it('starts', async () => {
    const response = await supertest(server.url).get('/health');

    expect(response.body).toEqual({ status: 'ok' });
  });

  it.each(['apple', 'google'])(
    'refuses a test login for %s',
    async provider => {
      const response = await supertest(server.url)
        .post('/auth/session')
        .send({ provider, identityToken: 'dev:demo' });

      expect(response.body.error.code).toBe('INVALID_IDENTITY_TOKEN');
    },
  );
});

it('exits with status 1 and the name of an invalid variable', async () => {
  const start = startServerProcess({
    ...database.environment,
    APPLE_PRIVATE_KEY: 'AuthKey.p8',
  });

  await expect(start).rejects.toThrow(/^Exit code 1: .*APPLE_PRIVATE_KEY/s);
});

it('exits with status 1 and the name of a pending migration', async () => {
  const outdatedDatabase = await createScratchDatabase();
  onTestFinished(outdatedDatabase.drop);
  await outdatedDatabase.pool.query(
    "DELETE FROM migrations WHERE name = '0007_ai-usage'",
  );

  const start = startServerProcess(outdatedDatabase.environment);

  await expect(start).rejects.toThrow(
    'Exit code 1: Pending migrations: 0007_ai-usage.',
  );
});

it('answers the push in flight before it exits on SIGTERM', async () => {
  const server = await startServerProcess(database.environment);
  onTestFinished(() => server.stop('SIGKILL'));
  const rider = createRider(server.url, await signIn());
  const bike = buildBikeChange();
  await rider.pushChanges(bike);
  const lock = await lockRecord(database.connection, bike.record.id);
  const push = rider.pushChanges(buildEdit(bike, { name: 'Big days' }));
  await lock.waitForBlockedQuery();

  const exit = server.stop('SIGTERM');
  await vi.waitFor(
    () => expect(rider.api.get('/health')).rejects.toThrow('ECONNREFUSED'),
    { timeout: 10_000 },
  );
  await lock.release();

  expect(await push).toMatchObject([{ status: 'applied' }]);
  expect(await exit).toBe(0);
});
