import { HttpError } from '../../HttpError.js';
import { parseScopes } from '../../providers/strava/responseSchemas.js';
import {
  consumeAuthorizationState,
  consumeConfirmation,
  saveConsent,
  setAuthorizationOutcome,
  upsertAuthorization,
} from '../../repositories/stravaAuthorizations.js';
import {
  isAthleteConflict,
  updateConnection,
} from '../../repositories/stravaConnections.js';
import { generateSecret, hashSecret } from '../secrets.js';
import { decryptToken, encryptToken } from '../tokenEncryption.js';
import { connectAthlete } from './connection.js';
import { encryptTokens } from './tokens.js';

const ATTEMPT_LIFETIME_MINUTES = 10;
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
    lifetimeMinutes: ATTEMPT_LIFETIME_MINUTES,
  });
  return providers.strava.buildAuthorizationUrl({
    redirectUrl: `${config.publicUrl}/strava/callback`,
    state,
  });
}

/** Returns the StravaOutcome that ends the attempt at the callback, or null. */
function findCallbackFailure({ isExpired, code, scopes }) {
  if (isExpired) {
    return 'expired';
  }
  if (!code) {
    return 'declined';
  }
  // Checked before the exchange, which would replace the tokens of a working connection.
  return canReadActivities(scopes) ? null : 'missingScope';
}

/**
 * Handles the query of Strava's redirect. Returns `{outcome}` if the attempt has
 * failed, and otherwise `{confirmation}`. It connects nobody, because the
 * consent link may have been forwarded to another person's browser.
 */
export async function receiveCallback(
  { pool, config },
  { state = '', code, scope = '' },
) {
  const attempt = await consumeAuthorizationState(pool, hashSecret(state));
  if (attempt === null) {
    return { outcome: 'expired' };
  }
  const { userId, isExpired } = attempt;
  const scopes = parseScopes(scope);
  const outcome = findCallbackFailure({ isExpired, code, scopes });
  if (outcome) {
    await setAuthorizationOutcome(pool, userId, outcome);
    return { outcome };
  }
  const confirmation = generateSecret();
  await saveConsent(pool, userId, {
    confirmationHash: hashSecret(confirmation),
    encryptedCode: await encryptToken(code, config.tokenEncryptionKey),
    scopes,
  });
  return { confirmation };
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

async function redeemConsent(context, userId, consent) {
  const code = await decryptToken(
    consent.encryptedCode,
    context.config.tokenEncryptionKey,
  );
  try {
    const grant = await context.providers.strava.exchangeCode(code);
    const scopes = grant.scopes ?? consent.scopes;
    return canReadActivities(scopes)
      ? await saveGrant(context, userId, { ...grant, scopes })
      : 'missingScope';
  } catch (error) {
    context.logger.warn({ stack: error.stack }, 'Strava connection failed');
    return 'unreachable';
  }
}

/** Ends the user's attempt if `confirmation` is its own. Any other value changes nothing. */
export async function confirmAuthorization(context, userId, confirmation) {
  const { pool } = context;
  const consent = await consumeConfirmation(
    pool,
    userId,
    hashSecret(confirmation),
  );
  if (consent === null) {
    return;
  }
  const outcome = consent.isExpired
    ? 'expired'
    : await redeemConsent(context, userId, consent);
  await setAuthorizationOutcome(pool, userId, outcome);
}
