import { StyleSheet } from 'react-native';

import { updateSetup } from '../../data/actions/setups';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { useToast } from '../overlays/ToastProvider';
import { TextButton } from '../TextButton';
import { StrokeForm } from './StrokeForm';
import { useSetupForm } from './useSetupForm';
import { ValueAdjuster } from './ValueAdjuster';

/** Adjusts one numeric field of a setup. */
export function AdjustValueSheet({ bike, setup, fieldName, onClose }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const setupForm = useSetupForm({ bike, setup, fieldNames: [fieldName] });

  const label = t(`setup.fields.${fieldName}`);
  const hasEdits = setupForm.changedFields.length > 0;
  const { sheetKey, handleDismiss } = useSheetDiscardGuard(hasEdits, onClose);

  const [submit] = useAction(
    setupForm.handleSubmit(async draft => {
      if (hasEdits) {
        await updateSetup(dataStore, setup.id, draft);
        showToast(t('editor.sheet.saved', { field: label }));
      }
      onClose();
    }),
  );

  if (fieldName === 'shockSagMm' && bike.shockStrokeMm === null) {
    return (
      <Sheet
        key={sheetKey}
        title={t('guide.stroke.heading')}
        subtitle={t('guide.stroke.introduction')}
        onClose={handleDismiss}
      >
        <StrokeForm bike={bike} />
      </Sheet>
    );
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
          onPress={() => setupForm.setField(fieldName, null)}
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
