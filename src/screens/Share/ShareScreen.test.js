import { screen, waitFor } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import {
  fillField,
  pressButton,
  renderBikeDetail,
} from '../../../test/renderApp';

const ACCEPTED_RULES = { profile: { hasAcceptedCommunityRules: true } };
const PUBLIC_BIKE = { ...ACCEPTED_RULES, bike: { isPublic: true } };

async function renderShare(overrides) {
  const app = await renderBikeDetail(buildGarage(overrides));
  await pressButton(/^Share/);
  return app;
}

it('shares a bike after the rider agrees to the rules', async () => {
  const { account } = await renderShare();

  await pressButton('Share in Explore');
  await pressButton('Agree and share');

  await screen.findByText('Trail 1 is now in Explore');
  expect(account.listRecords('bike')[0].isPublic).toBe(true);
});

it('asks for the rules only once', async () => {
  await renderShare(ACCEPTED_RULES);

  await pressButton('Share in Explore');

  expect(await screen.findByText('Shared in Explore')).toBeVisible();
});

it('requires a display name', async () => {
  await renderShare(ACCEPTED_RULES);

  await fillField('Display name', '  ');
  await pressButton('Share in Explore');

  expect(await screen.findByText('Fill this in')).toBeVisible();
});

it('previews the display name as it is typed', async () => {
  await renderShare();

  await fillField('Display name', 'Demo rider B');

  expect(screen.getByText('Shared by Demo rider B')).toBeVisible();
});

it('saves a new display name for a shared bike', async () => {
  const { account } = await renderShare(PUBLIC_BIKE);

  await fillField('Display name', ' Demo rider B ');
  await pressButton('Save name');

  await waitFor(() =>
    expect(account.getRecord(account.id).displayName).toBe('Demo rider B'),
  );
});

it('stops sharing', async () => {
  const { account } = await renderShare(PUBLIC_BIKE);

  await pressButton('Stop sharing');

  await screen.findByText('Trail 1 is private again');
  expect(account.listRecords('bike')[0].isPublic).toBe(false);
});

it('still shows the bike as shared when stopping fails', async () => {
  const { server } = await renderShare(PUBLIC_BIKE);
  server.isOffline = true;

  await pressButton('Stop sharing');

  await screen.findByText('Needs connection');
  expect(screen.getByText('Shared in Explore')).toBeVisible();
});

it('sends the active setup to the share sheet', async () => {
  const { services } = await renderShare();

  await pressButton(/^Send setup as text/);

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Air pressure: 185 psi'),
  );
});
