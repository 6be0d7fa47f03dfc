import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { STRAVA_REVOCATION_QUEUE } from '../../src/jobs/queues.js';
import { findImportState } from '../../src/repositories/stravaImports.js';
import { importRides } from '../../src/services/strava/importRides.js';
import { POLL_OPTIONS } from '../support/pollOptions.js';
import { startStravaTestServer } from './stravaFixtures.js';

const server = await startStravaTestServer();
const { strava } = server.context.providers;
let athlete;
let ride;
let rider;

beforeEach(async () => {
  vi.restoreAllMocks();
  athlete = server.createAthlete();
  rider = await server.signIn();
  await athlete.addActivity();
  await rider.connectAthlete(athlete);
  [ride] = await rider.listRides();
});

function deleteConnection() {
  return rider.api.delete('/strava/connection').expect(204);
}

describe('disconnecting', () => {
  it('revokes the grant', async () => {
    await deleteConnection();

    expect(await athlete.getState()).toMatchObject({ grant: null });
  });

  it('deletes the imported rides and keeps the manual ones', async () => {
    const manualRide = {
      ...ride,
      id: randomUUID(),
      source: 'manual',
      stravaActivityId: null,
    };
    await rider.pushChanges({ type: 'ride', record: manualRide });

    await deleteConnection();

    expect(await rider.listRides()).toEqual([manualRide]);
  });

  it('can be repeated', async () => {
    await deleteConnection();
    await deleteConnection();

    expect(await rider.getConnection()).toMatchObject({
      state: 'disconnected',
      lastOutcome: null,
      lastImportAt: null,
    });
  });

  it('makes pull-to-refresh answer 409', async () => {
    await deleteConnection();

    const { status, body } = await rider.api.post('/strava/imports');

    expect([status, body.error.code]).toEqual([409, 'STRAVA_NOT_CONNECTED']);
  });

  it('and reconnecting brings a ride back under a new id', async () => {
    await deleteConnection();

    await rider.connectAthlete(athlete);

    const rides = await rider.listRides();
    expect(rides).toMatchObject([{ stravaActivityId: ride.stravaActivityId }]);
    expect(rides[0].id).not.toBe(ride.id);
  });

  it('discards a page that was in flight', async () => {
    const { listActivities } = strava;
    vi.spyOn(strava, 'listActivities').mockImplementationOnce(
      async (...parameters) => {
        const page = await listActivities(...parameters);
        await deleteConnection();
        return page;
      },
    );
    const importState = await findImportState(server.pool, rider.userId);

    const importPromise = importRides(server.context, {
      ...importState,
      pendingSince: importState.historyStart,
    });

    await expect(importPromise).rejects.toThrow(
      'The user disconnected during the import.',
    );
    expect(await rider.listRides()).toEqual([]);
  });
});

describe('disconnecting while Strava is down', () => {
  let jobQueue;

  beforeEach(async () => {
    jobQueue = await server.openJobQueue();
    await jobQueue.deleteAllJobs(STRAVA_REVOCATION_QUEUE);
    await jobQueue.pauseQueue(STRAVA_REVOCATION_QUEUE);
    await athlete.startFailure();
    await deleteConnection();
    await athlete.endFailure();
  });

  async function runRevocationJob() {
    await jobQueue.resumeQueue(STRAVA_REVOCATION_QUEUE);
    await expect
      .poll(() => jobQueue.findJobs(STRAVA_REVOCATION_QUEUE), POLL_OPTIONS)
      .toMatchObject([{ state: 'completed' }]);
  }

  it('deletes the rides at once', async () => {
    expect(await rider.listRides()).toEqual([]);
  });

  it('revokes the grant later', async () => {
    await runRevocationJob();

    expect(await athlete.getState()).toMatchObject({ grant: null });
  });

  it('keeps the grant of a rider who has reconnected', async () => {
    await rider.connectAthlete(athlete);
    const revokeToken = vi.spyOn(strava, 'revokeToken');

    await runRevocationJob();

    expect(revokeToken).not.toHaveBeenCalled();
  });
});

describe('a revocation on Strava whose event is lost', () => {
  beforeEach(async () => {
    await athlete.revokeAccess();
    await rider.refreshRides();
  });

  it('ends the connection at the next read', async () => {
    expect(await rider.getConnection()).toMatchObject({
      state: 'revoked',
      importStatus: 'idle',
      importedRideCount: 0,
    });
  });

  it('is cleared by reconnecting', async () => {
    await rider.connectAthlete(athlete);

    expect(await rider.getConnection()).toMatchObject({
      state: 'connected',
      importedRideCount: 1,
    });
  });

  it('is cleared by disconnecting', async () => {
    await deleteConnection();

    expect(await rider.getConnection()).toMatchObject({
      state: 'disconnected',
    });
  });
});

describe('deleting the account', () => {
  it('revokes the grant', async () => {
    await rider.api.delete('/account').expect(204);

    expect(await athlete.getState()).toMatchObject({ grant: null });
  });

  it('leaves no job that names the user or the athlete, even while Strava is down', async () => {
    const { id: athleteId } = await athlete.getState();
    await athlete.startFailure();
    await rider.refreshRides();

    await rider.api.delete('/account').expect(204);

    const { rows } = await server.pool.query(
      'SELECT name FROM pgboss.job WHERE job::text ~ $1',
      [`${rider.userId}|${athleteId}`],
    );
    expect(rows).toEqual([]);
  });
});
