import path from 'node:path';
import { parseArgs } from 'node:util';

import { resolveConnection } from '../database/connection.js';
import { createPool } from '../database/pool.js';
import { runCommand } from './runCommand.js';

/**
 * Parses `[--<flag>] PATH...` and returns `{hasFlag, paths}`. Any other option,
 * or a path count outside the limits, throws an error that states `usage`.
 */
export function parseEditorArguments({
  usage,
  flag,
  minPathCount = 0,
  maxPathCount = Infinity,
}) {
  const { values, positionals } = parseArgs({ strict: false });
  if (
    Object.entries(values).some(
      ([name, value]) => name !== flag || value !== true,
    ) ||
    positionals.length < minPathCount ||
    positionals.length > maxPathCount
  ) {
    throw new Error(`Usage: ${usage}`);
  }
  // npm takes an option that stands before "--" as its own, and passes it on as a variable.
  const npmValue = process.env[`npm_config_${flag.replaceAll('-', '_')}`];
  // npm runs a script in server/, and sets INIT_CWD to where the editor ran npm.
  const workingDirectory = process.env.INIT_CWD ?? '.';
  return {
    hasFlag: flag in values || npmValue === 'true',
    paths: positionals.map(argument =>
      path.resolve(workingDirectory, argument),
    ),
  };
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
