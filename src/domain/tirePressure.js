import clamp from 'lodash/clamp';
import round from 'lodash/round';

export const MIN_TIRE_PSI = 15;
export const MAX_TIRE_PSI = 35;

const BIKE_WEIGHTS_KG = { mtb: 15, emtb: 24 };
const BASE_PSI = 12;
const PSI_PER_KG = 0.14;
const REFERENCE_WIDTH_IN = 2.3;
const PSI_PER_INCH = 4;
const TUBELESS_REDUCTION_PSI = 1;
const FRONT_REDUCTION_PSI = 2;

function roundWithinRange(psi) {
  // The inner rounding removes floating-point error that would tip x.5 downward.
  return Math.round(round(clamp(psi, MIN_TIRE_PSI, MAX_TIRE_PSI), 6));
}

/**
 * Returns the weights and the signed terms of the formula. The rear pressure
 * is `weightPsi + widthPsi + tubelessPsi`, and the front adds `frontOffsetPsi`.
 */
export function getTirePressureTerms(profile, bike) {
  const bikeWeightKg = BIKE_WEIGHTS_KG[bike.type];
  const systemWeightKg =
    profile.riderWeightKg + profile.gearWeightKg + bikeWeightKg;

  return {
    bikeWeightKg,
    systemWeightKg,
    weightPsi: BASE_PSI + PSI_PER_KG * systemWeightKg,
    widthPsi: PSI_PER_INCH * (REFERENCE_WIDTH_IN - bike.rearTireWidthIn),
    tubelessPsi: bike.tubeless ? -TUBELESS_REDUCTION_PSI : 0,
    frontOffsetPsi: -FRONT_REDUCTION_PSI,
  };
}

/** Derives both pressures from the system weight and the rear tire's width. */
export function calculateTirePressures(profile, bike) {
  const { weightPsi, widthPsi, tubelessPsi, frontOffsetPsi } =
    getTirePressureTerms(profile, bike);
  const rearPsi = weightPsi + widthPsi + tubelessPsi;

  return {
    frontTirePsi: roundWithinRange(rearPsi + frontOffsetPsi),
    rearTirePsi: roundWithinRange(rearPsi),
  };
}
