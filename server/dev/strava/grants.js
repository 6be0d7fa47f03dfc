import { randomUUID } from 'node:crypto';

const HOUR_S = 3600;
const ACCESS_TOKEN_LIFETIME_S = 6 * HOUR_S;

export function getEpochSeconds() {
  return Math.floor(Date.now() / 1000);
}

/** Issues new tokens, which invalidates the athlete's previous ones at once. */
export function issueGrant(athlete, { scopes, webhookUrl }) {
  const claims = new URLSearchParams({
    name: athlete.name,
    scopes,
    webhookUrl,
    nonce: randomUUID(),
  });
  athlete.hasGrantHistory = true;
  athlete.grant = {
    scopes,
    webhookUrl,
    accessToken: randomUUID(),
    refreshToken: Buffer.from(claims.toString()).toString('base64url'),
    expiresAtS: getEpochSeconds() + ACCESS_TOKEN_LIFETIME_S,
  };
}

/** Rotates the tokens, unless the access token has over an hour left. */
export function refreshGrant(athlete) {
  athlete.refreshCount += 1;
  if (athlete.grant.expiresAtS - getEpochSeconds() <= HOUR_S) {
    issueGrant(athlete, athlete.grant);
  }
}

/**
 * Returns the athlete who holds this refresh token, if any. The development
 * database outlives the stand-in, so a grant from before a restart is restored
 * from the claims in its token.
 */
export function resolveRefreshToken(athleteStore, refreshToken = '') {
  const claims = new URLSearchParams(
    Buffer.from(refreshToken, 'base64url').toString(),
  );
  const athlete =
    claims.has('name') && athleteStore.getAthlete(claims.get('name'));
  if (athlete && !athlete.hasGrantHistory) {
    issueGrant(athlete, {
      scopes: claims.get('scopes').split(','),
      webhookUrl: claims.get('webhookUrl'),
    });
    return athlete;
  }
  return athleteStore.findAthleteByToken('refreshToken', refreshToken);
}

export function buildTokenResponse({ accessToken, refreshToken, expiresAtS }) {
  return {
    token_type: 'Bearer',
    access_token: accessToken,
    refresh_token: refreshToken,
    expires_at: expiresAtS,
    expires_in: expiresAtS - getEpochSeconds(),
  };
}
