import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import uniq from 'lodash/uniq';

/** Whether any device deleted the record or its bike. */
function wasDeleted({ id, bikeId }, writes) {
  return writes.some(
    ({ record }) => record.deletedAt && [id, bikeId].includes(record.id),
  );
}

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

function assertDeviceEqualsServer({ dataStore }, serverChanges) {
  assert.deepEqual(dataStore.getState().unsyncedEntries, []);
  for (const change of serverChanges) {
    assert.deepEqual(dataStore.getEntry(change.record.id), {
      ...change,
      status: 'synced',
    });
  }
}

function assertCompleteHistory({ dataStore }, writes) {
  const expectedEntries = writes
    .filter(({ type }) => type === 'historyEntry')
    .map(({ record }) => record)
    .filter(record => !wasDeleted(record, writes));
  const entries = dataStore
    .listRecords('bike')
    .flatMap(bike => dataStore.listRecords('historyEntry', bike.id));
  assert.deepEqual(
    listSortedIds(entries),
    uniq(listSortedIds(expectedEntries)),
  );
}

function assertWinningVersion(serverRecord, versions, writes) {
  const serverJson = JSON.stringify(serverRecord);
  if (wasDeleted(versions[0], writes)) {
    assert(serverRecord?.deletedAt, `Expected a tombstone, got ${serverJson}`);
    return;
  }
  const maxUpdatedAt = max(versions.map(({ updatedAt }) => updatedAt));
  assert(
    serverRecord?.updatedAt === maxUpdatedAt &&
      versions.some(version => isDeepStrictEqual(version, serverRecord)),
    `Expected the edit with updatedAt ${maxUpdatedAt}, got ${serverJson}`,
  );
}

function assertEditBeatsBase({ record, baseRecord }) {
  assert(
    !baseRecord || record.updatedAt > baseRecord.updatedAt,
    `updatedAt ${record.updatedAt} is not after that of the edited version`,
  );
}

/** Checks a simulation whose devices have all synced against the log of its writes. */
export async function assertInvariants({ account, devices, writes }) {
  const serverChanges = await account.listChanges();
  const versionsById = groupBy(
    writes.map(({ record }) => record),
    'id',
  );

  writes.forEach(assertEditBeatsBase);
  for (const [id, versions] of Object.entries(versionsById)) {
    const serverChange = serverChanges.find(({ record }) => record.id === id);
    assertWinningVersion(serverChange?.record, versions, writes);
  }
  assert.equal(serverChanges.length, Object.keys(versionsById).length);
  for (const device of devices) {
    assertDeviceEqualsServer(device, serverChanges);
    assertCompleteHistory(device, writes);
  }
}
