import { hash } from 'node:crypto';

import {
  findCatalog,
  findCatalogRevision,
} from '../../repositories/catalog.js';
import { buildSearchIndex } from './searchSettings.js';
import { serializeCatalog } from './serializeCatalog.js';

async function loadCatalog(pool) {
  const catalog = serializeCatalog(await findCatalog(pool));
  return {
    charts: catalog.charts,
    searchIndex: buildSearchIndex(catalog),
    contentHash: hash('sha256', JSON.stringify(catalog), 'base64url'),
  };
}

/**
 * Keeps the catalog in memory. `getCatalog` costs one single-row query, and
 * reloads after any write to the tables, also one from the database console.
 */
export function createCatalogCache(pool) {
  let cachedRevision = null;
  let catalogPromise;

  async function getCatalog() {
    const revision = await findCatalogRevision(pool);
    if (revision !== cachedRevision) {
      cachedRevision = revision;
      // Concurrent requests share one load. A failed load is not cached.
      catalogPromise = loadCatalog(pool).catch(error => {
        cachedRevision = null;
        throw error;
      });
    }
    return catalogPromise;
  }

  return { getCatalog };
}
