import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../test/records';
import { LONG_SETUP_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

test('setup editor', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage());
  await phone.pressButton('Edit');
  await captureScreen('editor');
  await phone.fillField('Air pressure', '88');
  await phone.pressButton('Increase Rebound');
  await captureScreen('editor-changed');
  await phone.pressControl('radio', 'Open');
  await phone.getButton('Add a second air chamber').scrollIntoViewIfNeeded();
  await captureScreen('editor-origin');
  await phone.fillField('Air pressure', '125');
  await phone.pressButton('Save 3 changes');
  await captureScreen('editor-excess-pressure');
  await phone.pressButton('Cancel');
  await phone.fillField('Sag', '2,,4');
  await phone.pressControl('radio', 'Tires');
  await captureScreen('editor-tires');
  await phone.pressControl('radio', 'Notes');
  await captureScreen('editor-notes');
  await phone.pressButton('Save 4 changes');
  await captureScreen('editor-error');
});

test('editor of a coil shock with a long name', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({
      profile: { lengthUnit: 'in' },
      bike: COIL_SHOCK.bike,
      setup: {
        ...COIL_SHOCK.setup,
        name: LONG_SETUP_NAME,
      },
    }),
  );
  await phone.pressButton('Edit');
  await phone.pressControl('radio', 'Shock');
  await captureScreen('editor-coil');
});

test('first setup of a hardtail', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(buildGarage({ bike: HARDTAIL.bike, setup: null }));
  await phone.pressText('Enter by hand');
  await captureScreen('editor-new');
});

test('adjusting one value', async ({ phone, openBike, captureScreen }) => {
  await openBike(
    buildGarage({
      profile: { pressureUnit: 'bar', suspensionPressureUnit: 'psi' },
    }),
  );
  for (const [label, name] of [
    ['Fork sag', 'adjust-sag'],
    ['Fork air', 'adjust-pressure'],
    ['Shock rebound', 'adjust-rebound'],
    ['Rear tire', 'adjust-tire'],
  ]) {
    await phone.pressButton(new RegExp(`^${label},`));
    await captureScreen(name);
    await phone.pressButton(`Increase ${label}`);
    await captureScreen(`${name}-changed`);
    await phone.pressButton('Save');
    await phone.getText(`${label} saved`).waitFor();
    await phone.waitForToastToHide();
  }
});
