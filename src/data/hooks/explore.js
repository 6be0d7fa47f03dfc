import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import { useEffect } from 'react';

import { useServices } from '../AppProvider';
import { subscribeToRefreshTriggers } from '../refreshTriggers';
import { useApiClient } from '../RiderProvider';

const SEARCH_KEY = 'listingSearch';
const LISTING_KEY = 'listing';
const BLOCKS_KEY = 'blocks';
// A result that has left the screen is dropped, so an unshared bike cannot reappear from the cache.
const CACHE_TIME_MS = 0;

/** Converts the API's Listing to `{bike, setup, photos, ownerDisplayName, isOwn}`. */
function parseListing({ bikeId, bike, photoUrls, ...listing }, { baseUrl }) {
  return {
    ...listing,
    bike: { ...bike, id: bikeId },
    photos: photoUrls.map(path => ({
      id: path,
      url: `${baseUrl}${path}`,
      thumbnailUrl: `${baseUrl}${path}?size=thumbnail`,
    })),
  };
}

// A listing that is edited between two requests can move to a later page.
function mergePages({ pages }) {
  return uniqBy(
    pages.flatMap(page => page.listings),
    'bike.id',
  );
}

/** Repeats an enabled query when the connection changes or the app returns to the foreground. */
function useRefreshTriggers({ isEnabled, refetch }) {
  const services = useServices();
  useEffect(
    () =>
      isEnabled ? subscribeToRefreshTriggers(services, refetch) : undefined,
    [services, isEnabled, refetch],
  );
}

/**
 * Returns an infinite query whose `data` is the listings for `{query, type,
 * travel, likeBikeId}`. It refreshes each time `isEnabled` turns true.
 */
export function useListingSearch(filters, isEnabled) {
  const apiClient = useApiClient();

  async function fetchPage({ pageParam: cursor }) {
    const { listings, nextCursor } = await apiClient.get('/explore', {
      params: { query: pickBy({ ...filters, cursor }) },
    });
    return {
      listings: listings.map(listing => parseListing(listing, apiClient)),
      nextCursor,
    };
  }

  const search = useInfiniteQuery({
    queryKey: [SEARCH_KEY, filters],
    queryFn: fetchPage,
    enabled: isEnabled,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: mergePages,
    gcTime: CACHE_TIME_MS,
  });
  useRefreshTriggers(search);
  return search;
}

/** Returns the query for one listing, whose `data` is null once it is no longer shared. It starts from the search result. */
export function useListing(bikeId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const resetListingSearch = useResetListingSearch();

  async function fetchListing() {
    try {
      const listing = await apiClient.get('/explore/{bikeId}', {
        params: { path: { bikeId } },
      });
      return parseListing(listing, apiClient);
    } catch (error) {
      if (error.code !== 'LISTING_NOT_FOUND') {
        throw error;
      }
      resetListingSearch();
      return null;
    }
  }

  function findSearchResult() {
    return queryClient
      .getQueriesData({ queryKey: [SEARCH_KEY], type: 'active' })
      .flatMap(([, data]) => (data ? mergePages(data) : []))
      .find(listing => listing.bike.id === bikeId);
  }

  const query = useQuery({
    queryKey: [LISTING_KEY, bikeId],
    queryFn: fetchListing,
    initialData: findSearchResult,
    gcTime: CACHE_TIME_MS,
  });
  useRefreshTriggers(query);
  return query;
}

export function useBlocks() {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: [BLOCKS_KEY],
    queryFn: () => apiClient.get('/blocks'),
    gcTime: CACHE_TIME_MS,
  });
  useRefreshTriggers(query);
  return query;
}

/** Returns a function that drops the cached search results, after a change in which listings are visible. */
export function useResetListingSearch() {
  const queryClient = useQueryClient();
  return () => {
    queryClient.resetQueries({ queryKey: [SEARCH_KEY] });
  };
}

export function useModeration() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const resetListingSearch = useResetListingSearch();

  async function reportListing(bikeId, report) {
    await apiClient.post('/explore/{bikeId}/reports', {
      params: { path: { bikeId } },
      body: report,
    });
    resetListingSearch();
  }

  async function blockOwner(bikeId) {
    await apiClient.post('/blocks', { body: { bikeId } });
    resetListingSearch();
  }

  async function deleteBlock(id) {
    await apiClient.delete('/blocks/{id}', { params: { path: { id } } });
    queryClient.setQueryData([BLOCKS_KEY], blocks =>
      blocks.filter(block => block.id !== id),
    );
    resetListingSearch();
  }

  return { reportListing, blockOwner, deleteBlock };
}
