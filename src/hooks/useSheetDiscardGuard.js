import { useState } from 'react';

import { useDiscardConfirmation } from './useDiscardGuard';

/**
 * Asks before a Sheet with unsaved edits is dismissed. Returns its `key` and
 * `onClose`: the sheet has already closed when the rider is asked, so a new key reopens it.
 */
export function useSheetDiscardGuard(hasEdits, onClose) {
  const confirmDiscard = useDiscardConfirmation();
  const [sheetKey, setSheetKey] = useState(0);

  async function handleDismiss() {
    if (!hasEdits || (await confirmDiscard())) {
      onClose();
    } else {
      setSheetKey(sheetKey + 1);
    }
  }

  return { sheetKey, handleDismiss };
}
