import { HttpError } from '../../HttpError.js';
import { parseScopes } from '../../providers/strava/responseSchemas.js';
import {
  consumeAuthorizationState,
  setAuthorizationOutcome,
  upsertAuthorization,
} from '../../repositories/stravaAuthorizations.js';
import {
  isAthleteConflict,
  updateConnection,
} from '../../repositories/stravaConnections.js';
import { generateSecret, hashSecret } from '../secrets.js';
import { connectAthlete } from './connection.js';
import { encryptTokens } from './tokens.js';

const STATE_LIFETIME_MINUTES = 10;
const ACTIVITY_SCOPES = ['activity:read', 'activity:read_all'];

function canReadActivities(scopes) {
  return scopes.some(scope => ACTIVITY_SCOPES.includes(scope));
}

/** Starts a connection attempt and returns the URL of Strava's consent page. */
export async function startAuthorization({ pool, config, providers }, userId) {
  if (!providers.strava) {
    throw new HttpError(
      409,
      'STRAVA_NOT_CONFIGURED',
      'STRAVA_CLIENT_ID is not set on this server.',
    );
  }
  const state = generateSecret();
  await upsertAuthorization(pool, {
    userId,
    stateHash: hashSecret(state),
    lifetimeMinutes: STATE_LIFETIME_MINUTES,
  });
  return providers.strava.buildAuthorizationUrl({
    redirectUrl: `${config.publicUrl}/strava/callback`,
    state,
  });
}

async function saveGrant(context, userId, { athleteId, scopes, tokens }) {
  const encryptedTokens = await encryptTokens(
    tokens,
    context.config.tokenEncryptionKey,
  );
  const connection = { athleteId, scopes, ...encryptedTokens };
  try {
    await connectAthlete(context, userId, connection);
    return 'connected';
  } catch (error) {
    if (!isAthleteConflict(error)) {
      throw error;
    }
    // The code exchange has invalidated the tokens that the other account holds.
    await updateConnection(context.pool, connection);
    return 'athleteLinked';
  }
}

async function redeemCode(context, userId, { code, scope = '' }) {
  if (!code) {
    return 'declined';
  }
  const redirectScopes = parseScopes(scope);
  // Checked before the exchange, which would replace the tokens of a working connection.
  if (!canReadActivities(redirectScopes)) {
    return 'missingScope';
  }
  try {
    const grant = await context.providers.strava.exchangeCode(code);
    const scopes = grant.scopes ?? redirectScopes;
    return canReadActivities(scopes)
      ? await saveGrant(context, userId, { ...grant, scopes })
      : 'missingScope';
  } catch (error) {
    context.logger.warn({ stack: error.stack }, 'Strava connection failed');
    return 'unreachable';
  }
}

/** Ends the attempt that the redirect's `query.state` names and returns its StravaOutcome. */
export async function completeAuthorization(context, query) {
  const attempt = await consumeAuthorizationState(
    context.pool,
    hashSecret(query.state ?? ''),
  );
  if (attempt === null) {
    return 'expired';
  }
  const outcome = attempt.isExpired
    ? 'expired'
    : await redeemCode(context, attempt.userId, query);
  await setAuthorizationOutcome(context.pool, attempt.userId, outcome);
  return outcome;
}
