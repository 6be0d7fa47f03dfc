import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { buildGarage } from '../../../test/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';

const isAiRequest = ({ route }) => route === 'POST /ai/suggest';

async function openAiSuggestion({ serverState, ...overrides } = {}) {
  const app = await renderBikeDetail(
    buildGarage({ profile: { hasAiConsent: true }, ...overrides }),
  );
  Object.assign(app.server, serverState);
  await pressButton(/^AI suggestion/);
  return app;
}

function expectSyncedActiveSetup(account, expectedValues) {
  return waitFor(() => {
    const [{ activeSetupId }] = account.listRecords('bike');
    expect(
      account.listRecords('setup').find(({ id }) => id === activeSetupId),
    ).toMatchObject(expectedValues);
  });
}

it('sends nothing before the rider agrees', async () => {
  const { server } = await openAiSuggestion({
    profile: { hasAiConsent: false },
  });

  await screen.findByRole('button', { name: 'Agree and ask' });

  expect(server.requests.filter(isAiRequest)).toEqual([]);
});

it('sends one request once the rider agrees', async () => {
  const { server } = await openAiSuggestion({
    profile: { hasAiConsent: false },
  });

  await pressButton('Agree and ask');
  await screen.findByText('Suggestion');

  expect(server.requests.filter(isAiRequest)).toHaveLength(1);
});

it('shows the suggestion beside the current value', async () => {
  await openAiSuggestion();

  expect(await screen.findByLabelText('from 86 to 82 psi')).toBeOnTheScreen();
});

it('saves the checked values over the active setup, with source ai', async () => {
  const { account } = await openAiSuggestion();

  await pressControl('checkbox', /^Shock air/);
  await pressButton('Use as new setup');

  await expectSyncedActiveSetup(account, {
    source: 'ai',
    forkPsi: 82,
    forkSagMm: null,
    forkHsc: 5,
    shockPsi: 185,
    shockSagMm: 15,
    shockLsc: 3,
  });
});

it('names the maximum before it keeps the rider’s higher pressure', async () => {
  await openAiSuggestion({ setup: { forkPsi: 130 } });

  await pressControl('checkbox', /^Fork air/);
  await pressButton('Use as new setup');

  expect(screen.getByText(/fork’s maximum of 120 psi/)).toBeOnTheScreen();
});

it('has nothing to apply when the setup already matches', async () => {
  await openAiSuggestion();
  await pressButton('Use as new setup');

  await pressButton('AI suggestion');

  expect(
    await screen.findByText('Your setup already matches'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Use as new setup')).toBeNull();
});

it('gives a first setup the calculator’s tire pressures', async () => {
  const { account } = await openAiSuggestion({ setup: null });

  await pressButton('Use as new setup');

  await expectSyncedActiveSetup(account, { frontTirePsi: 22, rearTirePsi: 24 });
});

it('refuses 300 psi from the server for a fork whose maximum is 120', async () => {
  await openAiSuggestion({
    bike: { forkMaxPsi: 120 },
    serverState: { isAiOutOfRange: true },
  });

  expect(
    await screen.findByRole('heading', { name: 'No reliable suggestion' }),
  ).toBeOnTheScreen();
});

it('withdraws a suggestion when the rider enters a lower maximum', async () => {
  await openAiSuggestion({ bike: { forkChartId: null } });

  await pressButton('Add the fork’s maximum');
  await fillField('Maximum pressure', '80');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'No reliable suggestion' }),
  ).toBeOnTheScreen();
});

it.each([
  [422, 'NO_RELIABLE_SUGGESTION', 'No reliable suggestion'],
  [503, 'UNAVAILABLE', 'Needs connection'],
  [409, 'AI_NOT_CONFIGURED', 'AI isn’t available'],
  [429, 'AI_QUOTA_EXCEEDED', 'That’s all for today'],
])('answers %d %s with "%s"', async (status, code, expectedHeading) => {
  const interceptRequest = request =>
    isAiRequest(request) ? createErrorResponse(status, code) : undefined;

  await openAiSuggestion({ serverState: { interceptRequest } });

  expect(
    await screen.findByRole('heading', { name: expectedHeading }),
  ).toBeOnTheScreen();
});

it('gets a suggestion on a retry after being offline', async () => {
  const { setOffline } = await openAiSuggestion({
    serverState: { isOffline: true },
  });
  await screen.findByRole('heading', { name: 'Needs connection' });

  await setOffline(false);
  await pressButton('Try again');

  expect(await screen.findByText('Suggestion')).toBeOnTheScreen();
});
