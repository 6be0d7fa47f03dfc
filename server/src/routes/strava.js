import { Router } from 'express';

import {
  confirmAuthorization,
  receiveCallback,
  startAuthorization,
} from '../services/strava/authorization.js';
import { disconnectAthlete } from '../services/strava/connection.js';
import { describeConnection } from '../services/strava/describeConnection.js';
import { requestManualImport } from '../services/strava/importRequests.js';
import {
  assertWebhookSecret,
  receiveEvent,
} from '../services/strava/webhook.js';

const APP_RETURN_URL = 'stanchion://strava';

export function createStravaRouter(context) {
  const router = Router();

  router.get('/strava/connection', async (request, response) => {
    response.json(await describeConnection(context, request.session.userId));
  });

  router.post('/strava/connection', async (request, response) => {
    const { userId } = request.session;
    await confirmAuthorization(context, userId, request.body.confirmation);
    response.json(await describeConnection(context, userId));
  });

  router.delete('/strava/connection', async (request, response) => {
    await disconnectAthlete(context, request.session.userId);
    response.status(204).end();
  });

  router.post('/strava/authorization', async (request, response) => {
    const url = await startAuthorization(context, request.session.userId);
    response.json({ url });
  });

  router.get('/strava/callback', async (request, response) => {
    const result = await receiveCallback(context, request.query);
    response.redirect(`${APP_RETURN_URL}?${new URLSearchParams(result)}`);
  });

  router.post('/strava/imports', async (request, response) => {
    const { userId } = request.session;
    await requestManualImport(context, userId);
    response.status(202).json(await describeConnection(context, userId));
  });

  router.get('/strava/webhook/:secret', (request, response) => {
    assertWebhookSecret(context, request.params.secret);
    assertWebhookSecret(context, request.query['hub.verify_token']);
    response.json({ 'hub.challenge': request.query['hub.challenge'] });
  });

  router.post('/strava/webhook/:secret', async (request, response) => {
    assertWebhookSecret(context, request.params.secret);
    await receiveEvent(context, request.body);
    response.status(200).end();
  });

  return router;
}
