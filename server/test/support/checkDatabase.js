import { createScratchDatabase } from '../../dev/databases.js';
import { describeFailure } from '../../src/cli/runCommand.js';

/** Stops the test run with one line when PostgreSQL cannot provide a scratch database. */
export default async function checkDatabase() {
  try {
    const database = await createScratchDatabase();
    await database.drop();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
