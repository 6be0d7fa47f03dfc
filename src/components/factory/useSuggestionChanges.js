import {
  useBikeCharts,
  useCatalogStatus,
  useSetupLimits,
} from '../../data/hooks/catalog';
import { useFactorySuggestions } from '../../data/hooks/factorySuggestions';
import { usePreference } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import {
  listSuggestionChanges,
  summarizeSuggestions,
} from '../../domain/suggestionChanges';
import { useAction } from '../../hooks/useAction';

/** Compares a bike's factory suggestions with those that the rider last saw on this phone. */
export function useSuggestionChanges(bike) {
  const dataStore = useDataStore();
  const { isLoaded } = useCatalogStatus();
  const charts = useBikeCharts(bike);
  const summaries = summarizeSuggestions(
    useFactorySuggestions(bike),
    useSetupLimits(bike),
  );
  const preferenceName = `seenSuggestions:${bike.id}`;
  const seenSummaries = usePreference(preferenceName);
  const [markAsSeen] = useAction(() =>
    dataStore.setPreference(preferenceName, summaries),
  );

  return {
    needsBaseline: isLoaded && seenSummaries === null,
    changes: seenSummaries
      ? listSuggestionChanges(seenSummaries, summaries).filter(
          ({ position }) => charts[position]?.settings.length > 0,
        )
      : [],
    markAsSeen,
  };
}
