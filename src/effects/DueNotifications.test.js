import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/services';
import { createInMemoryServer } from '../../test/inMemoryServer';
import { buildMaintainedGarage } from '../../test/maintenanceRecords';
import { pressButton, renderSignedIn } from '../../test/renderApp';
import { renderMaintenance } from '../../test/renderMaintenance';

const GARAGE = buildMaintainedGarage({
  tasks: [{ initialUsage: 49 }],
  rides: [{}],
});

function createPhoneWithPermission(permission) {
  const server = createInMemoryServer();
  const services = createFakeServices(server);
  services.notifications.getPermission.mockResolvedValue(permission);
  return { server, services };
}

it('names the task and the bike in one notification, also across a restart', async () => {
  const { services, restartApp } = await renderSignedIn(GARAGE);
  const { showNotification } = services.notifications;
  await waitFor(() => expect(showNotification).toHaveBeenCalled());

  await restartApp();
  await screen.findByText('Due now');

  expect(showNotification.mock.calls).toMatchObject([
    [
      {
        title: 'Fork lower legs due',
        body: 'Trail 1 has reached its interval of 50 h.',
      },
    ],
  ]);
});

it('opens the task whose notification launched the app', async () => {
  const { services, restartApp } = await renderSignedIn(GARAGE);
  const { showNotification } = services.notifications;
  await waitFor(() => expect(showNotification).toHaveBeenCalled());
  services.notifications.subscribeToPresses = listener => {
    listener(showNotification.mock.calls[0][0].data);
  };

  await restartApp();

  expect(await screen.findByText('51 / 50 h')).toBeVisible();
});

it('shows no progress until the rides have loaded', async () => {
  const { account, services, restartApp } = await renderSignedIn(GARAGE);
  const storage = services.createStorage(`rider-${account.id}`);
  const { getMany } = storage;
  let finishLoadingRides;
  storage.getMany = async keys => {
    if (keys.some(key => key.startsWith('record:ride:'))) {
      await new Promise(resolve => {
        finishLoadingRides = resolve;
      });
    }
    return getMany(keys);
  };

  await restartApp();
  await screen.findByText('Trail 1');
  expect(screen.queryByText('Fork lower legs')).toBeNull();

  finishLoadingRides();
  expect(await screen.findByText('Due now')).toBeVisible();
});

it('asks for permission when the first task is added', async () => {
  const { services } = await renderMaintenance(
    {},
    createPhoneWithPermission('undetermined'),
  );
  await pressButton('Add task');
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Save task');

  await screen.findByText('Task saved');
  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('shows the badges on the tab and the bike when notifications are denied', async () => {
  await renderSignedIn(GARAGE, createPhoneWithPermission('denied'));

  expect(
    await screen.findByRole('tab', { name: 'Garage, 1 task due' }),
  ).toBeVisible();
  expect(screen.getByText('Due now')).toBeVisible();
});

it('cancels the rider’s notifications when the session ends', async () => {
  const { server, services, setOffline } = await renderSignedIn(GARAGE);

  server.sessions.clear();
  await setOffline(false);

  await screen.findByRole('button', { name: 'Sign in with Apple' });
  expect(services.notifications.cancelAllNotifications).toHaveBeenCalled();
});
