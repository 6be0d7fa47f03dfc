import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import { useDataState } from '../data/hooks/records';
import { t } from '../i18n';
import { Notice } from './Notice';

const ERROR_DISPLAYS = {
  storage: { icon: HardDrive, textKey: 'sync.storageFull' },
  unexpected: { icon: CloudAlert, textKey: 'sync.unexpected' },
  newerFormat: { icon: CircleArrowUp, textKey: 'sync.newerFormat' },
};

/** Returns `{icon, title, message}` for a `syncFailure` other than 'connection'. */
export function describeSyncError(syncFailure) {
  const { icon, textKey } = ERROR_DISPLAYS[syncFailure];
  return {
    icon,
    title: t(`${textKey}.title`),
    message: t(`${textKey}.message`),
  };
}

/** Says why the last sync failed, and renders nothing when it succeeded. */
export function SyncBanner() {
  const syncFailure = useDataState(state => state.syncFailure);

  if (syncFailure === null) {
    return null;
  }
  return syncFailure === 'connection' ? (
    <Notice icon={CloudOff} tone="warning" title={t('sync.offline')} />
  ) : (
    <Notice tone="danger" {...describeSyncError(syncFailure)} />
  );
}
