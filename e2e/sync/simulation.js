import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { buildCreation } from '../../src/data/records/changes';
import { createAccount } from './account';
import { startDevice } from './device';
import { RECORD_TYPES } from './recordTypes';

const START_TIME_MS = Date.parse('2026-06-01T12:00:00Z');

/** Starts one device per clock offset, all signed in to a new account. */
export async function startSimulation(clockOffsetsMs) {
  const account = await createAccount();
  let timeMs = START_TIME_MS;
  const devices = await Promise.all(
    clockOffsetsMs.map(offsetMs =>
      startDevice(account, () => timeMs + offsetMs),
    ),
  );
  /** Every saved version as `{type, record, baseRecord?}`, in order. */
  const writes = [];

  function buildRecordCreation(type, { bikeId, id }) {
    const { hasBike, requiredFields, getEditedFields } = RECORD_TYPES[type];
    const fields = { ...requiredFields, ...getEditedFields(writes.length) };
    return buildCreation(type, hasBike ? { ...fields, bikeId } : fields, id);
  }

  async function saveChanges(device, changes) {
    const readRecord = ({ id }) => device.dataStore.getEntry(id)?.record;
    const baseRecords = changes.map(readRecord);
    await device.saveChanges(changes);
    writes.push(
      ...changes.map((change, index) => ({
        type: change.type,
        record: readRecord(change),
        baseRecord: baseRecords[index],
      })),
    );
  }

  /** Picks among the device's live records in creation order, as ids are random. */
  function pickRecord(device, type, index) {
    const ids = uniq(writes.map(({ record }) => record.id));
    const records = compact(
      ids.map(id => device.dataStore.getRecord(type, id)),
    );
    return records[index % records.length];
  }

  /** Gives every device one record of each type. */
  async function seedRecords() {
    const bike = buildRecordCreation('bike', {});
    await saveChanges(devices[0], [
      buildRecordCreation('profile', { id: account.userId }),
      bike,
      ...Object.keys(RECORD_TYPES)
        .filter(type => RECORD_TYPES[type].hasBike)
        .map(type => buildRecordCreation(type, { bikeId: bike.id })),
    ]);
    await syncEveryDevice();
  }

  async function syncEveryDevice() {
    for (const device of devices) {
      await device.completeSync();
    }
  }

  /** The first round uploads every edit, and the second distributes them. */
  async function convergeDevices() {
    await syncEveryDevice();
    await syncEveryDevice();
  }

  return {
    account,
    devices,
    writes,
    advanceClock(elapsedMs) {
      timeMs += elapsedMs;
    },
    buildRecordCreation,
    saveChanges,
    pickRecord,
    seedRecords,
    syncEveryDevice,
    convergeDevices,
    stop: () => Promise.all(devices.map(device => device.stop())),
  };
}
