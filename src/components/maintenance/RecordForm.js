import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useConfirm } from '../overlays/DialogProvider';
import { useToast } from '../overlays/ToastProvider';
import { RejectedRecordNotice } from '../RejectedRecordNotice';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';

/**
 * The screen around the fields of a task or a ride. Without `recordId` it
 * creates one. Its strings are the translations under `keyPrefix`.
 */
export function RecordForm({
  form,
  recordId,
  keyPrefix,
  onSave,
  onDelete,
  children,
}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm() {
    releaseGuard();
    navigation.goBack();
  }

  const [saveRecord] = useAction(
    form.handleSubmit(async values => {
      await onSave(values);
      closeForm();
      showToast(t(`${keyPrefix}.saved`));
    }),
  );

  const [deleteRecord] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.deleteTitle`),
      message: t(`${keyPrefix}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeForm();
      await onDelete();
      showToast(t(`${keyPrefix}.deleted`));
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={t(`${keyPrefix}.${recordId ? 'editTitle' : 'newTitle'}`)}
          action={
            recordId ? (
              <IconButton
                icon={Trash2}
                color="danger"
                label={t(`${keyPrefix}.delete`)}
                onPress={deleteRecord}
              />
            ) : null
          }
        />
      }
      footer={<Button label={t(`${keyPrefix}.save`)} onPress={saveRecord} />}
    >
      <RejectedRecordNotice recordId={recordId} />
      {children}
    </Screen>
  );
}
