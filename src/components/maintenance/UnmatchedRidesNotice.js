import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import Bike from 'lucide-react-native/icons/bike';

import { useRecords } from '../../data/hooks/records';
import { useGears, useRidesWithoutGear } from '../../data/hooks/rides';
import { t } from '../../i18n';
import { Notice } from '../Notice';

/** Asks "Which bike?" while imported rides count for none. */
export function UnmatchedRidesNotice() {
  const navigation = useNavigation();
  const bikes = useRecords('bike');
  const gearRideCount = sumBy(useGears(), 'unmatchedRideCount');
  const count = gearRideCount + useRidesWithoutGear().length;

  if (count === 0 || bikes.length === 0) {
    return null;
  }

  return (
    <Notice
      icon={Bike}
      title={t('strava.whichBike')}
      message={t('strava.unmatched.message', { count })}
      actions={[
        {
          label: t('strava.unmatched.action'),
          onPress: () =>
            navigation.navigate(
              gearRideCount > 0 ? 'Strava' : 'UnmatchedRides',
            ),
        },
      ]}
    />
  );
}
