import { Router } from 'express';

import { deleteAccount, getAccountStatus } from '../services/accounts.js';

export function createAccountRouter(context) {
  const router = Router();

  router.delete('/account', async (request, response) => {
    await deleteAccount(context, request.session.userId);
    response.status(204).end();
  });

  router.get('/accounts/:id/status', async (request, response) => {
    response.json(await getAccountStatus(context, request.params.id));
  });

  return router;
}
