import { ConnectionError } from '../../api/errors';
import { isCursor } from '../records/storedFormat';

function isResultFor(change, result) {
  return (
    result?.id === change.record.id &&
    (result.status === 'applied' ||
      (result.status === 'stale' && result.record?.id === result.id) ||
      (result.status === 'rejected' && Boolean(result.error)))
  );
}

function isPageAfter(cursor, page) {
  return (
    Array.isArray(page?.changes) &&
    page.changes.every(change => change?.type && change.record?.id) &&
    isCursor(page.cursor) &&
    (page.hasMore === false || page.cursor !== cursor)
  );
}

/**
 * Wraps the two sync routes. A response is returned only if it answers the
 * request, and only while `isClosed()` is false: after that, a newer store may
 * own the storage.
 */
export function createSyncApi({ apiClient, isClosed }) {
  function throwIfClosed() {
    if (isClosed()) {
      throw new ConnectionError(
        'The data store was closed during a sync request',
      );
    }
  }

  /** Resolves to one result per entry, in order. */
  async function pushEntries(entries) {
    const changes = entries.map(({ type, record }) => ({ type, record }));
    const body = await apiClient
      .post('/sync', { body: { changes } })
      .finally(throwIfClosed);
    const isComplete = changes.every((change, index) =>
      isResultFor(change, body?.results?.[index]),
    );
    if (!isComplete) {
      throw new Error(
        `POST /sync did not return a result for each of ${changes.length} changes`,
      );
    }
    return body.results;
  }

  async function fetchPage(cursor) {
    const page = await apiClient
      .get('/sync', {
        params: { query: { since: cursor } },
      })
      .finally(throwIfClosed);
    if (!isPageAfter(cursor, page)) {
      throw new Error(`GET /sync?since=${cursor} did not return a valid page`);
    }
    return page;
  }

  return { pushEntries, fetchPage };
}
