import { usePreference, useRecords } from './records';

/** Returns the bike that the rider opened last, else the newest one, else null. */
export function useLastOpenedBike() {
  const bikes = useRecords('bike');
  const lastOpenedBikeId = usePreference('lastOpenedBikeId');
  return bikes.find(bike => bike.id === lastOpenedBikeId) ?? bikes[0] ?? null;
}
