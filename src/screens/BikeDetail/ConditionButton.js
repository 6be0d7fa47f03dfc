import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { listAdjustments } from '../../domain/setupVersions';
import { t } from '../../i18n';
import { ConditionSheet } from './ConditionSheet';

/**
 * Opens the checklist of `plan`, or the setups list when there is no plan. A
 * saved switch leaves nothing to do, which unmounts this button and its sheet.
 */
export function ConditionButton({ bike, activeSetup, plan }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!plan) {
    return (
      <Button
        icon={Layers}
        label={t('wet.missingBase.action')}
        onPress={() => navigation.navigate('Setups', { bikeId: bike.id })}
      />
    );
  }

  const variant = plan.setup.condition === 'wet' ? 'wet' : 'primary';
  const changeCount = listAdjustments(bike, activeSetup, plan.setup).length;

  return (
    <>
      <Button
        icon={ListChecks}
        variant={variant}
        label={t('wet.showChanges', { count: changeCount })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <ConditionSheet
          bike={bike}
          plan={plan}
          variant={variant}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
