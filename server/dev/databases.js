import { randomBytes } from 'node:crypto';

import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import pino from 'pino';

import { resolveConnection } from '../src/database/connection.js';
import { runMigrations } from '../src/database/migrations.js';
import { createPool } from '../src/database/pool.js';

function getConfiguredConnection() {
  const connection = resolveConnection(process.env);
  return connection.connectionString
    ? parseIntoClientConfig(connection.connectionString)
    : connection;
}

async function queryMaintenanceDatabase(text, values) {
  const client = new pg.Client({
    ...getConfiguredConnection(),
    database: 'postgres',
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, migrates it and returns its connection options. */
export async function prepareDatabase(
  database = getConfiguredConnection().database,
) {
  const { rowCount } = await queryMaintenanceDatabase(
    'SELECT FROM pg_database WHERE datname = $1',
    [database],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${pg.escapeIdentifier(database)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
  const connection = { ...getConfiguredConnection(), database };
  await runMigrations(connection);
  return connection;
}

function buildDatabaseUrl(database) {
  const { connectionString, host, user } = resolveConnection(process.env);
  const url = new URL(
    connectionString ?? `postgres://?${new URLSearchParams({ host, user })}`,
  );
  url.pathname = database;
  return url.href;
}

/**
 * Creates a migrated database with a random name. `environment` holds the
 * variables that point a child process at it, and `drop` also closes `pool`.
 */
export async function createScratchDatabase() {
  const database = `stanchion_scratch_${randomBytes(6).toString('hex')}`;
  const connection = await prepareDatabase(database);
  const pool = createPool(connection, pino({ level: 'silent' }));

  async function drop() {
    await pool.end();
    // WITH (FORCE) fails on an autovacuum worker, which only a superuser may terminate.
    await queryMaintenanceDatabase(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [database],
    );
    await queryMaintenanceDatabase(`DROP DATABASE ${database}`);
  }

  const environment = { DATABASE_URL: buildDatabaseUrl(database) };
  return { connection, pool, environment, drop };
}
