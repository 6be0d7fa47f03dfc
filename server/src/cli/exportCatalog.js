import { parseArgs } from 'node:util';

import { exportCatalog } from '../services/catalog/exportCatalog.js';
import { resolveArgumentPath, runEditorCommand } from './editorCommand.js';

const USAGE =
  'Usage: npm run catalog:export --prefix server -- [--overwrite] OUTPUT_DIRECTORY';

await runEditorCommand(async pool => {
  const { values, positionals } = parseArgs({
    options: { overwrite: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const files = await exportCatalog(pool, resolveArgumentPath(positionals[0]), {
    shouldOverwrite: values.overwrite,
  });
  console.log(files.map(file => `Wrote ${file}`).join('\n'));
});
