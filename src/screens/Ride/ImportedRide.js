import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';

import { SwitchRow } from '../../components/form/SwitchRow';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { LandscapeCard } from '../../components/maintenance/LandscapeCard';
import { RideTotals } from '../../components/maintenance/RideTotals';
import { StravaAttribution } from '../../components/maintenance/StravaAttribution';
import { useRideAssignment } from '../../components/maintenance/useRideAssignment';
import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { updateRides } from '../../data/actions/rides';
import { useServices } from '../../data/AppProvider';
import { useRecords } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { findRideBike } from '../../domain/rides';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import {
  describeRideSource,
  formatRideDay,
} from '../../i18n/formatMaintenance';
import { BikeField } from './BikeField';

const ACTIVITIES_URL = 'https://www.strava.com/activities';

export function ImportedRide({ ride }) {
  const dataStore = useDataStore();
  const { links } = useServices();
  const bike = findRideBike(ride, useRecords('bike'));
  const assignRides = useRideAssignment();

  const [setIsCounted] = useAction(isCounted =>
    updateRides(dataStore, [ride], { isIgnored: !isCounted }),
  );
  const [openActivity] = useAction(() =>
    links.openUrl(`${ACTIVITIES_URL}/${ride.stravaActivityId}`),
  );

  return (
    <Screen
      header={<ScreenHeader isModal title={t('maintenance.ride.title')} />}
    >
      <RejectedRecordNotice recordId={ride.id} />
      <LandscapeCard>
        <View>
          <Text role="heading" variant="heading">
            {formatRideDay(ride)}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeRideSource(ride)}
          </Text>
        </View>
        <RideTotals movingTimeS={ride.movingTimeS} distanceM={ride.distanceM} />
      </LandscapeCard>
      <ListCard>
        <BikeField bike={bike} onChange={id => assignRides([ride], id)} />
        <SwitchRow
          title={t('maintenance.ride.isCounted')}
          subtitle={t(
            `maintenance.ride.${ride.isIgnored ? 'ignoredHint' : 'countedHint'}`,
          )}
          value={!ride.isIgnored}
          onChange={setIsCounted}
        />
      </ListCard>
      <ListCard>
        <ListRow
          role="link"
          icon={ExternalLink}
          title={t('strava.viewRide')}
          onPress={openActivity}
        />
      </ListCard>
      <StravaAttribution />
    </Screen>
  );
}
