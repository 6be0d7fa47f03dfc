import moment from 'moment';

import { isBikeRide } from './rides';

// Ride rows come from the rides themselves, never from history entries.
const ENTRY_KINDS = ['setup', 'feedback', 'maintenance'];

/** Merges history entries and rides, both newest first, reading each only as it is needed. */
function* mergeRecords(entries, rides) {
  let entryIndex = 0;
  let rideIndex = 0;
  while (entryIndex < entries.length || rideIndex < rides.length) {
    const entry = entries[entryIndex];
    const ride = rides[rideIndex];
    const isEntryNext =
      !ride ||
      (entry && Date.parse(entry.createdAt) >= Date.parse(ride.startDate));
    if (isEntryNext) {
      entryIndex += 1;
      yield { type: 'historyEntry', timestamp: entry.createdAt, record: entry };
    } else {
      rideIndex += 1;
      yield { type: 'ride', timestamp: ride.startDate, record: ride };
    }
  }
}

/**
 * Lists the newest `limit` rows of a bike's timeline, as `{type, timestamp, record}`.
 * @param {{entries, rides, bikes}} records The bike's history entries and all rides, newest first.
 * @param {{bikeId: string, kind: string, limit: number}} query `kind` is a kind of history entry, or 'all'.
 */
export function listTimelineRows(
  { entries, rides, bikes },
  { bikeId, kind, limit },
) {
  const entryKinds = kind === 'all' ? ENTRY_KINDS : [kind];
  const isIncluded = ({ type, record }) =>
    type === 'ride'
      ? isBikeRide(record, bikeId, bikes)
      : entryKinds.includes(record.kind);
  const mergedRows = mergeRecords(
    kind === 'ride' ? [] : entries,
    kind === 'ride' || kind === 'all' ? rides : [],
  );

  const rows = [];
  for (const row of mergedRows) {
    if (rows.length === limit) {
      break;
    }
    if (isIncluded(row)) {
      rows.push(row);
    }
  }
  return rows;
}

/**
 * Whether `rows[index]` is the first of its day or month in the local time zone.
 * @param {'day' | 'month'} period
 */
export function isFirstOfPeriod(rows, index, period) {
  return (
    index === 0 ||
    !moment(rows[index].timestamp).isSame(rows[index - 1].timestamp, period)
  );
}
