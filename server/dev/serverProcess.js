import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { DEVELOPMENT_ENVIRONMENT } from './environment.js';

const PRODUCTION_ENTRY_PATH = path.join(
  import.meta.dirname,
  '../src/server.js',
);
const DISABLE_FETCH_URL = new URL('./disableFetch.js', import.meta.url).href;

function waitForPort(child) {
  return new Promise((resolve, reject) => {
    const errorOutput = text(child.stderr);
    createInterface(child.stdout).on('line', line => {
      const { msg, port } = JSON.parse(line);
      if (msg === 'Listening') {
        resolve(port);
      }
    });
    child.on('exit', async exitCode =>
      reject(new Error(`Exit code ${exitCode}: ${await errorOutput}`)),
    );
  });
}

/**
 * Runs a server entry in a child process on a free loopback port. Rejects with
 * its exit code and error output if it exits before it listens.
 */
export async function startServerProcess(
  environment,
  entryPath = PRODUCTION_ENTRY_PATH,
) {
  const child = spawn(
    process.execPath,
    ['--import', DISABLE_FETCH_URL, entryPath],
    {
      env: {
        ...process.env,
        ...DEVELOPMENT_ENVIRONMENT,
        PORT: '0',
        LOG_LEVEL: 'info',
        ...environment,
      },
    },
  );
  const exited = once(child, 'exit');
  const port = await waitForPort(child);

  /** Sends `signal` and returns the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, stop };
}
