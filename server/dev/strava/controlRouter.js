import { randomInt } from 'node:crypto';

import { Router } from 'express';

import { buildActivity } from './activities.js';
import { sendEvent } from './athletes.js';
import { Fault } from './Fault.js';

const DEFAULT_RATE_LIMIT_DURATION_S = 5;

/** Sends the event if the athlete is connected, unless the request has `?webhook=false`. */
async function notifyServer({ athlete, query }, event, grant = athlete.grant) {
  if (grant && query.webhook !== 'false') {
    await sendEvent(grant.webhookUrl, { athleteId: athlete.id, ...event });
  }
}

function buildActivityEvent(aspectType, activity) {
  return {
    object_type: 'activity',
    aspect_type: aspectType,
    objectId: activity.id_str,
  };
}

function getActivity({ athlete, params }) {
  const activity = athlete.activities.find(
    ({ id_str: id }) => id === params.activityId,
  );
  if (!activity) {
    throw new Fault(404, 'Activity', 'id_str', 'invalid');
  }
  return activity;
}

function createDataRouter() {
  const router = Router();

  router.post('/activities', async (request, response) => {
    const activity = buildActivity(request.body);
    request.athlete.activities.push(activity);
    await notifyServer(request, buildActivityEvent('create', activity));
    response.status(201).json(activity);
  });

  router.patch('/activities/:activityId', async (request, response) => {
    const activity = Object.assign(getActivity(request), request.body);
    await notifyServer(request, buildActivityEvent('update', activity));
    response.json(activity);
  });

  router.delete('/activities/:activityId', async (request, response) => {
    const { activities } = request.athlete;
    const activity = getActivity(request);
    activities.splice(activities.indexOf(activity), 1);
    await notifyServer(request, buildActivityEvent('delete', activity));
    response.status(204).end();
  });

  router.post('/gear', ({ athlete, body }, response) => {
    const gear = { id: `b${randomInt(1e8, 1e9)}`, name: 'Bike', ...body };
    athlete.gear = [...athlete.gear.filter(({ id }) => id !== gear.id), gear];
    response.status(201).json(gear);
  });

  return router;
}

function createFailureRouter() {
  const router = Router();

  router.post('/revocation', async (request, response) => {
    const { athlete } = request;
    const { grant } = athlete;
    Object.assign(athlete, { grant: null, hasGrantHistory: true });
    const event = {
      object_type: 'athlete',
      aspect_type: 'update',
      objectId: athlete.id,
      updates: { authorized: 'false' },
    };
    await notifyServer(request, event, grant);
    response.status(204).end();
  });

  router.post('/token-expiry', ({ athlete }, response) => {
    athlete.grant &&= { ...athlete.grant, expiresAtS: 0 };
    response.status(204).end();
  });

  router.post('/failure', ({ athlete, body }, response) => {
    athlete.failure = { status: 503, fromPage: 0, ...body };
    response.status(204).end();
  });

  router.delete('/failure', ({ athlete }, response) => {
    athlete.failure = null;
    response.status(204).end();
  });

  router.post('/rate-limit', ({ athlete, body }, response) => {
    const durationS = body?.durationS ?? DEFAULT_RATE_LIMIT_DURATION_S;
    athlete.rateLimitEndMs = Date.now() + durationS * 1000;
    response.status(204).end();
  });

  return router;
}

/** The routes through which the browser preview and tests act as an athlete, or break Strava for one. */
export function createControlRouter(athleteStore) {
  const router = Router({ mergeParams: true });

  router.use((request, response, next) => {
    // The browser preview calls from its own port.
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': '*',
      'Access-Control-Allow-Headers': '*',
    });
    request.athlete = athleteStore.getAthlete(request.params.name);
    next();
  });

  router.get('/', ({ athlete }, response) => {
    response.json(athlete);
  });

  return router.use(createDataRouter(), createFailureRouter());
}
