import { screen } from '@testing-library/react-native';

import { renderExplore, renderListing } from '../../../test/listings';
import { buildGarage } from '../../../test/records';
import { fillField, pressButton, pressControl } from '../../../test/renderApp';

const LISTING = { displayName: 'Demo rider A' };

async function blockOwner() {
  await pressButton(/^Block Demo rider A/);
  await pressButton('Block');
}

it('shows the setup in the viewer’s units', async () => {
  await renderListing(
    LISTING,
    buildGarage({ profile: { pressureUnit: 'bar' } }),
  );

  expect(await screen.findByLabelText('Fork air, 5.9 bar')).toBeVisible();
});

it('offers nothing to try on a listing without a setup', async () => {
  await renderListing({ ...LISTING, setup: null });

  await screen.findByText('Shared by Demo rider A');
  expect(screen.queryByRole('button', { name: 'Try on my bike' })).toBeNull();
});

it('says when a search result is no longer shared', async () => {
  const { owners } = await renderExplore([LISTING]);
  await screen.findByText('Demo rider A');
  const [bike] = owners[0].listRecords('bike');
  owners[0].putRecord('bike', { ...bike, isPublic: false });

  await pressButton(/Demo rider A/);

  expect(await screen.findByText('No longer shared')).toBeVisible();
});

it('sends a report with its reason and details', async () => {
  const { account } = await renderListing(LISTING);

  await pressButton(/^Report this bike/);
  await pressControl('radio', 'Unsafe settings');
  await fillField('Details', ' Far too much air ');
  await pressButton('Send report');

  await screen.findByText('Nothing shared yet');
  expect(account.reports).toMatchObject([
    { reason: 'unsafe', comment: 'Far too much air' },
  ]);
});

it('requires a reason for a report', async () => {
  await renderListing(LISTING);

  await pressButton(/^Report this bike/);
  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason')).toBeVisible();
});

it('hides the bikes of a blocked rider', async () => {
  await renderListing(LISTING);

  await blockOwner();

  expect(await screen.findByText('Nothing shared yet')).toBeVisible();
});

it('shows the bikes of a rider who is unblocked in Settings', async () => {
  await renderListing(LISTING);
  await blockOwner();
  await pressControl('tab', 'Garage');
  await pressButton('Settings');
  await pressButton(/^Blocked riders/);

  await pressButton('Unblock Demo rider A');
  await screen.findByText('No one is blocked');
  await pressButton('Back');
  await pressButton('Back');
  await pressControl('tab', 'Explore');

  expect(await screen.findByText('Demo rider A')).toBeVisible();
});
