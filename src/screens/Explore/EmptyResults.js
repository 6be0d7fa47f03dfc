import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '../../components/Button';
import { EmptyState, NeedsConnection } from '../../components/EmptyState';
import { InvitationCard } from '../../components/InvitationCard';
import { Skeleton } from '../../components/Skeleton';
import { useLastOpenedBike } from '../../data/hooks/records';
import { t } from '../../i18n';

function NothingShared() {
  const navigation = useNavigation();
  const bike = useLastOpenedBike();

  // "Like my bike" leaves that bike out of the results.
  if (bike?.isPublic) {
    return (
      <EmptyState
        icon={Globe}
        title={t('explore.onlyOwnBike.title')}
        message={t('explore.onlyOwnBike.message', { name: bike.name })}
      />
    );
  }

  const actionProps = bike
    ? {
        actionIcon: Globe,
        actionLabel: t('explore.nothingShared.share'),
        onAction: () => navigation.navigate('Share', { bikeId: bike.id }),
      }
    : {
        actionIcon: Plus,
        actionLabel: t('explore.addBike'),
        onAction: () => navigation.navigate('BikeForm'),
      };

  return (
    <InvitationCard
      title={t('explore.nothingShared.title')}
      message={t('explore.nothingShared.message')}
      {...actionProps}
    />
  );
}

/** Says why a `search` has no listings to show. */
export function EmptyResults({ search, filters }) {
  if (search.isPending || search.isPlaceholderData) {
    return <Skeleton hasPictures heights={[260, 260, 260]} />;
  }
  if (search.isError) {
    return (
      <NeedsConnection
        message={t('explore.offline')}
        isRetrying={search.isFetching}
        onRetry={search.refetch}
      />
    );
  }
  if (!filters.isNarrowed) {
    return <NothingShared />;
  }

  return (
    <EmptyState
      icon={SearchX}
      title={t('explore.noResults.title')}
      message={t('explore.noResults.message')}
    >
      <Button
        variant="secondary"
        label={t('explore.noResults.action')}
        onPress={filters.reset}
      />
    </EmptyState>
  );
}
