import { act, screen, waitFor } from '@testing-library/react-native';

import { HARDTAIL } from '../../../test/records';
import { fillField, pressButton, pressControl } from '../../../test/renderApp';
import { pressButtons, renderGuide } from '../../../test/renderGuide';

const UNLISTED_HARDTAIL = { ...HARDTAIL.bike, forkChartId: null };

it('says when it starts from the chart’s nearest row', async () => {
  await renderGuide({ profile: { riderWeightKg: 120 } });

  expect(await screen.findByText(/this is its nearest row/)).toBeVisible();
});

it('offers the current pressure beside the factory’s', async () => {
  await renderGuide({ setup: { shockPsi: 185 } });

  await pressControl('radio', 'Current 185');

  expect(screen.getByLabelText('Shock air')).toHaveDisplayValue('185');
});

it('starts from an AI suggestion on request', async () => {
  await renderGuide();

  await pressButtons(/^Ask AI/, 'Agree and ask');

  expect(await screen.findByRole('radio', { name: 'AI 82' })).toBeChecked();
});

it('keeps the factory pressure when the AI answer is out of range', async () => {
  const { server } = await renderGuide({ profile: { hasAiConsent: true } });
  server.isAiOutOfRange = true;

  await pressButton(/^Ask AI/);

  expect(await screen.findByText('No reliable suggestion')).toBeVisible();
  expect(screen.getByLabelText('Fork air')).toHaveDisplayValue('86');
});

it('needs a typed pressure without a chart, and says where to find one', async () => {
  await renderGuide({ bike: UNLISTED_HARDTAIL });

  await pressButton('Next: fork sag');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in');
  expect(screen.getByText(/sticker on the back of a fork leg/)).toBeVisible();
});

it('asks before going on with a pressure above the maximum', async () => {
  await renderGuide();

  await fillField('Fork air', '130');
  await pressButton('Next: fork sag');

  expect(await screen.findByText(/fork’s maximum of 120 psi/)).toBeVisible();
});

it('keeps a measurement after going back', async () => {
  await renderGuide();
  await pressButton('Next: fork sag');
  await fillField('Fork sag', '28');

  await pressButtons('Previous step', 'Next: fork sag');

  expect(screen.getByLabelText('Fork sag')).toHaveDisplayValue('28');
});

it('goes back one page on Android’s back button', async () => {
  const { services } = await renderGuide();
  await pressButton('Next: fork sag');

  await act(() => services.backButton.emit());

  expect(screen.getByText('Step 1 of 4')).toBeVisible();
});

it('asks before closing with entries', async () => {
  await renderGuide();
  await fillField('Fork air', '90');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('skips the shock on a hardtail', async () => {
  await renderGuide({ bike: HARDTAIL.bike });

  await pressButtons('Next: fork sag', 'Skip fork sag');

  expect(screen.getByLabelText('Fork rebound')).toBeVisible();
  expect(screen.queryByLabelText('Shock rebound')).toBeNull();
});

it('saves the counted clicks on the bike', async () => {
  const { account } = await renderGuide({ bike: UNLISTED_HARDTAIL });
  await fillField('Fork air', '75');
  await pressButtons('Next: fork sag', 'Skip fork sag');

  await fillField('Clicks on the fork’s dial', '14');
  await pressButtons('Next: tires', 'Use these pressures', 'Save setup');

  await waitFor(() =>
    expect(account.listRecords('bike')).toMatchObject([{ forkMaxRebound: 14 }]),
  );
});
