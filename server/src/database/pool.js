import pg from 'pg';

const MAX_CONNECTION_COUNT = 20;
const CONNECT_TIMEOUT_MS = 10_000;

/** Creates a connection pool that survives dropped connections. */
export function createPool(connection, logger) {
  const pool = new pg.Pool({
    ...connection,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // An `error` event with no listener ends the process. The pool emits it for
  // idle clients, and a checked-out client emits its own.
  const logConnectionError = error =>
    logger.warn({ code: error.code }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Runs `operation(client)` in a transaction and returns its result. */
export async function runTransaction(pool, operation) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
