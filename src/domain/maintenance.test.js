import {
  buildRide,
  buildTask,
  SEALANT_TASK,
} from '../../test/maintenanceRecords';
import { DAY_MS } from '../../test/records';
import {
  calculateTaskProgress,
  calculateUsageAt,
  trackTasks,
} from './maintenance';

const lastDoneAt = '2026-01-01T12:00:00.000Z';
const NOW = '2026-05-10T12:00:00.000Z';
const MAY_RIDES = ['09', '05', '01'].map(day =>
  buildRide({ startDate: `2026-05-${day}T10:00:00.000Z` }),
);

function getTimeOnDay(day) {
  return Date.parse(lastDoneAt) + day * DAY_MS;
}

it.each([
  [39.9, 'ok'],
  [40, 'soon'],
  [49.9, 'soon'],
  [50, 'due'],
])('rates %d of 50 hours as %s', (initialUsage, expectedState) => {
  const task = buildTask({ lastDoneAt, initialUsage });

  expect(calculateTaskProgress(task, [], NOW).state).toBe(expectedState);
});

it('counts only the rides after the last done date', () => {
  const task = buildTask({ lastDoneAt: '2026-05-04T12:00:00.000Z' });

  expect(calculateTaskProgress(task, MAY_RIDES, NOW).usedSinceDone).toBe(4);
});

it('leaves out a ride that starts at the last done time, however it is written', () => {
  const ride = buildRide({ startDate: '2026-01-01T12:00:00Z' });

  expect(
    calculateTaskProgress(buildTask({ lastDoneAt }), [ride], NOW).usedSinceDone,
  ).toBe(0);
});

it('leaves out ignored rides', () => {
  const ride = { ...MAY_RIDES[0], isIgnored: true };

  expect(
    calculateTaskProgress(buildTask({ lastDoneAt }), [ride], NOW).usedSinceDone,
  ).toBe(0);
});

it('adds ridden kilometers to the initial usage', () => {
  const task = buildTask({
    lastDoneAt,
    intervalKind: 'km',
    intervalValue: 500,
    initialUsage: 100,
  });

  expect(calculateTaskProgress(task, MAY_RIDES, NOW).usedSinceDone).toBe(160);
});

it('reaches 80 % despite floating-point error', () => {
  const task = buildTask({ lastDoneAt, intervalValue: 3, initialUsage: 2.4 });

  expect(calculateTaskProgress(task, [], NOW).state).toBe('soon');
});

it.each([
  [71, 'ok'],
  [72, 'soon'],
  [89, 'soon'],
  [90, 'due'],
])('rates sealant every 90 days on day %d as %s', (day, expectedState) => {
  const task = buildTask({ ...SEALANT_TASK, lastDoneAt });

  expect(calculateTaskProgress(task, [], getTimeOnDay(day))).toMatchObject({
    usedSinceDone: day,
    state: expectedState,
  });
});

it('is due by the calendar when the hours are not used up', () => {
  const task = buildTask({ lastDoneAt, intervalDays: 365 });

  expect(
    calculateTaskProgress(task, MAY_RIDES, getTimeOnDay(365)),
  ).toMatchObject({
    usedSinceDone: 6,
    state: 'due',
    leadingCounter: { kind: 'days' },
  });
});

it.each([NOW, Date.parse(NOW), new Date(NOW)])(
  'accepts %p as the current time',
  now => {
    const task = { lastDoneAt, intervalDays: 365 };

    expect(calculateTaskProgress(task, [], now).usedSinceDone).toBe(129);
  },
);

it('accepts records without their optional fields', () => {
  const task = { lastDoneAt, intervalKind: 'hours', intervalValue: 50 };
  const ride = { startDate: NOW, movingTimeS: 3600 };

  expect(calculateTaskProgress(task, [ride], NOW).usedSinceDone).toBe(1);
});

it('counts no days when another phone’s clock put the last done date ahead', () => {
  const task = buildTask({ ...SEALANT_TASK, lastDoneAt });

  expect(calculateTaskProgress(task, [], getTimeOnDay(-1)).usedSinceDone).toBe(
    0,
  );
});

it('lists the most urgent task first', () => {
  const tasks = [200, 5, 50].map(intervalValue =>
    buildTask({ lastDoneAt, intervalValue }),
  );

  expect(
    trackTasks(tasks, MAY_RIDES, NOW).map(({ progress }) => progress.fraction),
  ).toEqual([1.2, 0.12, 0.03]);
});

it('measures a backdated service without the later rides', () => {
  expect(
    calculateUsageAt(
      buildTask({ lastDoneAt }),
      MAY_RIDES,
      '2026-05-04T12:00:00Z',
    ),
  ).toEqual({ usage: 2, usageKind: 'hours' });
});
