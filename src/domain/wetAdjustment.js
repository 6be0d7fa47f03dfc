import round from 'lodash/round';

import { SETUP_FIELDS } from './setupFields';
import { getClickOrigin, getProposalRange } from './setupLimits';
import { MIN_TIRE_PSI } from './tirePressure';

const TIRE_REDUCTION_PSI = 1.5;
const WET_FIELDS = SETUP_FIELDS.filter(({ parameter }) =>
  ['tirePsi', 'rebound', 'lsc'].includes(parameter),
);

function lowerTirePressure(psi) {
  if (psi <= MIN_TIRE_PSI) {
    const reason = psi === MIN_TIRE_PSI ? 'atMinimum' : 'belowMinimum';
    return { value: psi, reason };
  }
  // Rounding removes the floating-point error of a pressure converted from bar.
  const wetPsi = round(psi - TIRE_REDUCTION_PSI, 6);
  return wetPsi < MIN_TIRE_PSI
    ? { value: MIN_TIRE_PSI, reason: 'clampedToMinimum' }
    : { value: wetPsi };
}

// Faster rebound and softer compression are both one click toward open.
function openDial(clicks, origin, { min, max }) {
  if (clicks < min || clicks > max) {
    return { value: clicks, reason: 'outOfRange' };
  }
  const wetClicks = origin === 'closed' ? clicks + 1 : clicks - 1;
  return wetClicks < min || wetClicks > max
    ? { value: clicks, reason: 'fullyOpen' }
    : { value: wetClicks };
}

function listWetValues(setup, limits) {
  if (setup.condition === 'wet') {
    return [];
  }
  return WET_FIELDS.filter(({ name }) => Number.isFinite(setup[name])).map(
    ({ name, damping }) => ({
      field: name,
      ...(damping
        ? openDial(
            setup[name],
            getClickOrigin(name, setup),
            getProposalRange(name, setup, limits),
          )
        : lowerTirePressure(setup[name])),
    }),
  );
}

/**
 * Returns `setup` for wet ground: each tire 1.5 psi lower, rebound one click
 * faster and low-speed compression one click softer. A wet setup is unchanged.
 * @param {object} [limits] As returned by `getSetupLimits`.
 */
export function calculateWetSetup(setup, limits) {
  const wetValues = Object.fromEntries(
    listWetValues(setup, limits).map(({ field, value }) => [field, value]),
  );
  return { ...setup, ...wetValues, condition: 'wet' };
}

/** Lists `{field, value, reason}` for each value that a limit keeps from its full wet adjustment. */
export function listLimitedValues(setup, limits) {
  return listWetValues(setup, limits).filter(({ reason }) => reason);
}
