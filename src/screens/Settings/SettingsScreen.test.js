import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/services';
import { createInMemoryServer } from '../../../test/inMemoryServer';
import { buildGarage } from '../../../test/records';
import {
  pressButton,
  pressControl,
  renderBikeDetail,
  renderSignedIn,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

async function openSettings(overrides, options) {
  const app = await renderSignedIn(buildGarage(overrides), options);
  await pressButton('Settings');
  return app;
}

const getConsentSwitch = () =>
  screen.getByRole('switch', { name: 'AI suggestions' });

/** `toBeChecked` does not read the `on` prop of the Android switch. */
function getConsentValue() {
  const { value, on } = getConsentSwitch().props;
  return value ?? on;
}

function setAiConsent(hasAiConsent) {
  return fireEvent(getConsentSwitch(), 'valueChange', hasAiConsent);
}

it('withdraws AI consent', async () => {
  const { account } = await openSettings({ profile: { hasAiConsent: true } });

  await setAiConsent(false);

  await waitForRecords(account, 'profile', [{ hasAiConsent: false }]);
});

it('links the support address in the privacy text', async () => {
  const { services } = await openSettings();
  await pressButton('Privacy');

  await pressControl('link', 'support@stanchion.example');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'mailto:support@stanchion.example',
  );
});

it('shows the license of a dependency', async () => {
  await openSettings();
  await pressButton('Open-source licenses');

  await pressButton(/^@babel\/runtime/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeVisible();
});

describe('notifications', () => {
  async function openWithPermission(permission) {
    const server = createInMemoryServer();
    const services = createFakeServices(server);
    services.notifications.getPermission.mockResolvedValue(permission);
    return openSettings({}, { server, services });
  }

  it('opens the system settings after a refusal', async () => {
    const { services } = await openWithPermission('denied');

    await pressButton(/^Notifications.*Off/);

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  it('asks for permission the first time', async () => {
    await openWithPermission('undetermined');

    await pressButton(/^Notifications.*Turn on/);

    expect(await screen.findByText('On for due maintenance')).toBeVisible();
  });
});

describe('sync', () => {
  async function openWithRejectedProfile() {
    const app = await openSettings();
    app.server.refusals.set(app.account.id, 'It is locked.');
    await setAiConsent(true);
    await screen.findByRole('button', { name: 'Retry' });
    return app;
  }

  it('lists what is pending while offline', async () => {
    const { setOffline } = await openSettings();
    await setOffline(true);

    await setAiConsent(true);

    expect(
      await screen.findByText('Only on this phone: your profile'),
    ).toBeVisible();
  });

  it('names a rejected record with its reason', async () => {
    await openWithRejectedProfile();

    expect(screen.getByText('Your profile')).toBeVisible();
    expect(screen.getByText(/accept this change: It is locked/)).toBeVisible();
  });

  it('uploads a rejected record on Retry', async () => {
    const { server, account } = await openWithRejectedProfile();
    server.refusals.clear();

    await pressButton('Retry');

    await waitForRecords(account, 'profile', [{ hasAiConsent: true }]);
  });

  it('restores the server’s version on Discard', async () => {
    await openWithRejectedProfile();

    await pressButton('Discard');
    await pressButton('Discard change');

    // The app reopens at the Garage once the profile has been pulled again.
    await pressButton('Settings');
    expect(getConsentValue()).toBe(false);
  });

  it('keeps the record on Discard while offline', async () => {
    const { server } = await openWithRejectedProfile();
    server.isOffline = true;

    await pressButton('Discard');
    await pressButton('Discard change');

    await screen.findByText('Needs connection');
    expect(getConsentValue()).toBe(true);
  });
});

describe('sign-out', () => {
  it('cancels the rider’s notifications', async () => {
    const { services } = await openSettings();

    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await screen.findByRole('button', { name: 'Sign in with Apple' });
    expect(services.notifications.cancelAllNotifications).toHaveBeenCalled();
  });

  it('keeps an unsynced edit when the rider cancels at the warning', async () => {
    const { account, setOffline } = await openSettings();
    await setOffline(true);
    await setAiConsent(true);

    await pressButton('Sign out');
    await screen.findByText('1 change hasn’t synced');
    await pressButton('Stay signed in');
    await setOffline(false);

    await waitForRecords(account, 'profile', [{ hasAiConsent: true }]);
  });

  it('warns about a photo that has not been uploaded', async () => {
    const { services, setOffline } = await renderBikeDetail(buildGarage());
    services.photoPicker.pickPhotos.mockResolvedValue({
      status: 'picked',
      uris: ['file:///picked.jpg'],
    });
    await setOffline(true);
    for (const name of [/^Photos/, 'Add photos', 'Back', 'Back', 'Settings']) {
      await pressButton(name);
    }

    await pressButton('Sign out');

    expect(screen.getByText(/you lose your changes to 1 photo/)).toBeVisible();
  });
});

it('needs a connection to delete the account', async () => {
  const { server } = await openSettings();
  await pressButton('Delete account');
  server.isOffline = true;

  await pressButton('Delete my account');
  await pressButton('Delete forever');

  expect(await screen.findByText('Needs connection')).toBeVisible();
});
