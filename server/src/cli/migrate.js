import { resolveConnection } from '../database/connection.js';
import { runMigrations } from '../database/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await runMigrations(resolveConnection(process.env));
  console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
});
