import once from 'lodash/once';

import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { buildBike, getTimestampDaysAgo } from '../../../test/records';
import { buildRides, createSyncedPhone } from '../../../test/syncedStore';
import { buildCreation, buildDeletion, buildUpdate } from '../records/changes';

let phone;

beforeEach(async () => {
  phone = await createSyncedPhone();
});

function putServerSetup(fields) {
  phone.account.putRecord('setup', { ...phone.setup, ...fields });
}

/** Saves `change` while a pull is in flight, so that the page meets it as a pending entry. */
async function saveDuringPull(change) {
  phone.interceptRoute(
    'GET /sync',
    once(() => phone.dataStore.saveChanges([change])),
  );
  await phone.dataStore.sync();
}

describe('merging', () => {
  it.each([
    ['keeps a newer pending edit', 0.5, 90],
    ['replaces an older pending edit', -1, 70],
  ])('%s', async (description, serverAgeDays, expectedPsi) => {
    putServerSetup({
      forkPsi: 70,
      updatedAt: getTimestampDaysAgo(serverAgeDays),
    });

    await saveDuringPull(buildUpdate('setup', phone.setup.id, { forkPsi: 90 }));

    expect(phone.getSetupEntry().record.forkPsi).toBe(expectedPsi);
  });

  it('applies a server write that did not raise updatedAt', async () => {
    putServerSetup({ forkPsi: 70 });

    await phone.dataStore.sync();

    expect(phone.getSetupEntry().record.forkPsi).toBe(70);
  });

  it('replaces a newer pending edit with a tombstone', async () => {
    const { id, updatedAt } = phone.setup;
    phone.account.putRecord('setup', { id, updatedAt, deletedAt: updatedAt });

    await saveDuringPull(buildUpdate('setup', id, { forkPsi: 90 }));

    expect(phone.dataStore.getRecord('setup', id)).toBeNull();
  });

  it('keeps a pending deletion over a newer edit', async () => {
    putServerSetup({ updatedAt: getTimestampDaysAgo(-1) });

    await saveDuringPull(buildDeletion('setup', phone.setup.id));

    expect(phone.dataStore.getRecord('setup', phone.setup.id)).toBeNull();
  });
});

describe('paging', () => {
  it('resumes after the last stored page', async () => {
    buildRides(501).forEach(ride => phone.account.putRecord('ride', ride));
    phone.interceptRoute('GET /sync', ({ query }) =>
      query.since === '503' ? createErrorResponse(503, 'DOWN') : undefined,
    );
    await phone.dataStore.sync();
    phone.interceptRoute('GET /sync', () => undefined);
    phone.server.requests.length = 0;

    await phone.restart();

    expect(phone.server.requests[0].query).toEqual({ since: '503' });
    expect(phone.dataStore.listRecords('ride')).toHaveLength(501);
  });

  it('fetches a page again that a full disk refused', async () => {
    putServerSetup({ forkPsi: 70 });
    phone.storage.isFull = true;
    await phone.dataStore.sync();
    phone.storage.isFull = false;

    await phone.dataStore.sync();

    expect(phone.getSetupEntry().record.forkPsi).toBe(70);
  });
});

describe.each([1_000_000, 0])(
  'after a database restore that raises the cursor by %i',
  versionOffset => {
    async function syncAfterLosing(changes) {
      const restoreBackup = phone.account.createBackup();
      await phone.saveAndSync(changes);
      restoreBackup(versionOffset);
      await phone.dataStore.sync();
    }

    it('uploads an edit that the backup lacks', async () => {
      await syncAfterLosing([
        buildUpdate('setup', phone.setup.id, { forkPsi: 90 }),
      ]);

      expect(phone.account.getRecord(phone.setup.id).forkPsi).toBe(90);
    });

    it('uploads a bike that the backup lacks', async () => {
      const bike = buildCreation('bike', buildBike({ name: 'Trail 2' }));

      await syncAfterLosing([bike]);

      expect(phone.account.getRecord(bike.id).name).toBe('Trail 2');
    });

    it('repeats a deletion that the backup lacks', async () => {
      await syncAfterLosing([buildDeletion('setup', phone.setup.id)]);

      expect(phone.account.listRecords('setup')).toEqual([]);
    });

    it('does not upload imported rides', async () => {
      const [ride] = buildRides(1);
      phone.account.putRecord('ride', { ...ride, source: 'strava' });
      phone.server.refusals.set(ride.id, 'Only an import creates this ride.');

      await syncAfterLosing([buildDeletion('setup', phone.setup.id)]);

      expect(phone.dataStore.getEntry(ride.id).status).toBe('synced');
    });
  },
);
