import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { RecordForm } from '../../components/maintenance/RecordForm';
import {
  createTask,
  deleteTask,
  updateTask,
} from '../../data/actions/maintenance';
import { useNotificationPermission } from '../../data/hooks/notificationPermission';
import { useRecord, useRecords } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { withBike } from '../../navigation/withBike';
import { TaskFields } from './TaskFields';
import {
  convertTaskToValues,
  convertValuesToTask,
  getNewTaskValues,
} from './taskFormValues';

function TaskForm({ bike, route }) {
  const { taskId } = route.params;
  const dataStore = useDataStore();
  const task = useRecord('maintenanceTask', taskId);
  const tasks = useRecords('maintenanceTask', bike.id);
  const { requestPermission } = useNotificationPermission();
  const [defaultValues] = useState(() =>
    task ? convertTaskToValues(task) : getNewTaskValues(bike, tasks),
  );
  const form = useForm({ defaultValues, mode: 'onTouched' });

  async function saveTask(values) {
    const fields = convertValuesToTask(values);
    if (task) {
      await updateTask(dataStore, taskId, fields);
    } else {
      await createTask(dataStore, bike.id, fields);
      await requestPermission();
    }
  }

  if (taskId && !task) {
    return <DeletedRecordScreen />;
  }

  return (
    <RecordForm
      form={form}
      recordId={taskId}
      keyPrefix="maintenance.form"
      onSave={saveTask}
      onDelete={() => deleteTask(dataStore, taskId)}
    >
      <TaskFields bike={bike} form={form} />
    </RecordForm>
  );
}

export const TaskFormScreen = withBike(TaskForm);
