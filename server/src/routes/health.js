import { Router } from 'express';

import { checkHealth } from '../services/health.js';

export function createHealthRouter(context) {
  const router = Router();

  router.get('/health', async (request, response) => {
    response.json(await checkHealth(context));
  });

  return router;
}
