import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { Button } from '../../components/Button';
import { EmptyState, NeedsConnection } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { t } from '../../i18n';

/** Says why the `query` of `useListing` has no listing to show. */
export function MissingListing({ query }) {
  const navigation = useNavigation();

  if (query.isPending) {
    return <Skeleton heights={[320, 360]} />;
  }
  if (query.isError) {
    return (
      <NeedsConnection
        message={t('explore.offline')}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }

  return (
    <EmptyState
      icon={EyeOff}
      title={t('explore.listing.gone.title')}
      message={t('explore.listing.gone.message')}
    >
      <Button
        variant="secondary"
        label={t('explore.listing.gone.action')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
