import { parseArgs } from 'node:util';

import { formatImportReport } from '../services/catalog/formatImportReport.js';
import { importCatalog } from '../services/catalog/importCatalog.js';
import { resolveArgumentPath, runEditorCommand } from './editorCommand.js';

const USAGE =
  'Usage: npm run catalog:import --prefix server -- [--dry-run] FILE_OR_DIRECTORY...';

await runEditorCommand(async pool => {
  const { values, positionals } = parseArgs({
    options: { 'dry-run': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  // npm takes a --dry-run that stands before "--" as its own option.
  const isDryRun =
    values['dry-run'] || process.env.npm_config_dry_run === 'true';
  const inputPaths = positionals.map(resolveArgumentPath);
  const result = await importCatalog(pool, inputPaths, { isDryRun });
  console.log(formatImportReport(result, { isDryRun }));
});
