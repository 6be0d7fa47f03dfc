import { buildGarage } from '../../test/records';
import { buildGarageWithSetups } from '../../test/setupRecords';
import { LONG_SETUP_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

test('list, view, activate and compare', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarageWithSetups({
      parkSetup: { notes: 'Firmer for the jump lines.' },
    }),
  );
  await phone.pressText('Setups');
  await captureScreen('setups');
  await phone.pressText('Bike park');
  await captureScreen('setup-detail');
  await phone.pressButton('Use this setup');
  await captureScreen('setup-activate');
  await phone.pressButton('Close');
  await phone.pressText('Compare');
  await captureScreen('setups-compare');
  await phone.pressButton('Compare to, Bike park');
  await captureScreen('setups-compare-picker');
});

test('delete and rename, with long names', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarageWithSetups({ isWet: true, setup: { name: LONG_SETUP_NAME } }),
  );
  await phone.pressText('Setups');
  await captureScreen('setups-long-names');
  await phone.pressText(`${LONG_SETUP_NAME} (wet)`);
  await phone.pressButton('Delete setup');
  await captureScreen('setup-delete-active');
  await phone.pressButton('Close');
  await phone.pressText('Rename');
  await captureScreen('setup-rename');
  await phone.fillField('Name', ' ');
  await phone.pressButton('Save');
  await captureScreen('setup-rename-error');
});

test('delete the last setup', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage());
  await phone.pressText('Setups');
  await phone.pressText('Home trails');
  await phone.pressButton('Delete setup');
  await captureScreen('setup-delete-last');
  await phone.pressButton('Delete');
  await captureScreen('setups-empty');
});
