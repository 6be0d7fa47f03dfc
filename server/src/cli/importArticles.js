import path from 'node:path';

import { resolveConnection } from '../database/connection.js';
import { createPool } from '../database/pool.js';
import {
  DEFAULT_ARTICLE_DIRECTORY,
  importArticles,
} from '../services/articles/importArticles.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  // npm runs scripts in server/ and keeps the caller's directory in INIT_CWD.
  const directory = path.resolve(
    process.env.INIT_CWD ?? '.',
    process.argv[2] ?? DEFAULT_ARTICLE_DIRECTORY,
  );
  const pool = createPool(resolveConnection(process.env), console);
  const articleCount = await importArticles({ pool }, directory);
  await pool.end();
  console.log(`Imported articles: ${articleCount}`);
});
