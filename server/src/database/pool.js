import pg from 'pg';

const MAX_CONNECTION_COUNT = 20;
const CONNECT_TIMEOUT_MS = 10_000;
// Releases a user's row lock when its instance is cut off mid-transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Creates a connection pool that survives dropped connections. */
export function createPool(connection, logger) {
  const pool = new pg.Pool({
    ...connection,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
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
    // ROLLBACK fails only on a lost connection, which the pool discards. That
    // failure must not replace `error`.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}
