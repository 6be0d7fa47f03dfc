import { useStore } from 'zustand';

import { useContentStore } from '../AppProvider';

/**
 * Returns `{items, hasFailed, refresh}`. `items` is null while loading, and
 * stays null with `hasFailed` when there is no copy to show.
 * @param {'articles' | 'factoryCharts' | 'factorySettings'} name
 */
export function useContent(name) {
  const contentStore = useContentStore();
  const { items, hasFailed } = useStore(contentStore, state => state[name]);
  return { items, hasFailed, refresh: contentStore.refresh };
}
