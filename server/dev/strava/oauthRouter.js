import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import { buildIdFields } from './activities.js';
import { throwConfiguredFailure } from './athletes.js';
import { CLIENT_ID, CLIENT_SECRET, WEBHOOK_SECRET } from './credentials.js';
import { Fault } from './Fault.js';
import {
  buildTokenResponse,
  issueGrant,
  refreshGrant,
  resolveRefreshToken,
} from './grants.js';

const CALLBACK_HOSTS = ['127.0.0.1', 'localhost'];

function validateAuthorizationQuery({ query }, response, next) {
  if (query.client_id !== CLIENT_ID) {
    throw new Fault(400, 'Application', 'client_id', 'invalid');
  }
  if (!CALLBACK_HOSTS.includes(URL.parse(query.redirect_uri)?.hostname)) {
    throw new Fault(400, 'Application', 'redirect_uri', 'invalid');
  }
  if (query.response_type !== 'code') {
    throw new Fault(400, 'Authorize', 'response_type', 'invalid');
  }
  next();
}

/** Returns the redirect's query parameters for a submitted consent form. */
function recordConsent({ athleteStore, consentsByCode }, { query, body }) {
  if (body.decision !== 'authorize') {
    return { error: 'access_denied' };
  }
  const tickedScopes = [body.scope].flat();
  const scopes = query.scope
    .split(',')
    .filter(scope => tickedScopes.includes(scope));
  const code = randomUUID();
  consentsByCode.set(code, {
    athlete: athleteStore.getAthlete(body.athlete.trim()),
    scopes,
    // In place of a push subscription, events go to the server that asked for consent.
    webhookUrl: new URL(`webhook/${WEBHOOK_SECRET}`, query.redirect_uri).href,
  });
  return { code, scope: scopes.join(',') };
}

function exchangeCode({ consentsByCode }, { code }) {
  const consent = consentsByCode.get(code);
  if (!consentsByCode.delete(code)) {
    throw new Fault(400, 'RequestToken', 'code', 'invalid');
  }
  const { athlete } = consent;
  throwConfiguredFailure(athlete);
  issueGrant(athlete, consent);
  return {
    ...buildTokenResponse(athlete.grant),
    athlete: buildIdFields('id', athlete.id),
  };
}

function exchangeRefreshToken({ athleteStore }, form) {
  const athlete = resolveRefreshToken(athleteStore, form.refresh_token);
  if (!athlete) {
    throw new Fault(400, 'RefreshToken', 'refresh_token', 'invalid');
  }
  throwConfiguredFailure(athlete);
  refreshGrant(athlete);
  return buildTokenResponse(athlete.grant);
}

function issueTokens(oauthState, form) {
  if (form.client_id !== CLIENT_ID || form.client_secret !== CLIENT_SECRET) {
    throw new Fault(400, 'Application', 'client_id', 'invalid');
  }
  switch (form.grant_type) {
    case 'authorization_code':
      return exchangeCode(oauthState, form);
    case 'refresh_token':
      return exchangeRefreshToken(oauthState, form);
    default:
      throw new Fault(400, 'Application', 'grant_type', 'invalid');
  }
}

function revokeToken({ athleteStore }, { headers, body }) {
  if (
    headers.authorization !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`
  ) {
    throw new Fault(401, 'Application', 'client_id', 'invalid');
  }
  if (!body?.token) {
    throw new Fault(400, 'Token', 'token', 'missing');
  }
  const athlete =
    athleteStore.findAthleteByToken('accessToken', body.token) ??
    resolveRefreshToken(athleteStore, body.token);
  if (athlete) {
    throwConfiguredFailure(athlete);
    athlete.grant = null;
  }
}

export function createOAuthRouter(athleteStore) {
  const oauthState = { athleteStore, consentsByCode: new Map() };
  const router = Router();

  router.use('/authorize', validateAuthorizationQuery);

  router.get('/authorize', (request, response) => {
    response.sendFile('consent.html', { root: import.meta.dirname });
  });

  router.post('/authorize', (request, response) => {
    const { redirect_uri: redirectUrl, state = '' } = request.query;
    const query = new URLSearchParams({
      state,
      ...recordConsent(oauthState, request),
    });
    // Strava leaves the commas and colons of the scope list unescaped.
    response.redirect(
      `${redirectUrl}?${String(query).replace(/%2C|%3A/g, decodeURIComponent)}`,
    );
  });

  router.post('/token', (request, response) => {
    response.json(issueTokens(oauthState, request.body));
  });

  router.post('/revoke', (request, response) => {
    revokeToken(oauthState, request);
    response.end();
  });

  return router;
}
