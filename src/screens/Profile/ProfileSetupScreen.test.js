import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function openProfileSetup(countryCode = 'GB') {
  const app = await renderApp();
  app.services.region.getCountryCode.mockReturnValue(countryCode);
  await pressButton('Sign in with Apple');
  return app;
}

it('saves a weight typed with a decimal comma', async () => {
  const { server } = await openProfileSetup();

  await fillField('Your weight', '75,5');
  await pressButton('Continue');

  await waitFor(() =>
    expect(server.getUser().listRecords('profile')).toMatchObject([
      { riderWeightKg: 75.5, gearWeightKg: 5 },
    ]),
  );
});

it('opens the empty Garage after saving', async () => {
  await openProfileSetup();

  await fillField('Your weight', '75');
  await pressButton('Continue');

  expect(
    await screen.findByRole('button', { name: 'Add your first bike' }),
  ).toBeOnTheScreen();
});

it.each([
  ['GB', '', 'Fill this in'],
  ['GB', '7,,5', 'Enter a number, like 28 or 28.5'],
  ['GB', '200', 'Enter 30 to 160 kg'],
  ['US', '50', 'Enter 66.2 to 352.7 lb'],
])(
  'in region %s, answers the weight "%s" with "%s"',
  async (countryCode, text, expectedError) => {
    await openProfileSetup(countryCode);

    await fillField('Your weight', text);
    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  },
);

it('waits for a complete pull before it asks for a profile', async () => {
  const { server } = await renderApp();
  server.interceptRequest = ({ route }) =>
    route === 'GET /sync' ? createErrorResponse(503, 'UNAVAILABLE') : undefined;

  await pressButton('Sign in with Apple');

  expect(
    await screen.findByRole('heading', { name: 'Needs connection' }),
  ).toBeOnTheScreen();
});
