import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { HttpError } from '../HttpError.js';

const WINDOW_MS = 60_000;

export function getAddressKey(request) {
  return ipKeyGenerator(request.ip);
}

function getUserOrAddressKey(request) {
  return request.session?.userId ?? getAddressKey(request);
}

/** Limits the requests that share a `getKey(request)`. Each server instance counts its own. */
export function createRateLimiter(
  requestsPerMinute,
  getKey = getUserOrAddressKey,
) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: requestsPerMinute,
    keyGenerator: getKey,
    // Only a refused request gets a rate limit header.
    legacyHeaders: false,
    handler: (request, response, next) => {
      const remainingMs = Math.max(request.rateLimit.resetTime - Date.now(), 0);
      response.set('Retry-After', Math.ceil(remainingMs / 1000));
      next(
        new HttpError(
          429,
          'RATE_LIMITED',
          `The limit is ${requestsPerMinute} requests per minute.`,
        ),
      );
    },
  });
}
