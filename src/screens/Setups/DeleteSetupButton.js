import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { ChecklistSheet } from '../../components/setup/ChecklistSheet';
import { deleteSetup } from '../../data/actions/setupVersions';
import { useRecords } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { findReplacementSetup, findWetCopy } from '../../domain/setupVersions';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';

function getMessageKey(setup, setups) {
  if (setups.length === 1) {
    return 'setups.delete.lastMessage';
  }
  return findWetCopy(setup, setups)
    ? 'setups.delete.baseMessage'
    : 'setups.delete.message';
}

/** Asks, then deletes `setup`. For the active setup, the question is the checklist to its replacement. */
export function DeleteSetupButton({ bike, setup }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const setups = useRecords('setup', bike.id);
  const confirm = useConfirm();
  const confirmPressures = usePressureConfirmation(bike);
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const replacement =
    setup.id === bike.activeSetupId
      ? findReplacementSetup(setup, setups)
      : null;

  async function deleteAndGoBack() {
    // Leaving first keeps the screen from flashing its deleted state.
    navigation.goBack();
    await deleteSetup(dataStore, setup.id);
    showToast(t('setups.delete.done'));
  }

  async function handleConfirmReplacement() {
    if (await confirmPressures(replacement)) {
      await deleteAndGoBack();
    }
  }

  const [requestDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('setups.delete.title'),
      message: t(getMessageKey(setup, setups), { name: setup.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAndGoBack();
    }
  });

  return (
    <>
      <Button
        icon={Trash2}
        variant="destructive"
        label={t('setups.delete.action')}
        onPress={replacement ? () => setIsSheetOpen(true) : requestDeletion}
      />
      {isSheetOpen && replacement ? (
        <ChecklistSheet
          bike={bike}
          setup={replacement}
          title={t('setups.delete.title')}
          subtitle={t('setups.delete.activeMessage', {
            name: setup.name,
            replacementName: replacement.name,
          })}
          variant="destructive"
          confirmLabel={t('setups.delete.confirmSwitch')}
          onConfirm={handleConfirmReplacement}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
