import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { startServerProcess } from '../../dev/serverProcess.js';
import {
  buildBikeChange,
  buildDeletion,
  buildSetupChange,
} from '../support/changes.js';
import { lockRecord } from '../support/recordLock.js';
import { createRider, startTestServer } from '../support/testServer.js';

const TERMINATION_TIMEOUT_MS = 10_000;

const { database, signIn } = await startTestServer();
let serverProcess;
let session;
let bike;
let setup;

function connectRider() {
  return createRider(serverProcess.url, session);
}

async function killAndRestartServer() {
  await serverProcess.stop('SIGKILL');
  serverProcess = await startServerProcess(database.environment);
}

function terminateOtherConnections(client) {
  return client.query(
    `SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    [TERMINATION_TIMEOUT_MS],
  );
}

/** Injects the fault after the bike's tombstone is written and before its setup's. Returns the push's outcome. */
async function interruptBikeDeletion(injectFault) {
  const lock = await lockRecord(database.connection, setup.record.id);
  const outcomes = Promise.allSettled([
    connectRider().pushChanges(buildDeletion(bike)),
  ]);
  await lock.waitForBlockedQuery();
  await injectFault(lock.client);
  await lock.release();
  return (await outcomes)[0];
}

async function listLiveTypes() {
  const { changes } = await connectRider().pullChanges();
  return changes
    .filter(change => !change.record.deletedAt)
    .map(change => change.type);
}

beforeEach(async () => {
  serverProcess = await startServerProcess(database.environment);
  session = await signIn();
  bike = buildBikeChange();
  setup = buildSetupChange(bike.record.id);
  await connectRider().pushChanges(bike, setup);
});

afterEach(() => serverProcess.stop());

describe.each([
  ['a server killed mid-push', killAndRestartServer],
  ['database connections dropped mid-push', terminateOtherConnections],
])('after %s', (description, injectFault) => {
  it('holds the acknowledged push and no part of the unacknowledged one', async () => {
    const outcome = await interruptBikeDeletion(injectFault);

    expect(outcome.status).toBe('rejected');
    expect(await listLiveTypes()).toEqual(['bike', 'setup']);
  });

  it('applies the retried push in full', async () => {
    await interruptBikeDeletion(injectFault);

    await connectRider().pushChanges(buildDeletion(bike));

    expect(await listLiveTypes()).toEqual([]);
  });
});
