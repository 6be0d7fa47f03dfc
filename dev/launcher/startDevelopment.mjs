import getPort from 'get-port';

import { startPreview } from './startPreview.mjs';

// Port 8081 is left to `npm start`, which serves phones.
const PREFERRED_PREVIEW_PORT = 8090;
const DEFAULT_API_PORT = 3000;

try {
  console.log('Starting the server and building the preview…');
  const { url } = await startPreview({
    previewPort: await getPort({
      port: PREFERRED_PREVIEW_PORT,
      host: '127.0.0.1',
    }),
    apiPort: process.env.PORT ?? DEFAULT_API_PORT,
  });
  console.log(`Preview: ${url}`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
