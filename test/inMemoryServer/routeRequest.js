import { URL } from 'node:url';

import { accountRoutes } from './accountRoutes';
import { aiRoutes } from './aiRoutes';
import { contentRoutes } from './contentRoutes';
import { checkResponse, isPublicRoute } from './contract';
import { createErrorResponse } from './errorResponse';
import { exploreRoutes } from './exploreRoutes';
import { photoRoutes } from './photoRoutes';
import { stravaRoutes } from './stravaRoutes';
import { syncRoutes } from './syncRoutes';

// A handler returns the success body, or a Response for anything else.
const HANDLERS = {
  ...accountRoutes,
  ...aiRoutes,
  ...contentRoutes,
  ...exploreRoutes,
  ...photoRoutes,
  ...stravaRoutes,
  ...syncRoutes,
};

function matchRoute(requestLine) {
  for (const route of Object.keys(HANDLERS)) {
    const match = requestLine.match(
      `^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`,
    );
    if (match) {
      return { route, params: match.groups };
    }
  }
  throw new Error(`The in-memory server has no route for ${requestLine}`);
}

function readBody(request) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('multipart/')) {
    return request.formData();
  }
  return request.body ? request.json() : undefined;
}

/** Returns `{route, params, query, body, token}`, where `route` is like "GET /explore/{bikeId}". */
export async function parseRequest(request) {
  const { pathname, searchParams } = new URL(request.url);
  return {
    ...matchRoute(`${request.method} ${pathname}`),
    query: Object.fromEntries(searchParams),
    body: await readBody(request),
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

export async function routeRequest(server, request) {
  const user = server.users.get(server.sessions.get(request.token));
  if (!user && !isPublicRoute(request.route)) {
    return createErrorResponse(401, 'UNAUTHORIZED');
  }
  const result = await HANDLERS[request.route]({ ...request, server, user });
  if (result instanceof Response) {
    return result;
  }
  return new Response(JSON.stringify(result), {
    status: checkResponse(request.route, result),
  });
}
