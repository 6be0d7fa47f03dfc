import { parseArgs } from 'node:util';

import closeWithGrace from 'close-with-grace';

import { runCommand } from '../src/cli/runCommand.js';
import { createScratchDatabase, prepareDatabase } from './databases.js';
import { startDevelopmentServer } from './startDevelopmentServer.js';

const { values: options } = parseArgs({
  options: { scratch: { type: 'boolean' } },
});

await runCommand(async () => {
  const scratchDatabase = options.scratch
    ? await createScratchDatabase()
    : null;
  const connection = scratchDatabase?.connection ?? (await prepareDatabase());
  const server = await startDevelopmentServer(connection, process.env);

  const shutdown = closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await server.stop();
    await scratchDatabase?.drop();
  });

  console.log(`API:     ${server.urls.api}`);
  // A parent that forked this process receives the URLs, and ends it by exiting.
  process.send?.(server.urls);
  process.on('disconnect', shutdown.close);
});
