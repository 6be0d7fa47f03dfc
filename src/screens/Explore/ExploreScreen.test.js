import { screen, waitFor } from '@testing-library/react-native';

import { renderExplore } from '../../../test/listings';
import { buildGarage } from '../../../test/records';
import { fillField, pressButton, pressControl } from '../../../test/renderApp';

const LISTINGS = [
  {
    displayName: 'Demo rider A',
    bike: { brand: 'Canyon', model: 'Spectral', forkTravelMm: 150 },
  },
  {
    displayName: 'Demo rider B',
    bike: { brand: 'Orbea', model: 'Rise', type: 'emtb' },
  },
];

function expectOwners(expectedNames) {
  return waitFor(() =>
    expect(
      screen.getAllByText(/^Demo rider/).map(text => text.props.children),
    ).toEqual(expectedNames),
  );
}

function getLastSearch(server) {
  return server.requests.findLast(({ route }) => route === 'GET /explore')
    .query;
}

it('searches by brand', async () => {
  await renderExplore(LISTINGS);

  await fillField('Brand or model', ' canyon ');

  await expectOwners(['Demo rider A']);
});

it('filters by bike type', async () => {
  await renderExplore(LISTINGS);

  await pressControl('checkbox', 'E-MTB');

  await expectOwners(['Demo rider B']);
});

it('filters by travel in the sheet', async () => {
  await renderExplore(LISTINGS);

  await pressButton('Filters');
  await pressControl('radio', '150');
  await pressButton('Show bikes');

  await expectOwners(['Demo rider A']);
});

it('ranks by the rider’s bike at first', async () => {
  const garage = buildGarage();
  const { server } = await renderExplore(LISTINGS, garage);

  await screen.findByText('Canyon Spectral');

  expect(getLastSearch(server)).toEqual({ likeBikeId: garage.bike[0].id });
});

it('stops ranking when the chip is turned off', async () => {
  const { server } = await renderExplore(LISTINGS);

  await pressControl('checkbox', 'Like Trail 1');

  await waitFor(() => expect(getLastSearch(server)).toEqual({}));
});

it('leads from no results back to all bikes', async () => {
  await renderExplore(LISTINGS);
  await fillField('Brand or model', 'Penny-farthing');

  await pressButton('Show all bikes');

  await expectOwners(['Demo rider A', 'Demo rider B']);
});

it('invites the rider to share when nothing is shared', async () => {
  await renderExplore([]);

  await pressButton('Share my bike');

  expect(await screen.findByText('Only you see this bike')).toBeVisible();
});

it('repeats a failed search on reconnect', async () => {
  const { setOffline } = await renderExplore(LISTINGS);
  await setOffline(true);
  await pressControl('checkbox', 'MTB');
  await screen.findByText('Needs connection');

  await setOffline(false);

  await expectOwners(['Demo rider A']);
});

it('keeps the loaded bikes under a notice when the connection drops', async () => {
  const { setOffline } = await renderExplore(LISTINGS);
  await screen.findByText('Canyon Spectral');

  await setOffline(true);

  await screen.findByText('Needs connection');
  await expectOwners(['Demo rider A', 'Demo rider B']);
});

it('refreshes when the rider returns to the tab', async () => {
  const { server } = await renderExplore(LISTINGS);
  await screen.findByText('Canyon Spectral');
  await pressControl('tab', 'Garage');
  server.users.delete('Demo rider A');

  await pressControl('tab', 'Explore');

  await expectOwners(['Demo rider B']);
});

it('does not ask the rider to share a bike that is already shared', async () => {
  await renderExplore([], buildGarage({ bike: { isPublic: true } }));

  expect(await screen.findByText('No other bikes yet')).toBeVisible();
});

it('marks the rider’s own bike', async () => {
  await renderExplore([], buildGarage({ bike: { isPublic: true } }));

  await pressControl('checkbox', 'Like Trail 1');

  expect(await screen.findByText('Your bike')).toBeVisible();
});
