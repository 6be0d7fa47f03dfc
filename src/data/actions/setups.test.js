import { buildSetup } from '../../../test/records';
import { buildSetupUpdate } from './setups';

it('writes nothing when no field changes', () => {
  expect(buildSetupUpdate(buildSetup(), { forkPsi: 86, notes: '' })).toEqual(
    [],
  );
});

it('lists every changed field in the history entry, the cleared sag included', () => {
  const [, historyEntry] = buildSetupUpdate(buildSetup(), {
    shockPsi: 190,
    notes: 'Bike park',
  });

  expect(historyEntry.fields.changes).toEqual([
    { field: 'shockPsi', oldValue: 185, newValue: 190 },
    { field: 'shockSagMm', oldValue: 15, newValue: null },
    { field: 'notes', oldValue: '', newValue: 'Bike park' },
  ]);
});
