import find from 'lodash/find';
import reject from 'lodash/reject';

import { applySetupValues, diffSetups } from './setupChanges';
import { getSetupField, listBikeFields } from './setupFields';
import { getClickOrigin } from './setupLimits';

const EDIT_EVENTS = ['edited', 'undone', 'trialApplied', 'settled', 'stopped'];
// The changes of these events compare two setups.
const SWITCH_EVENTS = ['created', 'activated', 'wetCopySaved'];

/** Whether a history entry's changes were made to one setup. */
export function isSetupEdit({ kind, event }) {
  return kind === 'setup' && EDIT_EVENTS.includes(event);
}

function isSagChange({ field }) {
  return getSetupField(field)?.parameter === 'sagMm';
}

/** Such a change follows from a change of spring or travel, and the sag may have been measured again since. */
function isSagClearing(change) {
  return isSagChange(change) && change.newValue === null;
}

function isInEffect({ field, newValue, newOrigin }, setup) {
  return (
    setup[field] === newValue &&
    (!newOrigin || newOrigin === getClickOrigin(field, setup))
  );
}

function isOnBike({ field }, bike) {
  const setupField = getSetupField(field);
  return !setupField || listBikeFields(bike).includes(setupField);
}

function canRevert(changes, setup, bike) {
  const deliberateChanges = reject(changes, isSagClearing);
  return (
    deliberateChanges.length > 0 &&
    deliberateChanges.every(change => isInEffect(change, setup)) &&
    changes.every(change => isOnBike(change, bike))
  );
}

/**
 * Returns the values that undo a history entry, or null when it cannot be
 * undone: `setup` is deleted, or it or the bike has changed in the same fields.
 */
export function getUndoValues(entry, setup, bike) {
  if (!setup || !isSetupEdit(entry) || !canRevert(entry.changes, setup, bike)) {
    return null;
  }
  // A later edit of the bike may have changed the travel that the old sag was measured on.
  const revertedChanges =
    Date.parse(bike.updatedAt) > Date.parse(entry.createdAt)
      ? reject(entry.changes, isSagClearing)
      : entry.changes;
  const values = Object.fromEntries(
    revertedChanges.map(({ field, oldValue }) => [field, oldValue]),
  );
  // Restoring an origin would clear a count that was entered later under the new one.
  const clearsLaterValue = diffSetups(
    setup,
    applySetupValues(setup, values),
  ).some(change => !(change.field in values) && !isSagChange(change));
  return clearsLaterValue ? null : values;
}

/** Whether a history entry made its setup the active one. A copy is created inactive. */
function isSetupSwitch({ kind, event, setupSource }) {
  return (
    kind === 'setup' &&
    SWITCH_EVENTS.includes(event) &&
    setupSource !== 'copied'
  );
}

/**
 * Returns the id of the setup that was active before `entry`, or null unless
 * `entry` is the bike's latest switch. `entries` are the bike's, newest first.
 */
export function findPreviousSetupId(entry, entries, bike) {
  const latestIndex = entries.findIndex(isSetupSwitch);
  if (entries[latestIndex] !== entry || entry.refId !== bike.activeSetupId) {
    return null;
  }
  const previousSwitch = find(entries, isSetupSwitch, latestIndex + 1);
  return previousSwitch && previousSwitch.refId !== entry.refId
    ? previousSwitch.refId
    : null;
}
