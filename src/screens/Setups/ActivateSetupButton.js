import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ChecklistSheet } from '../../components/setup/ChecklistSheet';
import { useSetupActivation } from '../../hooks/useSetupActivation';
import { t } from '../../i18n';

export function ActivateSetupButton({ bike, setup }) {
  const navigation = useNavigation();
  const requestActivation = useSetupActivation(bike);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handleConfirm() {
    if (await requestActivation(setup)) {
      navigation.popTo('BikeDetail', { bikeId: bike.id });
    }
  }

  return (
    <>
      <Button
        icon={ListChecks}
        label={t('setups.activate.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <ChecklistSheet
          bike={bike}
          setup={setup}
          title={t('setups.activate.title')}
          subtitle={t('setups.activate.subtitle', { name: setup.name })}
          confirmLabel={t('setups.activate.confirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
