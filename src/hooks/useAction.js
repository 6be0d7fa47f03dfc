import { useRef, useState } from 'react';

import { isTransientError } from '../api/errors';
import { useToast } from '../components/overlays/ToastProvider';
import { StorageError } from '../data/records/recordStorage';
import { t } from '../i18n';

function describeError(error) {
  if (error instanceof StorageError) {
    return t('common.errors.storage');
  }
  return isTransientError(error)
    ? t('common.needsConnection')
    : t('common.errors.unknown');
}

/**
 * Wraps an async handler so that a second tap is ignored while it runs and a
 * failure shows a toast. Returns `[runAction, isRunning]`.
 */
export function useAction(action) {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showToast(describeError(error), { isError: true });
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
