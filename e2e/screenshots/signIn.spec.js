import { randomUUID } from 'node:crypto';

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
