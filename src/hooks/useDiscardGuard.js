import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../components/overlays/DialogProvider';
import { t } from '../i18n';

/**
 * Asks before a screen with unsaved edits is left by its back button, Android
 * back or an iOS swipe. Call the returned `releaseGuard` before leaving after a save.
 */
export function useDiscardGuard(hasEdits) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const canLeave =
      isReleasedRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
