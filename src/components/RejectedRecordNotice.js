import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { useDataState } from '../data/hooks/records';
import { useDataStore } from '../data/RiderProvider';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { describeRecord, describeRejection } from '../i18n/formatSync';
import { Notice } from './Notice';
import { useConfirm } from './overlays/DialogProvider';
import { useToast } from './overlays/ToastProvider';

/** Marks a record that the server rejected, and renders nothing for any other. */
export function RejectedRecordNotice({
  recordId,
  title = t('sync.rejected.title'),
}) {
  const dataStore = useDataStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const entry = useDataState(() => dataStore.getEntry(recordId));

  const [retryRecord] = useAction(() =>
    dataStore.retryRejectedRecord(recordId),
  );
  const [discardRecord] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('sync.rejected.discardTitle'),
      message: t('sync.rejected.discardMessage', {
        name: describeRecord(entry),
      }),
      confirmLabel: t('sync.rejected.discardConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    // Offline, the record would be missing until the server's version could be pulled.
    if (await dataStore.sync()) {
      await dataStore.discardRejectedRecord(recordId);
    } else {
      showToast(t('common.needsConnection'), { isError: true });
    }
  });

  if (entry?.status !== 'rejected') {
    return null;
  }

  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={t('sync.rejected.message', {
        reason: describeRejection(entry.error),
      })}
      actions={[
        { label: t('sync.rejected.retry'), onPress: retryRecord },
        { label: t('sync.rejected.discard'), onPress: discardRecord },
      ]}
    />
  );
}
