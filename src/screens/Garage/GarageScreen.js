import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { FlatList, StyleSheet, View } from 'react-native';

import { FeedbackPrompt } from '../../components/feedback/FeedbackPrompt';
import { IconButton } from '../../components/IconButton';
import { InvitationCard } from '../../components/InvitationCard';
import { UnmatchedRidesNotice } from '../../components/maintenance/UnmatchedRidesNotice';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useLastOpenedBike, useRecords } from '../../data/hooks/records';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { BikeHero } from './BikeHero';
import { BikeRow } from './BikeRow';

// The rows that fit below the hero on the tallest phone.
const INITIAL_ROW_COUNT = 4;

export function GarageScreen({ navigation }) {
  const bikes = useRecords('bike');
  const heroBike = useLastOpenedBike();
  const scrollProps = useScrollProps();

  const addBike = () => navigation.navigate('BikeForm');

  function renderBike(bike) {
    const BikeCard = bike === heroBike ? BikeHero : BikeRow;
    return (
      <View style={styles.group}>
        <BikeCard
          bike={bike}
          onPress={() => navigation.navigate('BikeDetail', { bikeId: bike.id })}
        />
        <FeedbackPrompt bike={bike} />
      </View>
    );
  }

  return (
    <ScreenFrame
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
      <FlatList
        {...scrollProps}
        data={bikes.filter(bike => bike !== heroBike)}
        renderItem={({ item }) => renderBike(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        refreshControl={<SyncRefreshControl />}
        ListHeaderComponent={
          <View style={styles.group}>
            <SyncBanner />
            <UnmatchedRidesNotice />
            {heroBike ? (
              renderBike(heroBike)
            ) : (
              <InvitationCard
                title={t('garage.empty.title')}
                message={t('garage.empty.message')}
                actionLabel={t('garage.empty.action')}
                actionIcon={Plus}
                onAction={addBike}
              />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap },
});
