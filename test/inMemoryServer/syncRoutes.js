import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import { findSchemaViolation } from './contract';

const PAGE_SIZE = 500;

function resolveChange(server, user, { type, record }) {
  const violation =
    server.refusals.get(record.id) ??
    findSchemaViolation(
      record.deletedAt ? 'Tombstone' : upperFirst(type),
      record,
    );
  if (violation) {
    return {
      status: 'rejected',
      error: { code: 'INVALID_RECORD', message: violation },
    };
  }
  const storedRecord = user.getRecord(record.id);
  if (
    storedRecord?.deletedAt ||
    (!record.deletedAt && storedRecord?.updatedAt >= record.updatedAt)
  ) {
    return { status: 'stale', record: storedRecord };
  }
  if (record.bikeId && !user.getRecord(record.bikeId)) {
    return {
      status: 'rejected',
      error: {
        code: 'PARENT_MISSING',
        message: 'The bike has not been pushed.',
      },
    };
  }
  user.putRecord(type, record);
  return { status: 'applied' };
}

export const syncRoutes = {
  'GET /sync': ({ user, query }) => {
    const cursor = Number(query.since ?? 0);
    const since = cursor > user.getVersion() ? 0 : cursor;
    const rows = sortBy([...user.rows.values()], 'version').filter(
      row => row.version > since,
    );
    const pageRows = rows.slice(0, PAGE_SIZE);
    const hasMore = rows.length > PAGE_SIZE;
    return {
      changes: pageRows.map(({ type, record }) => ({ type, record })),
      cursor: hasMore ? pageRows.at(-1).version : user.getVersion(),
      hasMore,
    };
  },
  'POST /sync': ({ server, user, body }) => ({
    results: body.changes.map(change => ({
      type: change.type,
      id: change.record.id,
      ...resolveChange(server, user, change),
    })),
  }),
};
