import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { useDataState } from '../data/hooks/records';
import { useDataStore } from '../data/RiderProvider';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { Notice } from './Notice';

/** Marks a record that the server rejected, and renders nothing for any other. */
export function RejectedRecordNotice({ recordId }) {
  const dataStore = useDataStore();
  const entry = useDataState(() => dataStore.getEntry(recordId));
  const [retryRecord] = useAction(() =>
    dataStore.retryRejectedRecord(recordId),
  );
  const [discardRecord] = useAction(() =>
    dataStore.discardRejectedRecord(recordId),
  );

  if (entry?.status !== 'rejected') {
    return null;
  }

  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      title={t('sync.rejected.title')}
      message={t('sync.rejected.message', { reason: entry.error.message })}
      actions={[
        { label: t('sync.rejected.retry'), onPress: retryRecord },
        { label: t('sync.rejected.discard'), onPress: discardRecord },
      ]}
    />
  );
}
