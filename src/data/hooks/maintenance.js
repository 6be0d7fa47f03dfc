import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isTaskDue, trackTasks } from '../../domain/maintenance';
import { listBikeRides } from '../../domain/rides';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDataStore } from '../RiderProvider';
import { useDataState, useRecords } from './records';
import { useBikeRides } from './rides';

/** Lists a bike's `{task, progress}`, most urgent first. Returns null until the rides have loaded. */
export function useTrackedTasks(bike) {
  const tasks = useRecords('maintenanceTask', bike.id);
  const bikeRides = useBikeRides(bike);
  const areRidesLoaded = useDataState(state => state.areRidesLoaded);
  const nowMs = useCurrentTime();
  return useMemo(
    () => (areRidesLoaded ? trackTasks(tasks, bikeRides, nowMs) : null),
    [areRidesLoaded, tasks, bikeRides, nowMs],
  );
}

/** Lists `{bike, task, progress}` for every live bike. Returns null until the rides have loaded. */
export function useGarageTasks() {
  const dataStore = useDataStore();
  const bikes = useRecords('bike');
  const rides = useRecords('ride');
  const taskLists = useDataState(
    useShallow(() =>
      bikes.map(bike => dataStore.listRecords('maintenanceTask', bike.id)),
    ),
  );
  const areRidesLoaded = useDataState(state => state.areRidesLoaded);
  const nowMs = useCurrentTime();

  return useMemo(() => {
    if (!areRidesLoaded) {
      return null;
    }
    return bikes.flatMap((bike, index) => {
      const bikeRides = listBikeRides(bike.id, rides, bikes);
      return trackTasks(taskLists[index], bikeRides, nowMs).map(
        trackedTask => ({ ...trackedTask, bike }),
      );
    });
  }, [areRidesLoaded, bikes, rides, taskLists, nowMs]);
}

export function useDueTaskCount() {
  return useGarageTasks()?.filter(isTaskDue).length ?? 0;
}
