import { afterAll, beforeEach, expect, it } from 'vitest';

import {
  buildBikeChange,
  buildDeletion,
  buildEdit,
  buildSetupChange,
} from '../support/changes.js';
import {
  createRider,
  startTestInstance,
  startTestServer,
} from '../support/testServer.js';

const PHONE_COUNT = 6;
const PUSHES_PER_PHONE = 15;

const firstInstance = await startTestServer();
const secondInstance = await startTestInstance(
  firstInstance.database.connection,
);
let phones;

afterAll(secondInstance.stop);

beforeEach(async () => {
  const session = await firstInstance.signIn();
  phones = Array.from({ length: PHONE_COUNT }, (value, index) =>
    createRider(
      index % 2 === 0 ? firstInstance.url : secondInstance.url,
      session,
    ),
  );
});

async function pushBikeBatches(phone, batchSize) {
  const pushedIds = [];
  for (let index = 0; index < PUSHES_PER_PHONE; index += 1) {
    const results = await phone.pushChanges(
      ...Array.from({ length: batchSize }, () => buildBikeChange()),
    );
    pushedIds.push(...results.map(result => result.id));
  }
  return pushedIds;
}

/** Follows the cursor until a pull that started after `signal` aborted reaches the last page. */
async function pullUntilAborted(phone, signal) {
  const pulledIds = [];
  let page = { cursor: 0 };
  let isFinalPull = false;
  while (!isFinalPull || page.hasMore) {
    isFinalPull = signal.aborted;
    page = await phone.pullChanges(page.cursor);
    pulledIds.push(...page.changes.map(change => change.record.id));
  }
  return pulledIds.sort();
}

it('delivers each concurrently pushed record exactly once through either instance', async () => {
  const controller = new AbortController();
  const pulls = phones
    .slice(0, 2)
    .map(phone => pullUntilAborted(phone, controller.signal));

  // Unequal batches make a later transaction finish sooner than an earlier one.
  const pushedIds = await Promise.all(
    phones.map((phone, index) => pushBikeBatches(phone, 1 + index * 5)),
  );
  controller.abort();

  const expectedIds = pushedIds.flat().sort();
  expect(await Promise.all(pulls)).toEqual([expectedIds, expectedIds]);
});

it('keeps the latest of concurrent edits', async () => {
  const bike = buildBikeChange();

  await Promise.all(
    phones.map((phone, index) =>
      phone.pushChanges(
        buildEdit(bike, {
          name: `Edit ${index}`,
          updatedAt: `2026-06-0${9 - index}T10:00:00.000Z`,
        }),
      ),
    ),
  );

  expect(await phones[0].pullRecord(bike.record.id)).toMatchObject({
    name: 'Edit 0',
  });
});

it('leaves no live setup that was pushed during the deletion of its bike', async () => {
  const bike = buildBikeChange();
  await phones[0].pushChanges(bike);

  await Promise.all(
    phones.map((phone, index) =>
      phone.pushChanges(
        index === 2 ? buildDeletion(bike) : buildSetupChange(bike.record.id),
      ),
    ),
  );

  const { changes } = await phones[0].pullChanges();
  expect(changes.map(change => Boolean(change.record.deletedAt))).toEqual(
    Array(PHONE_COUNT).fill(true),
  );
});
