import times from 'lodash/times';

import { isFirstOfPeriod, listTimelineRows } from './timeline';

const BIKES = [{ id: 'trail' }, { id: 'enduro' }];

function getLocalTimestamp(localTime) {
  return new Date(localTime).toISOString();
}

function buildEntry(id, kind, day) {
  return { id, kind, createdAt: `2026-05-${day}T12:00:00.000Z` };
}

function buildRide(id, day, fields) {
  return {
    id,
    bikeId: 'trail',
    startDate: `2026-05-${day}T12:00:00Z`,
    ...fields,
  };
}

const ENTRIES = [
  buildEntry('rating', 'feedback', 19),
  buildEntry('edit', 'setup', 15),
  buildEntry('service', 'maintenance', 14),
];
const RIDES = [buildRide('lastRide', 18), buildRide('firstRide', 11)];

function listRowIds({
  entries = ENTRIES,
  rides = RIDES,
  kind = 'all',
  limit = 30,
} = {}) {
  return listTimelineRows(
    { entries, rides, bikes: BIKES },
    { bikeId: 'trail', kind, limit },
  ).map(row => row.record.id);
}

describe('listTimelineRows', () => {
  it('merges entries and rides, newest first', () => {
    expect(listRowIds()).toEqual([
      'rating',
      'lastRide',
      'edit',
      'service',
      'firstRide',
    ]);
  });

  it.each([
    ['setup', ['edit']],
    ['feedback', ['rating']],
    ['maintenance', ['service']],
    ['ride', ['lastRide', 'firstRide']],
  ])('filters by the kind "%s"', (kind, expectedIds) => {
    expect(listRowIds({ kind })).toEqual(expectedIds);
  });

  it.each([
    ['an ignored ride', { isIgnored: true }],
    ['a ride of another bike', { bikeId: 'enduro' }],
  ])('omits %s', (_description, fields) => {
    expect(
      listRowIds({ entries: [], rides: [buildRide('ride', 18, fields)] }),
    ).toEqual([]);
  });

  it('stops at the limit', () => {
    expect(listRowIds({ limit: 2 })).toEqual(['rating', 'lastRide']);
  });

  it('reads as many records of 10,000 as of 1,000', () => {
    function countReads(recordCount) {
      const get = jest.fn(Reflect.get);
      const buildList = record =>
        new Proxy(
          times(recordCount, () => record),
          { get },
        );
      listRowIds({
        entries: buildList(ENTRIES[0]),
        rides: buildList(RIDES[0]),
      });
      return get.mock.calls.length;
    }

    expect(countReads(10_000)).toBe(countReads(1000));
  });
});

describe('isFirstOfPeriod', () => {
  it.each([
    ['2026-05-02T00:01', '2026-05-01T23:59', 'day', true],
    ['2026-05-01T23:59', '2026-05-01T00:01', 'day', false],
    ['2026-05-31T23:59', '2026-05-01T00:01', 'month', false],
    ['2026-05-01T12:00', '2025-05-01T12:00', 'month', true],
  ])(
    'below local time %s, %s starts a %s: %s',
    (newerTime, olderTime, period, expected) => {
      const rows = [newerTime, olderTime].map(time => ({
        timestamp: getLocalTimestamp(time),
      }));

      expect(isFirstOfPeriod(rows, 1, period)).toBe(expected);
    },
  );
});
