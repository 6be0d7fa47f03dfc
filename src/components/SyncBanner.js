import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { useDataState } from '../data/hooks/records';
import { t } from '../i18n';
import { Notice } from './Notice';

/** Says why the last sync failed, and renders nothing when it succeeded. */
export function SyncBanner() {
  const syncFailure = useDataState(state => state.syncFailure);

  if (syncFailure === 'storage') {
    return (
      <Notice
        icon={HardDrive}
        tone="danger"
        title={t('sync.storageFull.title')}
        message={t('sync.storageFull.message')}
      />
    );
  }
  return syncFailure ? (
    <Notice icon={CloudOff} tone="warning" title={t('sync.offline')} />
  ) : null;
}
