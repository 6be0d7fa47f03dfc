import createClient from 'openapi-fetch';

import { ApiError, ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export function buildAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Resolves to openapi-fetch's result, and rejects with a ConnectionError when none arrives within `timeoutMs`. */
async function sendWithTimeout(
  { client, fetch },
  method,
  path,
  { timeoutMs = REQUEST_TIMEOUT_MS, ...options } = {},
) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let wasSent = false;
  try {
    return await client.request(method, path, {
      ...options,
      signal: controller.signal,
      fetch(request) {
        wasSent = true;
        return fetch(request);
      },
    });
  } catch (error) {
    // A request that cannot be built is a programming error.
    if (!wasSent) {
      throw error;
    }
    throw new ConnectionError(`${method} ${path} failed: ${error.message}`, {
      cause: error,
    });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Creates a client for the routes of server/openapi.yaml. Its methods take
 * openapi-fetch's `params` and `body` and an optional `timeoutMs`, resolve to
 * the response body, and reject with an ApiError or a ConnectionError.
 */
export function createApiClient({ baseUrl, fetch, token, onUnauthorized }) {
  const headers = buildAuthorizationHeaders(token);
  /** @type {import('openapi-fetch').Client<import('./generated/schema').paths>} */
  const client = createClient({ baseUrl, headers });

  async function sendRequest(method, path, options) {
    const { data, error, response } = await sendWithTimeout(
      { client, fetch },
      method,
      path,
      options,
    );
    if (response.ok || response.status === 304) {
      return { data, response };
    }
    if (!error?.error?.code) {
      throw new ConnectionError(
        `${method} ${path} got status ${response.status} without an API error body`,
      );
    }
    if (response.status === 401) {
      onUnauthorized?.();
    }
    throw new ApiError(response.status, error.error);
  }

  function createMethod(method) {
    return async (path, options) =>
      (await sendRequest(method, path, options)).data;
  }

  /** Resolves to `{data, etag}`, or to null when `etag` is still current. */
  async function getIfChanged(path, etag) {
    const { data, response } = await sendRequest('GET', path, {
      headers: { 'If-None-Match': etag },
    });
    return response.status === 304
      ? null
      : { data, etag: response.headers.get('ETag') };
  }

  return {
    baseUrl,
    headers,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    delete: createMethod('DELETE'),
    getIfChanged,
  };
}
