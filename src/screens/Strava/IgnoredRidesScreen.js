import EyeOff from 'lucide-react-native/icons/eye-off';

import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIgnoredRides } from '../../data/hooks/rides';
import { t } from '../../i18n';
import { RideList } from './RideList';

export function IgnoredRidesScreen({ navigation }) {
  const rides = useIgnoredRides();

  return (
    <ScreenFrame header={<ScreenHeader title={t('strava.ignored.title')} />}>
      <RideList
        rides={rides}
        hint={t('strava.ignored.hint')}
        getRowProps={ride => ({
          icon: EyeOff,
          tone: 'neutral',
          onPress: () => navigation.navigate('Ride', { rideId: ride.id }),
        })}
        emptyState={
          <EmptyState
            icon={EyeOff}
            title={t('strava.ignored.emptyTitle')}
            message={t('strava.ignored.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
