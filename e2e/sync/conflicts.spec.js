import { expect, test } from '@playwright/test';

import { updateSetup } from '../../src/data/actions/setups';
import { buildDeletion, buildUpdate } from '../../src/data/records/changes';
import { DAY_MS } from '../../test/records';
import { startSimulation } from './simulation';

let simulation;
let fastDevice;
let device;
let setup;

test.beforeEach(async () => {
  simulation = await startSimulation([DAY_MS, 0]);
  [fastDevice, device] = simulation.devices;
  await simulation.seedRecords();
  setup = simulation.pickRecord(device, 'setup', 0);
});

test.afterEach(() => simulation.stop());

async function saveForkPsi({ dataStore, startSync }, forkPsi) {
  await updateSetup(dataStore, setup.id, { forkPsi });
  await startSync();
}

function listForkPressures() {
  return simulation.devices.map(
    ({ dataStore }) => dataStore.getRecord('setup', setup.id).forkPsi,
  );
}

test('an edit beats the version from a phone whose clock is a day fast', async () => {
  await saveForkPsi(fastDevice, 80);
  await simulation.syncEveryDevice();

  await saveForkPsi(device, 85);
  await simulation.convergeDevices();

  expect(listForkPressures()).toEqual([85, 85]);
});

test('an edit made while its record’s push is in flight reaches every phone', async () => {
  await saveForkPsi(device, 80);
  await device.advanceNetwork();

  await saveForkPsi(device, 85);
  await simulation.convergeDevices();

  expect(listForkPressures()).toEqual([85, 85]);
});

test('the history keeps the value of an edit that lost a conflict', async () => {
  await saveForkPsi(fastDevice, 80);
  await saveForkPsi(device, 85);

  await simulation.convergeDevices();

  const historyValues = fastDevice.dataStore
    .listRecords('historyEntry', setup.bikeId)
    .flatMap(({ changes }) => changes.map(({ newValue }) => newValue));
  expect(listForkPressures()).toEqual([80, 80]);
  expect(historyValues).toEqual([80, 85]);
});

test('a pending edit does not bring back a bike that another phone deleted', async () => {
  await saveForkPsi(fastDevice, 80);
  await device.saveChanges([buildDeletion('bike', setup.bikeId)]);
  await device.completeSync();

  await fastDevice.completeSync();

  const liveTypes = (await simulation.account.listChanges())
    .filter(({ record }) => !record.deletedAt)
    .map(({ type }) => type);
  expect(liveTypes).toEqual(['profile']);
  expect(fastDevice.dataStore.getState().unsyncedEntries).toEqual([]);
});

test('a bike that was created and deleted offline leaves no pending setup', async () => {
  const bike = simulation.buildRecordCreation('bike', {});
  const newSetup = simulation.buildRecordCreation('setup', { bikeId: bike.id });
  await device.saveChanges([bike, newSetup]);
  await device.saveChanges([buildDeletion('bike', bike.id)]);
  await device.injectFault('lost');

  await device.completeSync();

  expect(device.dataStore.getEntry(newSetup.id)).toMatchObject({
    status: 'synced',
    record: { deletedAt: expect.any(String) },
  });
});

test('a record over the body limit does not block the others', async () => {
  await device.saveChanges([
    buildUpdate('setup', setup.id, { notes: '€'.repeat(1_900_000) }),
    buildUpdate('bike', setup.bikeId, { name: 'Renamed' }),
  ]);

  await simulation.convergeDevices();

  expect(device.dataStore.getEntry(setup.id).error.code).toBe('BODY_TOO_LARGE');
  expect(fastDevice.dataStore.getRecord('bike', setup.bikeId).name).toBe(
    'Renamed',
  );
});
