import { useQuery, useQueryClient } from '@tanstack/react-query';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { useEffect } from 'react';

import { useServices } from '../AppProvider';
import { subscribeToRefreshTriggers } from '../refreshTriggers';
import { useApiClient, useDataStore } from '../RiderProvider';

const QUERY_KEY = ['stravaConnection'];
const REDIRECT_URL = 'stanchion://strava';
const IMPORT_POLL_INTERVAL_MS = 1000;
const DELAYED_IMPORT_POLL_INTERVAL_MS = 15_000;
// A change in one of these means that the server's rides have changed.
const RIDE_FIELDS = ['state', 'importedRideCount', 'lastImportAt'];
const IMPORT_RESULTS_BY_STATUS = { 409: 'notConnected', 429: 'rateLimited' };

async function requestImport(apiClient) {
  try {
    await apiClient.post('/strava/imports');
    return 'started';
  } catch (error) {
    if (error.status in IMPORT_RESULTS_BY_STATUS) {
      return IMPORT_RESULTS_BY_STATUS[error.status];
    }
    throw error;
  }
}

function isImporting(query) {
  return query.state.data?.importStatus === 'importing';
}

function getPollIntervalMs(query) {
  const { data: connection, error } = query.state;
  if (!connection || connection.importStatus === 'idle') {
    return false;
  }
  return isImporting(query) && !error
    ? IMPORT_POLL_INTERVAL_MS
    : DELAYED_IMPORT_POLL_INTERVAL_MS;
}

/** The query polls during an import, and syncs whenever it finds that rides have changed. */
function useConnectionOptions() {
  const apiClient = useApiClient();
  const dataStore = useDataStore();

  return {
    queryKey: QUERY_KEY,
    async queryFn({ client }) {
      const oldConnection = client.getQueryData(QUERY_KEY);
      const connection = await apiClient.get('/strava/connection');
      const haveRidesChanged = oldConnection
        ? !isMatch(connection, pick(oldConnection, RIDE_FIELDS))
        : connection.state === 'connected';
      if (haveRidesChanged) {
        await dataStore.sync();
      }
      return connection;
    },
    refetchInterval: getPollIntervalMs,
  };
}

/** Returns the query of `GET /strava/connection`. */
export function useStravaConnection() {
  return useQuery(useConnectionOptions());
}

/**
 * Follows a running import to its end on any screen. On reconnect or foreground
 * it reads the connection again, if an import or a screen is waiting for it.
 */
export function useStravaUpdates() {
  const services = useServices();
  const queryClient = useQueryClient();
  useQuery({
    ...useConnectionOptions(),
    enabled: isImporting,
    notifyOnChangeProps: [],
  });

  useEffect(
    () =>
      subscribeToRefreshTriggers(services, () =>
        queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
      ),
    [services, queryClient],
  );
}

export function useStravaActions() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { authBrowser } = useServices();
  const connectionOptions = useConnectionOptions();

  async function fetchConnection() {
    // A request that is already in flight may predate the change that was just made.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    return queryClient.fetchQuery(connectionOptions);
  }

  /** Resolves to the attempt's outcome, which is null when the rider closed the browser. */
  async function connectStrava() {
    const { url } = await apiClient.post('/strava/authorization');
    const returnUrl = await authBrowser.openAuthSession(url, REDIRECT_URL);
    const confirmation =
      returnUrl && new URL(returnUrl).searchParams.get('confirmation');
    if (confirmation) {
      // The server ignores a confirmation that is not from this attempt.
      await apiClient.post('/strava/connection', { body: { confirmation } });
    }
    return (await fetchConnection()).lastOutcome;
  }

  async function disconnectStrava() {
    await apiClient.delete('/strava/connection');
    await fetchConnection();
  }

  /** @returns {Promise<'started' | 'notConnected' | 'rateLimited'>} */
  async function startImport() {
    if ((await fetchConnection()).state !== 'connected') {
      return 'notConnected';
    }
    const result = await requestImport(apiClient);
    await fetchConnection();
    return result;
  }

  return { connectStrava, disconnectStrava, startImport };
}
