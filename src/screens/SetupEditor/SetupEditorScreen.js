import Copy from 'lucide-react-native/icons/copy';

import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/overlays/ToastProvider';
import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createActiveSetup, updateSetup } from '../../data/actions/setups';
import { copySetup } from '../../data/actions/setupVersions';
import { useActiveDrySetup, useRecord } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { getSetupValues } from '../../domain/setupFields';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { withBike } from '../../navigation/withBike';
import { SetupForm } from './SetupForm';

function NewSetupEditor({ bike, route, navigation }) {
  const dataStore = useDataStore();
  const initialSetup = {
    ...getSetupValues(useActiveDrySetup(bike)),
    name: t('editor.defaultName', { date: formatDate(new Date()) }),
    notes: '',
  };

  function saveSetup(draft) {
    return createActiveSetup(dataStore, {
      bikeId: bike.id,
      name: draft.name,
      notes: draft.notes,
      source: 'manual',
      values: draft,
    });
  }

  return (
    <SetupForm
      isNew
      header={<ScreenHeader isModal title={t('editor.newTitle')} />}
      bike={bike}
      setup={initialSetup}
      initialFieldName={route.params.fieldName}
      onSave={saveSetup}
      onSaved={() => navigation.popTo('BikeDetail', { bikeId: bike.id })}
    />
  );
}

function SavedSetupEditor({ bike, route, navigation }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const setup = useRecord('setup', route.params.setupId);

  // The form stays mounted, so unsaved edits carry over to the copy.
  const [editCopy] = useAction(async () => {
    navigation.setParams({ setupId: await copySetup(dataStore, setup.id) });
    showToast(t('editor.copied'));
  });

  if (!setup) {
    return <DeletedRecordScreen />;
  }

  return (
    <SetupForm
      header={
        <ScreenHeader
          isModal
          title={t('editor.editTitle')}
          action={
            <IconButton
              icon={Copy}
              label={t('editor.copy')}
              onPress={editCopy}
            />
          }
        />
      }
      bike={bike}
      setup={setup}
      initialFieldName={route.params.fieldName}
      onSave={draft => updateSetup(dataStore, setup.id, draft)}
      onSaved={() => navigation.goBack()}
    >
      <RejectedRecordNotice recordId={setup.id} />
    </SetupForm>
  );
}

function SetupEditor(props) {
  return props.route.params.setupId ? (
    <SavedSetupEditor {...props} />
  ) : (
    <NewSetupEditor {...props} />
  );
}

export const SetupEditorScreen = withBike(SetupEditor);
