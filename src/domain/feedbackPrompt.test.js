import { buildBike, buildRecord, buildSetup } from '../../test/records';
import { findLatestChange, isFeedbackDue } from './feedbackPrompt';

const bikes = [buildBike(), buildBike()];
const setup = buildSetup({ createdAt: '2026-05-01T08:00:00Z' });
const CHANGED_AT = '2026-05-10T12:00:00Z';
const HOUR_LATER = '2026-05-10T13:00:00Z';
const WEEK_LATER = '2026-05-17T12:00:00Z';

function buildEntry(fields) {
  return buildRecord('historyEntry', {
    bikeId: bikes[0].id,
    kind: 'setup',
    refId: setup.id,
    createdAt: CHANGED_AT,
    changes: [{ field: 'shockPsi', oldValue: 180, newValue: 185 }],
    ...fields,
  });
}

describe('isFeedbackDue', () => {
  const change = buildEntry();

  it.each([
    ['2026-05-13T11:59:00Z', false],
    ['2026-05-13T12:00:00Z', true],
  ])('without a ride, at %s is %s', (now, expected) => {
    expect(isFeedbackDue({ change }, now)).toBe(expected);
  });

  it.each([
    ['a later ride', true, { startDate: HOUR_LATER }],
    ['an earlier ride', false, { startDate: '2026-05-10T11:00:00Z' }],
    [
      'another bike’s ride',
      false,
      { startDate: HOUR_LATER, bikeId: bikes[1].id },
    ],
  ])('with %s is %s', (_description, expected, rideFields) => {
    const rides = [buildRecord('ride', { bikeId: bikes[0].id, ...rideFields })];

    expect(isFeedbackDue({ change, rides, bikes }, HOUR_LATER)).toBe(expected);
  });

  it('is false after later feedback', () => {
    expect(
      isFeedbackDue(
        { change, latestFeedback: { createdAt: HOUR_LATER } },
        WEEK_LATER,
      ),
    ).toBe(false);
  });

  it('ignores feedback from before the change', () => {
    const latestFeedback = { createdAt: '2026-05-09T12:00:00Z' };

    expect(isFeedbackDue({ change, latestFeedback }, WEEK_LATER)).toBe(true);
  });

  it.each(['settled', 'stopped'])('is false for a run that has %s', event => {
    expect(isFeedbackDue({ change: buildEntry({ event }) }, WEEK_LATER)).toBe(
      false,
    );
  });
});

describe('findLatestChange', () => {
  it.each([
    ['notes', { changes: [{ field: 'notes', oldValue: '', newValue: 'Dry' }] }],
    [
      'a sag measurement',
      { changes: [{ field: 'forkSagMm', oldValue: null, newValue: 28 }] },
    ],
    ['another setup', { refId: buildSetup().id }],
  ])('skips an entry about %s', (_description, fields) => {
    const change = buildEntry();

    expect(findLatestChange([buildEntry(fields), change], setup)).toBe(change);
  });

  it('reads no further than the first entry that is older than the setup', () => {
    const olderEntry = buildEntry({
      refId: null,
      createdAt: '2026-04-30T08:00:00Z',
    });

    expect(findLatestChange([olderEntry, buildEntry()], setup)).toBeNull();
  });
});
