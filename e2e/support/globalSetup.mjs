import getPort from 'get-port';

import { startPreview } from '../../dev/launcher/startPreview.mjs';

/**
 * Starts a production build of the preview on free ports and a scratch
 * database, unless PREVIEW_URL names one that is running.
 */
export default async function startTestEnvironment() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  // Tests provoke refusals, which the server would log as warnings.
  process.env.LOG_LEVEL ??= 'error';
  const preview = await startPreview({
    previewPort: await getPort({ host: '127.0.0.1' }),
    apiPort: await getPort({ host: '127.0.0.1' }),
    isScratch: true,
    isProductionBuild: true,
  });
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
