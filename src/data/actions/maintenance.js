import { calculateUsageAt } from '../../domain/maintenance';
import { listBikeRides } from '../../domain/rides';
import { buildStarterPlan, getManualId } from '../../domain/taskTypes';
import { buildCreation, buildDeletion, buildUpdate } from '../records/changes';

function addManualId(fields) {
  return { ...fields, manualArticleId: getManualId(fields) };
}

function buildTaskCreation(bikeId, fields) {
  return buildCreation('maintenanceTask', { ...addManualId(fields), bikeId });
}

export function createTask(dataStore, bikeId, fields) {
  return dataStore.saveChanges([buildTaskCreation(bikeId, fields)]);
}

export function createStarterPlan(dataStore, bike, lastDoneAt) {
  return dataStore.saveChanges(
    buildStarterPlan(bike).map(fields =>
      buildTaskCreation(bike.id, { ...fields, lastDoneAt }),
    ),
  );
}

export function updateTask(dataStore, taskId, fields) {
  return dataStore.saveChanges([
    buildUpdate('maintenanceTask', taskId, addManualId(fields)),
  ]);
}

export function deleteTask(dataStore, taskId) {
  return dataStore.saveChanges([buildDeletion('maintenanceTask', taskId)]);
}

/** Starts a task's next cycle at `doneAt`, and resolves to the history entry that records it. */
export async function markTaskDone(dataStore, taskId, doneAt) {
  const task = dataStore.getRecord('maintenanceTask', taskId);
  const bikeRides = listBikeRides(
    task.bikeId,
    dataStore.listRecords('ride'),
    dataStore.listRecords('bike'),
  );
  const fields = { lastDoneAt: doneAt, initialUsage: 0 };
  const entryCreation = buildCreation('historyEntry', {
    bikeId: task.bikeId,
    kind: 'maintenance',
    event: 'done',
    refId: taskId,
    summary: task.type,
    createdAt: doneAt,
    ...calculateUsageAt(task, bikeRides, doneAt),
    changes: Object.entries(fields).map(([field, newValue]) => ({
      field,
      oldValue: task[field],
      newValue,
    })),
  });
  await dataStore.saveChanges([
    buildUpdate('maintenanceTask', taskId, fields),
    entryCreation,
  ]);
  return dataStore.getRecord('historyEntry', entryCreation.id);
}

/** Restores the cycle that a history entry from `markTaskDone` ended, and deletes the entry. */
export function undoTaskDone(dataStore, entry) {
  const oldFields = Object.fromEntries(
    entry.changes.map(({ field, oldValue }) => [field, oldValue]),
  );
  return dataStore.saveChanges([
    buildUpdate('maintenanceTask', entry.refId, oldFields),
    buildDeletion('historyEntry', entry.id),
  ]);
}
