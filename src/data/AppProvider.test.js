import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../test/inMemoryServer/errorResponse';
import { buildGarage } from '../../test/records';
import {
  findButton,
  pressButton,
  renderApp,
  renderSignedIn,
} from '../../test/renderApp';
import { openRiderStorage } from './offlineCopyStore';

const DELETION_NOTICE = /Your garage is now erased from this phone too/;
const SIGN_IN_BUTTON = 'Sign in with Apple';
const EMPTY_COPY = { storageKeys: [], photoPaths: [] };

let app;

async function renderWithPhoto() {
  app = await renderSignedIn(buildGarage());
  app.services.photoFiles.paths.add(`${app.account.id}/photo.jpg`);
}

async function readOfflineCopy() {
  const { services, account } = app;
  return {
    storageKeys: await openRiderStorage(services, account.id).getAllKeys(),
    photoPaths: [...services.photoFiles.paths],
  };
}

/** Reports a connection, and waits for the requests that this starts. */
async function reconnect() {
  await app.setOffline(false);
  await act(() => new Promise(setImmediate));
}

function waitForRevocation() {
  return waitFor(() => expect(app.server.sessions.size).toBe(0));
}

describe('a sign-out while offline', () => {
  beforeEach(async () => {
    app = await renderSignedIn(buildGarage());
    await app.setOffline(true);
    for (const name of ['Settings', 'Sign out', 'Sign out of this phone']) {
      await pressButton(name);
    }
    await findButton(SIGN_IN_BUTTON);
  });

  it('revokes the session on reconnect', async () => {
    await reconnect();

    await waitForRevocation();
  });

  it('revokes the session at the next launch', async () => {
    app.server.isOffline = false;

    await app.restartApp();

    await waitForRevocation();
  });

  it('leaves no key with the user id', async () => {
    const keys = await app.services.createStorage('app').getAllKeys();

    expect(keys.join()).not.toContain(app.account.id);
  });
});

it('revokes the session of a rider who leaves a failed first sync', async () => {
  app = await renderApp();
  app.server.interceptRequest = ({ route }) =>
    route === 'GET /sync' ? createErrorResponse(503, 'UNAVAILABLE') : undefined;
  await pressButton(SIGN_IN_BUTTON);

  await pressButton('Back to sign-in');

  await waitForRevocation();
});

it('cancels the notifications of a session that is missing at launch', async () => {
  app = await renderSignedIn(buildGarage());
  await app.services.keychain.clearToken();
  app.services.notifications.cancelAllNotifications.mockClear();

  await app.restartApp();

  await findButton(SIGN_IN_BUTTON);
  expect(app.services.notifications.cancelAllNotifications).toHaveBeenCalled();
});

describe('an account deleted on another phone', () => {
  beforeEach(async () => {
    await renderWithPhoto();
    app.server.deleteUser(app.account);
  });

  it('is erased on reconnect', async () => {
    await reconnect();

    await screen.findByText(DELETION_NOTICE);
    expect(await readOfflineCopy()).toEqual(EMPTY_COPY);
  });

  it('is erased at the first launch after an update from release 1.0.0', async () => {
    await app.services
      .createStorage('app')
      .removeItem(`offlineCopy:${app.account.id}`);

    await app.restartApp();

    await screen.findByText(DELETION_NOTICE);
    expect(await readOfflineCopy()).toEqual(EMPTY_COPY);
  });

  it('is erased at the next launch after an interrupted attempt', async () => {
    const deleteDirectory = jest
      .spyOn(app.services.photoFiles, 'deleteDirectory')
      .mockRejectedValue(new Error('Interrupted'));
    await reconnect();
    await waitFor(() => expect(deleteDirectory).toHaveBeenCalled());
    deleteDirectory.mockRestore();

    await app.restartApp();

    await screen.findByText(DELETION_NOTICE);
    expect(await readOfflineCopy()).toEqual(EMPTY_COPY);
  });

  it('is not announced again when a later session ends', async () => {
    await reconnect();
    await screen.findByText(DELETION_NOTICE);
    await pressButton(SIGN_IN_BUTTON);
    await screen.findByText('About you');
    app.server.sessions.clear();

    await reconnect();

    await findButton(SIGN_IN_BUTTON);
    expect(screen.queryByText(DELETION_NOTICE)).toBeNull();
  });
});

describe('the offline copy of an expired session', () => {
  let expectedCopy;

  beforeEach(async () => {
    await renderWithPhoto();
    expectedCopy = await readOfflineCopy();
    app.server.sessions.clear();
    await reconnect();
    await findButton(SIGN_IN_BUTTON);
  });

  it('is erased when its account is deleted later', async () => {
    app.server.deleteUser(app.account);

    await reconnect();

    expect(await readOfflineCopy()).toEqual(EMPTY_COPY);
  });

  it('is kept when a restored backup lacks its account', async () => {
    app.server.users.clear();

    await reconnect();

    expect(await readOfflineCopy()).toEqual(expectedCopy);
  });

  it('is kept when the server has no status route', async () => {
    app.server.interceptRequest = () => createErrorResponse(404, 'NOT_FOUND');

    await reconnect();

    expect(await readOfflineCopy()).toEqual(expectedCopy);
  });
});
