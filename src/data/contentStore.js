import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';
import { createStore } from 'zustand/vanilla';

const CONTENT_PATHS = {
  factoryCharts: '/factory/charts',
  factorySettings: '/factory',
  articles: '/articles',
};
// Android cannot read a stored value above about 2 MB.
const ITEMS_PER_KEY = 200;

async function readCache(storage, name) {
  const manifest = JSON.parse(await storage.getItem(`content:${name}`));
  if (manifest === null) {
    return null;
  }
  const keys = times(manifest.pageCount, index => `content:${name}:${index}`);
  const jsonByKey = await storage.getMany(keys);
  return {
    etag: manifest.etag,
    items: keys.flatMap(key => JSON.parse(jsonByKey[key])),
  };
}

function writeCache(storage, name, { etag, items }) {
  const pages = chunk(items, ITEMS_PER_KEY);
  return storage.setMany({
    [`content:${name}`]: JSON.stringify({ etag, pageCount: pages.length }),
    ...Object.fromEntries(
      pages.map((page, index) => [
        `content:${name}:${index}`,
        JSON.stringify(page),
      ]),
    ),
  });
}

/**
 * Caches the editors' content by ETag. The state holds `{items, etag, hasFailed}`
 * for each name in CONTENT_PATHS, and `items` is null until a copy has loaded.
 */
export function createContentStore({ storage, apiClient }) {
  const stateStore = createStore(() =>
    mapValues(CONTENT_PATHS, () => ({
      items: null,
      etag: null,
      hasFailed: false,
    })),
  );
  let activeRefresh = null;

  function updateContent(name, fields) {
    stateStore.setState(state => ({ [name]: { ...state[name], ...fields } }));
  }

  async function refreshContent(name) {
    if (stateStore.getState()[name].items === null) {
      // An unreadable cache is the same as none: the request below replaces it.
      const cache = await readCache(storage, name).catch(() => null);
      updateContent(name, { ...cache, hasFailed: false });
    }
    try {
      const response = await apiClient.getIfChanged(
        CONTENT_PATHS[name],
        stateStore.getState()[name].etag,
      );
      if (response) {
        const content = { items: response.data, etag: response.etag };
        updateContent(name, content);
        await writeCache(storage, name, content);
      }
    } catch {
      updateContent(name, {
        hasFailed: stateStore.getState()[name].items === null,
      });
    }
  }

  /** Loads the cached content, then revalidates it. Overlapping calls share one refresh. */
  function refresh() {
    activeRefresh ??= Promise.all(
      Object.keys(CONTENT_PATHS).map(refreshContent),
    ).finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  return { ...stateStore, refresh };
}
