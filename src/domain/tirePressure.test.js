import { buildBike, buildProfile } from '../../test/records';
import { calculateTirePressures } from './tirePressure';

it.each([
  ['a 75 kg rider on 2.4-inch tubeless tires', {}, {}, 22, 24],
  ['inner tubes', {}, { tubeless: false }, 23, 25],
  ['an e-MTB', {}, { type: 'emtb' }, 23, 25],
  ['a wider rear tire', {}, { rearTireWidthIn: 2.8 }, 20, 22],
  ['the lower limit', { riderWeightKg: 30 }, { rearTireWidthIn: 2.8 }, 15, 16],
  ['the upper limit', { riderWeightKg: 160, gearWeightKg: 20 }, {}, 35, 35],
])(
  'calculates the pressures for %s',
  (description, profile, bike, frontTirePsi, rearTirePsi) => {
    expect(
      calculateTirePressures(buildProfile(profile), buildBike(bike)),
    ).toEqual({ frontTirePsi, rearTirePsi });
  },
);
