import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FieldBox } from '../../components/form/FieldBox';
import { FormTextField } from '../../components/form/formFields';
import { Sheet } from '../../components/overlays/Sheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { updateSetup } from '../../data/actions/setups';
import { useDataStore } from '../../data/RiderProvider';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { useAction } from '../../hooks/useAction';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { t } from '../../i18n';

export function RenameSheet({ setup, onClose }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const form = useForm({ defaultValues: { name: setup.name } });
  const { sheetKey, handleDismiss } = useSheetDiscardGuard(
    form.formState.isDirty,
    onClose,
  );

  const [submit] = useAction(
    form.handleSubmit(async ({ name }) => {
      await updateSetup(dataStore, setup.id, { name: name.trim() });
      showToast(t('setups.rename.done'));
      onClose();
    }),
  );

  return (
    <Sheet
      key={sheetKey}
      title={t('setups.rename.title')}
      onClose={handleDismiss}
    >
      <FieldBox>
        <FormTextField
          form={form}
          name="name"
          label={t('setup.fields.name')}
          constraints={getFieldConstraints('setup', 'name')}
          onSubmitEditing={submit}
        />
      </FieldBox>
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}
