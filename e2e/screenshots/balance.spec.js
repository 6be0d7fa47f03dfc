import { buildGarage, COIL_SHOCK } from '../../test/records';
import { LONG_SETUP_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

test('from front-heavy to balanced', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({
      setup: {
        name: LONG_SETUP_NAME,
        forkPsi: 66,
        forkSagMm: 40,
        shockSagMm: 14.3,
      },
    }),
  );
  await captureScreen('balance-badge');
  await phone.pressButton('Balance: Front-heavy');
  await captureScreen('balance');
  await phone.pressButton('Adjust the fork');
  await captureScreen('balance-correction');
  await phone.pressButton('Save and measure sag');
  await captureScreen('sag-check');
  await phone.pressButton('Skip fork sag');
  await captureScreen('balance-unmeasured');
  await phone.pressButton('Measure sag');
  await phone.fillField('Fork sag', '28');
  await phone.pressButton('Save sag');
  await captureScreen('balance-balanced');
});

test('a coil that is level but off target', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarage({
      bike: COIL_SHOCK.bike,
      setup: {
        ...COIL_SHOCK.setup,
        forkSagMm: 18,
        shockSagMm: 12,
        shockRebound: null,
      },
    }),
  );
  await phone.pressButton('Balance: Check sag');
  await captureScreen('balance-off-target');
});

test('uneven rebound', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage({ setup: { forkRebound: 11 } }));
  await phone.pressButton('Balance: Rear-heavy');
  await captureScreen('balance-rebound');
});
