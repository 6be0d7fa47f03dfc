import clamp from 'lodash/clamp';
import round from 'lodash/round';

export const BIKE_WEIGHTS_KG = { mtb: 15, emtb: 24 };
export const MIN_TIRE_PSI = 15;

const MAX_TIRE_PSI = 35;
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

/** Derives both pressures from the system weight and the rear tire's width. */
export function calculateTirePressures(profile, bike) {
  const systemWeightKg =
    profile.riderWeightKg + profile.gearWeightKg + BIKE_WEIGHTS_KG[bike.type];
  const rearPsi =
    BASE_PSI +
    PSI_PER_KG * systemWeightKg -
    PSI_PER_INCH * (bike.rearTireWidthIn - REFERENCE_WIDTH_IN) -
    (bike.tubeless ? TUBELESS_REDUCTION_PSI : 0);

  return {
    frontTirePsi: roundWithinRange(rearPsi - FRONT_REDUCTION_PSI),
    rearTirePsi: roundWithinRange(rearPsi),
  };
}
