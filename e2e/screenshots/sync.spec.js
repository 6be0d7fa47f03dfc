import { randomUUID } from 'node:crypto';

import { buildGarage } from '../../test/records';
import { test } from '../support/screenshotFixtures';

const SYNC_URL = '**/api/sync*';

function answerWithInvalidBody(route) {
  return route.fulfill({ json: {} });
}

function refuseStorageWrites() {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The disk is full', 'QuotaExceededError');
  };
}

test('sync failures in the Garage', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  await openGarage(buildGarage());
  await phone.setOffline(true);
  await phone.getText('Offline – changes will sync').waitFor();
  await captureScreen('sync-offline');

  await phone.page.route(SYNC_URL, answerWithInvalidBody);
  await phone.setOffline(false);
  await phone.getText('Sync isn’t working right now').waitFor();
  await captureScreen('sync-unexpected');

  await phone.page.evaluate(refuseStorageWrites);
  await phone.page.unroute(SYNC_URL);
  await phone.getText('Your phone is out of storage').waitFor();
  await captureScreen('sync-storage-full');
});

test('first sync with an invalid response', async ({
  phone,
  captureScreen,
}) => {
  await phone.page.route(SYNC_URL, answerWithInvalidBody);
  await phone.signIn(randomUUID());
  await phone.getText('Sync isn’t working right now').waitFor();
  await captureScreen('first-sync-unexpected');
});
