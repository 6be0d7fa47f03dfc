import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Notice } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { ChecklistSheet } from '../../components/setup/ChecklistSheet';
import { saveWetCopy } from '../../data/actions/setupVersions';
import { useSetupLimits } from '../../data/hooks/catalog';
import { useDataStore } from '../../data/RiderProvider';
import { useSetupActivation } from '../../hooks/useSetupActivation';
import { t } from '../../i18n';
import { LimitNotes } from './LimitNotes';

/** The checklist that carries out a `plan` of `planConditionSwitches`. */
export function ConditionSheet({ bike, plan, variant, onClose }) {
  const dataStore = useDataStore();
  const limits = useSetupLimits(bike);
  const requestActivation = useSetupActivation(bike);
  const showToast = useToast();

  const { operation, setup, limitedValues } = plan;

  async function handleConfirm() {
    if (operation === 'activate') {
      await requestActivation(setup);
    } else {
      await saveWetCopy(dataStore, setup.id, limits);
      showToast(t(`wet.saved.${operation}`));
    }
  }

  return (
    <ChecklistSheet
      bike={bike}
      setup={setup}
      title={t(`wet.checklist.${setup.condition}.title`)}
      subtitle={t(`wet.checklist.${setup.condition}.subtitle`)}
      variant={variant}
      confirmLabel={t(`wet.confirm.${operation}`, { name: setup.name })}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <LimitNotes limitedValues={limitedValues} />
      {operation === 'updateWetCopy' ? (
        <Notice
          icon={RefreshCw}
          tone="warning"
          title={t('wet.outdated.title')}
          message={t('wet.outdated.warning')}
        />
      ) : null}
    </ChecklistSheet>
  );
}
