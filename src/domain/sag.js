import round from 'lodash/round';

import { getFieldValue, getTravelMm } from './setupFields';

const SAG_BANDS = {
  trail: { fork: { min: 15, max: 20 }, shock: { min: 25, max: 30 } },
  enduro: { fork: { min: 18, max: 23 }, shock: { min: 28, max: 32 } },
  downhill: { fork: { min: 20, max: 25 }, shock: { min: 30, max: 35 } },
};

/** Returns the target `{min, max}`, in percent. */
export function getSagBand(style, position) {
  return SAG_BANDS[style][position];
}

/** Returns a position's sag to 0.1 %, or null when it has not been measured. */
export function calculateSagPercent(setup, bike, position) {
  const sagMm = getFieldValue(setup, position, 'sagMm');
  const travelMm = getTravelMm(bike, position);
  return sagMm === null || !travelMm
    ? null
    : round((sagMm * 100) / travelMm, 1);
}

/** @returns {'low' | 'inRange' | 'high'} The band's edges are in range. */
export function getSagStatus(sagPercent, band) {
  if (sagPercent < band.min) {
    return 'low';
  }
  return sagPercent > band.max ? 'high' : 'inRange';
}

/** Returns the display unit for a sag length that is entered as a percentage of the travel. */
export function getSagPercentUnit(bike, position) {
  const factor = getTravelMm(bike, position) / 100;
  return { symbol: '%', factor, decimals: 1, step: 1 };
}
