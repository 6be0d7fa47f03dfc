import { loadFactoryChart } from '../../test/catalog';
import {
  buildBike,
  buildProfile,
  buildSetup,
  COIL_SHOCK,
} from '../../test/records';
import { buildGuideDraft } from './guideDraft';
import { addEntry, NO_ENTRIES } from './guideEntries';
import { listStartSources } from './guideStart';
import { getSetupLimits } from './setupLimits';

const FOX_CHARTS = {
  fork: loadFactoryChart('fox-36-float-grip2-2021'),
  shock: loadFactoryChart('fox-float-x-2022'),
};

/** Returns the draft after the rider enters each `[fieldName, value]` of `inputs` in turn. */
function buildDraft({ inputs = [], charts = FOX_CHARTS, ...overrides } = {}) {
  const bike = buildBike(overrides.bike);
  const context = {
    ...overrides,
    bike,
    charts,
    profile: buildProfile(overrides.profile),
    limits: getSetupLimits(bike, charts),
  };
  const getDraft = entries =>
    buildGuideDraft(
      { ...context, sources: listStartSources(context) },
      entries,
    );

  let entries = NO_ENTRIES;
  for (const [fieldName, value] of inputs) {
    entries = addEntry(entries, getDraft(entries), fieldName, value);
  }
  return getDraft(entries);
}

describe('starting springs', () => {
  it.each([
    ['the factory value', { baseSetup: buildSetup({ forkPsi: 90 }) }, 86],
    ['an AI answer', { aiValues: { forkPsi: 82 } }, 82],
    ['the first row below the chart', { profile: { riderWeightKg: 40 } }, 66],
    ['the last row above the chart', { profile: { riderWeightKg: 120 } }, 117],
    ['the rider’s lower maximum', { bike: { forkMaxPsi: 80 } }, 80],
    [
      'the current setup without a chart',
      { charts: {}, baseSetup: buildSetup({ forkPsi: 90 }) },
      90,
    ],
    ['nothing without a chart or a setup', { charts: {} }, null],
  ])('starts the fork from %s', (_description, overrides, expectedPsi) => {
    expect(buildDraft(overrides).forkPsi).toBe(expectedPsi);
  });

  it('gives a coil its spring rate and no pressure', () => {
    const draft = buildDraft({
      bike: COIL_SHOCK.bike,
      baseSetup: buildSetup({ shockSpringRate: 500 }),
    });

    expect(draft).toMatchObject({ shockPsi: null, shockSpringRate: 500 });
  });
});

describe('sag', () => {
  it('starts unmeasured', () => {
    expect(buildDraft({ baseSetup: buildSetup() }).forkSagMm).toBeNull();
  });

  it('is cleared by a new pressure at the same end only', () => {
    const inputs = [
      ['forkSagMm', 40],
      ['shockSagMm', 15],
      ['forkPsi', 99],
    ];

    expect(buildDraft({ inputs })).toMatchObject({
      forkSagMm: null,
      shockSagMm: 15,
    });
  });

  it('comes back with the pressure at which it was measured', () => {
    const inputs = [
      ['forkSagMm', 28],
      ['forkPsi', 87],
      ['forkPsi', 86],
    ];

    expect(buildDraft({ inputs }).forkSagMm).toBe(28);
  });
});

describe('rebound', () => {
  it('comes from the chart row nearest the final pressure', () => {
    expect(buildDraft({ inputs: [['forkPsi', 104]] })).toMatchObject({
      forkRebound: 3,
      forkHsr: 2,
    });
  });

  it('takes the row that starts at a pressure that two rows share', () => {
    expect(buildDraft({ inputs: [['shockPsi', 180]] }).shockRebound).toBe(6);
  });

  it('stays within the dial’s click total', () => {
    expect(buildDraft({ bike: { forkMaxRebound: 5 } }).forkRebound).toBe(5);
  });

  it('starts in the middle of the dial when the maker publishes none', () => {
    const draft = buildDraft({
      charts: {
        fork: loadFactoryChart('rockshox-lyrik-e1-linear-xl-2027-160'),
      },
      inputs: [['forkMaxRebound', 18]],
    });

    expect(draft.forkRebound).toBe(9);
  });

  it('keeps the rider’s own clicks through a change of pressure', () => {
    const inputs = [
      ['forkRebound', 8],
      ['forkPsi', 104],
    ];

    expect(buildDraft({ inputs }).forkRebound).toBe(8);
  });
});

describe('compression', () => {
  it('comes from the chart, with its origin, on a first setup', () => {
    expect(buildDraft()).toMatchObject({
      forkLsc: 10,
      forkHsc: 5,
      forkCompressionOrigin: 'closed',
    });
  });

  it('keeps the rider’s own clicks and origin', () => {
    const compression = {
      forkLsc: 3,
      forkHsc: null,
      forkCompressionOrigin: 'open',
    };

    expect(buildDraft({ baseSetup: buildSetup(compression) })).toMatchObject(
      compression,
    );
  });
});
