import pg from 'pg';
import { vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 20_000 };

/** Locks a record's row, which suspends a push that writes it in the middle of its transaction. */
export async function lockRecord(connection, recordId) {
  const client = new pg.Client(connection);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM records WHERE id = $1 FOR UPDATE', [
    recordId,
  ]);

  async function isBlockingQuery() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }

  return {
    client,
    waitForBlockedQuery: () => vi.waitUntil(isBlockingQuery, WAIT_OPTIONS),
    release: () => client.end(),
  };
}
