import { randomUUID } from 'node:crypto';

import { buildGarage } from '../../test/records';
import { test } from '../support/screenshotFixtures';

test('sign-in and guest tabs', async ({ phone, captureScreen }) => {
  await phone.page.goto('/');
  await phone.getButton('Browse guides').waitFor();
  await captureScreen('sign-in');
  await phone.pressButton('Browse guides');
  await phone.pressControl('tab', 'Garage');
  await captureScreen('guest-garage');
  await phone.pressControl('tab', 'Explore');
  await captureScreen('guest-explore');
});

test('an account deleted on another phone', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  const rider = await openGarage(buildGarage());
  await phone.setOffline(true);
  await rider.sendRequest('DELETE', '/account');
  await phone.setOffline(false);
  await phone.getText('Your account was deleted').waitFor();
  await captureScreen('sign-in-account-deleted');
});

test('first run', async ({ phone, captureScreen }) => {
  await phone.signIn(randomUUID());
  await phone.getText('About you').waitFor();
  await captureScreen('profile-setup');
  await phone.fillField('Your weight', '750');
  await phone.pressButton('Continue');
  await captureScreen('profile-setup-error');
  await phone.fillField('Your weight', '75');
  await phone.pressButton('Continue');
  await phone.setOffline(true);
  await captureScreen('garage-empty-offline');
});

test('first sync without a connection', async ({ phone, captureScreen }) => {
  await phone.page.route('**/api/sync*', route => route.abort());
  await phone.signIn(randomUUID());
  await phone.getText('Needs connection').waitFor();
  await captureScreen('first-sync-failed');
});

test('profile', async ({ phone, openGarage, captureScreen }) => {
  await openGarage(
    buildGarage({
      profile: {
        displayName: 'Demo rider with a forty-character name A',
        weightUnit: 'lb',
      },
    }),
  );
  await phone.pressButton('Settings');
  await phone.pressText('Profile and units');
  await captureScreen('profile');
  await phone.fillField(
    'Display name',
    'Demo rider with a forty-character name B',
  );
  await captureScreen('profile-end');
  await phone.pressButton('Back');
  await captureScreen('discard-changes');
});

test('a bike deleted on another phone', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  const garage = buildGarage();
  const rider = await openBike(garage);
  const deletedAt = new Date().toISOString();
  await phone.setOffline(true);
  await rider.pushRecords({
    bike: [{ ...garage.bike[0], updatedAt: deletedAt, deletedAt }],
  });
  await phone.setOffline(false);
  await phone.getText('This was deleted').waitFor();
  await captureScreen('deleted-record');
});
