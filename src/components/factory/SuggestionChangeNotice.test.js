import { screen } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import { pressButton, renderBikeDetail } from '../../../test/renderApp';

const NOTICE_TITLE = 'Factory suggestion changed';

/** Opens a bike, then syncs a profile edit from another phone. The enduro sag band shows that it has arrived. */
async function openBikeAndEditProfile(fields) {
  const app = await renderBikeDetail(buildGarage());
  const [profile] = app.account.listRecords('profile');
  app.account.putRecord('profile', {
    ...profile,
    ...fields,
    style: 'enduro',
    updatedAt: new Date().toISOString(),
  });
  await app.setOffline(false);
  await screen.findByText('18–23');
  return app;
}

it('names both new pressures in one note after a change of weight', async () => {
  await openBikeAndEditProfile({ riderWeightKg: 80 });

  expect(
    screen.getByText(
      'Fork: now 89 psi, was 86 psi. Shock: now 176 psi, was 165 psi.',
    ),
  ).toBeOnTheScreen();
});

it('stays away when the new weight gives the same suggestion', async () => {
  await openBikeAndEditProfile({ gearWeightKg: 4 });

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

it('stays dismissed after a restart', async () => {
  const { restartApp } = await openBikeAndEditProfile({ riderWeightKg: 80 });

  await pressButton('Dismiss');
  await restartApp();
  await pressButton(/^Trail 1/);
  await screen.findByText('Fork · Fox 36');

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});

it('goes once the rider has reviewed the settings', async () => {
  await openBikeAndEditProfile({ riderWeightKg: 80 });

  await pressButton('Review');
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Edit bike' });

  expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen();
});
