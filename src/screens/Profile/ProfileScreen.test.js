import { screen } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderSignedIn,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

async function openProfile(profile) {
  const app = await renderSignedIn(buildGarage({ profile }));
  await pressButton('Settings');
  await pressButton(/Profile and units/);
  return app;
}

it('shows a weight saved as 233 lb as 233 lb', async () => {
  await openProfile({ weightUnit: 'lb' });

  await fillField('Your weight', '233');
  await pressButton('Save');
  await pressButton(/Profile and units/);

  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('233');
});

it('converts the shown weight when the unit changes', async () => {
  await openProfile();

  await pressControl('radio', 'lb');

  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('165.3');
});

it('does not round the stored weight when only the unit changes', async () => {
  const { account } = await openProfile();

  await pressControl('radio', 'lb');
  await pressButton('Save');

  await waitForRecords(account, 'profile', [
    { weightUnit: 'lb', riderWeightKg: 75 },
  ]);
});

it('keeps an edit when the rider declines to discard it', async () => {
  await openProfile();
  await fillField('Your weight', '80');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your weight')).toHaveDisplayValue('80');
});

it('returns to the saved weight when the rider discards an edit', async () => {
  await openProfile();
  await fillField('Your weight', '80');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('75 kg')).toBeOnTheScreen();
});
