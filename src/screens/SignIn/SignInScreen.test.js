import { screen } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import {
  pressButton,
  renderApp,
  renderSignedIn,
} from '../../../test/renderApp';

it('leads a new rider to profile setup', async () => {
  await renderApp();

  await pressButton('Sign in with Apple');

  expect(
    await screen.findByRole('heading', { name: 'About you' }),
  ).toBeOnTheScreen();
});

it('leads a returning rider to their bikes', async () => {
  await renderSignedIn(buildGarage());

  expect(screen.getByText('Trail 1')).toBeOnTheScreen();
});

it('sends nothing when the rider cancels the platform dialog', async () => {
  const { server, services } = await renderApp();
  services.identity.requestCredential.mockResolvedValue(null);

  await pressButton('Sign in with Apple');

  expect(server.requests.map(request => request.route)).not.toContain(
    'POST /auth/session',
  );
});

it('says that signing in needs a connection', async () => {
  const { setOffline } = await renderApp();
  await setOffline(true);

  await pressButton('Sign in with Apple');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('keeps the session across a restart', async () => {
  const { restartApp } = await renderSignedIn(buildGarage());

  await restartApp();

  expect(await screen.findByText('Trail 1')).toBeOnTheScreen();
});

it('discards a keychain token that outlived an uninstall', async () => {
  const { services, restartApp } = await renderSignedIn(buildGarage());
  await services.createStorage('app').clear();

  await restartApp();

  await screen.findByRole('button', { name: 'Sign in with Apple' });
  expect(await services.keychain.readToken()).toBeNull();
});
