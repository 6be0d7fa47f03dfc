import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations and returns their names. */
export async function runMigrations(connection) {
  const migrations = await runner({
    databaseUrl: connection,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}

/** Throws when the database lacks a migration of this release. */
export async function assertMigrationsApplied(pool) {
  const { rows } = await pool.query('SELECT name FROM migrations');
  const appliedNames = rows.map(row => row.name);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingNames = fileNames
    .map(fileName => path.parse(fileName).name)
    .filter(name => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `Pending migrations: ${pendingNames.join(', ')}. Run: npm run migrate --prefix server`,
    );
  }
}
