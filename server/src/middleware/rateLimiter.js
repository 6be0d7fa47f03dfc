import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { HttpError } from '../HttpError.js';

const WINDOW_MS = 60_000;

/** Limits requests per user, or per IP address without a session. Each instance counts its own. */
export function createRateLimiter(requestsPerMinute) {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit: requestsPerMinute,
    keyGenerator: request =>
      request.session?.userId ?? ipKeyGenerator(request.ip),
    handler: (request, response, next) =>
      next(
        new HttpError(
          429,
          'RATE_LIMITED',
          `The limit is ${requestsPerMinute} requests per minute.`,
        ),
      ),
  });
}
