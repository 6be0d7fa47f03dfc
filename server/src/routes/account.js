import { Router } from 'express';

import { deleteAccount } from '../services/deleteAccount.js';

export function createAccountRouter(context) {
  const router = Router();

  router.delete('/account', async (request, response) => {
    await deleteAccount(context, request.session.userId);
    response.status(204).end();
  });

  return router;
}
