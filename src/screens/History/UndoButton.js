import { useState } from 'react';

import { useToast } from '../../components/overlays/ToastProvider';
import { ChecklistSheet } from '../../components/setup/ChecklistSheet';
import { TextButton } from '../../components/TextButton';
import { updateSetup } from '../../data/actions/setups';
import { useRecord } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { getUndoValues } from '../../domain/setupUndo';
import { listAdjustments } from '../../domain/setupVersions';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';

function UndoControl({ bike, setup, values }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const confirmPressures = usePressureConfirmation(bike);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const restoredSetup = { ...setup, ...values };
  const needsChecklist =
    setup.id === bike.activeSetupId &&
    listAdjustments(bike, setup, restoredSetup).length > 0;

  const [undoChange] = useAction(async () => {
    if (await confirmPressures(values)) {
      await updateSetup(dataStore, setup.id, values, 'undone');
      showToast(t('history.undo.done'));
    }
  });

  return (
    <>
      <TextButton
        label={t('common.undo')}
        onPress={needsChecklist ? () => setIsSheetOpen(true) : undoChange}
      />
      {isSheetOpen ? (
        <ChecklistSheet
          bike={bike}
          setup={restoredSetup}
          title={t('history.undo.title')}
          subtitle={t('history.undo.subtitle')}
          confirmLabel={t('history.undo.confirm')}
          onConfirm={undoChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

/** Renders only while `entry` can be undone, so an undo also closes its own sheet. */
export function UndoButton({ bike, entry }) {
  const setup = useRecord('setup', entry.refId);
  const values = getUndoValues(entry, setup, bike);

  return values ? (
    <UndoControl bike={bike} setup={setup} values={values} />
  ) : null;
}
