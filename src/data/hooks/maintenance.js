import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isTaskDue, trackTasks } from '../../domain/maintenance';
import { listBikeRides } from '../../domain/rides';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDataStore } from '../RiderProvider';
import { useDataState, useIsHistoryLoaded, useRecords } from './records';
import { useBikeRides } from './rides';

/** Lists a bike's `{task, progress}`, most urgent first. Returns null until the rides have loaded. */
export function useTrackedTasks(bike) {
  const tasks = useRecords('maintenanceTask', bike.id);
  const bikeRides = useBikeRides(bike);
  const isHistoryLoaded = useIsHistoryLoaded();
  const nowMs = useCurrentTime();
  return useMemo(
    () => (isHistoryLoaded ? trackTasks(tasks, bikeRides, nowMs) : null),
    [isHistoryLoaded, tasks, bikeRides, nowMs],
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
  const isHistoryLoaded = useIsHistoryLoaded();
  const nowMs = useCurrentTime();

  return useMemo(() => {
    if (!isHistoryLoaded) {
      return null;
    }
    return bikes.flatMap((bike, index) => {
      const bikeRides = listBikeRides(bike.id, rides, bikes);
      return trackTasks(taskLists[index], bikeRides, nowMs).map(
        trackedTask => ({ ...trackedTask, bike }),
      );
    });
  }, [isHistoryLoaded, bikes, rides, taskLists, nowMs]);
}

export function useDueTaskCount() {
  return useGarageTasks()?.filter(isTaskDue).length ?? 0;
}
