import {
  buildBike,
  buildProfile,
  buildSetup,
  COIL_SHOCK,
  HARDTAIL,
} from '../../test/records';
import { buildAiRequest, parseAiAnswer } from './aiSuggestion';
import { getSetupLimits } from './setupLimits';

const ANSWER = {
  forkPsi: 82,
  forkRebound: 7,
  forkLsc: 4,
  shockPsi: 175,
  shockRebound: 6,
  shockLsc: 3,
};

function buildRequest({ bike: bikeFields, setup, charts = {} } = {}) {
  const bike = buildBike(bikeFields);
  return buildAiRequest({
    profile: buildProfile(),
    bike,
    setup: setup === null ? null : buildSetup(setup),
    charts,
    limits: getSetupLimits(bike),
  });
}

function parseAnswerWith(values, options) {
  return parseAiAnswer({ ...ANSWER, ...values }, buildRequest(options));
}

describe('buildAiRequest', () => {
  it('has only weight, style, bike type, and the parts with their limits and origins', () => {
    const bike = {
      ...HARDTAIL.bike,
      forkMaxPsi: 110,
      forkMaxRebound: 14,
      stravaGearId: 'b1',
    };

    expect(buildRequest({ bike, setup: { notes: 'Private' } })).toEqual({
      riderWeightKg: 75,
      gearWeightKg: 5,
      style: 'trail',
      bikeType: 'mtb',
      fork: {
        model: 'Fox 36 FLOAT GRIP2',
        chartId: 'fox-36-float-grip2-2021',
        springType: 'air',
        travelMm: 130,
        compressionOrigin: 'closed',
        limits: { maxPsi: 110, maxRebound: 14, maxLsc: 30 },
      },
    });
  });

  it('keeps the origin of a rider who already counts compression clicks', () => {
    const charts = { fork: { compressionOrigin: 'open' } };

    expect(buildRequest({ charts }).fork.compressionOrigin).toBe('closed');
  });

  it('takes the maker’s origin for a bike without a setup', () => {
    const charts = { fork: { compressionOrigin: 'middle' } };

    expect(buildRequest({ setup: null, charts }).fork.compressionOrigin).toBe(
      'middle',
    );
  });
});

describe('parseAiAnswer', () => {
  it('returns the values with their compression origins', () => {
    expect(parseAnswerWith({})).toEqual({
      ...ANSWER,
      forkCompressionOrigin: 'closed',
      shockCompressionOrigin: 'closed',
    });
  });

  it('refuses 300 psi for a fork whose maximum is 120', () => {
    expect(
      parseAnswerWith({ forkPsi: 300 }, { bike: { forkMaxPsi: 120 } }),
    ).toBeNull();
  });

  it.each([
    [{ forkPsi: 29 }, {}],
    [{ forkPsi: 121 }, {}],
    [{ shockPsi: 351 }, { shockMaxPsi: 400 }],
    [{ forkRebound: -1 }, {}],
    [{ shockLsc: 31 }, {}],
    [{ forkRebound: 11 }, { forkMaxRebound: 10 }],
    [{ forkRebound: 6.5 }, {}],
    [{ forkPsi: '82' }, {}],
    [{ shockPsi: null }, {}],
  ])('refuses %j with the limits %j', (values, bike) => {
    expect(parseAnswerWith(values, { bike })).toBeNull();
  });

  it('accepts values at the edges of their ranges', () => {
    const values = { forkPsi: 30, shockPsi: 350, forkRebound: 0, forkLsc: 30 };

    expect(
      parseAnswerWith(values, { bike: { shockMaxPsi: 350 } }),
    ).toMatchObject(values);
  });

  it.each([
    ['shockPsi', 'a coil', {}, COIL_SHOCK],
    ['shockRebound', 'a hardtail', {}, HARDTAIL],
    [
      'forkLsc',
      'a dial counted from the middle',
      {},
      { setup: { forkCompressionOrigin: 'middle' } },
    ],
    ['shockLsc', 'an answer without it', { shockLsc: null }, {}],
  ])('omits %s for %s', (fieldName, _description, values, options) => {
    expect(Object.keys(parseAnswerWith(values, options))).not.toContain(
      fieldName,
    );
  });
});
