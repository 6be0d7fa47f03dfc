import path from 'node:path';

import { resolveConnection } from '../database/connection.js';
import { createPool } from '../database/pool.js';
import { runCommand } from './runCommand.js';

/** npm runs a script in server/, and sets INIT_CWD to where the editor ran npm. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Runs `command(pool)` as an entry point, and closes the pool afterwards. */
export function runEditorCommand(command) {
  return runCommand(async () => {
    const pool = createPool(resolveConnection(process.env), console);
    try {
      await command(pool);
    } finally {
      await pool.end();
    }
  });
}
