import { memo, useEffect, useEffectEvent } from 'react';

import { useSuggestionChanges } from '../components/factory/useSuggestionChanges';
import { useRecords } from '../data/hooks/records';

const SuggestionBaseline = memo(function SuggestionBaseline({ bike }) {
  const { needsBaseline, markAsSeen } = useSuggestionChanges(bike);
  const storeBaseline = useEffectEvent(markAsSeen);

  useEffect(() => {
    if (needsBaseline) {
      storeBaseline();
    }
  }, [needsBaseline]);

  return null;
});

/** Stores each bike's first factory suggestions on this phone, so that a later change can be noticed. */
export function SuggestionBaselines() {
  return useRecords('bike').map(bike => (
    <SuggestionBaseline key={bike.id} bike={bike} />
  ));
}
