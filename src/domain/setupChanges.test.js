import { buildSetup } from '../../test/records';
import { applySetupValues, diffSetups } from './setupChanges';

const setup = buildSetup();

describe('diffSetups', () => {
  it('lists only the values that differ', () => {
    expect(
      diffSetups(setup, { ...setup, name: 'Other', shockPsi: 190 }),
    ).toEqual([{ field: 'shockPsi', oldValue: 185, newValue: 190 }]);
  });

  it('lists the same click count from another origin', () => {
    expect(
      diffSetups(setup, { ...setup, shockCompressionOrigin: 'open' }),
    ).toContainEqual({
      field: 'shockLsc',
      oldValue: 7,
      newValue: 7,
      oldOrigin: 'closed',
      newOrigin: 'open',
    });
  });

  it('treats a missing setup as empty', () => {
    expect(diffSetups(null, { forkPsi: 86 })).toEqual([
      { field: 'forkPsi', oldValue: null, newValue: 86 },
    ]);
  });
});

describe('applySetupValues', () => {
  it("clears only that position's sag when a pressure changes", () => {
    expect(applySetupValues(setup, { forkPsi: 90 })).toMatchObject({
      forkSagMm: null,
      shockSagMm: 15,
    });
  });

  it('keeps a sag that is set with the pressure', () => {
    expect(
      applySetupValues(setup, { forkPsi: 90, forkSagMm: 26 }).forkSagMm,
    ).toBe(26);
  });

  it('keeps the sag when the pressure is set to its current value', () => {
    expect(applySetupValues(setup, { forkPsi: 86 }).forkSagMm).toBe(28);
  });

  it('clears the compression clicks that do not come with a new origin', () => {
    expect(
      applySetupValues(setup, { forkCompressionOrigin: 'middle', forkLsc: 0 }),
    ).toMatchObject({ forkLsc: 0, forkHsc: null });
  });
});
