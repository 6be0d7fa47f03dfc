import pick from 'lodash/pick';

import {
  getSuggestedInterval,
  isKnownTaskType,
  listTaskTypes,
} from '../../domain/taskTypes';

// In the form, `type` is null for a task that the rider names in `name`.

/** Returns the form values that follow from choosing a type. */
export function getTypeValues(type, bike) {
  const interval = type
    ? getSuggestedInterval(type, bike).interval
    : { intervalKind: 'hours', intervalValue: null, intervalDays: null };
  return { type, ...interval };
}

/** A new task starts as the first type that the bike does not track yet. */
export function getNewTaskValues(bike, tasks) {
  const untrackedType = listTaskTypes(bike).find(
    type => !tasks.some(task => task.type === type),
  );
  return {
    ...getTypeValues(untrackedType ?? null, bike),
    name: '',
    initialUsage: null,
    lastDoneAt: new Date().toISOString(),
  };
}

export function convertTaskToValues(task) {
  const isKnown = isKnownTaskType(task.type);
  return {
    ...pick(
      task,
      'intervalKind',
      'intervalValue',
      'intervalDays',
      'lastDoneAt',
    ),
    type: isKnown ? task.type : null,
    name: isKnown ? '' : task.type,
    initialUsage: task.initialUsage || null,
  };
}

export function convertValuesToTask({ type, name, initialUsage, ...fields }) {
  return {
    ...fields,
    type: type ?? name.trim(),
    initialUsage: initialUsage ?? 0,
  };
}
