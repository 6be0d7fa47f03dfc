const INITIAL_STATUS = {
  cycle: null,
  notifiedCycle: null,
  scheduledAtMs: null,
};

/**
 * Decides what a task's notification needs, so that each cycle notifies once.
 * A cycle is identified by the task's `lastDoneAt`. The returned `status` is
 * the next call's `oldStatus`, and its `scheduledAtMs` is when the system
 * should deliver the notification.
 */
export function planTaskNotification(
  { task, progress },
  nowMs,
  oldStatus = INITIAL_STATUS,
) {
  const cycle = task.lastDoneAt;
  const wasScheduled = oldStatus.scheduledAtMs !== null;
  const wasDelivered = wasScheduled && oldStatus.scheduledAtMs <= nowMs;
  const notifiedCycle = wasDelivered
    ? oldStatus.cycle
    : oldStatus.notifiedCycle;
  const isNotified = notifiedCycle === cycle;
  const isDue = progress.state === 'due';
  const scheduledAtMs = isDue || isNotified ? null : progress.calendarDueAtMs;

  const hasCycleEnded = oldStatus.cycle !== null && oldStatus.cycle !== cycle;
  const isScheduleObsolete =
    wasScheduled && !wasDelivered && scheduledAtMs === null;

  return {
    status: {
      cycle,
      notifiedCycle: isDue ? cycle : notifiedCycle,
      scheduledAtMs,
    },
    shouldCancel: hasCycleEnded || isScheduleObsolete,
    shouldShow: isDue && !isNotified,
  };
}
