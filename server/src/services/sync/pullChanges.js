import { listChangesSince } from '../../repositories/records.js';

const PAGE_SIZE = 500;

export function hasChangesSince({ syncVersion }, cursor) {
  return cursor !== syncVersion;
}

/** Returns the page of the user's changes that follows `cursor`. */
export async function pullChanges({ pool }, session, cursor) {
  if (!hasChangesSince(session, cursor)) {
    return { changes: [], cursor, hasMore: false };
  }
  const { userId, syncVersion } = session;
  // A cursor ahead of the server was issued before a restore from backup.
  const version = cursor > syncVersion ? 0 : cursor;
  const rows = await listChangesSince(pool, {
    userId,
    version,
    limit: PAGE_SIZE + 1,
  });
  const pageRows = rows.slice(0, PAGE_SIZE);
  const hasMore = rows.length > PAGE_SIZE;
  const lastVersion = pageRows.at(-1)?.version ?? version;
  return {
    changes: pageRows.map(({ type, record }) => ({ type, record })),
    // `syncVersion` was read before the rows, so a last page covers it.
    cursor: hasMore ? lastVersion : Math.max(lastVersion, syncVersion),
    hasMore,
  };
}
