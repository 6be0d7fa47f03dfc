import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildMaintainedGarage,
  IMPORTED_RIDE,
} from '../../../test/maintenanceRecords';
import { buildBike } from '../../../test/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { renderMaintenance } from '../../../test/renderMaintenance';

async function renderRide(rideFields) {
  const garage = buildMaintainedGarage({
    bike: { stravaGearId: 'b1' },
    rides: [rideFields],
  });
  garage.bike.push(buildBike({ name: 'Big days' }));
  const app = await renderBikeDetail(garage);
  await pressButton(/^History/);
  await pressButton(/2 h · 20 km/);
  return app;
}

it('counts a ride that is logged by hand', async () => {
  await renderMaintenance({ tasks: [{ initialUsage: 39 }] });

  await pressButton(/^Log a ride/);
  await fillField('Minutes', '90');
  await pressButton('Save ride');

  expect(
    await screen.findByRole('button', { name: /^40.5 of 50 h Soon/ }),
  ).toBeVisible();
});

it('refuses a ride without a time', async () => {
  await renderMaintenance();

  await pressButton(/^Log a ride/);
  await pressButton('Save ride');

  expect(await screen.findByText('Fill this in')).toBeVisible();
});

it('edits a logged ride', async () => {
  await renderRide({});

  await fillField('Distance', '21,4');
  await pressButton('Save ride');

  expect(await screen.findByText('2 h · 21.4 km')).toBeVisible();
});

it('deletes a logged ride', async () => {
  await renderRide({});

  await pressButton('Delete ride');
  await pressButton('Delete');

  await screen.findByText('Ride deleted');
  expect(screen.queryByText('2 h · 20 km')).toBeNull();
});

it('moves an imported ride to another bike', async () => {
  await renderRide(IMPORTED_RIDE);

  await pressButton('Bike, Trail 1');
  await pressControl('radio', /^Big days/);

  expect(
    await screen.findByRole('button', { name: 'Bike, Big days' }),
  ).toBeVisible();
});

it('takes an ignored ride out of History', async () => {
  await renderRide(IMPORTED_RIDE);

  await fireEvent(
    screen.getByRole('switch', { name: 'Count this ride' }),
    'valueChange',
    false,
  );
  await pressButton('Close');

  expect(screen.queryByText('2 h · 20 km')).toBeNull();
});

it('links an imported ride to Strava by its exact id', async () => {
  const { services } = await renderRide(IMPORTED_RIDE);

  await pressControl('link', 'View on Strava');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://www.strava.com/activities/9007199254740993',
  );
});
