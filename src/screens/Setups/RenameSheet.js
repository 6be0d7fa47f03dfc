import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/formFields';
import { Sheet } from '../../components/overlays/Sheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { updateSetup } from '../../data/actions/setups';
import { useDataStore } from '../../data/RiderProvider';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { useAction } from '../../hooks/useAction';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';

export function RenameSheet({ setup, onClose }) {
  const styles = useStyles();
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
      <View style={styles.field}>
        <FormTextField
          form={form}
          name="name"
          label={t('setup.fields.name')}
          constraints={getFieldConstraints('setup', 'name')}
          onSubmitEditing={submit}
        />
      </View>
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    marginVertical: spacing.tight,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
