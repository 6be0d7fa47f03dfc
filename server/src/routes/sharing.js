import { Router } from 'express';

import { setSharing } from '../services/explore/sharing.js';

export function createSharingRouter(context) {
  const router = Router();

  function createSharingHandler({ isPublic }) {
    return async (request, response) => {
      const sharing = { bikeId: request.params.id, isPublic };
      response.json(await setSharing(context, request.session.userId, sharing));
    };
  }

  router.put('/bikes/:id/sharing', createSharingHandler({ isPublic: true }));
  router.delete(
    '/bikes/:id/sharing',
    createSharingHandler({ isPublic: false }),
  );

  return router;
}
