import { countUnsyncedChanges } from './unsyncedChanges';

const SETUP_ENTRY = { type: 'setup', record: { id: 's1' } };
const HISTORY_ENTRY = {
  type: 'historyEntry',
  record: { id: 'h1', refId: 's1' },
};

it('counts an edit and its history entry as one change', () => {
  expect(countUnsyncedChanges([SETUP_ENTRY, HISTORY_ENTRY], 0)).toEqual({
    setup: 1,
  });
});

it('counts a history entry whose setup has synced', () => {
  expect(countUnsyncedChanges([HISTORY_ENTRY], 0)).toEqual({ historyEntry: 1 });
});

it('counts photos', () => {
  expect(countUnsyncedChanges([], 2)).toEqual({ photo: 2 });
});
