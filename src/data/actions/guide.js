import { buildUpdate } from '../records/changes';
import { buildActiveSetupCreation } from './setups';

/** Saves the guide's result as the active setup, and the rebound `clickTotals` that the rider counted on the bike. */
export function saveGuidedSetup(dataStore, { clickTotals, ...setup }) {
  return dataStore.saveChanges([
    ...buildActiveSetupCreation(dataStore, { ...setup, source: 'guide' }),
    buildUpdate('bike', setup.bikeId, clickTotals),
  ]);
}
