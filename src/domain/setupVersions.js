import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import { diffSetups, isAdjustment } from './setupChanges';
import { getSetupField, listBikeFields } from './setupFields';
import { calculateWetSetup, listLimitedValues } from './wetAdjustment';

/** Sorts a bike's setups: the active one, then the most recently changed. */
export function sortSetups(setups, activeSetupId) {
  return orderBy(
    setups,
    [setup => setup.id === activeSetupId, setup => Date.parse(setup.updatedAt)],
    ['desc', 'desc'],
  );
}

/** Splits the fields that `bike` has into `changes` (as in `diffSetups`) and the `equalFields` that have a value. */
export function compareSetups(bike, oldSetup, newSetup) {
  const fields = listBikeFields(bike);
  const changes = diffSetups(oldSetup, newSetup).filter(change =>
    fields.includes(getSetupField(change.field)),
  );
  const equalFields = fields.filter(
    ({ name }) =>
      Number.isFinite(newSetup[name]) &&
      !changes.some(change => change.field === name),
  );
  return { changes, equalFields };
}

/** Lists what to pump, turn or fit on `bike` to get from one setup to another, tires first. */
export function listAdjustments(bike, oldSetup, newSetup) {
  return partition(
    compareSetups(bike, oldSetup, newSetup).changes.filter(isAdjustment),
    change => getSetupField(change.field).parameter === 'tirePsi',
  ).flat();
}

function findBaseSetup(setup, setups) {
  return setups.find(({ id }) => id === setup.baseSetupId) ?? null;
}

/** Returns the wet copy of `drySetup`, or null. If two offline phones each saved one, `sortSetups` decides. */
export function findWetCopy(drySetup, setups, activeSetupId) {
  const wetCopies = setups.filter(setup => setup.baseSetupId === drySetup.id);
  return sortSetups(wetCopies, activeSetupId)[0] ?? null;
}

/** Returns the setup that becomes active when `activeSetup` is deleted: its base, else the latest, dry before wet. */
export function findReplacementSetup(activeSetup, setups) {
  const candidates = sortSetups(setups).filter(
    ({ id }) => id !== activeSetup.id,
  );
  return (
    findBaseSetup(activeSetup, candidates) ??
    candidates.find(({ condition }) => condition === 'dry') ??
    candidates[0] ??
    null
  );
}

// A new sag alone is a measurement of the same settings, so the copy keeps its tweaks.
function isOutdated(wetCopy, drySetup) {
  return diffSetups(wetCopy.baseValues, drySetup).some(
    ({ field }) => getSetupField(field).parameter !== 'sagMm',
  );
}

/**
 * @typedef {object} SwitchPlan
 * @property {'createWetCopy' | 'updateWetCopy' | 'activate'} operation
 * @property {object} setup The values to put on the bike. For a wet copy that
 *   is yet to be created or updated, its `id` is the dry setup's.
 * @property {object[]} limitedValues As returned by `listLimitedValues`.
 */

function planWetSwitch({ drySetup, activeSetup, setups, limits }) {
  const wetCopy = findWetCopy(drySetup, setups, activeSetup.id);
  const limitedValues = listLimitedValues(drySetup, limits);

  if (!wetCopy || isOutdated(wetCopy, drySetup)) {
    return {
      operation: wetCopy ? 'updateWetCopy' : 'createWetCopy',
      setup: calculateWetSetup(drySetup, limits),
      limitedValues,
    };
  }
  if (wetCopy.id === activeSetup.id) {
    return null;
  }
  return {
    operation: 'activate',
    setup: wetCopy,
    limitedValues: limitedValues.filter(
      ({ field, value }) => wetCopy[field] === value,
    ),
  };
}

/**
 * Plans the way from `activeSetup` to each condition. A plan is null when the
 * bike is already there, or when a wet setup has no dry base to return to.
 * @returns {{dry: SwitchPlan | null, wet: SwitchPlan | null}}
 */
export function planConditionSwitches(activeSetup, setups, limits) {
  const isWet = activeSetup.condition === 'wet';
  const drySetup = isWet ? findBaseSetup(activeSetup, setups) : activeSetup;
  if (!drySetup) {
    return { dry: null, wet: null };
  }
  return {
    dry: isWet
      ? { operation: 'activate', setup: drySetup, limitedValues: [] }
      : null,
    wet: planWetSwitch({ drySetup, activeSetup, setups, limits }),
  };
}
