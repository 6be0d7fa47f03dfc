import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DateField } from '../../components/form/DateField';
import { DividedList } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { TaskProgressBar } from '../../components/maintenance/TaskProgressBar';
import { STATE_TONES } from '../../components/maintenance/taskStates';
import { Sheet } from '../../components/overlays/Sheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { markTaskDone, undoTaskDone } from '../../data/actions/maintenance';
import { useRecords, useUnits } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { findDoneEntry } from '../../domain/maintenance';
import { getManualId } from '../../domain/taskTypes';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import {
  describeDueState,
  describeInterval,
  formatCounter,
  formatTaskName,
} from '../../i18n/formatMaintenance';
import { spacing } from '../../theme';
import { ManualButton } from './ManualButton';

function Counters({ progress }) {
  const units = useUnits();

  return (
    <View style={styles.counters}>
      <Badge
        tone={STATE_TONES[progress.state]}
        label={describeDueState(progress, units)}
        style={styles.badge}
      />
      {progress.counters.map(counter => {
        const label = t(`maintenance.counters.${counter.kind}`);
        return (
          <TaskProgressBar
            key={label}
            label={label}
            fraction={counter.fraction}
          >
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="bodyStrong">{formatCounter(counter, units)}</Text>
          </TaskProgressBar>
        );
      })}
    </View>
  );
}

function LastDoneRow({ task, doneEntry, onUndo }) {
  return (
    <ListRow
      icon={History}
      tone="neutral"
      title={t('maintenance.lastDone', { date: formatDate(task.lastDoneAt) })}
      trailing={
        doneEntry ? (
          <TextButton
            label={t('common.undo')}
            aria-label={t('maintenance.undoDone')}
            onPress={() => onUndo(doneEntry)}
            style={styles.undo}
          />
        ) : null
      }
    />
  );
}

function SecondaryActions({ task, onEdit, onOpenManual }) {
  return (
    <Columns>
      {getManualId(task) ? (
        <ManualButton onPress={() => onOpenManual(task)} />
      ) : null}
      <Button
        isCompact
        variant="secondary"
        icon={Pencil}
        label={t('maintenance.editTask')}
        onPress={() => onEdit(task)}
      />
    </Columns>
  );
}

export function TaskSheet({
  bike,
  task,
  progress,
  onEdit,
  onOpenManual,
  onClose,
}) {
  const dataStore = useDataStore();
  const units = useUnits();
  const showToast = useToast();
  const doneEntry = findDoneEntry(task, useRecords('historyEntry', bike.id));
  const [doneAt, setDoneAt] = useState(() => new Date().toISOString());
  const name = formatTaskName(task.type);

  const [undoDone] = useAction(entry => undoTaskDone(dataStore, entry));
  const [markDone] = useAction(async () => {
    const entry = await markTaskDone(dataStore, task.id, doneAt);
    onClose();
    showToast(t('maintenance.markedDone', { name }), {
      action: { label: t('common.undo'), onPress: () => undoDone(entry) },
    });
  });

  return (
    <Sheet
      title={name}
      subtitle={describeInterval(task, bike, units)}
      onClose={onClose}
    >
      <DividedList>
        <Counters progress={progress} />
        <LastDoneRow task={task} doneEntry={doneEntry} onUndo={undoDone} />
        <DateField
          label={t('maintenance.doneOn')}
          value={doneAt}
          onChange={setDoneAt}
        />
      </DividedList>
      <Button
        icon={Check}
        label={t('maintenance.markDone')}
        onPress={markDone}
      />
      <SecondaryActions
        task={task}
        onEdit={onEdit}
        onOpenManual={onOpenManual}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counters: { gap: spacing.medium, paddingBottom: spacing.large },
  badge: { alignSelf: 'flex-start' },
  undo: { marginVertical: -spacing.medium },
});
