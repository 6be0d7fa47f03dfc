import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const DEFAULT_DATABASE = 'stanchion';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/**
 * Returns `pg` connection options for commands that run without the server's
 * configuration. Without DATABASE_URL they match psql's: the PG* variables,
 * else the local Unix socket as the OS user. `pg` alone would use TCP.
 */
export function resolveConnection(environment) {
  if (environment.DATABASE_URL) {
    return { connectionString: environment.DATABASE_URL };
  }
  return {
    host: environment.PGHOST ?? SOCKET_DIRECTORIES.find(existsSync),
    user: environment.PGUSER ?? userInfo().username,
    database: environment.PGDATABASE ?? DEFAULT_DATABASE,
  };
}
