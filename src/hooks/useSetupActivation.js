import { useToast } from '../components/overlays/ToastProvider';
import { activateSetup } from '../data/actions/setupVersions';
import { useDataStore } from '../data/RiderProvider';
import { t } from '../i18n';
import { usePressureConfirmation } from './usePressureConfirmation';

/** Returns `requestActivation(setup)`, which resolves to false if the rider declines an excess pressure. */
export function useSetupActivation(bike) {
  const dataStore = useDataStore();
  const confirmPressures = usePressureConfirmation(bike);
  const showToast = useToast();

  return async function requestActivation(setup) {
    if (!(await confirmPressures(setup))) {
      return false;
    }
    await activateSetup(dataStore, setup.id);
    showToast(t('setups.activate.done', { name: setup.name }));
    return true;
  };
}
