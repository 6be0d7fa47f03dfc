import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../data/AppProvider';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

/**
 * Moves through `pages`. Going on from the last one runs `onSave`, then
 * `onSaved`, which leaves the screen. Android's back button goes back a page.
 */
export function useGuidePager({ pages, hasEntries, onSave, onSaved }) {
  const { backButton } = useServices();
  const releaseGuard = useDiscardGuard(hasEntries);
  const [pageId, setPageId] = useState(pages[0].id);
  // A page is gone if the bike loses its shock meanwhile.
  const pageIndex = Math.max(
    pages.findIndex(({ id }) => id === pageId),
    0,
  );
  const previousPageId = pages[pageIndex - 1]?.id;
  const nextPageId = pages[pageIndex + 1]?.id;

  const openPage = useCallback(id => {
    Keyboard.dismiss();
    setPageId(id);
  }, []);

  useFocusEffect(
    useCallback(
      () =>
        previousPageId && backButton.subscribe(() => openPage(previousPageId)),
      [backButton, openPage, previousPageId],
    ),
  );

  const [finishGuide] = useAction(async () => {
    await onSave();
    releaseGuard();
    onSaved();
  });

  return {
    page: pages[pageIndex],
    nextPageId,
    goBack: previousPageId ? () => openPage(previousPageId) : null,
    goForward: () => (nextPageId ? openPage(nextPageId) : finishGuide()),
  };
}
