import { useState } from 'react';

import { useToast } from '../../components/overlays/ToastProvider';
import { ChecklistSheet } from '../../components/setup/ChecklistSheet';
import { TextButton } from '../../components/TextButton';
import { updateSetup } from '../../data/actions/setups';
import { useDataStore } from '../../data/RiderProvider';
import { listAdjustments } from '../../domain/setupVersions';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { useSetupActivation } from '../../hooks/useSetupActivation';
import { t } from '../../i18n';

// A button is mounted only while its entry can be undone, so an undo also closes the sheet.
function UndoButton({ bike, restoredSetup, subtitle, needsChecklist, onUndo }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [undoChange] = useAction(onUndo);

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
          subtitle={subtitle}
          confirmLabel={t('history.undo.confirm')}
          onConfirm={undoChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

/** Restores `values` in `setup`. */
export function UndoEditButton({ bike, setup, values }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const confirmPressures = usePressureConfirmation(bike);

  const restoredSetup = { ...setup, ...values };

  async function restoreValues() {
    if (await confirmPressures(values)) {
      await updateSetup(dataStore, setup.id, values, 'undone');
      showToast(t('history.undo.done'));
    }
  }

  return (
    <UndoButton
      bike={bike}
      restoredSetup={restoredSetup}
      subtitle={t('history.undo.editSubtitle')}
      needsChecklist={
        setup.id === bike.activeSetupId &&
        listAdjustments(bike, setup, restoredSetup).length > 0
      }
      onUndo={restoreValues}
    />
  );
}

/** Makes `previousSetup` active again. */
export function UndoSwitchButton({ bike, previousSetup }) {
  const requestActivation = useSetupActivation(bike);

  return (
    <UndoButton
      needsChecklist
      bike={bike}
      restoredSetup={previousSetup}
      subtitle={t('history.undo.switchSubtitle', { name: previousSetup.name })}
      onUndo={() => requestActivation(previousSetup)}
    />
  );
}
