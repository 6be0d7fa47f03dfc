import CloudOff from 'lucide-react-native/icons/cloud-off';

import { t } from '../i18n';
import { Notice } from './Notice';

/** "Needs connection" beside content that stays usable. `onRetry` adds a button. */
export function ConnectionNotice({ message, onRetry }) {
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      title={t('common.needsConnection')}
      message={message}
      actions={
        onRetry ? [{ label: t('common.retry'), onPress: () => onRetry() }] : []
      }
    />
  );
}
