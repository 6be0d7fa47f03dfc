import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, RefreshControl } from 'react-native';

import { ConnectionNotice } from '../../components/ConnectionNotice';
import { useScrollProps } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useListingSearch } from '../../data/hooks/explore';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { EmptyResults } from './EmptyResults';
import { ListingCard } from './ListingCard';

function NextPageStatus({ search }) {
  return search.isFetchNextPageError && !search.isFetching ? (
    <ConnectionNotice
      message={t('explore.nextPageFailed')}
      onRetry={search.fetchNextPage}
    />
  ) : (
    <Skeleton hasPictures heights={[260]} />
  );
}

export function ListingResults({ filters }) {
  const { colors } = useTheme();
  const scrollProps = useScrollProps();
  const listRef = useRef(null);
  // Unlike focus, this holds while a listing is open, so going back reloads no pages.
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index].name === 'Explore',
  );
  const search = useListingSearch(filters.searchParams, isTabSelected);
  const [refresh, isRefreshing] = useAction(() => search.refetch());

  const searchKey = JSON.stringify(filters.searchParams);
  const listings = search.data ?? [];
  const hasStaleResults = search.isRefetchError && listings.length > 0;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  function handleEndReached() {
    if (search.hasNextPage && !search.isFetchNextPageError) {
      search.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      keyboardDismissMode="on-drag"
      data={listings}
      keyExtractor={listing => listing.bike.id}
      renderItem={({ item }) => <ListingCard listing={item} />}
      initialNumToRender={3}
      windowSize={7}
      onEndReached={handleEndReached}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.textMuted}
        />
      }
      ListHeaderComponent={
        hasStaleResults ? (
          <ConnectionNotice
            message={t('explore.staleResults')}
            onRetry={refresh}
          />
        ) : null
      }
      ListEmptyComponent={<EmptyResults search={search} filters={filters} />}
      ListFooterComponent={
        search.hasNextPage ? <NextPageStatus search={search} /> : null
      }
    />
  );
}
