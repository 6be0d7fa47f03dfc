import once from 'lodash/once';

import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { buildBike, buildSetup } from '../../../test/records';
import {
  buildRides,
  createSyncedPhone,
  openTestStore,
} from '../../../test/syncedStore';
import { buildCreation, buildDeletion, buildUpdate } from '../records/changes';

let phone;

beforeEach(async () => {
  phone = await createSyncedPhone();
});

function listPushes() {
  return phone.server.requests
    .filter(({ route }) => route === 'POST /sync')
    .map(({ body }) => body.changes);
}

function buildForkPsiUpdate(forkPsi) {
  return buildUpdate('setup', phone.setup.id, { forkPsi });
}

it('uploads ten offline edits of a setup once', async () => {
  phone.server.isOffline = true;
  for (let forkPsi = 91; forkPsi <= 100; forkPsi += 1) {
    await phone.editSetup({ forkPsi });
  }
  phone.server.isOffline = false;

  await phone.dataStore.sync();

  expect(listPushes()).toMatchObject([[{ record: { forkPsi: 100 } }]]);
});

it('pushes parents first and tombstones last', async () => {
  const bike = buildCreation('bike', buildBike());
  const setup = buildCreation('setup', buildSetup({ bikeId: bike.id }));
  const deletion = buildDeletion('bike', phone.setup.bikeId);

  await phone.saveAndSync([deletion, setup, bike]);

  expect(listPushes()[0].map(({ record }) => record.id)).toEqual([
    bike.id,
    setup.id,
    deletion.id,
  ]);
});

it('splits 201 records into pushes of 200 and 1', async () => {
  await phone.saveAndSync(
    buildRides(201).map(ride => buildCreation('ride', ride)),
  );

  expect(listPushes().map(changes => changes.length)).toEqual([200, 1]);
});

it('uploads an edit that was made while its record’s push was in flight', async () => {
  phone.interceptRoute(
    'POST /sync',
    once(() => phone.dataStore.saveChanges([buildForkPsiUpdate(95)])),
  );

  await phone.editSetup({ forkPsi: 90 });

  expect(listPushes().map(([{ record }]) => record.forkPsi)).toEqual([90, 95]);
});

it('does not let a closed store’s late response overwrite a newer store’s edit', async () => {
  phone.interceptRoute('POST /sync', async () => {
    phone.dataStore.close();
    phone.server.isOffline = true;
    const newStore = await openTestStore(phone);
    await newStore.saveChanges([buildForkPsiUpdate(95)]);
  });
  await phone.editSetup({ forkPsi: 90 });

  await phone.restart();

  expect(phone.getSetupEntry()).toMatchObject({
    status: 'pending',
    record: { forkPsi: 95 },
  });
});

it.each([400, 413, 422])(
  'rejects only the record that makes a whole push fail with %i',
  async status => {
    phone.interceptRoute('POST /sync', ({ body }) =>
      body.changes.some(({ type }) => type === 'setup')
        ? createErrorResponse(status, 'REFUSED')
        : undefined,
    );
    const rideCreations = buildRides(4).map(ride =>
      buildCreation('ride', ride),
    );

    await phone.saveAndSync([buildForkPsiUpdate(90), ...rideCreations]);

    expect(phone.account.listRecords('ride')).toHaveLength(4);
    expect(phone.getState().unsyncedEntries).toMatchObject([
      { type: 'setup', status: 'rejected', error: { code: 'REFUSED' } },
    ]);
  },
);

describe('a rejected record', () => {
  beforeEach(async () => {
    phone.server.refusals.set(phone.setup.id, 'It is locked.');
    await phone.editSetup({ forkPsi: 90 });
    phone.server.refusals.clear();
  });

  it('keeps its local copy and reason across a restart', async () => {
    await phone.restart();

    expect(phone.getSetupEntry()).toMatchObject({
      status: 'rejected',
      record: { forkPsi: 90 },
      error: { message: 'It is locked.' },
    });
  });

  it('is uploaded after another edit', async () => {
    await phone.editSetup({ notes: 'Firmer' });

    expect(phone.account.getRecord(phone.setup.id).forkPsi).toBe(90);
  });

  it('is not discarded once it has been edited again', async () => {
    phone.server.isOffline = true;
    await phone.editSetup({ forkPsi: 95 });

    await phone.dataStore.discardRejectedRecord(phone.setup.id);

    expect(phone.getSetupEntry().record.forkPsi).toBe(95);
  });
});

describe('a new setup', () => {
  async function saveSetupOfRejectedBike() {
    const bike = buildCreation('bike', buildBike());
    const setup = buildCreation('setup', buildSetup({ bikeId: bike.id }));
    phone.server.refusals.set(bike.id, 'It is locked.');
    await phone.saveAndSync([bike, setup]);
    return { bike, setup };
  }

  it('stays pending while its bike is rejected', async () => {
    const { setup } = await saveSetupOfRejectedBike();

    expect(phone.dataStore.getEntry(setup.id).status).toBe('pending');
  });

  it('is uploaded when its rejected bike is retried', async () => {
    const { bike, setup } = await saveSetupOfRejectedBike();
    phone.server.refusals.clear();

    await phone.dataStore.retryRejectedRecord(bike.id);
    await phone.dataStore.sync();

    expect(phone.account.getRecord(setup.id).bikeId).toBe(bike.id);
  });

  it('leaves the queue when its rejected bike is discarded', async () => {
    const { bike } = await saveSetupOfRejectedBike();

    await phone.dataStore.discardRejectedRecord(bike.id);
    await phone.dataStore.sync();

    expect(phone.getState().unsyncedEntries).toEqual([]);
  });

  it('loses its rejection when its bike is deleted', async () => {
    const { bikeId } = phone.setup;
    const setup = buildCreation('setup', buildSetup({ bikeId }));
    phone.server.refusals.set(setup.id, 'It is locked.');
    await phone.saveAndSync([setup]);

    await phone.saveAndSync([buildDeletion('bike', bikeId)]);

    expect(phone.getState().unsyncedEntries).toEqual([]);
  });
});
