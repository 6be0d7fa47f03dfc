import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useIgnoredRides, useRidesWithoutGear } from '../../data/hooks/rides';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { GearList } from './GearList';

/** Where the imported rides count. It reads local data only, so it works offline. */
export function RideMatching() {
  const navigation = useNavigation();
  const unmatchedCount = useRidesWithoutGear().length;
  const ignoredCount = useIgnoredRides().length;

  return (
    <>
      <GearList />
      {unmatchedCount + ignoredCount > 0 ? (
        <ListCard>
          {unmatchedCount > 0 ? (
            <ListRow
              icon={CircleQuestionMark}
              title={t('strava.unmatched.title')}
              subtitle={joinDetails(
                t('strava.rideCount', { count: unmatchedCount }),
                t('strava.whichBike'),
              )}
              subtitleColor="accentText"
              onPress={() => navigation.navigate('UnmatchedRides')}
            />
          ) : null}
          {ignoredCount > 0 ? (
            <ListRow
              icon={EyeOff}
              tone="neutral"
              title={t('strava.ignored.title')}
              subtitle={t('strava.rideCount', { count: ignoredCount })}
              onPress={() => navigation.navigate('IgnoredRides')}
            />
          ) : null}
        </ListCard>
      ) : null}
    </>
  );
}
