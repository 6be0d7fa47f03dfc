import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from '../components/overlays/DialogProvider';
import { t } from '../i18n';

/** Returns `confirmDiscard()`, which resolves to true when the rider gives up unsaved edits. */
export function useDiscardConfirmation() {
  const confirm = useConfirm();

  return function confirmDiscard() {
    return confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  };
}

/**
 * Asks before a screen with unsaved edits is left by its back button, Android
 * back or an iOS swipe. Call the returned `releaseGuard` before leaving after a save.
 */
export function useDiscardGuard(hasEdits) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
