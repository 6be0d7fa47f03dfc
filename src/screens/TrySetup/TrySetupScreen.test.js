import { screen, waitFor } from '@testing-library/react-native';

import { renderListing } from '../../../test/listings';
import {
  buildBike,
  buildGarage,
  buildProfile,
  buildSetup,
  COIL_SHOCK,
  getTimestampDaysAgo,
} from '../../../test/records';
import { pressButton, pressControl } from '../../../test/renderApp';

const OTHER_FORK = {
  bike: { forkModel: 'RockShox Lyrik', forkChartId: null },
  setup: { forkPsi: 70, shockPsi: 200 },
};

async function renderTrySetup(listing, garage) {
  const app = await renderListing(
    { displayName: 'Demo rider A', ...listing },
    garage,
  );
  await pressButton('Try on my bike');
  return app;
}

async function saveSetup(account) {
  await pressButton('Save as new setup');
  return waitFor(() => {
    const setups = account.listRecords('setup');
    const savedSetup = setups.find(setup => setup.source === 'explore');
    expect(savedSetup).toBeDefined();
    return savedSetup;
  });
}

it('previews what to change on the bike', async () => {
  await renderTrySetup({ setup: { forkPsi: 80 } });

  expect(await screen.findByText('Let out 6 psi')).toBeVisible();
});

it('warns that another model’s numbers don’t carry over', async () => {
  await renderTrySetup(OTHER_FORK);

  expect(
    await screen.findByText(/\(RockShox Lyrik\).* don’t carry over/),
  ).toBeVisible();
});

it('keeps the rider’s values where the model differs', async () => {
  const { account } = await renderTrySetup(OTHER_FORK);

  expect(await saveSetup(account)).toMatchObject({
    forkPsi: 86,
    shockPsi: 200,
  });
});

it('copies another model’s values on request', async () => {
  const { account } = await renderTrySetup(OTHER_FORK);

  await pressControl('radio', 'Use theirs');

  expect((await saveSetup(account)).forkPsi).toBe(70);
});

describe('with another model and no setup', () => {
  const garage = { profile: [buildProfile()], bike: [buildBike()] };

  it('preselects "Leave empty"', async () => {
    await renderTrySetup(OTHER_FORK, garage);

    expect(
      await screen.findByRole('radio', { name: 'Leave empty' }),
    ).toBeChecked();
  });

  it('offers the setup guide after the save', async () => {
    await renderTrySetup(OTHER_FORK, garage);

    await pressButton('Save as new setup');
    await pressButton('Start the setup guide');

    expect(await screen.findByText(/^Step 1 of/)).toBeVisible();
  });
});

it('explains why a coil’s values are not copied', async () => {
  await renderTrySetup(COIL_SHOCK);

  expect(await screen.findByText(/^Theirs has a coil/)).toBeVisible();
});

it('saves on the chosen bike', async () => {
  const garage = buildGarage();
  const parkBike = buildBike({
    name: 'Park bike',
    createdAt: getTimestampDaysAgo(9),
  });
  garage.bike.push(parkBike);
  const { account } = await renderTrySetup({}, garage);

  await pressControl('radio', 'Park bike');

  expect((await saveSetup(account)).bikeId).toBe(parkBike.id);
});

it('saves a wet setup as wet', async () => {
  const { account } = await renderTrySetup({ setup: { condition: 'wet' } });

  expect((await saveSetup(account)).condition).toBe('wet');
});

it('keeps the rider’s wet values in a wet setup', async () => {
  const garage = buildGarage();
  const [bike] = garage.bike;
  const wetSetup = buildSetup({
    bikeId: bike.id,
    baseSetupId: bike.activeSetupId,
    condition: 'wet',
    forkRebound: 7,
  });
  garage.setup.push(wetSetup);
  bike.activeSetupId = wetSetup.id;
  const listing = { bike: OTHER_FORK.bike, setup: { condition: 'wet' } };
  const { account } = await renderTrySetup(listing, garage);

  expect((await saveSetup(account)).forkRebound).toBe(7);
});

it('asks before a pressure above the fork’s maximum', async () => {
  const garage = buildGarage({ bike: { forkMaxPsi: 100 } });
  await renderTrySetup({ setup: { forkPsi: 110 } }, garage);

  await pressButton('Save as new setup');

  expect(
    await screen.findByText(/110 psi is above your fork’s maximum of 100 psi/),
  ).toBeVisible();
});

it('tells a rider without a bike to add one', async () => {
  await renderTrySetup({}, { profile: [buildProfile()] });

  expect(await screen.findByText('No bike to try it on')).toBeVisible();
});
