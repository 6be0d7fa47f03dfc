import { Router } from 'express';

import { throwConfiguredFailure } from './athletes.js';
import { Fault } from './Fault.js';
import { getEpochSeconds } from './grants.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;
const WINDOW_DURATIONS_MS = [15 * 60_000, 24 * 3_600_000];

function createAuthenticator(athleteStore) {
  return (request, response, next) => {
    const accessToken = request.get('authorization')?.replace(/^Bearer /, '');
    const athlete = athleteStore.findAthleteByToken('accessToken', accessToken);
    if (!athlete || athlete.grant.expiresAtS <= getEpochSeconds()) {
      throw new Fault(401, 'Athlete', 'access_token', 'invalid');
    }
    athlete.readCount += 1;
    request.athlete = athlete;
    next();
  };
}

/** Counts the reads of all athletes, refused ones included, against `[quarterHourLimit, dailyLimit]`. */
function createReadLimiter(readLimits) {
  const readTimesMs = [];

  return ({ athlete }, response, next) => {
    const nowMs = Date.now();
    readTimesMs.push(nowMs);
    const usages = WINDOW_DURATIONS_MS.map(
      durationMs =>
        readTimesMs.filter(timeMs => timeMs >= nowMs - (nowMs % durationMs))
          .length,
    );
    response.set({
      'X-RateLimit-Limit': readLimits.map(limit => limit * 2).join(),
      'X-RateLimit-Usage': usages.join(),
      'X-ReadRateLimit-Limit': readLimits.join(),
      'X-ReadRateLimit-Usage': usages.join(),
    });
    const retryAfterS = Math.ceil((athlete.rateLimitEndMs - nowMs) / 1000);
    if (retryAfterS > 0) {
      response.set('Retry-After', retryAfterS);
    }
    if (
      retryAfterS > 0 ||
      usages.some((usage, index) => usage > readLimits[index])
    ) {
      throw new Fault(429, 'Application', 'read rate limit', 'exceeded');
    }
    next();
  };
}

function listVisibleActivities({ activities, grant }) {
  if (grant.scopes.includes('activity:read_all')) {
    return activities;
  }
  if (grant.scopes.includes('activity:read')) {
    return activities.filter(activity => !activity.private);
  }
  throw new Fault(401, 'AccessToken', 'activity:read_permission', 'missing');
}

function listActivityPage(athlete, query) {
  const { after = -Infinity, before = Infinity, page = 1 } = query;
  const pageSize = Math.min(query.per_page ?? DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);
  throwConfiguredFailure(athlete, Number(page));
  if (after > getEpochSeconds()) {
    throw new Fault(400, 'Application', 'after', 'future');
  }
  const getStartS = activity => Date.parse(activity.start_date) / 1000;
  // Newest first, but oldest first with `after` alone.
  const direction = query.after && !query.before ? 1 : -1;
  return listVisibleActivities(athlete)
    .filter(
      activity => getStartS(activity) > after && getStartS(activity) < before,
    )
    .sort((first, second) => direction * (getStartS(first) - getStartS(second)))
    .slice((page - 1) * pageSize, page * pageSize);
}

function requireFound(resource, resourceName) {
  if (!resource) {
    throw new Fault(404, resourceName, 'id', 'invalid');
  }
  return resource;
}

export function createApiRouter(athleteStore, readLimits) {
  const router = Router();

  router.use(createAuthenticator(athleteStore), createReadLimiter(readLimits));

  router.get('/athlete/activities', ({ athlete, query }, response) => {
    response.json(listActivityPage(athlete, query));
  });

  router.get('/activities/:id', ({ athlete, params }, response) => {
    throwConfiguredFailure(athlete);
    const activity = listVisibleActivities(athlete).find(
      ({ id_str: id }) => id === params.id,
    );
    response.json(requireFound(activity, 'Activity'));
  });

  router.get('/gear/:id', ({ athlete, params }, response) => {
    throwConfiguredFailure(athlete);
    response.json(
      requireFound(
        athlete.gear.find(({ id }) => id === params.id),
        'Gear',
      ),
    );
  });

  return router;
}
