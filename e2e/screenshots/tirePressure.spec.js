import { buildGarage } from '../../test/records';
import { buildGarageWithSetups } from '../../test/setupRecords';
import { LONG_SETUP_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

test('the calculator', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage({ setup: { frontTirePsi: 25, rearTirePsi: 28 } }));
  await phone.pressButton(/^Tire pressure/);
  await captureScreen('tire-pressure');
  await phone.getControl('link', /tire pressure/).scrollIntoViewIfNeeded();
  await captureScreen('tire-pressure-terms');
});

test('a wet copy in bar, with a long name', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(
    buildGarageWithSetups({
      isWet: true,
      profile: { pressureUnit: 'bar', weightUnit: 'lb' },
      setup: { name: LONG_SETUP_NAME },
    }),
  );
  await phone.pressButton(/^Tire pressure/);
  await captureScreen('tire-pressure-wet');
});
