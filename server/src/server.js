import closeWithGrace from 'close-with-grace';
import pino from 'pino';

import { runCommand } from './cli/runCommand.js';
import { parseConfig } from './config.js';
import { assertMigrationsApplied } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { createProviders } from './providers/createProviders.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = pino({ level: config.logLevel });
  const providers = createProviders(config);
  const pool = createPool({ connectionString: config.databaseUrl }, logger);
  await assertMigrationsApplied(pool);
  const server = await startServer({ pool, config, providers, logger });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) {
      logger.fatal({ stack: err.stack }, 'Unhandled error');
    }
    await server.stop();
    await pool.end();
  });
});
