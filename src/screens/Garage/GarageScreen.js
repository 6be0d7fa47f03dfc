import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';

import { FeedbackPrompt } from '../../components/feedback/FeedbackPrompt';
import { IconButton } from '../../components/IconButton';
import { InvitationCard } from '../../components/InvitationCard';
import { UnmatchedRidesNotice } from '../../components/maintenance/UnmatchedRidesNotice';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useRecords } from '../../data/hooks/records';
import { useLastOpenedBike } from '../../data/hooks/useLastOpenedBike';
import { t } from '../../i18n';
import { BikeHero } from './BikeHero';
import { BikeRow } from './BikeRow';

export function GarageScreen({ navigation }) {
  const bikes = useRecords('bike');
  const heroBike = useLastOpenedBike();

  const otherBikes = bikes.filter(bike => bike !== heroBike);

  const addBike = () => navigation.navigate('BikeForm');
  const openBike = bike =>
    navigation.navigate('BikeDetail', { bikeId: bike.id });

  return (
    <Screen
      refreshControl={<SyncRefreshControl />}
      header={
        <TabHeader title={t('common.tabs.garage')}>
          <IconButton
            icon={Plus}
            label={t('garage.addBike')}
            onPress={addBike}
          />
          <IconButton
            icon={Settings}
            label={t('garage.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <SyncBanner />
      <UnmatchedRidesNotice />
      {heroBike ? (
        <BikeHero bike={heroBike} onPress={() => openBike(heroBike)} />
      ) : (
        <InvitationCard
          title={t('garage.empty.title')}
          message={t('garage.empty.message')}
          actionLabel={t('garage.empty.action')}
          actionIcon={Plus}
          onAction={addBike}
        />
      )}
      {otherBikes.map(bike => (
        <BikeRow key={bike.id} bike={bike} onPress={() => openBike(bike)} />
      ))}
      {bikes.map(bike => (
        <FeedbackPrompt key={bike.id} bike={bike} />
      ))}
    </Screen>
  );
}
