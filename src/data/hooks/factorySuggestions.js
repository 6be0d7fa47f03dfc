import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';

import { calculateFactorySuggestion } from '../../domain/factorySuggestion';
import { getSpringType, getTravelMm } from '../../domain/setupFields';
import { useBikeCharts } from './catalog';
import { useContent } from './content';
import { useProfile } from './records';

/** Returns `{isLoaded, hasFailed, refresh}` for the charts and their rows together. */
export function useCatalogStatus() {
  const charts = useContent('factoryCharts');
  const settings = useContent('factorySettings');
  return {
    isLoaded: charts.items !== null && settings.items !== null,
    hasFailed: charts.hasFailed || settings.hasFailed,
    refresh: charts.refresh,
  };
}

/**
 * Returns the makers' suggestions as `{fork, shock}`. A position's is null
 * without an air spring, without a chart, and off the chart. Pass it through
 * `getSuggestedValues` before proposing it, which applies the rider's limits.
 */
export function useFactorySuggestions(bike) {
  const charts = useBikeCharts(bike);
  const { riderWeightKg, gearWeightKg } = useProfile();

  return useMemo(
    () =>
      mapValues(charts, (chart, position) =>
        chart && getSpringType(bike, position) === 'air'
          ? calculateFactorySuggestion(chart, {
              riderWeightKg,
              gearWeightKg,
              bikeType: bike.type,
              travelMm: getTravelMm(bike, position),
            })
          : null,
      ),
    [bike, charts, riderWeightKg, gearWeightKg],
  );
}
