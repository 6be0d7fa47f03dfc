import { screen, waitFor } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import { pressButton, renderBikeDetail } from '../../../test/renderApp';
import { buildGarageWithSetups } from '../../../test/setupRecords';

async function renderCalculator(garage) {
  const app = await renderBikeDetail(garage);
  await pressButton(/^Tire pressure/);
  return app;
}

function waitForSetup(account, fields) {
  return waitFor(() =>
    expect(account.listRecords('setup')).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}

it('shows the weights that went into the result', async () => {
  await renderCalculator(buildGarage({ bike: { type: 'emtb' } }));

  expect(screen.getByText('104 kg in total')).toBeVisible();
});

it('shows the result in bar', async () => {
  await renderCalculator(buildGarage({ profile: { pressureUnit: 'bar' } }));

  expect(screen.getByRole('img', { name: 'Rear tire 1.7 bar' })).toBeVisible();
});

it('only leads back when the setup already has the pressures', async () => {
  await renderCalculator(buildGarage());

  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Home trails' })).toBeVisible();
});

it('starts a setup for a bike that has none', async () => {
  const { account } = await renderCalculator(buildGarage({ setup: null }));

  await pressButton('Use these pressures');

  await waitForSetup(account, { frontTirePsi: 22, rearTirePsi: 24 });
});

it('saves into the dry setup while its wet copy is active', async () => {
  const { account } = await renderCalculator(
    buildGarageWithSetups({ isWet: true, setup: { rearTirePsi: 28 } }),
  );

  await pressButton('Use these pressures');

  await waitForSetup(account, { name: 'Home trails', rearTirePsi: 24 });
});
