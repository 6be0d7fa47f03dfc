import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');

/**
 * Forks the server's dev entry and resolves to its `urls` (api, strava, ai).
 * With `isScratch`, it runs on a new database that `stop` drops.
 */
export async function startApiServer({ environment, isScratch }) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
  const serverProcess = fork('dev/server.js', isScratch ? ['--scratch'] : [], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    execArgv: [],
  });
  const exit = once(serverProcess, 'exit');
  const urls = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    exit.then(() => reject(new Error('The server did not start.')));
  });

  async function stop() {
    serverProcess.kill();
    await exit;
  }

  return { urls, stop };
}
