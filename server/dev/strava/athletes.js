import { hash } from 'node:crypto';

import { buildIdFields } from './activities.js';
import { SUBSCRIPTION_ID } from './credentials.js';
import { buildDemoActivities, DEMO_GEAR } from './demoAthlete.js';
import { Fault } from './Fault.js';
import { getEpochSeconds } from './grants.js';

const WEBHOOK_TIMEOUT_MS = 2000;

function createAthlete(name) {
  const isDemo = name === 'demo';
  return {
    name,
    // A 63-bit id that is the same after a restart.
    id: String(hash('sha256', name, 'buffer').readBigUInt64BE() >> 1n),
    activities: isDemo ? buildDemoActivities() : [],
    gear: isDemo ? [...DEMO_GEAR] : [],
    grant: null,
    hasGrantHistory: false,
    failure: null,
    rateLimitEndMs: 0,
    readCount: 0,
    refreshCount: 0,
  };
}

/** Holds the athletes by name. A name that is new creates one. */
export function createAthleteStore() {
  const athletesByName = new Map();

  function getAthlete(name) {
    if (!athletesByName.has(name)) {
      athletesByName.set(name, createAthlete(name));
    }
    return athletesByName.get(name);
  }

  function findAthleteByToken(tokenType, token) {
    return [...athletesByName.values()].find(
      ({ grant }) => grant && grant[tokenType] === token,
    );
  }

  return { getAthlete, findAthleteByToken };
}

/** Throws the failure that a control route has set. `page` is 0 outside the activity list. */
export function throwConfiguredFailure({ failure }, page = 0) {
  if (failure && page >= failure.fromPage) {
    throw new Fault(failure.status, 'Application', 'Status', 'error');
  }
}

/** Posts a webhook event. As on Strava, an event that cannot be delivered is lost. */
export async function sendEvent(
  webhookUrl,
  { athleteId, objectId, ...fields },
) {
  await fetch(webhookUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      ...buildIdFields('owner_id', athleteId),
      ...buildIdFields('object_id', objectId),
      subscription_id: SUBSCRIPTION_ID,
      event_time: getEpochSeconds(),
      updates: {},
      ...fields,
    }),
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  }).catch(error =>
    console.warn(`Strava stand-in: event not delivered: ${error.message}`),
  );
}
