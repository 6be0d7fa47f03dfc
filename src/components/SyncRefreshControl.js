import { RefreshControl } from 'react-native';

import { useDataStore } from '../data/RiderProvider';
import { useAction } from '../hooks/useAction';
import { useTheme } from '../theme';
import { useStravaImport } from './maintenance/useStravaImport';

/** Pull-to-refresh that syncs and checks Strava. Android passes the scroll view in as `children`. */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const dataStore = useDataStore();
  const importRides = useStravaImport();
  const [refresh, isRefreshing] = useAction(async () => {
    const hasSynced = await dataStore.sync();
    if (hasSynced) {
      await importRides();
    }
  });

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textMuted}
      {...props}
    />
  );
}
