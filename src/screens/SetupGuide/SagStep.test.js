import { screen } from '@testing-library/react-native';

import { COIL_SHOCK } from '../../../test/records';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderGuide } from '../../../test/renderGuide';

async function renderForkSag(garageFields) {
  await renderGuide(garageFields);
  await pressButton('Next: fork sag');
}

it('reads a decimal comma', async () => {
  await renderForkSag();

  await fillField('Fork sag', '28,5');

  expect(screen.getByText('17.8 %')).toBeVisible();
});

it('takes a percentage read off the stanchion', async () => {
  await renderForkSag();

  await pressButton('Enter as %');
  await fillField('Fork sag', '20');
  await pressButton('Enter a length');

  expect(screen.getByLabelText('Fork sag')).toHaveDisplayValue('32');
});

it.each([
  ['2,,4', 'Enter a number, like 28 or 28.5'],
  ['161', 'Enter 0 to 160 mm'],
])('refuses a sag of "%s"', async (text, expectedError) => {
  await renderForkSag();

  await fillField('Fork sag', text);
  await pressButton('Next: shock sag');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('measures again at the corrected pressure', async () => {
  await renderForkSag();
  await fillField('Fork sag', '40');

  await pressButton('Recheck at 99 psi');

  expect(screen.getByText('Fork · 99 psi')).toBeVisible();
  expect(screen.getByLabelText('Fork sag')).toHaveDisplayValue('');
});

it('asks for a new measurement when a correction returns to an earlier pressure', async () => {
  await renderForkSag();
  await fillField('Fork sag', '23');
  await pressButton('Recheck at 73 psi');
  await fillField('Fork sag', '40');
  await pressButton('Previous step');
  await fillField('Fork air', '86');
  await pressButton('Next: fork sag');

  await pressButton('Recheck at 73 psi');

  expect(screen.getByLabelText('Fork sag')).toHaveDisplayValue('');
});

it('lets the rider move on with a sag out of range', async () => {
  await renderForkSag();
  await fillField('Fork sag', '40');

  await pressButton('Move on anyway');

  expect(screen.getByText('Measure shock sag')).toBeVisible();
});

it('names both bands and asks for no correction inside the maker’s', async () => {
  await renderForkSag({ profile: { style: 'enduro' } });

  await fillField('Fork sag', '26');

  expect(
    screen.getByText(/your 18–23 % target.*maker’s 15–20 %/),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next: shock sag' })).toBeVisible();
});

it('does not warn about a sag inside the maker’s band', async () => {
  await renderForkSag({ profile: { style: 'enduro' } });

  await fillField('Fork sag', '26');

  expect(screen.getByText('Maker’s range')).toBeVisible();
});

it('proposes more than 120 psi once the rider adds a higher maximum', async () => {
  await renderForkSag({ bike: { forkChartId: null }, setup: { forkPsi: 120 } });
  await fillField('Fork sag', '40');

  await pressButton('Add the fork’s maximum');
  await fillField('Maximum pressure', '163');
  await pressButton('Save');

  expect(await screen.findByText('Recheck at 138 psi')).toBeVisible();
});

it('asks for a missing stroke, then rates the shock’s sag against it', async () => {
  await renderForkSag({ bike: { shockStrokeMm: null } });
  await pressButton('Skip fork sag');

  await fillField('Shock stroke', '62,5');
  await pressButton('Save stroke');
  await screen.findByText('Measure shock sag');
  await fillField('Shock sag', '17.5');

  expect(screen.getByText('28 %')).toBeVisible();
});

it('advises preload and then a spring for a coil, never air', async () => {
  await renderForkSag(COIL_SHOCK);
  await pressButton('Skip fork sag');

  await fillField('Shock sag', '19');

  expect(screen.getByText(/at most 2 turns.*stiffer 625 lb\/in/)).toBeVisible();
  expect(screen.queryByText(/\b(air|psi)\b/i)).toBeNull();
});
