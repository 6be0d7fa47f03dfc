import { getSetupValues } from '../src/domain/setupFields';
import { buildGarage, buildSetup, getTimestampDaysAgo } from './records';

/** The wet copy of a `drySetup` that has the default values of `buildSetup`. */
export function buildWetCopy(drySetup, fields) {
  return buildSetup({
    bikeId: drySetup.bikeId,
    name: `${drySetup.name} (wet)`,
    source: 'copied',
    condition: 'wet',
    baseSetupId: drySetup.id,
    baseValues: getSetupValues(drySetup),
    forkRebound: 7,
    forkLsc: 11,
    shockRebound: 7,
    shockLsc: 8,
    frontTirePsi: 20.5,
    rearTirePsi: 22.5,
    ...fields,
  });
}

/**
 * Like `buildGarage`, with three setups: "Home trails" (`setup`), its `wetCopy`
 * and the older, firmer "Bike park" (`parkSetup`). `isWet` activates the wet copy.
 */
export function buildGarageWithSetups({
  wetCopy,
  parkSetup,
  isWet = false,
  ...overrides
} = {}) {
  const garage = buildGarage(overrides);
  const [bike] = garage.bike;
  const [drySetup] = garage.setup;
  const setups = [
    drySetup,
    buildWetCopy(drySetup, { createdAt: getTimestampDaysAgo(0.5), ...wetCopy }),
    buildSetup({
      bikeId: bike.id,
      name: 'Bike park',
      source: 'guide',
      createdAt: getTimestampDaysAgo(40),
      forkPsi: 92,
      forkSagMm: 26,
      forkLsc: 8,
      rearTirePsi: 27,
      ...parkSetup,
    }),
  ];
  return {
    ...garage,
    bike: [{ ...bike, activeSetupId: setups[isWet ? 1 : 0].id }],
    setup: setups,
  };
}
