import notifee, { EventType } from '@notifee/react-native';

import { createNotificationPresses } from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const DATA = { bikeId: 'bike-1' };
const NOTIFICATION = { id: 'task-1', data: DATA };

const listener = jest.fn();

async function launchApp(initialNotification = null) {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const presses = createNotificationPresses();
  await jest.advanceTimersByTimeAsync(0);
  return presses;
}

async function emitEvent(registerHandler, type = EventType.PRESS) {
  const [handleEvent] = registerHandler.mock.lastCall;
  await handleEvent({ type, detail: { notification: NOTIFICATION } });
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
});

afterEach(() => jest.useRealTimers());

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a press from %s',
  async methodName => {
    const presses = await launchApp();
    presses.subscribeToPresses(listener);

    await emitEvent(notifee[methodName]);

    expect(listener.mock.calls).toEqual([[DATA]]);
  },
);

it('ignores a dismissal', async () => {
  const presses = await launchApp();
  presses.subscribeToPresses(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers the launch press to the first subscription only', async () => {
  const presses = await launchApp({ notification: NOTIFICATION });

  const unsubscribe = presses.subscribeToPresses(listener);
  unsubscribe();
  presses.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('delivers the launch press once when it also arrives as an event', async () => {
  const presses = await launchApp({ notification: NOTIFICATION });
  presses.subscribeToPresses(listener);

  await emitEvent(notifee.onBackgroundEvent);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers a later press of a notification with the same id', async () => {
  const presses = await launchApp({ notification: NOTIFICATION });
  presses.subscribeToPresses(listener);

  jest.advanceTimersByTime(60_000);
  await emitEvent(notifee.onForegroundEvent);

  expect(listener).toHaveBeenCalledTimes(2);
});

it('stops delivering after unsubscribe', async () => {
  const presses = await launchApp();
  const unsubscribe = presses.subscribeToPresses(listener);

  unsubscribe();
  await emitEvent(notifee.onForegroundEvent);

  expect(listener).not.toHaveBeenCalled();
});
