import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { updateSetup } from '../../data/actions/setups';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { useToast } from '../overlays/ToastProvider';
import { TextButton } from '../TextButton';
import { useSetupForm } from './useSetupForm';
import { ValueAdjuster } from './ValueAdjuster';

/** Adjusts one numeric field of a setup. */
export function AdjustValueSheet({ bike, setup, fieldName, onClose }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const setupForm = useSetupForm({ bike, setup, fieldNames: [fieldName] });
  // The sheet has already closed when the rider is asked about edits. A new key reopens it.
  const [sheetKey, setSheetKey] = useState(0);

  const label = t(`setup.fields.${fieldName}`);
  const hasEdits = setupForm.changedFields.length > 0;

  const [submit] = useAction(
    setupForm.handleSubmit(async draft => {
      if (hasEdits) {
        await updateSetup(dataStore, setup.id, draft);
        showToast(t('editor.sheet.saved', { field: label }));
      }
      onClose();
    }),
  );

  async function handleDismiss() {
    if (!hasEdits || (await confirmDiscard())) {
      onClose();
    } else {
      setSheetKey(sheetKey + 1);
    }
  }

  return (
    <Sheet
      key={sheetKey}
      title={label}
      subtitle={setup.name}
      accessory={
        <TextButton
          label={t('editor.sheet.clear')}
          isDisabled={setupForm.draft[fieldName] === null}
          onPress={() =>
            setupForm.form.setValue(fieldName, null, { shouldValidate: true })
          }
          style={styles.clearButton}
        />
      }
      onClose={handleDismiss}
    >
      <ValueAdjuster setupForm={setupForm} fieldName={fieldName} />
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginVertical: -spacing.small },
});
