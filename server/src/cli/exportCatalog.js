import { exportCatalog } from '../services/catalog/exportCatalog.js';
import { parseEditorArguments, runEditorCommand } from './editorCommand.js';

await runEditorCommand(async pool => {
  const { paths, hasFlag: shouldOverwrite } = parseEditorArguments({
    usage:
      'npm run catalog:export --prefix server -- [--overwrite] OUTPUT_DIRECTORY',
    flag: 'overwrite',
    minPathCount: 1,
    maxPathCount: 1,
  });
  const files = await exportCatalog(pool, paths[0], { shouldOverwrite });
  console.log(files.map(file => `Wrote ${file}`).join('\n'));
});
