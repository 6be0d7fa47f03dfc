import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { App } from '../src/App';
import { createFakeServices } from './fakes/services';
import { createInMemoryServer } from './inMemoryServer';
import { expectLabeledControls, setMountedApp } from './mountedApp';

// The default of one second is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// A query that is in flight at unmount starts its garbage collection timer
// after the cache is cleared, which would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

async function mountApp(services) {
  setMountedApp(await render(<App services={services} />));
}

/** Launches the app signed out, as on a fresh install. */
export async function renderApp({
  server = createInMemoryServer(),
  services = createFakeServices(server),
} = {}) {
  await mountApp(services);

  return {
    server,
    services,
    async restartApp() {
      await screen.unmount();
      await mountApp(services);
    },
    async setOffline(isOffline) {
      server.isOffline = isOffline;
      await act(() => services.connectivity.emit(!isOffline));
    },
  };
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits for a control and presses it. Every control on screen must have a label. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  expectLabeledControls();
  await userEvent.press(control);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Finds the input with this label. The sheet around it can have the same one. */
export async function findField(label) {
  const elements = await screen.findAllByLabelText(label);
  return elements.find(element => element.type === 'TextInput');
}

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  await userEvent.paste(await findField(label), text);
}

/**
 * Puts records by type (see `buildGarage`) on the server, signs in and waits
 * for the Garage. `account` reads and writes the rider's records on the server.
 */
export async function renderSignedIn(
  recordsByType,
  { server = createInMemoryServer(), services } = {},
) {
  const account = server.getUser();
  account.putRecords(recordsByType);
  const app = await renderApp({ server, services });
  await pressButton('Sign in with Apple');
  await findButton('Add bike');
  return { ...app, account };
}

/** Like `renderSignedIn`, then opens the first bike. */
export async function renderBikeDetail(recordsByType, options) {
  const app = await renderSignedIn(recordsByType, options);
  await userEvent.press(screen.getByText(recordsByType.bike[0].name));
  return app;
}
