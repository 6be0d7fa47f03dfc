import { useState } from 'react';

import { useConfirm } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { useServices } from '../../data/AppProvider';
import { usePhotoStore } from '../../data/photos/PhotoProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export function usePhotoActions(bike) {
  const { photoPicker } = useServices();
  const photoStore = usePhotoStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  const [addPhotos, isAdding] = useAction(async maxCount => {
    const { status, uris } = await photoPicker.pickPhotos(maxCount);
    setIsGalleryDenied(status === 'denied');
    let failureCount = 0;
    // One at a time keeps the picked order, and one decoded image in memory.
    for (const uri of uris) {
      try {
        await photoStore.addPhoto(bike.id, uri);
      } catch {
        failureCount += 1;
      }
    }
    if (failureCount > 0) {
      showToast(t('photos.unreadable', { count: failureCount }), {
        isError: true,
      });
    }
  });

  const [makeCover] = useAction(async photo => {
    await photoStore.setCoverPhoto(photo);
    showToast(t('photos.coverChanged'));
  });

  const [removePhoto] = useAction(async photo => {
    const isConfirmed = await confirm({
      title: t('photos.remove.title'),
      message: t('photos.remove.message'),
      confirmLabel: t('photos.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await photoStore.removePhoto(photo);
      showToast(t('photos.remove.done'));
    }
  });

  const [retryUpload] = useAction(photoStore.retryUpload);

  return {
    isAdding,
    isGalleryDenied,
    addPhotos,
    makeCover,
    removePhoto,
    retryUpload,
  };
}
