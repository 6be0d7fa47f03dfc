import moment from 'moment';

import { isAdjustment } from './setupChanges';
import { getSetupField } from './setupFields';

const PROMPT_DELAY_DAYS = 3;
// These events return to a value that has a rating.
const RATED_EVENTS = ['settled', 'stopped'];

/** Lists the changes of a history entry that alter how the bike rides, unlike sag, a name or notes. */
export function listAdjustments(historyEntry) {
  return historyEntry.changes.filter(
    change => getSetupField(change.field) && isAdjustment(change),
  );
}

/** Returns the newest history entry that adjusted the bike to or within `setup`, or null. */
export function findLatestChange(historyEntries, setup) {
  const setupCreatedAtMs = Date.parse(setup.createdAt);
  for (const entry of historyEntries) {
    if (entry.refId === setup.id && listAdjustments(entry).length > 0) {
      return entry;
    }
    if (Date.parse(entry.createdAt) < setupCreatedAtMs) {
      break;
    }
  }
  return null;
}

/**
 * Whether to ask about the history entry `change`: it has no later feedback,
 * and a later ride exists or three days have passed.
 */
export function isFeedbackDue({ change, latestFeedback, latestRide }, now) {
  const changedAt = moment(change.createdAt);
  const isAfterChange = timestamp =>
    timestamp !== undefined && changedAt.isBefore(timestamp);

  if (
    RATED_EVENTS.includes(change.event) ||
    isAfterChange(latestFeedback?.createdAt)
  ) {
    return false;
  }
  return (
    isAfterChange(latestRide?.startDate) ||
    moment(now).diff(changedAt, 'days') >= PROMPT_DELAY_DAYS
  );
}
