import { Router } from 'express';

import { checkHealth } from '../services/health.js';

export function createHealthRouter(context) {
  const router = Router();

  router.head('/health', async (request, response) => {
    await checkHealth(context);
    response.end();
  });

  router.get('/health', async (request, response) => {
    response.json(await checkHealth(context));
  });

  return router;
}
