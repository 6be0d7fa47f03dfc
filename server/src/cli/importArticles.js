import {
  DEFAULT_ARTICLE_DIRECTORY,
  importArticles,
} from '../services/articles/importArticles.js';
import { resolveArgumentPath, runEditorCommand } from './editorCommand.js';

const USAGE = 'Usage: npm run articles:import --prefix server -- [DIRECTORY]';

await runEditorCommand(async pool => {
  const [directory = DEFAULT_ARTICLE_DIRECTORY, ...extraArguments] =
    process.argv.slice(2);
  if (extraArguments.length > 0) {
    throw new Error(USAGE);
  }
  const articleCount = await importArticles(
    { pool },
    resolveArgumentPath(directory),
  );
  console.log(`Imported articles: ${articleCount}`);
});
