import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { OptionSheet } from '../../components/form/OptionSheet';
import { PickerField } from '../../components/form/PickerField';
import { TASK_ICONS } from '../../components/maintenance/taskIcons';
import { useRecords, useUnits } from '../../data/hooks/records';
import { getSuggestedInterval, listTaskTypes } from '../../domain/taskTypes';
import { t } from '../../i18n';
import { formatInterval, formatTaskName } from '../../i18n/formatMaintenance';

/** Picks a task type that fits the bike, or null for the rider's own. */
export function TaskTypeField({ bike, value, onChange }) {
  const tasks = useRecords('maintenanceTask', bike.id);
  const units = useUnits();
  const [isPicking, setIsPicking] = useState(false);

  const customOption = {
    value: null,
    icon: Pencil,
    title: t('maintenance.form.customType'),
    subtitle: t('maintenance.form.customTypeHint'),
  };
  const typeOptions = listTaskTypes(bike).map(type => ({
    value: type,
    icon: TASK_ICONS[type],
    title: formatTaskName(type),
    subtitle: tasks.some(task => task.type === type)
      ? t('maintenance.form.alreadyAdded')
      : formatInterval(getSuggestedInterval(type, bike).interval, units),
  }));

  return (
    <>
      <PickerField
        label={t('maintenance.form.type')}
        valueText={value ? formatTaskName(value) : customOption.title}
        icon={ChevronDown}
        onPress={() => setIsPicking(true)}
      />
      {isPicking ? (
        <OptionSheet
          title={t('maintenance.form.chooseType')}
          options={[customOption, ...typeOptions]}
          value={value}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </>
  );
}
