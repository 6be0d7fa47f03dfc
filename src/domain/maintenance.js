import orderBy from 'lodash/orderBy';
import round from 'lodash/round';
import takeWhile from 'lodash/takeWhile';

import { sumRides } from './rides';
import { UNITS } from './units';

const SECONDS_PER_HOUR = 3600;
const DAY_MS = 86_400_000;
const SOON_FRACTION = 0.8;
// Removes floating-point error, so that usage exactly on a threshold reaches it.
const PRECISION_DECIMALS = 12;

function getTimeMs(time) {
  return new Date(time).getTime();
}

function calculateFraction(used, interval) {
  return interval ? round(used / interval, PRECISION_DECIMALS) : 0;
}

function buildRideCounter(task, bikeRides) {
  const lastDoneAtMs = getTimeMs(task.lastDoneAt);
  const { movingTimeS, distanceM } = sumRides(
    bikeRides.filter(
      ride => !ride.isIgnored && getTimeMs(ride.startDate) > lastDoneAtMs,
    ),
  );
  const rideUsage =
    task.intervalKind === 'hours'
      ? movingTimeS / SECONDS_PER_HOUR
      : distanceM / UNITS.km.factor;
  const used = (task.initialUsage ?? 0) + rideUsage;
  return {
    kind: task.intervalKind,
    used,
    interval: task.intervalValue,
    fraction: calculateFraction(used, task.intervalValue),
  };
}

function buildDayCounter(task, now) {
  const elapsedDays =
    Math.max(0, getTimeMs(now) - getTimeMs(task.lastDoneAt)) / DAY_MS;
  return {
    kind: 'days',
    used: Math.floor(elapsedDays),
    interval: task.intervalDays,
    fraction: calculateFraction(elapsedDays, task.intervalDays),
  };
}

function listCounters(task, bikeRides, now) {
  if (!task.intervalKind) {
    return [buildDayCounter(task, now)];
  }
  const rideCounter = buildRideCounter(task, bikeRides);
  return task.intervalDays
    ? [rideCounter, buildDayCounter(task, now)]
    : [rideCounter];
}

/** @returns {'ok' | 'soon' | 'due'} */
export function getProgressState(fraction) {
  if (fraction >= 1) {
    return 'due';
  }
  return fraction >= SOON_FRACTION ? 'soon' : 'ok';
}

/**
 * A task counts riding (hours or km), days, or both. Each counter is
 * `{kind, used, interval, fraction}`, and the one furthest along sets the state.
 * `usedSinceDone` is in the task's `intervalKind`, or in days when it has none.
 * @param {Date | number | string} now
 */
export function calculateTaskProgress(task, bikeRides, now) {
  const counters = listCounters(task, bikeRides, now);
  const [leadingCounter] = orderBy(counters, 'fraction', 'desc');
  return {
    usedSinceDone: counters[0].used,
    state: getProgressState(leadingCounter.fraction),
    fraction: leadingCounter.fraction,
    counters,
    leadingCounter,
    calendarDueAtMs: task.intervalDays
      ? getTimeMs(task.lastDoneAt) + task.intervalDays * DAY_MS
      : null,
  };
}

/** Pairs a bike's tasks with their progress, most urgent first. `bikeRides` must be newest first. */
export function trackTasks(tasks, bikeRides, now) {
  const trackedTasks = tasks.map(task => {
    const recentRides = takeWhile(
      bikeRides,
      ride => getTimeMs(ride.startDate) > getTimeMs(task.lastDoneAt),
    );
    return { task, progress: calculateTaskProgress(task, recentRides, now) };
  });
  return orderBy(
    trackedTasks,
    ['progress.fraction', 'progress.leadingCounter.interval', 'task.type'],
    ['desc', 'asc', 'asc'],
  );
}

export function isTaskDue(trackedTask) {
  return trackedTask.progress.state === 'due';
}

/** Returns the `{usage, usageKind}` that a task had reached at `doneAt`, or null when it had none. */
export function calculateUsageAt(task, bikeRides, doneAt) {
  const earlierRides = bikeRides.filter(
    ride => getTimeMs(ride.startDate) <= getTimeMs(doneAt),
  );
  const { used, kind } = calculateTaskProgress(
    task,
    earlierRides,
    doneAt,
  ).leadingCounter;
  return used > 0 ? { usage: used, usageKind: kind } : null;
}

/** Finds the history entry of the Mark done that started the task's current cycle. */
export function findDoneEntry(task, historyEntries) {
  return historyEntries.find(
    ({ refId, changes }) =>
      refId === task.id &&
      changes.some(({ newValue }) => newValue === task.lastDoneAt),
  );
}
