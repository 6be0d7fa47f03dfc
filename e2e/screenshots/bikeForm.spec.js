import { buildGarage, buildProfile, COIL_SHOCK } from '../../test/records';
import { test } from '../support/screenshotFixtures';

test('new bike', async ({ phone, openGarage, captureScreen }) => {
  await openGarage({ profile: [buildProfile()] });
  await phone.pressButton('Add your first bike');
  await captureScreen('bike-form-new');
  await phone.pressButton('Save bike');
  await captureScreen('bike-form-errors');
  await phone.pressButton(/^Fork model/);
  await captureScreen('picker-brands');
  await phone.pressText('Fox');
  await captureScreen('picker-models');
  await phone.pressText('Fox 36');
  await captureScreen('picker-year');
  await phone.pressButton('2023');
  await phone.pressButton('FLOAT');
  await captureScreen('picker-damper');
  await phone.pressButton('GRIP2');
  await captureScreen('picker-travel');
  await phone.pressButton('160 mm');
  await phone.pressButton(/^Shock model/);
  await phone.fillField('Search shocks', 'EXT Aria');
  await captureScreen('picker-no-match');
  await phone.fillField('Search shocks', 'fox flaot');
  await captureScreen('picker-search');
  await phone.pressText('Fox FLOAT X');
  await captureScreen('picker-shock-year');
});

test('edit bike', async ({ phone, openBike, captureScreen }) => {
  await openBike(
    buildGarage({
      profile: { lengthUnit: 'in' },
      bike: {
        ...COIL_SHOCK.bike,
        type: 'emtb',
        name: 'The big orange one for bike park weekend',
      },
      setup: COIL_SHOCK.setup,
    }),
  );
  await phone.pressButton('Edit bike');
  await captureScreen('bike-form-edit');
  await phone.pressButton(/^Fork model/);
  await phone.fillField('Search forks', 'lyrik');
  await phone.pressText('RockShox Lyrik');
  await phone.pressButton('2024');
  await phone.pressButton('160 mm');
  await phone.fillField('Fork travel', '6.7');
  await phone.getText('Shock spring').scrollIntoViewIfNeeded();
  await captureScreen('bike-form-new-fork');
  await phone.pressText('Add your own limits');
  await phone.getText('Front tire width').scrollIntoViewIfNeeded();
  await captureScreen('bike-form-tires');
  await phone.getButton('Delete bike').scrollIntoViewIfNeeded();
  await captureScreen('bike-form-limits');
  await phone.pressButton('Delete bike');
  await captureScreen('bike-form-delete');
});
