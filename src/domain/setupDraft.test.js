import fc from 'fast-check';
import mapValues from 'lodash/mapValues';

import { buildBike, buildProfile, buildSetup } from '../../test/records';
import { buildSetupUpdate } from '../data/actions/setups';
import { getFieldConstraints } from './recordSchemas';
import { buildSetupDraft, getStartValue } from './setupDraft';
import { getSetupField, SETUP_FIELDS } from './setupFields';
import {
  convertToDisplayValue,
  convertToStoredValue,
  getUnits,
  parseDecimal,
} from './units';

const PROFILE = buildProfile();
const UNITS = getUnits(PROFILE);

describe('buildSetupDraft', () => {
  // The fork has 86 psi, 28 mm of sag, and LSC 10 and HSC 5 from closed.
  const buildDraft = edits => buildSetupDraft(buildSetup(), edits, UNITS);

  it('clears the sag of the position whose pressure changes', () => {
    expect(buildDraft({ forkPsi: 88 })).toMatchObject({
      forkSagMm: null,
      shockSagMm: 15,
    });
  });

  it('keeps a sag that is entered again with a new pressure', () => {
    expect(buildDraft({ forkPsi: 88, forkSagMm: 28 }).forkSagMm).toBe(28);
  });

  it('keeps the sag when the pressure returns to its saved value', () => {
    expect(buildDraft({ forkPsi: 86 }).forkSagMm).toBe(28);
  });

  it('keeps the counts when the origin changes', () => {
    expect(buildDraft({ forkCompressionOrigin: 'open' })).toMatchObject({
      forkLsc: 10,
      forkHsc: 5,
    });
  });
});

describe('a form in any unit', () => {
  const RUN_OPTIONS = { seed: 20270109, numRuns: 500 };

  function createFieldArbitrary(type, fieldName) {
    const { options, isInteger, min, max } = getFieldConstraints(
      type,
      fieldName,
    );
    if (options) {
      return fc.constantFrom(...options);
    }
    const scale = isInteger ? 1 : 1000;
    return fc.option(
      fc
        .integer({ min: min * scale, max: max * scale })
        .map(integer => integer / scale),
    );
  }

  function createRecordArbitrary(type, fieldNames) {
    return fc.record(
      Object.fromEntries(
        fieldNames.map(name => [name, createFieldArbitrary(type, name)]),
      ),
    );
  }

  const valuesArbitrary = createRecordArbitrary(
    'setup',
    SETUP_FIELDS.map(field => field.name),
  );
  const unitsArbitrary = createRecordArbitrary('profile', [
    'pressureUnit',
    'suspensionPressureUnit',
    'lengthUnit',
  ]).map(getUnits);

  function retypeValue(value, unit) {
    const text = String(convertToDisplayValue(value, unit)).replace('.', ',');
    return convertToStoredValue(parseDecimal(text), unit);
  }

  function listWrites(values, edits, units) {
    const setup = buildSetup(values);
    return buildSetupUpdate(setup, buildSetupDraft(setup, edits, units));
  }

  it('changes nothing when it is opened and saved', () => {
    fc.assert(
      fc.property(
        valuesArbitrary,
        unitsArbitrary,
        fc.string(),
        (values, units, notes) => {
          expect(listWrites({ ...values, notes }, {}, units)).toEqual([]);
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('changes nothing when every number is typed again as it shows', () => {
    fc.assert(
      fc.property(valuesArbitrary, unitsArbitrary, (values, units) => {
        const edits = mapValues(values, (value, name) =>
          typeof value === 'number'
            ? retypeValue(value, units[getSetupField(name).quantity])
            : value,
        );

        expect(listWrites(values, edits, units)).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('getStartValue', () => {
  it.each([
    ['the calculated tire pressure', 'rearTirePsi', {}, 24],
    ['the middle of the sag band', 'forkSagMm', {}, 28],
    ['the middle of a dial', 'forkRebound', { forkMaxRebound: 16 }, 8],
    ['no more than the maximum pressure', 'forkPsi', { forkMaxPsi: 70 }, 70],
  ])('starts at %s', (_description, fieldName, limits, expectedValue) => {
    const unit = UNITS[getSetupField(fieldName).quantity];
    const context = {
      bike: buildBike(),
      setup: buildSetup(),
      profile: PROFILE,
      limits,
    };

    expect(getStartValue(fieldName, unit, context)).toBe(expectedValue);
  });
});
