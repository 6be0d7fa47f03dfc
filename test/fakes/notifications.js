import { createEventSource } from './eventSource';

export function createFakeNotifications() {
  const presses = createEventSource();
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    showNotification: jest.fn(async () => {}),
    scheduleNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    cancelAllNotifications: jest.fn(async () => {}),
    subscribeToPresses: presses.subscribe,
    emitPress: presses.emit,
  };
}
