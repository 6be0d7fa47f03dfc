import { useStravaActions } from '../../data/hooks/strava';
import { t } from '../../i18n';
import { useToast } from '../overlays/ToastProvider';

/** Returns `importRides()`, which has the server read Strava now if the rider is connected. */
export function useStravaImport() {
  const { startImport } = useStravaActions();
  const showToast = useToast();

  return async function importRides() {
    if ((await startImport()) === 'rateLimited') {
      showToast(t('strava.import.tooFrequent'));
    }
  };
}
