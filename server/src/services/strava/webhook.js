import { timingSafeEqual } from 'node:crypto';

import { HttpError } from '../../HttpError.js';
import { readTextId } from '../../providers/strava/responseSchemas.js';
import { findUserIdByAthlete } from '../../repositories/stravaConnections.js';
import { hashSecret } from '../secrets.js';
import {
  requestActivityImport,
  requestRecentImport,
} from './importRequests.js';

/** Strava does not sign events, so the secret in the callback URL authenticates them. */
export function assertWebhookSecret({ config }, secret) {
  const isValid =
    config.strava &&
    timingSafeEqual(
      hashSecret(secret),
      hashSecret(config.strava.webhookSecret),
    );
  if (!isValid) {
    throw new HttpError(404, 'NOT_FOUND', 'No webhook has this secret.');
  }
}

/**
 * Queues the read that an event calls for. An event changes nothing by itself:
 * the read confirms a deletion or a deauthorization with Strava.
 */
export async function receiveEvent(context, event) {
  const { subscriptionId } = context.config.strava;
  if (subscriptionId && subscriptionId !== String(event.subscription_id)) {
    return;
  }
  const userId = await findUserIdByAthlete(
    context.pool,
    readTextId(event, 'owner_id'),
  );
  if (userId === null) {
    return;
  }
  if (event.object_type === 'activity') {
    await requestActivityImport(
      context,
      userId,
      readTextId(event, 'object_id'),
    );
  } else {
    await requestRecentImport(context, userId);
  }
}
