import { useEffect } from 'react';

import { extendSearchIndex } from '../../domain/articleSearch';

const BATCH_SIZE = 2;
const BATCH_INTERVAL_MS = 16;

/** Builds the search index of `articles` in batches, so that no frame waits for all of it. */
export function useBackgroundIndexing(articles) {
  useEffect(() => {
    if (!articles) {
      return undefined;
    }
    const timer = setInterval(() => {
      const { documentCount } = extendSearchIndex(articles, BATCH_SIZE);
      if (documentCount === articles.length) {
        clearInterval(timer);
      }
    }, BATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [articles]);
}
