import { RefreshControl } from 'react-native';

import { useDataStore } from '../data/RiderProvider';
import { useAction } from '../hooks/useAction';
import { useTheme } from '../theme';

/** Pull-to-refresh that syncs. Android passes the scroll view in as `children`. */
export function SyncRefreshControl(props) {
  const { colors } = useTheme();
  const dataStore = useDataStore();
  const [refresh, isRefreshing] = useAction(dataStore.sync);

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textMuted}
      {...props}
    />
  );
}
