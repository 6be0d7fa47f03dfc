import { Router } from 'express';

import { createRateLimiter, getAddressKey } from '../middleware/rateLimiter.js';
import { createSession, revokeSession } from '../services/sessions.js';

export function createSessionRouter(context) {
  const router = Router();
  const signInLimiter = createRateLimiter(
    context.config.signInsPerMinute,
    getAddressKey,
  );

  router.post('/auth/session', signInLimiter, async (request, response) => {
    response.json(await createSession(context, request.body));
  });

  router.delete('/auth/session', async (request, response) => {
    await revokeSession(context, request.session);
    response.status(204).end();
  });

  return router;
}
