import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getUnits } from '../../domain/units';
import { useDataStore } from '../RiderProvider';

/** Selects from the data store's state, such as `isSyncing` or `syncFailure`. */
export function useDataState(selector) {
  return useStore(useDataStore(), selector);
}

/** Whether the last sync could not reach the server. */
export function useIsOffline() {
  return useDataState(state => state.syncFailure === 'connection');
}

/** Rides and history entries load after the first render. */
export function useIsHistoryLoaded() {
  return useDataState(state => state.isHistoryLoaded);
}

/** Returns the live record, or null when it is unknown or deleted. */
export function useRecord(type, id) {
  const dataStore = useDataStore();
  return useStore(dataStore, () => dataStore.getRecord(type, id));
}

/** Lists live records, newest first. Every type but profile, bike and ride takes a `bikeId`. */
export function useRecords(type, bikeId) {
  const dataStore = useDataStore();
  return useStore(dataStore, () => dataStore.listRecords(type, bikeId));
}

/** Returns a value stored with `dataStore.setPreference`, or null. */
export function usePreference(name) {
  return useDataState(state => state.preferences[name] ?? null);
}

export function useProfile() {
  return useRecords('profile')[0] ?? null;
}

/** Returns the rider's display unit for each quantity. */
export function useUnits() {
  const profile = useProfile();
  return useMemo(() => getUnits(profile), [profile]);
}

export function useActiveSetup(bike) {
  return useRecord('setup', bike.activeSetupId);
}

/** Returns the active setup, or its dry base when it is a wet copy. New setups start from this one. */
export function useActiveDrySetup(bike) {
  const activeSetup = useActiveSetup(bike);
  return useRecord('setup', activeSetup?.baseSetupId) ?? activeSetup;
}

/** Returns the bike that the rider opened last, else the newest one, else null. */
export function useLastOpenedBike() {
  const bikes = useRecords('bike');
  const lastOpenedBikeId = usePreference('lastOpenedBikeId');
  return bikes.find(bike => bike.id === lastOpenedBikeId) ?? bikes[0] ?? null;
}
