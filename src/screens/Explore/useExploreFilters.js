import { useEffect, useState } from 'react';

import { useLastOpenedBike, useRecord } from '../../data/hooks/records';

const SEARCH_DEBOUNCE_MS = 300;
const DEFAULT_FILTERS = {
  type: null,
  travelMm: null,
  isRankedByBike: true,
  rankingBikeId: null,
};

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}

/** Holds the search text and the filters. `searchParams` is what to ask the server for. */
export function useExploreFilters() {
  const [searchText, setSearchText] = useState('');
  const [values, setValues] = useState(DEFAULT_FILTERS);
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const lastOpenedBike = useLastOpenedBike();
  const rankingBike = useRecord('bike', values.rankingBikeId) ?? lastOpenedBike;

  const { type, travelMm, isRankedByBike } = values;

  return {
    searchText,
    type,
    travelMm,
    isRankedByBike,
    rankingBike,
    isNarrowed: Boolean(query || type || travelMm),
    searchParams: {
      query,
      type,
      travel: travelMm,
      likeBikeId: isRankedByBike ? rankingBike?.id : null,
    },
    setSearchText,
    update: fields => setValues({ ...values, ...fields }),
    reset() {
      setSearchText('');
      setValues(DEFAULT_FILTERS);
    },
  };
}
