import Bike from 'lucide-react-native/icons/bike';
import Globe from 'lucide-react-native/icons/globe';

import { Button } from '../../components/Button';
import { ListingDetails } from '../../components/explore/ListingDetails';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useListing } from '../../data/hooks/explore';
import { t } from '../../i18n';
import { getListingTitle } from '../../i18n/formatListing';
import { MissingListing } from './MissingListing';
import { ModerationCard } from './ModerationCard';

export function ListingScreen({ navigation, route }) {
  const { bikeId } = route.params;
  const query = useListing(bikeId);
  const listing = query.data;

  if (!listing) {
    return (
      <Screen header={<ScreenHeader title={t('explore.listing.title')} />}>
        <MissingListing query={query} />
      </Screen>
    );
  }

  const manageButton = (
    <Button
      variant="inverse"
      icon={Globe}
      label={t('explore.listing.manage')}
      onPress={() => navigation.replace('Share', { bikeId })}
    />
  );
  const tryButton = listing.setup ? (
    <Button
      icon={Bike}
      label={t('explore.try.action')}
      onPress={() => navigation.navigate('TrySetup', { listing })}
    />
  ) : null;

  return (
    <Screen
      header={<ScreenHeader title={getListingTitle(listing)} />}
      footer={listing.isOwn ? manageButton : tryButton}
    >
      <ListingDetails listing={listing} />
      {listing.isOwn ? null : <ModerationCard listing={listing} />}
    </Screen>
  );
}
