import { afterAll } from 'vitest';

import { createScratchDatabase } from '../../dev/databases.js';

/** Creates a scratch database for one test file. Call it at the top level. */
export async function createTestDatabase() {
  const database = await createScratchDatabase();
  afterAll(database.drop);
  return database;
}
