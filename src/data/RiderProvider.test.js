import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createErrorResponse } from '../../test/inMemoryServer/errorResponse';
import { buildBike, buildGarage, buildProfile } from '../../test/records';
import {
  fillField,
  findField,
  pressButton,
  renderApp,
  renderBikeDetail,
  renderSignedIn,
} from '../../test/renderApp';
import { waitForRecords } from '../../test/waitForRecords';

const OFFLINE_BANNER = 'Offline – changes will sync';
const STORAGE_BANNER = 'Your phone is out of storage';

function getStorage({ services, server }) {
  return services.createStorage(`rider-${server.getUser().id}`);
}

async function saveRearTirePsi(psi) {
  await pressButton('Rear tire, 24 psi');
  await fillField('Rear tire', String(psi));
  await pressButton('Save');
}

describe('offline', () => {
  it('launches into the Garage under the banner', async () => {
    const { server, restartApp } = await renderSignedIn(buildGarage());
    server.isOffline = true;

    await restartApp();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByText('Trail 1')).toBeVisible();
  });

  it('uploads an edit and hides the banner on reconnect', async () => {
    const { account, setOffline } = await renderBikeDetail(buildGarage());
    await setOffline(true);
    await saveRearTirePsi(26);
    await screen.findByText(OFFLINE_BANNER);

    await setOffline(false);

    await waitForRecords(account, 'setup', [{ rearTirePsi: 26 }]);
    await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
  });
});

it('syncs when the app returns to the foreground', async () => {
  AppState.addEventListener.mockClear();
  const { account } = await renderSignedIn(buildGarage());
  account.putRecord('bike', buildBike({ name: 'Trail 2' }));

  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );

  expect(await screen.findByText('Trail 2')).toBeVisible();
});

it('does not call a refused sync request offline', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { server, restartApp } = await renderSignedIn(buildGarage());
  server.interceptRequest = () => createErrorResponse(404, 'NOT_FOUND');

  await restartApp();

  expect(await screen.findByText('Sync isn’t working right now')).toBeVisible();
  consoleError.mockRestore();
});

describe('a corrupt record', () => {
  async function renderWithCorruptRecord(type) {
    const app = await renderSignedIn(buildGarage());
    const [{ id }] = app.account.listRecords(type);
    await getStorage(app).setItem(`record:${type}:${id}`, '{"type":');
    return app;
  }

  it('is fetched again at launch', async () => {
    const { restartApp } = await renderWithCorruptRecord('bike');

    await restartApp();

    expect(await screen.findByText('Trail 1')).toBeVisible();
  });

  it.each(['profile', 'setup'])(
    'of type %s leaves the Garage usable offline on a full disk',
    async type => {
      const app = await renderWithCorruptRecord(type);
      app.server.isOffline = true;
      getStorage(app).isFull = true;

      await app.restartApp();

      await screen.findByText(OFFLINE_BANNER);
      expect(screen.getByText('Trail 1')).toBeVisible();
    },
  );
});

describe('a full disk', () => {
  it('says that an edit was not saved, and keeps the typed value', async () => {
    const app = await renderBikeDetail(buildGarage());
    getStorage(app).isFull = true;

    await saveRearTirePsi(26);

    expect(
      await screen.findByText('Not saved. Your phone may be out of storage.'),
    ).toBeOnTheScreen();
    expect(await findField('Rear tire')).toHaveDisplayValue('26');
    expect(app.account.listRecords('setup')).toMatchObject([
      { rearTirePsi: 24 },
    ]);
  });

  it('shows a banner in the Garage', async () => {
    const app = await renderSignedIn(buildGarage());
    getStorage(app).isFull = true;

    await app.restartApp();

    expect(await screen.findByText(STORAGE_BANNER)).toBeVisible();
  });

  it('is named as the cause of a failed first sync', async () => {
    const app = await renderApp();
    getStorage(app).isFull = true;

    await pressButton('Sign in with Apple');

    expect(await screen.findByText(STORAGE_BANNER)).toBeVisible();
  });
});

it('asks for an update when a newer release wrote the stored data', async () => {
  const app = await renderApp();
  await getStorage(app).setItem('formatVersion', '999');

  await pressButton('Sign in with Apple');

  expect(await screen.findByText('Update Stanchion')).toBeVisible();
});

describe('an edit that got a 401', () => {
  let app;

  beforeEach(async () => {
    app = await renderBikeDetail(buildGarage());
    app.server.sessions.clear();
    await saveRearTirePsi(26);
  });

  it('is uploaded after the rider signs in again', async () => {
    await pressButton('Sign in with Apple');

    await waitForRecords(app.account, 'setup', [{ rearTirePsi: 26 }]);
  });

  it('reaches neither the Garage nor the account of another rider', async () => {
    const otherAccount = app.server.getUser('other');
    otherAccount.putRecord('profile', buildProfile({ id: otherAccount.id }));
    app.services.identity.requestCredential.mockResolvedValue({
      credential: { provider: 'apple', identityToken: 'other' },
    });
    await screen.findByRole('button', { name: 'Sign in with Apple' });
    app.server.requests.length = 0;

    await pressButton('Sign in with Apple');

    await screen.findByRole('button', { name: 'Add bike' });
    expect(screen.queryByText('Trail 1')).toBeNull();
    expect(app.server.requests.map(({ route }) => route)).not.toContain(
      'POST /sync',
    );
  });
});

describe('a rejected setup', () => {
  let app;

  beforeEach(async () => {
    const garage = buildGarage();
    app = await renderBikeDetail(garage);
    app.server.refusals.set(garage.setup[0].id, 'It is locked.');
    await saveRearTirePsi(26);
    await screen.findByText('Saved on this phone only');
  });

  it('shows the local value under a marker with the reason', () => {
    expect(screen.getByText(/It is locked\./)).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Rear tire, 26 psi' }),
    ).toBeVisible();
  });

  it('is uploaded on Retry', async () => {
    app.server.refusals.clear();

    await pressButton('Retry');

    await waitForRecords(app.account, 'setup', [{ rearTirePsi: 26 }]);
  });

  it('returns to the server’s value on Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(
      await screen.findByRole('button', { name: 'Rear tire, 24 psi' }),
    ).toBeVisible();
  });
});
