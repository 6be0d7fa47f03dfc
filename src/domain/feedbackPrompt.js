import takeWhile from 'lodash/takeWhile';
import moment from 'moment';

import { isBikeRide } from './rides';
import { isAdjustment } from './setupChanges';
import { getSetupField } from './setupFields';

const PROMPT_DELAY_DAYS = 3;
// These events return to a value that has a rating.
const RATED_EVENTS = ['settled', 'stopped'];

/** Lists the changes of a history entry that alter how the bike rides, unlike sag, a name or notes. */
export function listEntryAdjustments(historyEntry) {
  return historyEntry.changes.filter(
    change => getSetupField(change.field) && isAdjustment(change),
  );
}

/** Returns the newest history entry that adjusted the bike to or within `setup`, or null. */
export function findLatestChange(historyEntries, setup) {
  const setupCreatedAtMs = Date.parse(setup.createdAt);
  for (const entry of historyEntries) {
    if (entry.refId === setup.id && listEntryAdjustments(entry).length > 0) {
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
 * and three days have passed or its bike has a later ride. `rides` are all the
 * rider's, newest first; at most three days of them are read.
 */
export function isFeedbackDue({ change, latestFeedback, rides, bikes }, now) {
  const changedAt = moment(change.createdAt);
  const isAnswered =
    latestFeedback && changedAt.isBefore(latestFeedback.createdAt);
  if (isAnswered || RATED_EVENTS.includes(change.event)) {
    return false;
  }
  if (moment(now).diff(changedAt, 'days') >= PROMPT_DELAY_DAYS) {
    return true;
  }

  const laterRides = takeWhile(rides, ride =>
    changedAt.isBefore(ride.startDate),
  );
  return laterRides.some(ride => isBikeRide(ride, change.bikeId, bikes));
}
