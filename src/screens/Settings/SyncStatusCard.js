import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import moment from 'moment';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDataState } from '../../data/hooks/records';
import { useUnsyncedChanges } from '../../data/hooks/unsyncedChanges';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatChangeCounts } from '../../i18n/formatSync';
import { spacing } from '../../theme';

function getStatusProps(changeCount, syncFailure) {
  if (changeCount > 0) {
    return {
      icon: CloudUpload,
      tone: 'warning',
      title: t('sync.status.pending', { count: changeCount }),
    };
  }
  return syncFailure
    ? { icon: Cloud, tone: 'neutral', title: t('sync.status.nothingPending') }
    : { icon: CloudCheck, tone: 'success', title: t('sync.status.synced') };
}

function describeLastSync(lastSyncedAt, nowMs) {
  if (lastSyncedAt === null) {
    return t('sync.status.noCompleteSync');
  }
  // `nowMs` updates once a minute, so the last sync can be later than it.
  const syncTimeMs = Math.min(Date.parse(lastSyncedAt), nowMs);
  return t('sync.status.lastSync', { time: moment(syncTimeMs).from(nowMs) });
}

export function SyncStatusCard() {
  const dataStore = useDataStore();
  const lastSyncedAt = useDataState(state => state.lastSyncedAt);
  const syncFailure = useDataState(state => state.syncFailure);
  const { countsByType, totalCount } = useUnsyncedChanges();
  const nowMs = useCurrentTime();
  const [syncNow, isSyncing] = useAction(() => dataStore.sync());

  return (
    <ListCard>
      <ListRow
        {...getStatusProps(totalCount, syncFailure)}
        subtitle={
          isSyncing
            ? t('sync.status.syncing')
            : describeLastSync(lastSyncedAt, nowMs)
        }
        trailing={
          <IconButton
            icon={RefreshCw}
            label={t('sync.status.syncNow')}
            background="surfaceMuted"
            isDisabled={isSyncing}
            onPress={syncNow}
          />
        }
      />
      {totalCount > 0 ? (
        <Text variant="caption" color="textMuted" style={styles.changes}>
          {t('sync.status.localOnly', {
            changes: formatChangeCounts(countsByType),
          })}
        </Text>
      ) : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  changes: { paddingVertical: spacing.medium },
});
