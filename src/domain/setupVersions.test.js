import { map } from 'lodash';

import {
  buildBike,
  buildSetup,
  COIL_SHOCK,
  getTimestampDaysAgo,
  HARDTAIL,
} from '../../test/records';
import { buildGarageWithSetups, buildWetCopy } from '../../test/setupRecords';
import {
  compareSetups,
  findReplacementSetup,
  findWetCopy,
  listAdjustments,
  planConditionSwitches,
  sortSetups,
} from './setupVersions';

const {
  bike: [BIKE],
  setup: [DRY_SETUP, WET_COPY, PARK_SETUP],
} = buildGarageWithSetups();
const SETUPS = [DRY_SETUP, WET_COPY, PARK_SETUP];

describe('sortSetups', () => {
  it('puts the active setup first, then the most recently changed', () => {
    expect(sortSetups(SETUPS, PARK_SETUP.id)).toEqual([
      PARK_SETUP,
      WET_COPY,
      DRY_SETUP,
    ]);
  });
});

describe('compareSetups', () => {
  it('lists only fields with a value as equal', () => {
    const { equalFields } = compareSetups(
      BIKE,
      { forkPsi: 80, forkRebound: 0 },
      { forkPsi: 85, forkRebound: 0 },
    );

    expect(map(equalFields, 'name')).toEqual(['forkRebound']);
  });

  it('treats the same count from another origin as a difference', () => {
    const { changes } = compareSetups(BIKE, DRY_SETUP, {
      ...DRY_SETUP,
      shockCompressionOrigin: 'open',
    });

    expect(map(changes, 'field')).toEqual([
      'shockLsc',
      'shockCompressionOrigin',
    ]);
  });
});

describe('listAdjustments', () => {
  it('lists tires first and leaves out sag', () => {
    expect(map(listAdjustments(BIKE, DRY_SETUP, PARK_SETUP), 'field')).toEqual([
      'rearTirePsi',
      'forkPsi',
      'forkLsc',
    ]);
  });

  it.each([
    ['a hardtail', HARDTAIL],
    ['a bike with a coil shock', COIL_SHOCK],
  ])('skips an older setup’s air shock on %s', (_, { bike, setup }) => {
    expect(
      listAdjustments(buildBike(bike), buildSetup(setup), DRY_SETUP),
    ).toEqual([]);
  });
});

describe('findWetCopy', () => {
  it('picks the later of two copies saved on different phones', () => {
    const laterCopy = buildWetCopy(DRY_SETUP, {
      createdAt: getTimestampDaysAgo(0),
    });

    expect(findWetCopy(DRY_SETUP, [...SETUPS, laterCopy])).toBe(laterCopy);
  });
});

describe('findReplacementSetup', () => {
  it('prefers a wet copy’s base to a newer setup', () => {
    const newerSetup = buildSetup({ createdAt: getTimestampDaysAgo(0) });

    expect(findReplacementSetup(WET_COPY, [newerSetup, ...SETUPS])).toBe(
      DRY_SETUP,
    );
  });

  it('prefers a dry setup to a newer wet one', () => {
    expect(findReplacementSetup(DRY_SETUP, SETUPS)).toBe(PARK_SETUP);
  });

  it('falls back to a wet setup', () => {
    expect(findReplacementSetup(DRY_SETUP, [DRY_SETUP, WET_COPY])).toBe(
      WET_COPY,
    );
  });

  it('is null for the last setup', () => {
    expect(findReplacementSetup(DRY_SETUP, [DRY_SETUP])).toBeNull();
  });
});

describe('planConditionSwitches', () => {
  const tweakedCopy = { ...WET_COPY, rearTirePsi: 21 };
  const editedDrySetup = { ...DRY_SETUP, frontTirePsi: 23 };

  it('calculates a new wet copy for a dry setup without one', () => {
    expect(planConditionSwitches(DRY_SETUP, [DRY_SETUP])).toMatchObject({
      dry: null,
      wet: { operation: 'createWetCopy', setup: { rearTirePsi: 22.5 } },
    });
  });

  it('offers the saved wet copy with the rider’s tweaks', () => {
    expect(
      planConditionSwitches(DRY_SETUP, [DRY_SETUP, tweakedCopy]).wet,
    ).toMatchObject({ operation: 'activate', setup: tweakedCopy });
  });

  it('keeps the tweaks after the dry setup is only renamed', () => {
    const renamedSetup = { ...DRY_SETUP, name: 'Local loop' };

    expect(
      planConditionSwitches(renamedSetup, [renamedSetup, tweakedCopy]).wet
        .setup,
    ).toBe(tweakedCopy);
  });

  it('keeps the tweaks after the dry sag is only measured again', () => {
    const measuredSetup = { ...DRY_SETUP, forkSagMm: 30 };

    expect(
      planConditionSwitches(measuredSetup, [measuredSetup, tweakedCopy]).wet
        .setup,
    ).toBe(tweakedCopy);
  });

  it('recalculates once the dry values have changed', () => {
    expect(
      planConditionSwitches(editedDrySetup, [editedDrySetup, tweakedCopy]).wet,
    ).toMatchObject({
      operation: 'updateWetCopy',
      setup: { frontTirePsi: 21.5, rearTirePsi: 22.5 },
    });
  });

  it('leads from an active wet copy back to its base', () => {
    expect(planConditionSwitches(WET_COPY, SETUPS)).toMatchObject({
      dry: { operation: 'activate', setup: DRY_SETUP },
      wet: null,
    });
  });

  it('recalculates an active wet copy from its changed base', () => {
    expect(
      planConditionSwitches(WET_COPY, [editedDrySetup, WET_COPY]).wet,
    ).toMatchObject({
      operation: 'updateWetCopy',
      setup: { frontTirePsi: 21.5, forkRebound: 7 },
    });
  });

  it('has no plan for a wet copy whose base is deleted', () => {
    expect(planConditionSwitches(WET_COPY, [WET_COPY, PARK_SETUP])).toEqual({
      dry: null,
      wet: null,
    });
  });

  it('explains no limit for a value that the rider tweaked past it', () => {
    const drySetup = buildSetup({ frontTirePsi: 15, rearTirePsi: 15 });
    const wetCopy = buildWetCopy(drySetup, {
      frontTirePsi: 14,
      rearTirePsi: 15,
    });

    expect(
      planConditionSwitches(drySetup, [drySetup, wetCopy]).wet.limitedValues,
    ).toMatchObject([{ field: 'rearTirePsi' }]);
  });
});
