import mapValues from 'lodash/mapValues';
import { useMemo } from 'react';

import { calculateFactorySuggestion } from '../../domain/factorySuggestion';
import { getSpringType, getTravelMm } from '../../domain/setupFields';
import { useBikeCharts } from './catalog';
import { useProfile } from './records';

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
