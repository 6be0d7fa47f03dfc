// Metro's server needs this on Node 20.
import 'core-js/actual/promise/with-resolvers.js';

import path from 'node:path';

import Metro from 'metro';

import { createPageServer, createProxies } from './previewMiddleware.mjs';
import { startApiServer } from './startApiServer.mjs';

// Metro serves project files, so it listens on loopback only.
const HOST = '127.0.0.1';

async function buildBundle(bundleUrl) {
  const response = await fetch(bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The preview bundle failed to build: ${JSON.parse(body).message}`,
    );
  }
}

/** Starts the dev server and the browser preview, and resolves once the first bundle is built. */
export async function startPreview({
  previewPort,
  apiPort,
  isScratch = false,
  isProductionBuild = false,
}) {
  const url = `http://${HOST}:${previewPort}`;
  const bundlePath = `/dev/preview.bundle?platform=web&dev=${!isProductionBuild}&minify=false`;
  const apiServer = await startApiServer({
    environment: { PORT: apiPort, PUBLIC_URL: `${url}/api` },
    isScratch,
  });

  const metroConfig = await Metro.loadConfig({
    port: previewPort,
    config: path.join(import.meta.dirname, '../metro.config.js'),
  });
  const { httpServer } = await Metro.runServer(metroConfig, {
    host: HOST,
    unstable_extraMiddleware: [
      ...createProxies(apiServer.urls),
      createPageServer(bundlePath),
    ],
  });
  await buildBundle(`${url}${bundlePath}`);

  async function stop() {
    httpServer.close();
    await apiServer.stop();
  }

  return { url, stop };
}
