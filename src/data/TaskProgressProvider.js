import { createContext, use, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isTaskDue, trackTasks } from '../domain/maintenance';
import { groupRidesByBikeId } from '../domain/rides';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDataState, useRecords } from './hooks/records';
import { useDataStore } from './RiderProvider';

const GarageTasksContext = createContext(null);

/** Calculates the progress of all tasks in one pass over the rides, so that no screen has to read them. */
export function TaskProgressProvider({ children }) {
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

  const garageTasks = useMemo(() => {
    if (!areRidesLoaded) {
      return null;
    }
    const ridesByBikeId = groupRidesByBikeId(rides, bikes);
    return bikes.flatMap((bike, index) =>
      trackTasks(taskLists[index], ridesByBikeId[bike.id] ?? [], nowMs).map(
        trackedTask => ({ ...trackedTask, bike }),
      ),
    );
  }, [areRidesLoaded, bikes, rides, taskLists, nowMs]);

  return (
    <GarageTasksContext value={garageTasks}>{children}</GarageTasksContext>
  );
}

/** Lists `{bike, task, progress}` for every live bike. Returns null until the rides have loaded. */
export function useGarageTasks() {
  return use(GarageTasksContext);
}

/** Like `useGarageTasks` for one bike, most urgent first. */
export function useTrackedTasks(bike) {
  return (
    useGarageTasks()?.filter(({ task }) => task.bikeId === bike.id) ?? null
  );
}

export function useDueTaskCount() {
  return useGarageTasks()?.filter(isTaskDue).length ?? 0;
}
