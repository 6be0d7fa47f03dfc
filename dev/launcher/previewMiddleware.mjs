import { readFile } from 'node:fs/promises';

import { createProxyMiddleware } from 'http-proxy-middleware';
import _ from 'lodash';

const APP_URL_SCHEME = 'stanchion://';
const PAGE_FILE_NAMES = new Map([
  ['/', 'app.html'],
  ['/frame', 'frame.html'],
  ['/return', 'return.html'],
]);

/** A browser cannot open the app's URL scheme, so the redirect goes to a page that passes its query to the app. */
function rewriteAppRedirect({ headers }) {
  if (headers.location?.startsWith(APP_URL_SCHEME)) {
    headers.location = `/return${new URL(headers.location).search}`;
  }
}

/** Proxies /api, /strava and /ai to the server and its stand-ins. */
export function createProxies(urls) {
  return Object.entries(urls).map(([name, target]) =>
    createProxyMiddleware({
      target,
      pathFilter: `/${name}/`,
      pathRewrite: { [`^/${name}`]: '' },
      on: { proxyRes: rewriteAppRedirect },
    }),
  );
}

/** Serves the files of dev/pages/. */
export function createPageServer(bundlePath) {
  return async (request, response, next) => {
    const fileName = PAGE_FILE_NAMES.get(request.url.split('?')[0]);
    if (!fileName) {
      next();
      return;
    }
    const template = await readFile(
      new URL(`../pages/${fileName}`, import.meta.url),
      'utf8',
    );
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(template.replace('{{bundlePath}}', _.escape(bundlePath)));
  };
}
