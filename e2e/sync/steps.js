import fc from 'fast-check';
import without from 'lodash/without';

import { buildDeletion, buildUpdate } from '../../src/data/records/changes';
import { FAULT_NAMES } from './faultyNetwork';
import { RECORD_TYPES } from './recordTypes';

const TYPES = Object.keys(RECORD_TYPES);
const TYPES_EXCEPT_PROFILE = without(TYPES, 'profile');
const recordIndex = fc.nat(3);

async function createRecord({ simulation, device, type, index }) {
  const bike = simulation.pickRecord(device, 'bike', index);
  await simulation.saveChanges(device, [
    simulation.buildRecordCreation(bike ? type : 'bike', { bikeId: bike?.id }),
  ]);
}

async function saveEdit({ simulation, device, type, record }) {
  if (!record) {
    return;
  }
  const fields = RECORD_TYPES[type].getEditedFields(simulation.writes.length);
  const changes = [buildUpdate(type, record.id, fields)];
  if (record.bikeId) {
    changes.push(
      simulation.buildRecordCreation('historyEntry', { bikeId: record.bikeId }),
    );
  }
  await simulation.saveChanges(device, changes);
}

function editRecord({ simulation, device, type, index }) {
  const record = simulation.pickRecord(device, type, index);
  return saveEdit({ simulation, device, type, record });
}

/** Makes conflicts frequent, as independent picks rarely choose the same record. */
function editLastWrittenRecord({ simulation, device }) {
  const {
    type,
    record: { id },
  } = simulation.writes.findLast(
    write => !['historyEntry', 'photo'].includes(write.type),
  );
  const record = device.dataStore.getRecord(type, id);
  return saveEdit({ simulation, device, type, record });
}

async function deleteRecord({ simulation, device, type, index }) {
  const record = simulation.pickRecord(device, type, index);
  if (record) {
    await simulation.saveChanges(device, [buildDeletion(type, record.id)]);
  }
}

async function uploadPhoto({ simulation, device, index }) {
  const bike = simulation.pickRecord(device, 'bike', index);
  const record = bike && (await simulation.account.uploadPhoto(bike.id));
  if (record) {
    simulation.writes.push({ type: 'photo', record });
  }
}

async function deletePhoto({ simulation, device, index }) {
  const photo = simulation.pickRecord(device, 'photo', index);
  if (photo) {
    await simulation.account.deletePhoto(photo.id);
    const record = { id: photo.id, deletedAt: photo.updatedAt };
    simulation.writes.push({ type: 'photo', record });
  }
}

async function loseResponse({ device, faultName }) {
  await device.advanceNetwork();
  await device.injectFault(faultName);
}

/** The app dies between a response and the write that stores it. */
async function crashBeforeWrite({ device }) {
  device.storage.isFull = true;
  await device.advanceNetwork();
  await device.advanceNetwork();
  device.storage.isFull = false;
  await device.restart();
}

const faultParameters = { faultName: fc.constantFrom(...FAULT_NAMES) };

function getRecordParameters(types) {
  return { type: fc.constantFrom(...types), index: recordIndex };
}

const STEPS = {
  createRecord: {
    weight: 4,
    parameters: getRecordParameters(TYPES_EXCEPT_PROFILE),
    run: createRecord,
  },
  editRecord: {
    weight: 4,
    parameters: getRecordParameters(TYPES),
    run: editRecord,
  },
  editLastWrittenRecord: { weight: 6, run: editLastWrittenRecord },
  deleteRecord: {
    weight: 2,
    parameters: getRecordParameters(TYPES_EXCEPT_PROFILE),
    run: deleteRecord,
  },
  uploadPhoto: {
    weight: 1,
    parameters: { index: recordIndex },
    run: uploadPhoto,
  },
  deletePhoto: {
    weight: 1,
    parameters: { index: recordIndex },
    run: deletePhoto,
  },
  startSync: { weight: 2, run: ({ device }) => device.startSync() },
  completeSync: { weight: 2, run: ({ device }) => device.completeSync() },
  advanceNetwork: { weight: 10, run: ({ device }) => device.advanceNetwork() },
  injectFault: {
    weight: 3,
    parameters: faultParameters,
    run: ({ device, faultName }) => device.injectFault(faultName),
  },
  loseResponse: { weight: 2, parameters: faultParameters, run: loseResponse },
  replayFailedPush: {
    weight: 1,
    run: ({ device }) => device.network.replayFailedPush(),
  },
  revokeToken: { weight: 1, run: ({ device }) => device.revokeToken() },
  restart: { weight: 2, run: ({ device }) => device.restart() },
  crashBeforeWrite: { weight: 1, run: crashBeforeWrite },
};

export const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record(
      {
        name: fc.constant(name),
        deviceIndex: fc.constantFrom(0, 1, 2),
        elapsedMs: fc.constantFrom(0, 1, 60_000),
        ...parameters,
      },
      { noNullPrototype: true },
    ),
  })),
);

export function runStep(
  simulation,
  { name, deviceIndex, elapsedMs, ...parameters },
) {
  simulation.advanceClock(elapsedMs);
  const device = simulation.devices[deviceIndex];
  return STEPS[name].run({ simulation, device, ...parameters });
}
