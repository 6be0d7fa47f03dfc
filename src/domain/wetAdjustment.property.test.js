import fc from 'fast-check';
import { mapKeys, mapValues } from 'lodash';

import { getFieldName, getFieldValue, POSITIONS } from './setupFields';
import { calculateWetSetup } from './wetAdjustment';

const PROPERTY_OPTIONS = { seed: 1504, numRuns: 2000 };

const clickTotalArbitrary = fc.option(fc.integer({ min: 1, max: 30 }));
const caseArbitrary = fc.record({
  position: fc.constantFrom(...POSITIONS),
  limits: fc.record({
    maxRebound: clickTotalArbitrary,
    maxLsc: clickTotalArbitrary,
  }),
  dry: fc.constantFrom('open', 'middle', 'closed').chain(origin =>
    fc.record({
      compressionOrigin: fc.constant(origin),
      lsc: fc.option(
        origin === 'middle' ? fc.integer({ min: -15, max: 15 }) : fc.nat(30),
      ),
      rebound: fc.option(fc.nat(30)),
      tirePsi: fc.option(
        fc.integer({ min: 500, max: 6500 }).map(hundredths => hundredths / 100),
      ),
    }),
  ),
});

/** Calls `checkCase` with one position's `dry` and `wet` values and `limits`, keyed by parameter. */
function assertProperty(checkCase) {
  fc.assert(
    fc.property(caseArbitrary, ({ position, dry, limits }) => {
      const convertToFields = values =>
        mapKeys(values, (_, parameter) => getFieldName(position, parameter));
      const adjustSetup = setup =>
        calculateWetSetup(setup, convertToFields(limits));
      const wetSetup = adjustSetup(convertToFields(dry));
      const wet = mapValues(dry, (_, parameter) =>
        getFieldValue(wetSetup, position, parameter),
      );
      checkCase({ dry, wet, limits, wetSetup, adjustSetup });
    }),
    PROPERTY_OPTIONS,
  );
}

it('never raises a tire pressure', () => {
  assertProperty(({ dry, wet }) => {
    fc.pre(dry.tirePsi !== null);
    expect(wet.tirePsi).toBeLessThanOrEqual(dry.tirePsi);
  });
});

it('never lowers a tire below 15 psi', () => {
  assertProperty(({ dry, wet }) => {
    fc.pre(wet.tirePsi !== dry.tirePsi);
    expect(wet.tirePsi).toBeGreaterThanOrEqual(15);
  });
});

it('never slows rebound', () => {
  assertProperty(({ dry, wet }) => {
    fc.pre(dry.rebound !== null);
    expect(wet.rebound).toBeGreaterThanOrEqual(dry.rebound);
  });
});

it('never turns rebound past its last click', () => {
  assertProperty(({ dry, wet, limits }) => {
    fc.pre(wet.rebound !== dry.rebound);
    expect(wet.rebound).toBeLessThanOrEqual(limits.maxRebound ?? 30);
  });
});

it('never firms compression', () => {
  const getFirmness = ({ lsc, compressionOrigin }) =>
    compressionOrigin === 'closed' ? -lsc : lsc;

  assertProperty(({ dry, wet }) => {
    fc.pre(dry.lsc !== null);
    expect(getFirmness(wet)).toBeLessThanOrEqual(getFirmness(dry));
  });
});

it('never turns compression past either end of the dial', () => {
  assertProperty(({ dry, wet, limits }) => {
    fc.pre(wet.lsc !== dry.lsc);
    const clickTotal = limits.maxLsc ?? 30;
    const offset = dry.compressionOrigin === 'middle' ? clickTotal / 2 : 0;
    expect(wet.lsc + offset).toBeGreaterThanOrEqual(0);
    expect(wet.lsc + offset).toBeLessThanOrEqual(clickTotal);
  });
});

it('gives the same result when applied twice', () => {
  assertProperty(({ wetSetup, adjustSetup }) => {
    expect(adjustSetup(wetSetup)).toEqual(wetSetup);
  });
});
