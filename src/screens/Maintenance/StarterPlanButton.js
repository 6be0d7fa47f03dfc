import ListChecks from 'lucide-react-native/icons/list-checks';

import { Button } from '../../components/Button';
import { useToast } from '../../components/overlays/ToastProvider';
import { createStarterPlan } from '../../data/actions/maintenance';
import { useNotificationPermission } from '../../data/hooks/notificationPermission';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export function StarterPlanButton({ bike }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const { requestPermission } = useNotificationPermission();

  const [addStarterPlan] = useAction(async () => {
    await createStarterPlan(dataStore, bike, new Date().toISOString());
    showToast(t('maintenance.starter.added'));
    await requestPermission();
  });

  return (
    <Button
      icon={ListChecks}
      label={t('maintenance.starter.action')}
      onPress={addStarterPlan}
    />
  );
}
