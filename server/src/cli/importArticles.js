import {
  DEFAULT_ARTICLE_DIRECTORY,
  importArticles,
} from '../services/articles/importArticles.js';
import { parseEditorArguments, runEditorCommand } from './editorCommand.js';

await runEditorCommand(async pool => {
  const { paths, hasFlag: isDryRun } = parseEditorArguments({
    usage: 'npm run articles:import --prefix server -- [--dry-run] [DIRECTORY]',
    flag: 'dry-run',
    maxPathCount: 1,
  });
  const { addedCount, replacedCount } = await importArticles(
    pool,
    paths[0] ?? DEFAULT_ARTICLE_DIRECTORY,
    { isDryRun },
  );
  console.log(`articles: ${addedCount} added, ${replacedCount} replaced`);
  console.log(isDryRun ? 'Dry run. Nothing was imported.' : 'Import complete.');
});
