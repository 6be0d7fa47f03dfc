import { formatImportReport } from '../services/catalog/formatImportReport.js';
import { importCatalog } from '../services/catalog/importCatalog.js';
import { parseEditorArguments, runEditorCommand } from './editorCommand.js';

await runEditorCommand(async pool => {
  const { paths, hasFlag: isDryRun } = parseEditorArguments({
    usage:
      'npm run catalog:import --prefix server -- [--dry-run] FILE_OR_DIRECTORY...',
    flag: 'dry-run',
    minPathCount: 1,
  });
  const result = await importCatalog(pool, paths, { isDryRun });
  console.log(formatImportReport(result, { isDryRun }));
});
