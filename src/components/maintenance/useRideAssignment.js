import { updateRides } from '../../data/actions/rides';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { useToast } from '../overlays/ToastProvider';

/** Returns `assignRides(rides, bikeId)`. A null `bikeId` ignores the rides. */
export function useRideAssignment() {
  const dataStore = useDataStore();
  const showToast = useToast();

  const [assignRides] = useAction(async (rides, bikeId) => {
    if (bikeId === null) {
      await updateRides(dataStore, rides, { isIgnored: true });
      showToast(t('maintenance.ride.ignored'));
      return;
    }
    const { name } = dataStore.getRecord('bike', bikeId);
    await updateRides(dataStore, rides, { bikeId, isIgnored: false });
    showToast(t('maintenance.ride.moved', { bike: name }));
  });

  return assignRides;
}
