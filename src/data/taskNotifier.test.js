import { createMemoryStorage } from '../../test/fakes/memoryStorage';
import { createFakeNotifications } from '../../test/fakes/notifications';
import { buildTask } from '../../test/maintenanceRecords';
import { trackTasks } from '../domain/maintenance';
import { createDataStore } from './dataStore';
import { createTaskNotifier } from './taskNotifier';

const TASK = buildTask({ lastDoneAt: '2026-01-01T12:00:00.000Z' });
const DUE_TASK = { ...TASK, initialUsage: 50 };
const DONE_TASK = { ...TASK, lastDoneAt: '2026-01-10T12:00:00.000Z' };
const CALENDAR_TASK = { ...TASK, intervalDays: 30 };

let dataStore;
let notifications;
let notifier;

function restartNotifier() {
  notifier = createTaskNotifier({ dataStore, notifications });
}

function updateNotifications(...tasks) {
  return notifier.updateNotifications(
    trackTasks(tasks, [], Date.now()),
    () => ({}),
  );
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-01-10T12:00:00Z') });
  dataStore = createDataStore({ storage: createMemoryStorage() });
  notifications = createFakeNotifications();
  restartNotifier();
});

afterEach(() => jest.useRealTimers());

it('notifies once for overlapping updates', async () => {
  await Promise.all([
    updateNotifications(DUE_TASK),
    updateNotifications(DUE_TASK),
  ]);

  expect(notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('does not notify again when rides leave and return within a cycle', async () => {
  await updateNotifications(DUE_TASK);
  await updateNotifications(TASK);
  await updateNotifications(DUE_TASK);

  expect(notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('does not notify again when Mark done is undone', async () => {
  await updateNotifications(DUE_TASK);
  await updateNotifications(DONE_TASK);
  await updateNotifications(DUE_TASK);

  expect(notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('notifies again in the next cycle', async () => {
  await updateNotifications(DUE_TASK);
  await updateNotifications({ ...DONE_TASK, initialUsage: 50 });

  expect(notifications.showNotification).toHaveBeenCalledTimes(2);
});

it('notifies of a due task once permission is granted', async () => {
  notifications.getPermission.mockResolvedValueOnce('denied');
  await updateNotifications(DUE_TASK);
  expect(notifications.showNotification).not.toHaveBeenCalled();

  await updateNotifications(DUE_TASK);

  expect(notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('schedules a calendar due date ahead, once', async () => {
  await updateNotifications(CALENDAR_TASK);
  await updateNotifications(CALENDAR_TASK);

  expect(notifications.scheduleNotification.mock.calls).toEqual([
    [{ id: TASK.id, timestamp: Date.parse('2026-01-31T12:00:00Z') }],
  ]);
});

it('neither repeats nor removes a notification that the system delivered on schedule', async () => {
  await updateNotifications(CALENDAR_TASK);
  jest.setSystemTime(Date.parse('2026-02-01T12:00:00Z'));
  restartNotifier();

  await updateNotifications(CALENDAR_TASK);

  expect(notifications.showNotification).not.toHaveBeenCalled();
  expect(notifications.cancelNotification).not.toHaveBeenCalled();
});

it('replaces the scheduled notification when the hours run out first', async () => {
  await updateNotifications(CALENDAR_TASK);
  await updateNotifications({ ...CALENDAR_TASK, initialUsage: 50 });

  expect(notifications.cancelNotification).toHaveBeenCalledWith(TASK.id);
  expect(notifications.showNotification).toHaveBeenCalledTimes(1);
});

it('removes the notification of a task that is marked done', async () => {
  await updateNotifications(DUE_TASK);
  await updateNotifications(DONE_TASK);

  expect(notifications.cancelNotification).toHaveBeenCalledWith(TASK.id);
});

it('cancels the scheduled notification of a deleted task', async () => {
  await updateNotifications(CALENDAR_TASK);
  await updateNotifications();

  expect(notifications.cancelNotification).toHaveBeenCalledWith(TASK.id);
});
