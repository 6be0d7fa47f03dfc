import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ImageOff from 'lucide-react-native/icons/image-off';

import { Notice } from '../../components/Notice';
import { useServices } from '../../data/AppProvider';
import { MAX_PHOTOS_PER_BIKE } from '../../domain/photos';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export function GalleryDeniedNotice() {
  const { links } = useServices();
  const [openSettings] = useAction(() => links.openSystemSettings());

  return (
    <Notice
      icon={ImageOff}
      tone="warning"
      title={t('photos.denied.title')}
      message={t('photos.denied.message')}
      actions={[{ label: t('photos.denied.action'), onPress: openSettings }]}
    />
  );
}

export function RejectedUploadNotice({ photo, index, onRetry, onRemove }) {
  const reasonKeys = [photo.errorCode, 'other'].map(
    code => `photos.rejected.reasons.${code}`,
  );

  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      title={t('photos.rejected.title', { number: index + 1 })}
      message={t(reasonKeys, { max: MAX_PHOTOS_PER_BIKE })}
      actions={[
        { label: t('common.retry'), onPress: onRetry },
        { label: t('photos.rejected.remove'), onPress: onRemove },
      ]}
    />
  );
}
