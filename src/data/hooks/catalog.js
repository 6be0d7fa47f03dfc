import { useMemo } from 'react';

import { getSetupLimits } from '../../domain/setupLimits';
import { useContent } from './content';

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

/** Returns a chart with its rows as `settings`, or null when it is not in the cached catalog. */
export function useFactoryChart(chartId) {
  const { items: charts } = useContent('factoryCharts');
  const { items: settings } = useContent('factorySettings');

  return useMemo(() => {
    const chart = charts?.find(({ id }) => id === chartId);
    return chart && settings
      ? { ...chart, settings: settings.filter(row => row.chartId === chartId) }
      : null;
  }, [charts, settings, chartId]);
}

/** Returns the bike's linked charts as `{fork, shock}`. */
export function useBikeCharts(bike) {
  const fork = useFactoryChart(bike.forkChartId);
  const shock = useFactoryChart(bike.shockChartId);
  return useMemo(() => ({ fork, shock }), [fork, shock]);
}

export function useSetupLimits(bike) {
  const charts = useBikeCharts(bike);
  return useMemo(() => getSetupLimits(bike, charts), [bike, charts]);
}
