import { useMemo } from 'react';

import { listGears, listRidesWithoutGear } from '../../domain/rides';
import { useProfile, useRecords } from './records';

/** Lists the Strava gears of the imported rides, as `listGears` does. */
export function useGears() {
  const rides = useRecords('ride');
  const bikes = useRecords('bike');
  const { ignoredGearIds } = useProfile();
  return useMemo(
    () => listGears(rides, bikes, ignoredGearIds),
    [rides, bikes, ignoredGearIds],
  );
}

export function useRidesWithoutGear() {
  const rides = useRecords('ride');
  const bikes = useRecords('bike');
  return useMemo(() => listRidesWithoutGear(rides, bikes), [rides, bikes]);
}

export function useIgnoredRides() {
  const rides = useRecords('ride');
  return useMemo(() => rides.filter(ride => ride.isIgnored), [rides]);
}

export function useImportedRides() {
  const rides = useRecords('ride');
  return useMemo(() => rides.filter(ride => ride.source === 'strava'), [rides]);
}
