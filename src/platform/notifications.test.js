import notifee, { TriggerType } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = {
  id: 'task-1',
  title: 'Service due',
  body: 'Trail 1 needs a lower leg service.',
  data: { bikeId: 'bike-1' },
};
const CONTENT = { ...MESSAGE, channelName: 'Maintenance' };

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications(createAsyncStorage('notifications'));
});

it('shows a notification that opens the app when pressed', async () => {
  await notifications.showNotification(CONTENT);

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { ...MESSAGE, android: { pressAction: { id: 'default' } } },
  ]);
});

it('posts to an Android channel named channelName', async () => {
  await notifications.showNotification(CONTENT);

  const [channel] = notifee.createChannel.mock.lastCall;
  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(channel).toMatchObject({
    id: notification.android.channelId,
    name: 'Maintenance',
  });
});

it('schedules a future notification without an exact alarm', async () => {
  const timestamp = Date.now() + 3_600_000;

  await notifications.scheduleNotification({ ...CONTENT, timestamp });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(MESSAGE),
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
    },
  );
});

it('shows a notification immediately when its timestamp has passed', async () => {
  await notifications.scheduleNotification({
    ...CONTENT,
    timestamp: Date.now() - 1,
  });

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('rejects when the system refuses a notification', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));

  await expect(notifications.showNotification(CONTENT)).rejects.toThrow(
    'Not allowed',
  );
});

it('cancels a notification by id', async () => {
  await notifications.cancelNotification('task-1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('task-1');
});

it('cancels all notifications', async () => {
  await notifications.cancelAllNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});
