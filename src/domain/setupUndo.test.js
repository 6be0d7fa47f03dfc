import { buildBike, buildSetup, COIL_SHOCK } from '../../test/records';
import { diffSetups } from './setupChanges';
import { findPreviousSetupId, getUndoValues } from './setupUndo';

// The fork has 86 psi, 28 mm of sag, rebound 6 and LSC 10 from closed.
const SETUP = buildSetup({ forkHsc: null });

function undoEdit(edit, { laterEdit, event = 'edited', bike } = {}) {
  const editedSetup = { ...SETUP, ...edit };
  return getUndoValues(
    {
      kind: 'setup',
      event,
      createdAt: '2026-05-02T12:00:00Z',
      changes: diffSetups(SETUP, editedSetup),
    },
    { ...editedSetup, ...laterEdit },
    buildBike({ updatedAt: '2026-05-01T12:00:00Z', ...bike }),
  );
}

it('restores a pressure with the sag that it cleared', () => {
  expect(undoEdit({ forkPsi: 90, forkSagMm: null })).toEqual({
    forkPsi: 86,
    forkSagMm: 28,
  });
});

it('restores a pressure after the sag was measured again', () => {
  expect(
    undoEdit(
      { forkPsi: 90, forkSagMm: null },
      { laterEdit: { forkSagMm: 25 } },
    ),
  ).toEqual({ forkPsi: 86, forkSagMm: 28 });
});

it('restores no cleared sag after the bike was edited', () => {
  expect(
    undoEdit(
      { forkPsi: 90, forkSagMm: null },
      { bike: { forkTravelMm: 140, updatedAt: '2026-05-03T12:00:00Z' } },
    ),
  ).toEqual({ forkPsi: 86 });
});

it('leaves a later edit of another field alone', () => {
  expect(
    undoEdit({ forkRebound: 7 }, { laterEdit: { shockRebound: 9 } }),
  ).toEqual({ forkRebound: 6 });
});

it('restores an origin together with its counts', () => {
  expect(undoEdit({ forkCompressionOrigin: 'open' })).toEqual({
    forkCompressionOrigin: 'closed',
    forkLsc: 10,
  });
});

it('refuses when the field has changed again', () => {
  expect(
    undoEdit({ forkRebound: 7 }, { laterEdit: { forkRebound: 8 } }),
  ).toBeNull();
});

it('refuses to restore a count under a different origin', () => {
  expect(
    undoEdit({ forkLsc: 12 }, { laterEdit: { forkCompressionOrigin: 'open' } }),
  ).toBeNull();
});

it('refuses to restore an origin over a count that was added later', () => {
  expect(
    undoEdit({ forkCompressionOrigin: 'open' }, { laterEdit: { forkHsc: 3 } }),
  ).toBeNull();
});

it('refuses to restore a pressure on a shock that is now a coil', () => {
  expect(undoEdit({ shockPsi: null }, { bike: COIL_SHOCK.bike })).toBeNull();
});

it('refuses to restore a sag that a change of travel cleared', () => {
  expect(undoEdit({ forkSagMm: null })).toBeNull();
});

it.each(['created', 'activated', 'wetCopySaved'])(
  'refuses the event "%s", whose old values belong to another setup',
  event => {
    expect(undoEdit({ forkRebound: 7 }, { event })).toBeNull();
  },
);

it('refuses when the setup is deleted', () => {
  const entry = {
    kind: 'setup',
    event: 'edited',
    changes: [{ field: 'forkRebound', oldValue: 6, newValue: 7 }],
  };

  expect(getUndoValues(entry, null, buildBike())).toBeNull();
});

describe('findPreviousSetupId', () => {
  const BIKE = { activeSetupId: 'park' };
  const PARK_ACTIVATION = { kind: 'setup', event: 'activated', refId: 'park' };
  const TRAIL_CREATION = { kind: 'setup', event: 'created', refId: 'trail' };

  it('skips a copy, which never became active', () => {
    const copyCreation = {
      ...TRAIL_CREATION,
      refId: 'copy',
      setupSource: 'copied',
    };
    const entries = [PARK_ACTIVATION, copyCreation, TRAIL_CREATION];

    expect(findPreviousSetupId(PARK_ACTIVATION, entries, BIKE)).toBe('trail');
  });

  it('finds none for a switch that is not the latest', () => {
    const laterActivation = { ...PARK_ACTIVATION };
    const entries = [laterActivation, PARK_ACTIVATION, TRAIL_CREATION];

    expect(findPreviousSetupId(PARK_ACTIVATION, entries, BIKE)).toBeNull();
  });

  it('finds none for an update of the active wet copy', () => {
    const update = { ...PARK_ACTIVATION, event: 'wetCopySaved' };
    const entries = [update, PARK_ACTIVATION, TRAIL_CREATION];

    expect(findPreviousSetupId(update, entries, BIKE)).toBeNull();
  });

  it('finds none for the bike’s first setup', () => {
    expect(
      findPreviousSetupId(PARK_ACTIVATION, [PARK_ACTIVATION], BIKE),
    ).toBeNull();
  });
});
