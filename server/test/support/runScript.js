import { spawnSync } from 'node:child_process';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Returns `runScript(workingDirectory, command)`, which runs an npm script with `environment`. */
export function createScriptRunner(environment) {
  return (workingDirectory, command) =>
    spawnSync(
      'npm',
      ['--silent', '--prefix', SERVER_DIRECTORY, 'run', ...command.split(' ')],
      {
        cwd: workingDirectory,
        encoding: 'utf8',
        env: { ...process.env, ...environment },
      },
    );
}
