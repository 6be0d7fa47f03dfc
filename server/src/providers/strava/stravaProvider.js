import {
  activitySchema,
  gearNameSchema,
  grantSchema,
  tokensSchema,
} from './responseSchemas.js';
import { sendRequest } from './sendRequest.js';

// With both activity scopes, a rider can untick private rides and still connect.
const REQUESTED_SCOPES =
  'read,activity:read,activity:read_all,profile:read_all';
const PAGE_SIZE = 200;

function createOAuthClient({ clientId, clientSecret, oauthUrl }) {
  function buildAuthorizationUrl({ redirectUrl, state }) {
    const query = new URLSearchParams({
      client_id: clientId,
      redirect_uri: redirectUrl,
      response_type: 'code',
      // Always shows the consent page, so a rider can grant a scope that they unticked before.
      approval_prompt: 'force',
      scope: REQUESTED_SCOPES,
      state,
    });
    return `${oauthUrl}/authorize?${query}`;
  }

  async function requestTokens(parameters, schema) {
    const { response } = await sendRequest(`${oauthUrl}/token`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret,
        ...parameters,
      }),
    });
    return schema.parse(await response.json());
  }

  function exchangeCode(code) {
    return requestTokens(
      { grant_type: 'authorization_code', code },
      grantSchema,
    );
  }

  function refreshTokens(refreshToken) {
    return requestTokens(
      { grant_type: 'refresh_token', refresh_token: refreshToken },
      tokensSchema,
    );
  }

  async function revokeToken(refreshToken) {
    await sendRequest(`${oauthUrl}/revoke`, {
      method: 'POST',
      headers: {
        Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`,
      },
      body: new URLSearchParams({
        token: refreshToken,
        token_type_hint: 'refresh_token',
      }),
    });
  }

  return { buildAuthorizationUrl, exchangeCode, refreshTokens, revokeToken };
}

/** Each read returns `{data, resumesAt}`. `resumesAt` is set when the rate budget is spent. */
function createApiClient({ apiUrl }) {
  async function readResource(accessToken, path, schema) {
    const { response, resumesAt } = await sendRequest(`${apiUrl}${path}`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    return { data: schema.parse(await response.json()), resumesAt };
  }

  function listActivities(accessToken, { since, page }) {
    const query = new URLSearchParams({
      after: Math.max(0, Math.floor(since.getTime() / 1000)),
      page,
      per_page: PAGE_SIZE,
    });
    return readResource(
      accessToken,
      `/athlete/activities?${query}`,
      activitySchema.array(),
    );
  }

  function getActivity(accessToken, activityId) {
    return readResource(
      accessToken,
      `/activities/${encodeURIComponent(activityId)}`,
      activitySchema,
    );
  }

  function getGearName(accessToken, gearId) {
    return readResource(
      accessToken,
      `/gear/${encodeURIComponent(gearId)}`,
      gearNameSchema,
    );
  }

  return { listActivities, getActivity, getGearName };
}

export function createStravaProvider(stravaConfig) {
  return {
    ...createOAuthClient(stravaConfig),
    ...createApiClient(stravaConfig),
  };
}
