import {
  buildBike,
  buildGarage,
  COIL_SHOCK,
  getTimestampDaysAgo,
  HARDTAIL,
} from '../../test/records';
import { LONG_BIKE_NAME } from '../support/longNames';
import { test } from '../support/screenshotFixtures';

test('the demo rider’s Garage', async ({ phone, captureScreen }) => {
  await phone.signIn('demo');
  await phone.getControl('progressbar').waitFor();
  await captureScreen('garage-demo');
});

test('a wet coil bike in bar, with long names', async ({
  openGarage,
  captureScreen,
}) => {
  const garage = buildGarage({
    profile: { pressureUnit: 'bar' },
    bike: {
      ...COIL_SHOCK.bike,
      name: LONG_BIKE_NAME,
    },
    setup: { ...COIL_SHOCK.setup, condition: 'wet' },
  });
  const hardtail = buildBike({
    ...HARDTAIL.bike,
    name: 'Steel hardtail for the Tweed Valley mud',
    createdAt: getTimestampDaysAgo(30),
  });
  await openGarage({ ...garage, bike: [...garage.bike, hardtail] });
  await captureScreen('garage-wet-long-names');
});

test('a bike without a setup', async ({ openGarage, captureScreen }) => {
  await openGarage(buildGarage({ setup: null }));
  await captureScreen('garage-no-setup');
});
