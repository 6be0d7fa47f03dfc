import { Router } from 'express';

import { getListing, searchListings } from '../services/explore/listings.js';

export function createExploreRouter(context) {
  const router = Router();

  router.get('/explore', async (request, response) => {
    response.json(
      await searchListings(context, request.session.userId, request.query),
    );
  });

  router.get('/explore/:bikeId', async (request, response) => {
    response.json(
      await getListing(context, request.session.userId, request.params.bikeId),
    );
  });

  return router;
}
