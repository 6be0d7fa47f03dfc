import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';

import { Notice } from '../../components/Notice';
import { useRecords } from '../../data/hooks/records';
import { t } from '../../i18n';

/** Tells a rider who has no rides yet what moves the hour and distance counters. */
export function NoRidesNotice({ bike }) {
  const navigation = useNavigation();
  const rides = useRecords('ride');
  const tasks = useRecords('maintenanceTask', bike.id);

  if (rides.length > 0 || !tasks.some(task => task.intervalKind)) {
    return null;
  }

  return (
    <Notice
      icon={Timer}
      title={t('maintenance.noRides.title')}
      message={t('maintenance.noRides.message')}
      actions={[
        {
          label: t('maintenance.noRides.strava'),
          onPress: () => navigation.navigate('Strava'),
        },
        {
          label: t('maintenance.noRides.manual'),
          onPress: () => navigation.navigate('Ride', { bikeId: bike.id }),
        },
      ]}
    />
  );
}
