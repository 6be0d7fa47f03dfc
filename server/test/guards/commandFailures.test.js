import { expect, it } from 'vitest';

import { describeFailure } from '../../src/cli/runCommand.js';
import { runMigrations } from '../../src/database/migrations.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createTestDatabase } from '../support/testDatabase.js';

const { connection } = await createTestDatabase();

function describeMigrationFailure(options) {
  return runMigrations({ ...connection, ...options }).catch(describeFailure);
}

it('names a missing database', async () => {
  expect(
    await describeMigrationFailure({ database: 'stanchion_missing' }),
  ).toMatch(
    /^PostgreSQL: .*stanchion_missing.*\. Create it, or set DATABASE_URL\.$/,
  );
});

it('names a missing role', async () => {
  expect(await describeMigrationFailure({ user: 'stanchion_missing' })).toMatch(
    /^PostgreSQL: .*stanchion_missing.*DATABASE_URL.*$/,
  );
});

it('says to start PostgreSQL when its socket is missing', async () => {
  const host = await createTemporaryDirectory();

  expect(await describeMigrationFailure({ host })).toBe(
    'PostgreSQL is not reachable. Start it, or set DATABASE_URL.',
  );
});
